import type { MailServer, ReceivedEmail } from '@tramo/dev-mail';
import { waitUntil } from '../wait-until.ts';

export function findCode(email: ReceivedEmail): string | undefined {
  return email.subject.endsWith(' code') ? /\b\d{6}\b/.exec(email.text)?.[0] : undefined;
}

/** Calls `requestCode` and returns the one-time code that `recipient` then receives. */
export async function receiveCode(
  mail: MailServer,
  recipient: string,
  requestCode: () => Promise<unknown>,
): Promise<string> {
  const previousCount = mail.listEmails(recipient).length;
  await requestCode();
  return waitUntil(`${recipient} receives a code`, () =>
    mail.listEmails(recipient).slice(previousCount).map(findCode).findLast(Boolean),
  );
}
