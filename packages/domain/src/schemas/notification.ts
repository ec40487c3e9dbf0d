import { z } from 'zod';
import { createPageSchema, idSchema, instantSchema } from './common.ts';

const notificationTypeSchema = z.enum([
  'accepted',
  'funded',
  'protectionLost',
  'protectionRestored',
  'delivered',
  'reviewEnding',
  'deadlineNear',
  'disputed',
  'statementAdded',
  'decided',
  'released',
  'refunded',
  'payoutFailed',
  'approvalBlocked',
  'expired',
]);
export type NotificationType = z.infer<typeof notificationTypeSchema>;

/** An integer that increases with each notification. */
const notificationIdSchema = z.string().regex(/^\d{1,18}$/, 'Expected a notification id.');

export const notificationSchema = z.object({
  id: notificationIdSchema,
  type: notificationTypeSchema,
  title: z.string(),
  body: z.string(),
  agreementId: idSchema,
  milestoneIndex: z.int().nullable(),
  isRead: z.boolean(),
  createdAt: instantSchema,
});
export type Notification = z.infer<typeof notificationSchema>;

export const notificationPageSchema = createPageSchema(notificationSchema).extend({ unreadCount: z.int() });
export type NotificationPage = z.infer<typeof notificationPageSchema>;

/** Marks the caller's notifications up to and including `lastId` as read. */
export const notificationsReadSchema = z.object({ lastId: notificationIdSchema });
export type NotificationsRead = z.infer<typeof notificationsReadSchema>;
