import { Controller, Get, Query } from '@nestjs/common';
import { type AuditPage, auditPageSchema, type SearchQuery, searchQuerySchema } from '@tramo/domain/schemas';
import { Access } from '../../auth/access.decorator.ts';
import { Endpoint } from '../../common/endpoint.decorator.ts';
import { AuditService } from './audit.service.ts';

@Controller('admin/audit')
@Access('admin')
export class AuditController {
  constructor(private readonly audit: AuditService) {}

  @Get()
  @Endpoint('List the audit log, newest first', auditPageSchema)
  listEntries(@Query({ schema: searchQuerySchema }) query: SearchQuery): Promise<AuditPage> {
    return this.audit.listEntries(query);
  }
}
