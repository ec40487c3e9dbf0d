import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { InboxService } from './inbox.service.ts';
import { MailQueueService } from './mail-queue.service.ts';
import { NotificationEntity } from './notification.entity.ts';
import { NotificationsController } from './notifications.controller.ts';
import { NotificationsService } from './notifications.service.ts';
import { RemindersService } from './reminders.service.ts';

@Module({
  imports: [TypeOrmModule.forFeature([NotificationEntity])],
  controllers: [NotificationsController],
  providers: [InboxService, MailQueueService, NotificationsService, RemindersService],
  exports: [NotificationsService],
})
export class NotificationsModule {}
