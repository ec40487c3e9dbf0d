import { Injectable, type OnModuleInit } from '@nestjs/common';
import { HOUR_MS, type Platform } from '@tramo/domain';
import type {
  CodeRequestResult,
  CodeVerification,
  SessionToken,
  WalletProof,
  WalletSession,
} from '@tramo/domain/schemas';
import { EntityManager } from 'typeorm';
import { toProfile } from '../profiles/profile.mapper.ts';
import { ProfilesService } from '../profiles/profiles.service.ts';
import { TasksService } from '../tasks/tasks.service.ts';
import type { Caller } from './access.decorator.ts';
import { createInvalidSessionError } from './access.guard.ts';
import { ChallengesService } from './challenges.service.ts';
import { OneTimeCodesService } from './one-time-codes.service.ts';
import { SessionsService } from './sessions.service.ts';

@Injectable()
export class AuthService implements OnModuleInit {
  constructor(
    private readonly manager: EntityManager,
    private readonly tasks: TasksService,
    private readonly codes: OneTimeCodesService,
    private readonly challenges: ChallengesService,
    private readonly sessions: SessionsService,
    private readonly profiles: ProfilesService,
  ) {}

  onModuleInit(): void {
    this.tasks.register({
      name: 'auth-cleanup',
      intervalMs: HOUR_MS,
      run: () => this.deleteExpiredCredentials(),
    });
  }

  requestCode(email: string): Promise<CodeRequestResult> {
    return this.codes.sendCode({ email, purpose: 'sign_in' });
  }

  async verifyCode({ email, code }: CodeVerification): Promise<SessionToken> {
    await this.codes.consumeCode({ email, purpose: 'sign_in' }, code);
    return { token: await this.sessions.createSession({ kind: 'email', email }) };
  }

  /** With `emailToken` the session has user access; without it, wallet access only. */
  async bindWallet(proof: WalletProof, platform?: Platform, emailToken?: string): Promise<WalletSession> {
    await this.challenges.consumeChallenge(proof);
    return this.manager.transaction(async (transaction) => {
      const email = emailToken ? await this.sessions.consumeEmailSession(emailToken, transaction) : null;
      if (emailToken && !email) throw createInvalidSessionError();

      const { publicKey, country } = proof;
      const profile = await this.profiles.registerKey(transaction, { publicKey, email, country, platform });
      const token = await this.sessions.createSession({ kind: 'wallet', email, publicKey }, transaction);
      return { token, profile: toProfile(profile, email) };
    });
  }

  /** Replaces the session with a wallet-only one, so that balances and sending keep working. */
  signOut(caller: Caller, token: string): Promise<SessionToken> {
    return this.manager.transaction(async (transaction) => {
      await this.endSession(caller, token, transaction);
      const { publicKey } = caller;
      return {
        token: await this.sessions.createSession({ kind: 'wallet', email: null, publicKey }, transaction),
      };
    });
  }

  async endSession(caller: Caller, token: string, manager = this.manager): Promise<void> {
    await this.profiles.clearPushToken(manager, caller.publicKey);
    await this.sessions.revokeSession(token, manager);
  }

  private async deleteExpiredCredentials(): Promise<void> {
    await this.codes.deleteExpiredCodes();
    await this.challenges.deleteExpiredChallenges();
    await this.sessions.deleteExpiredSessions();
  }
}
