import { Injectable } from '@nestjs/common';
import type { CodeRequestResult, CodeVerification, SessionToken } from '@tramo/domain/schemas';
import { EntityManager } from 'typeorm';
import { OneTimeCodesService } from '../../auth/one-time-codes.service.ts';
import { SessionsService } from '../../auth/sessions.service.ts';
import { InjectConfig } from '../../config/config.module.ts';
import type { Config } from '../../config/config.ts';
import { AuditService } from '../audit/audit.service.ts';

@Injectable()
export class AdminAuthService {
  constructor(
    @InjectConfig() private readonly config: Config,
    private readonly manager: EntityManager,
    private readonly codes: OneTimeCodesService,
    private readonly sessions: SessionsService,
    private readonly audit: AuditService,
  ) {}

  /** An email outside ADMIN_EMAILS gets the same response and no code. */
  requestCode(email: string): Promise<CodeRequestResult> {
    const isAdmin = this.config.ADMIN_EMAILS.includes(email);
    return this.codes.sendCodeIfAllowed({ email, purpose: 'admin_sign_in' }, isAdmin);
  }

  async verifyCode({ email, code }: CodeVerification): Promise<SessionToken> {
    await this.codes.consumeCode({ email, purpose: 'admin_sign_in' }, code);
    return this.manager.transaction(async (transaction) => {
      await this.audit.recordAction(transaction, { actor: email, action: 'session.created' });
      return { token: await this.sessions.createSession({ kind: 'admin', email }, transaction) };
    });
  }

  async revokeSession(email: string, token: string): Promise<void> {
    await this.manager.transaction(async (transaction) => {
      await this.sessions.revokeSession(token, transaction);
      await this.audit.recordAction(transaction, { actor: email, action: 'session.revoked' });
    });
  }
}
