import { Injectable } from '@nestjs/common';
import { type Notification, type NotificationPage, notificationSchema } from '@tramo/domain/schemas';
import { EntityManager, LessThan, LessThanOrEqual } from 'typeorm';
import { z } from 'zod';
import { buildPage, decodeCursor } from '../common/cursor.ts';
import { NotificationEntity } from './notification.entity.ts';

const PAGE_SIZE = 30;

const cursorSchema = z.tuple([notificationSchema.shape.id]);

@Injectable()
export class InboxService {
  constructor(private readonly manager: EntityManager) {}

  /** Newest first. */
  async listNotifications(recipient: string, cursor: string | undefined): Promise<NotificationPage> {
    const sortKey = decodeCursor(cursor, cursorSchema);
    const rows = await this.manager.find(NotificationEntity, {
      where: { recipient, ...(sortKey && { id: LessThan(sortKey[0]) }) },
      order: { id: 'DESC' },
      take: PAGE_SIZE + 1,
    });
    const unreadCount = await this.manager.countBy(NotificationEntity, { recipient, isRead: false });
    const { items, nextCursor } = buildPage(rows, PAGE_SIZE, (row) => [row.id]);
    return { items: items.map(toNotification), nextCursor, unreadCount };
  }

  async markAsRead(recipient: string, lastId: string): Promise<void> {
    await this.manager.update(
      NotificationEntity,
      { recipient, isRead: false, id: LessThanOrEqual(lastId) },
      { isRead: true },
    );
  }
}

function toNotification(row: NotificationEntity): Notification {
  const { id, type, title, body, agreementId, milestoneIndex, isRead } = row;
  return {
    id,
    type,
    title,
    body,
    agreementId,
    milestoneIndex,
    isRead,
    createdAt: row.createdAt.toISOString(),
  };
}
