import { Controller, Get, Param, Query, type StreamableFile } from '@nestjs/common';
import { ApiOperation, ApiProduces } from '@nestjs/swagger';
import {
  type ActivityItem,
  activityItemSchema,
  type ActivityPage,
  activityPageSchema,
  type ActivityQuery,
  activityQuerySchema,
} from '@tramo/domain/schemas';
import { Access, type Caller, CurrentCaller } from '../auth/access.decorator.ts';
import { createDownload } from '../common/download.ts';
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
    const file = { fileName: 'tramo-activity.csv', mime: 'text/csv; charset=utf-8' };
    return createDownload(file, this.activity.exportCsv(caller));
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
