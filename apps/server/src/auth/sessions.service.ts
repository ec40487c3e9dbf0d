import { hash, randomBytes } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { DAY_MS, HOUR_MS } from '@tramo/domain';
import DataLoader from 'dataloader';
import { EntityManager, LessThan, MoreThan, Not } from 'typeorm';
import { PreparedQueriesService, type PreparedQuery } from '../database/prepared-queries.service.ts';
import { selectIsoTime, selectJsonObject } from '../database/sql.ts';
import type { Caller } from './access.decorator.ts';
import { SessionEntity, type SessionKind } from './session.entity.ts';

export type Session = { kind: 'email' | 'admin'; email: string } | ({ kind: 'wallet' } & Caller);

interface SessionRow {
  session: (Session & { expiresAt: string }) | null;
}

const LIFETIME_MS: Record<SessionKind, number> = {
  email: HOUR_MS / 2,
  wallet: 90 * DAY_MS,
  admin: 8 * HOUR_MS,
};

const SESSION_SQL = selectJsonObject(`
  SELECT kind, sessions.email, public_key AS "publicKey", country, platform,
    ${selectIsoTime('profiles.created_at')} AS "registeredAt",
    ${selectIsoTime('expires_at')} AS "expiresAt"
  FROM sessions LEFT JOIN profiles USING (public_key) WHERE token_hash = requested.hash`);

/** Returns one row for each token hash in $1, in the same order. */
const SESSIONS_QUERY: PreparedQuery = {
  name: 'sessions',
  // The subselect hides the array's length from the planner, which would otherwise replan every call.
  text: `SELECT ${SESSION_SQL} AS session
    FROM unnest((SELECT $1::bytea[])) WITH ORDINALITY requested (hash, index) ORDER BY index`,
};

export function hashToken(token: string): Buffer {
  return hash('sha256', token, 'buffer');
}

function getExpiry(kind: SessionKind): Date {
  return new Date(Date.now() + LIFETIME_MS[kind]);
}

@Injectable()
export class SessionsService {
  /** Requests that arrive in one turn of the event loop share a query. No cache, so revocation is immediate. */
  private readonly loader = new DataLoader<Buffer, SessionRow>(
    (tokenHashes) => this.queries.findRows<SessionRow>(SESSIONS_QUERY, [tokenHashes]),
    { cache: false, batchScheduleFn: setImmediate },
  );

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
    const { session } = await this.loader.load(tokenHash);
    if (!session) return null;

    const remainingMs = Date.parse(session.expiresAt) - Date.now();
    if (remainingMs <= 0) return null;
    if (session.kind === 'wallet' && remainingMs < LIFETIME_MS.wallet - DAY_MS) {
      await this.manager.update(SessionEntity, { tokenHash }, { expiresAt: getExpiry('wallet') });
    }
    return session;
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

  async revokeOtherSessions(publicKey: string, currentToken: string): Promise<void> {
    await this.manager.delete(SessionEntity, { publicKey, tokenHash: Not(hashToken(currentToken)) });
  }

  async deleteExpiredSessions(): Promise<void> {
    await this.manager.delete(SessionEntity, { expiresAt: LessThan(new Date()) });
  }
}
