import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import {
  type CursorQuery,
  cursorQuerySchema,
  type NotificationPage,
  notificationPageSchema,
  type NotificationsRead,
  notificationsReadSchema,
} from '@tramo/domain/schemas';
import { Access, type Caller, CurrentCaller } from '../auth/access.decorator.ts';
import { Endpoint } from '../common/endpoint.decorator.ts';
import { InboxService } from './inbox.service.ts';

@Controller('notifications')
@Access('user')
export class NotificationsController {
  constructor(private readonly inbox: InboxService) {}

  @Get()
  @Endpoint('List the caller’s notifications, newest first', notificationPageSchema)
  listNotifications(
    @CurrentCaller() caller: Caller,
    @Query({ schema: cursorQuerySchema }) query: CursorQuery,
  ): Promise<NotificationPage> {
    return this.inbox.listNotifications(caller.publicKey, query.cursor);
  }

  @Post('read')
  @Endpoint('Mark the caller’s notifications as read, up to and including lastId')
  markAsRead(
    @CurrentCaller() caller: Caller,
    @Body({ schema: notificationsReadSchema }) body: NotificationsRead,
  ): Promise<void> {
    return this.inbox.markAsRead(caller.publicKey, body.lastId);
  }
}
