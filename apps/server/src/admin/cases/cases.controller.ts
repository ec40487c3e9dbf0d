import { Body, Controller, Get, HttpStatus, Post, Query, type StreamableFile } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import {
  type CaseCounts,
  caseCountsSchema,
  type CaseDetail,
  caseDetailSchema,
  type CasePage,
  casePageSchema,
  type CaseQuery,
  caseQuerySchema,
  type CodeRequestResult,
  codeRequestResultSchema,
  type DecisionCodeRequest,
  decisionCodeRequestSchema,
  type DecisionInput,
  decisionInputSchema,
  type StatementCheck,
  statementCheckSchema,
} from '@tramo/domain/schemas';
import { Access, AdminEmail } from '../../auth/access.decorator.ts';
import { Endpoint } from '../../common/endpoint.decorator.ts';
import { IdParam } from '../../common/validation.ts';
import { CaseEvidenceService } from './case-evidence.service.ts';
import { CaseQueuesService } from './case-queues.service.ts';
import { CasesService } from './cases.service.ts';
import { DecisionsService } from './decisions.service.ts';

/** A case's id is its milestone's id. */
@Controller('admin')
@Access('admin')
export class CasesController {
  constructor(
    private readonly queues: CaseQueuesService,
    private readonly cases: CasesService,
    private readonly evidence: CaseEvidenceService,
    private readonly decisions: DecisionsService,
  ) {}

  @Get('cases')
  @Endpoint('List open disputes, overdue reviews or resolved cases', casePageSchema)
  listCases(@Query({ schema: caseQuerySchema }) query: CaseQuery): Promise<CasePage> {
    return this.queues.listCases(query);
  }

  @Get('cases/counts')
  @Endpoint('Count the cases that await a decision', caseCountsSchema)
  countCases(): Promise<CaseCounts> {
    return this.queues.countCases();
  }

  @Get('cases/:id')
  @Endpoint('Get a case by its milestone’s id', caseDetailSchema)
  getCase(@AdminEmail() email: string, @IdParam() milestoneId: string): Promise<CaseDetail> {
    return this.cases.getCase(email, milestoneId);
  }

  @Get('cases/:id/integrity')
  @Endpoint('Check a case’s text and files against their hashes', statementCheckSchema.array())
  checkStatements(@IdParam() milestoneId: string): Promise<StatementCheck[]> {
    return this.evidence.checkStatements(milestoneId);
  }

  @Post('cases/:id/code')
  @Endpoint('Email the code that confirms a decision', codeRequestResultSchema)
  requestCode(
    @AdminEmail() email: string,
    @IdParam() milestoneId: string,
    @Body({ schema: decisionCodeRequestSchema }) { outcome }: DecisionCodeRequest,
  ): Promise<CodeRequestResult> {
    return this.decisions.requestCode(email, milestoneId, outcome);
  }

  @Post('cases/:id/decision')
  @Endpoint('Release or refund a case’s milestone', undefined, HttpStatus.ACCEPTED)
  submitDecision(
    @AdminEmail() email: string,
    @IdParam() milestoneId: string,
    @Body({ schema: decisionInputSchema }) input: DecisionInput,
  ): Promise<void> {
    return this.decisions.submitDecision(email, milestoneId, input);
  }

  @Get('evidence/:id')
  @ApiOperation({ summary: 'Download an evidence file' })
  downloadFile(@IdParam() evidenceId: string): Promise<StreamableFile> {
    return this.evidence.downloadFile(evidenceId);
  }
}
