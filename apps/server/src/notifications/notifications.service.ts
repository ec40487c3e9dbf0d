import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { buildShareUrl } from '@tramo/domain';
import type { EntityManager } from 'typeorm';
import { InjectConfig } from '../config/config.module.ts';
import type { Config } from '../config/config.ts';
import type { Mail } from '../mail/mail.service.ts';
import { NetworkClock } from '../stellar/network-clock.ts';
import { MailQueueService } from './mail-queue.service.ts';
import { loadNoticeContexts, type Notice, type NoticeContext } from './notice.ts';
import { buildNotificationMail, shouldSendEmail } from './notification-mail.ts';
import { buildNotificationText } from './notification-text.ts';

const INSERT_SQL = `
  INSERT INTO notifications (occurrence_key, recipient, type, agreement_id, milestone_index, title, body, created_at)
  SELECT occurrence_key, recipient, type, agreement_id, milestone_index, title, body, $2
  FROM json_populate_recordset(NULL::notifications, $1)
  ON CONFLICT DO NOTHING
  RETURNING occurrence_key || recipient AS key`;

@Injectable()
export class NotificationsService {
  constructor(
    @InjectConfig() private readonly config: Config,
    private readonly clock: NetworkClock,
    private readonly mailQueue: MailQueueService,
  ) {}

  /**
   * Stores the notifications and enqueues their emails in `transaction`, which must already hold the
   * change that they report. A notice that a recipient already has is ignored.
   */
  async notify(transaction: EntityManager, ...notices: Notice[]): Promise<void> {
    if (notices.length === 0) return;
    const contexts = await loadNoticeContexts(transaction, notices);
    const inserted = await this.insertNotifications(transaction, contexts);
    await this.mailQueue.enqueueMails(
      transaction,
      inserted.flatMap((context) => this.buildMail(context) ?? []),
    );
  }

  /** Returns the contexts that were new. */
  private async insertNotifications(
    transaction: EntityManager,
    contexts: NoticeContext[],
  ): Promise<NoticeContext[]> {
    const rows = contexts.map((context) => ({
      occurrence_key: context.occurrenceKey,
      recipient: context.recipient.publicKey,
      type: context.type,
      agreement_id: context.agreement.id,
      milestone_index: context.milestone?.index,
      ...buildNotificationText(context),
    }));
    const inserted = await transaction.query<{ key: string }[]>(INSERT_SQL, [
      JSON.stringify(rows),
      this.clock.getTime(),
    ]);
    const contextsByKey = new Map(
      contexts.map((context) => [context.occurrenceKey + context.recipient.publicKey, context]),
    );
    return inserted.flatMap(({ key }) => contextsByKey.get(key) ?? []);
  }

  private buildMail(context: NoticeContext): Mail | null {
    const to = context.recipient.email;
    if (!to || !shouldSendEmail(context)) return null;
    const agreementUrl = buildShareUrl(this.config.PUBLIC_URL, context.agreement.shareCode);
    return { ...buildNotificationMail(context, agreementUrl), to, idempotencyKey: randomUUID() };
  }
}
