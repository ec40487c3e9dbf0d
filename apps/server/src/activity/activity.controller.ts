import { Controller, Get, Param, Query, StreamableFile } from '@nestjs/common';
import { ApiOperation, ApiProduces } from '@nestjs/swagger';
import {
  type ActivityItem,
  activityItemSchema,
  type ActivityPage,
  activityPageSchema,
  type ActivityQuery,
  activityQuerySchema,
} from '@tramo/domain/schemas';
import type { Response } from 'express';
import { Access, type Caller, CurrentCaller } from '../auth/access.decorator.ts';
import { Endpoint } from '../common/endpoint.decorator.ts';
import { activityIdSchema, ActivityService } from './activity.service.ts';

@Controller('activity')
@Access('wallet')
export class ActivityController {
  constructor(private readonly activity: ActivityService) {}

  @Get()
  @Endpoint('List the caller’s payments: pending ones first, then newest first', activityPageSchema)
  listActivity(
    @CurrentCaller() caller: Caller,
    @Query({ schema: activityQuerySchema }) query: ActivityQuery,
  ): Promise<ActivityPage> {
    return this.activity.listActivity(caller, query);
  }

  @Get('export')
  @ApiOperation({ summary: 'Download the caller’s confirmed payments as CSV' })
  @ApiProduces('text/csv')
  exportCsv(@CurrentCaller() caller: Caller): StreamableFile {
    const file = new StreamableFile(this.activity.exportCsv(caller), {
      type: 'text/csv; charset=utf-8',
      disposition: 'attachment; filename="tramo-activity.csv"',
    });
    // Nest's own handler ends the response normally, which would pass off a truncated file as complete.
    return file.setErrorHandler((_error, response) => (response as Response).destroy());
  }

  @Get(':id')
  @Endpoint('Get one of the caller’s payments', activityItemSchema)
  getItem(
    @CurrentCaller() caller: Caller,
    @Param('id', { schema: activityIdSchema }) id: string,
  ): Promise<ActivityItem> {
    return this.activity.getItem(caller, id);
  }
}
