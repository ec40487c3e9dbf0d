import { createHmac, randomInt, randomUUID, timingSafeEqual } from 'node:crypto';
import { Injectable, Logger } from '@nestjs/common';
import { HOUR_MS } from '@tramo/domain';
import type { CodeRequestResult } from '@tramo/domain/schemas';
import { EntityManager, LessThan, MoreThan } from 'typeorm';
import { ApiException } from '../common/api.exception.ts';
import { InjectConfig } from '../config/config.module.ts';
import type { Config } from '../config/config.ts';
import { acquireTransactionLock } from '../database/advisory-lock.ts';
import type { MailContent } from '../mail/mail.layout.ts';
import { MailService } from '../mail/mail.service.ts';
import { type CodePurpose, OneTimeCodeEntity } from './one-time-code.entity.ts';
import { buildCodeMail, CODE_LIFETIME_MINUTES } from './one-time-code.mail.ts';

const MAX_ATTEMPT_COUNT = 5;
const MAIL_FAILURE_MESSAGE = 'SMTP did not accept a one-time code';

export interface CodeContext {
  email: string;
  purpose: CodePurpose;
  /** Binds the code to one action: it is accepted only with the scope that it was sent for. */
  scope?: string;
}

function generateCode(): string {
  return randomInt(1_000_000).toString().padStart(6, '0');
}

@Injectable()
export class OneTimeCodesService {
  private readonly logger = new Logger(OneTimeCodesService.name);

  constructor(
    @InjectConfig() private readonly config: Config,
    private readonly manager: EntityManager,
    private readonly mail: MailService,
  ) {}

  /** Emails a code that replaces the previous one. It bypasses the job queue, which would store it in clear. */
  async sendCode(context: CodeContext, details?: MailContent['details']): Promise<CodeRequestResult> {
    const code = generateCode();
    const { id } = await this.storeCode(context, code);
    try {
      await this.mail.sendMail({ to: context.email, ...buildCodeMail(context.purpose, code), details });
    } catch (error) {
      await this.manager.delete(OneTimeCodeEntity, { id });
      this.throwMailUnavailable(error);
    }
    return { resendAfterSeconds: this.config.CODE_RESEND_SECONDS };
  }

  /**
   * Emails a code only if `isAllowed`, and otherwise stores a value that no code matches. It does not wait
   * for the email, so that neither the response, its duration nor the send limits reveal `isAllowed`.
   */
  async sendCodeIfAllowed(context: CodeContext, isAllowed: boolean): Promise<CodeRequestResult> {
    await this.mail.verifyConnection().catch((error) => this.throwMailUnavailable(error));
    const code = isAllowed ? generateCode() : randomUUID();
    await this.storeCode(context, code);
    if (isAllowed) {
      this.mail
        .sendMail({ to: context.email, ...buildCodeMail(context.purpose, code) })
        .catch((error) => this.logger.error(MAIL_FAILURE_MESSAGE, error));
    }
    return { resendAfterSeconds: this.config.CODE_RESEND_SECONDS };
  }

  /** Throws 401 unless `code` is the latest one, unexpired, unused and within the attempt limit. */
  async consumeCode(context: CodeContext, code: string): Promise<void> {
    const isAccepted = await this.manager.transaction(async (transaction) => {
      const [latest] = await this.lockRecentCodes(transaction, context);
      if (!latest || latest.attemptCount >= MAX_ATTEMPT_COUNT) return false;
      if (Date.now() - latest.sentAt.getTime() > CODE_LIFETIME_MINUTES * 60_000) return false;

      const isMatch = timingSafeEqual(latest.codeHash, this.hashCode(context, code));
      // A correct code proves who owns the mailbox, so it also resets the send limits.
      if (isMatch)
        await transaction.delete(OneTimeCodeEntity, { email: latest.email, purpose: latest.purpose });
      else await transaction.increment(OneTimeCodeEntity, { id: latest.id }, 'attemptCount', 1);
      return isMatch;
    });
    // Thrown after the commit, which must record the failed attempt.
    if (!isAccepted)
      throw new ApiException(401, 'code_invalid', 'Code invalid. Check it, or ask for a new one.');
  }

  async deleteExpiredCodes(): Promise<void> {
    await this.manager.delete(OneTimeCodeEntity, { sentAt: LessThan(new Date(Date.now() - HOUR_MS)) });
  }

  private throwMailUnavailable(cause: unknown): never {
    this.logger.error(MAIL_FAILURE_MESSAGE, cause);
    throw new ApiException(
      503,
      'mail_unavailable',
      'We couldn’t send the email. Check the address and try again.',
    );
  }

  private storeCode(context: CodeContext, code: string): Promise<OneTimeCodeEntity> {
    const { email, purpose } = context;
    return this.manager.transaction(async (transaction) => {
      this.assertWithinSendLimits(await this.lockRecentCodes(transaction, context));
      return transaction.save(OneTimeCodeEntity, {
        email,
        purpose,
        codeHash: this.hashCode(context, code),
        sentAt: new Date(),
      });
    });
  }

  /** Returns the last hour's codes, newest first. The lock makes the limits hold for concurrent requests. */
  private async lockRecentCodes(
    transaction: EntityManager,
    { email, purpose }: CodeContext,
  ): Promise<OneTimeCodeEntity[]> {
    await acquireTransactionLock(transaction, `one-time-code:${purpose}:${email}`);
    return transaction.find(OneTimeCodeEntity, {
      where: { email, purpose, sentAt: MoreThan(new Date(Date.now() - HOUR_MS)) },
      order: { id: 'DESC' },
    });
  }

  private assertWithinSendLimits(recentCodes: OneTimeCodeEntity[]): void {
    if (recentCodes.length >= this.config.CODE_HOURLY_LIMIT) {
      throw new ApiException(
        429,
        'code_limit_reached',
        'Too many codes were sent to this address. Try again in an hour.',
      );
    }
    const lastSentMs = recentCodes[0]?.sentAt.getTime() ?? 0;
    const waitSeconds = Math.ceil(this.config.CODE_RESEND_SECONDS - (Date.now() - lastSentMs) / 1000);
    if (waitSeconds > 0) {
      throw new ApiException(
        429,
        'code_recently_sent',
        `We just sent you a code. You can ask for another in ${waitSeconds} s.`,
      );
    }
  }

  private hashCode({ email, purpose, scope }: CodeContext, code: string): Buffer {
    return createHmac('sha256', this.config.AUTH_SECRET)
      .update(JSON.stringify([email, purpose, scope, code]))
      .digest();
  }
}
