import {
  Controller,
  Delete,
  Get,
  HttpStatus,
  Post,
  type StreamableFile,
  UploadedFile,
  UseInterceptors,
} from '@nestjs/common';
import { ApiBody, ApiConsumes, ApiOkResponse, ApiOperation, ApiProduces } from '@nestjs/swagger';
import { EVIDENCE_MIME_TYPES } from '@tramo/domain';
import { type Evidence, evidenceSchema } from '@tramo/domain/schemas';
import { Access, type Caller, CurrentCaller } from '../auth/access.decorator.ts';
import { Endpoint } from '../common/endpoint.decorator.ts';
import { IdParam } from '../common/validation.ts';
import { EvidenceUploadInterceptor } from './evidence-upload.interceptor.ts';
import { EvidenceService } from './evidence.service.ts';

const BINARY_SCHEMA = { type: 'string', format: 'binary' } as const;

@Controller()
@Access('user')
export class EvidenceController {
  constructor(private readonly evidence: EvidenceService) {}

  @Post('milestones/:id/evidence')
  @UseInterceptors(EvidenceUploadInterceptor)
  @Endpoint('Stage one file for a delivery or a dispute', evidenceSchema, HttpStatus.CREATED)
  @ApiConsumes('multipart/form-data')
  @ApiBody({ schema: { type: 'object', required: ['file'], properties: { file: BINARY_SCHEMA } } })
  uploadEvidence(
    @CurrentCaller() caller: Caller,
    @IdParam() milestoneId: string,
    @UploadedFile() upload?: Express.Multer.File,
  ): Promise<Evidence> {
    return this.evidence.uploadEvidence(caller.publicKey, milestoneId, upload);
  }

  @Get('evidence/:id')
  @ApiOperation({ summary: 'Download a file' })
  @ApiProduces(...EVIDENCE_MIME_TYPES)
  @ApiOkResponse({ schema: BINARY_SCHEMA })
  downloadEvidence(@CurrentCaller() caller: Caller, @IdParam() id: string): Promise<StreamableFile> {
    return this.evidence.downloadEvidence(caller.publicKey, id);
  }

  @Delete('evidence/:id')
  @Endpoint('Discard a staged file')
  deleteEvidence(@CurrentCaller() caller: Caller, @IdParam() id: string): Promise<void> {
    return this.evidence.deleteEvidence(caller.publicKey, id);
  }
}
