import { Injectable, type OnModuleInit } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { InjectConfig } from '../config/config.module.ts';
import type { Config } from '../config/config.ts';
import { TasksService } from '../tasks/tasks.service.ts';
import type { Notice } from './notice.ts';
import { NotificationsService } from './notifications.service.ts';

const BATCH_SIZE = 500;
const TASK_INTERVAL_FACTOR = 10;

// The time is the indexer's, so that a milestone settled in a ledger that it has not reached gets
// no reminder. A one-day review is reminded halfway, since its first email has only just arrived.
const DUE_REMINDERS_SQL = `
  WITH clock AS (SELECT indexed_until FROM indexer_cursor), due AS (
    SELECT 'reviewEnding' AS type, m.id, m.agreement_id, a.client_pub_key AS recipient
    FROM milestones m JOIN agreements a ON a.id = m.agreement_id
    WHERE m.status = 'Delivered'
      AND m.review_ends_at > (TABLE clock) AND m.review_ends_at <= (TABLE clock) + interval '24 hours'
      AND m.review_ends_at <= (TABLE clock) + a.review_days * interval '12 hours'
    UNION ALL
    SELECT 'deadlineNear', m.id, m.agreement_id, a.provider_pub_key
    FROM milestones m JOIN agreements a ON a.id = m.agreement_id
    WHERE m.status = 'Pending' AND a.funded_at IS NOT NULL
      AND m.deadline > (TABLE clock) AND m.deadline <= (TABLE clock) + interval '24 hours'
  )
  SELECT type, agreement_id AS "agreementId", id AS "milestoneId", ARRAY[recipient] AS recipients
  FROM due
  WHERE NOT EXISTS (SELECT FROM notifications WHERE occurrence_key = due.type || ':' || due.id)
  LIMIT $1`;

/** Tells the client that a review is ending, and the provider that a deadline is near, once each. */
@Injectable()
export class RemindersService implements OnModuleInit {
  constructor(
    @InjectConfig() private readonly config: Config,
    private readonly manager: EntityManager,
    private readonly notifications: NotificationsService,
    private readonly tasks: TasksService,
  ) {}

  onModuleInit(): void {
    this.tasks.register({
      name: 'reminders',
      intervalMs: this.config.TASK_INTERVAL_MS * TASK_INTERVAL_FACTOR,
      run: () => this.sendDueReminders(),
    });
  }

  private async sendDueReminders(): Promise<void> {
    const notices = await this.manager.query<Notice[]>(DUE_REMINDERS_SQL, [BATCH_SIZE]);
    if (notices.length === 0) return;
    await this.manager.transaction((transaction) => this.notifications.notify(transaction, ...notices));
  }
}
