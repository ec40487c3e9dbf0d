import { hash, randomBytes } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { DAY_MS, HOUR_MS } from '@tramo/domain';
import { EntityManager, LessThan, MoreThan } from 'typeorm';
import { PreparedQueriesService, type PreparedQuery } from '../database/prepared-queries.service.ts';
import type { Caller } from './access.decorator.ts';
import { SessionEntity, type SessionKind } from './session.entity.ts';

export type Session = { kind: 'email' | 'admin'; email: string } | ({ kind: 'wallet' } & Caller);

const LIFETIME_MS: Record<SessionKind, number> = {
  email: HOUR_MS / 2,
  wallet: 90 * DAY_MS,
  admin: 8 * HOUR_MS,
};

const SESSION_QUERY: PreparedQuery = {
  name: 'session',
  text: `
    SELECT s.kind, s.email, s.public_key AS "publicKey", p.country, p.platform, s.expires_at < $3 AS "isRenewable"
    FROM sessions s LEFT JOIN profiles p USING (public_key)
    WHERE s.token_hash = $1 AND s.expires_at > $2`,
};

export function hashToken(token: string): Buffer {
  return hash('sha256', token, 'buffer');
}

function getExpiry(kind: SessionKind): Date {
  return new Date(Date.now() + LIFETIME_MS[kind]);
}

@Injectable()
export class SessionsService {
  constructor(
    private readonly manager: EntityManager,
    private readonly queries: PreparedQueriesService,
  ) {}

  /** Returns the token, of which only the hash is stored. */
  async createSession(
    session: { kind: SessionKind; email: string | null; publicKey?: string },
    manager = this.manager,
  ): Promise<string> {
    const token = randomBytes(32).toString('base64url');
    await manager.insert(SessionEntity, {
      ...session,
      tokenHash: hashToken(token),
      expiresAt: getExpiry(session.kind),
    });
    return token;
  }

  /** Renews a wallet session at most once a day, so that it expires only when unused. */
  async findSession(token: string): Promise<Session | null> {
    const tokenHash = hashToken(token);
    const renewedExpiry = getExpiry('wallet');
    const [session] = await this.queries.findRows<Session & { isRenewable: boolean }>(SESSION_QUERY, [
      tokenHash,
      new Date(),
      new Date(renewedExpiry.getTime() - DAY_MS),
    ]);
    if (session?.kind === 'wallet' && session.isRenewable) {
      await this.manager.update(SessionEntity, { tokenHash }, { expiresAt: renewedExpiry });
    }
    return session ?? null;
  }

  /** Ends an `email` session and returns its email, or null if `token` is not such a session. */
  async consumeEmailSession(token: string, transaction: EntityManager): Promise<string | null> {
    const session = await transaction.findOne(SessionEntity, {
      where: { tokenHash: hashToken(token), kind: 'email', expiresAt: MoreThan(new Date()) },
      lock: { mode: 'pessimistic_write' },
    });
    if (session) await this.revokeSession(token, transaction);
    return session?.email ?? null;
  }

  async revokeSession(token: string, manager = this.manager): Promise<void> {
    await manager.delete(SessionEntity, { tokenHash: hashToken(token) });
  }

  async deleteExpiredSessions(): Promise<void> {
    await this.manager.delete(SessionEntity, { expiresAt: LessThan(new Date()) });
  }
}
