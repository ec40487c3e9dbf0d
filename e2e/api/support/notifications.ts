import { type ApiUser, readBody, type TestStack, waitUntil } from '@tramo/dev-stack';
import type { NotificationPage, NotificationType } from '@tramo/domain/schemas';

export function getNotificationPage(user: ApiUser, cursor?: string | null) {
  return readBody(user.http.get<NotificationPage>('/notifications', { params: { cursor } }));
}

/** Oldest first. */
export async function listNotificationTypes(user: ApiUser) {
  return (await getNotificationPage(user)).items.map(({ type }) => type).reverse();
}

export function waitForNotification(user: ApiUser, expectedType: NotificationType) {
  return waitUntil(`${user.email} has a ${expectedType} notification`, async () =>
    (await getNotificationPage(user)).items.find(({ type }) => type === expectedType),
  );
}

export function waitForEmail(stack: TestStack, user: ApiUser, subjectPrefix: string) {
  return waitUntil(`${user.email} has an email "${subjectPrefix}"`, () =>
    stack.mail.listEmails(user.email).find(({ subject }) => subject.startsWith(subjectPrefix)),
  );
}

export async function countQueuedEmails(stack: TestStack) {
  return (await stack.database.query('SELECT FROM graphile_worker.jobs')).rowCount;
}
