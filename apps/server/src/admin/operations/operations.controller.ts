import { Controller, Get } from '@nestjs/common';
import { type OperationsReport, operationsReportSchema } from '@tramo/domain/schemas';
import { Access } from '../../auth/access.decorator.ts';
import { Endpoint } from '../../common/endpoint.decorator.ts';
import { OperationsService } from './operations.service.ts';

@Controller('admin/operations')
@Access('admin')
export class OperationsController {
  constructor(private readonly operations: OperationsService) {}

  @Get()
  @Endpoint(
    'Get indexer lag, fee account balance, contract code TTL and failing payouts',
    operationsReportSchema,
  )
  getReport(): Promise<OperationsReport> {
    return this.operations.getReport();
  }
}
