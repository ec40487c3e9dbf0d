import type { ThrottlerStorage } from '@nestjs/throttler';
import type { EntityManager } from 'typeorm';

/** A process writes its count after this fraction of the limit, which is also how far it can overshoot. */
const WRITE_FRACTION = 0.02;

interface WindowCount {
  /** The count of all processes at this process's last write, plus its own requests since. */
  requestCount: number;
  unwrittenCount: number;
  expiresAt: Date;
}

/**
 * Fixed-window request counts, shared between processes through PostgreSQL. A limit of 50 or less,
 * such as the one on sign-in, is exact; a limit of 1,200 costs one write per 24 requests.
 */
export class RequestCountStorage implements ThrottlerStorage {
  private readonly windows = new Map<string, WindowCount>();

  constructor(private readonly manager: EntityManager) {}

  async increment(key: string, windowMs: number, limit: number): ReturnType<ThrottlerStorage['increment']> {
    const window = this.getWindow(key, windowMs);
    let totalHits = ++window.requestCount;
    // A client that is known to be over the limit costs no further query.
    if (totalHits <= limit && ++window.unwrittenCount >= limit * WRITE_FRACTION) {
      totalHits = await this.writeCount(key, window);
    }
    const remainingSeconds = Math.ceil((window.expiresAt.getTime() - Date.now()) / 1000);
    return {
      totalHits,
      isBlocked: totalHits > limit,
      timeToExpire: remainingSeconds,
      timeToBlockExpire: remainingSeconds,
    };
  }

  async deleteExpiredWindows(): Promise<void> {
    const now = new Date();
    for (const [key, { expiresAt }] of this.windows) {
      if (expiresAt <= now) this.windows.delete(key);
    }
    await this.manager.query('DELETE FROM request_counts WHERE expires_at <= $1', [now]);
  }

  private getWindow(key: string, windowMs: number): WindowCount {
    const current = this.windows.get(key);
    if (current && current.expiresAt.getTime() > Date.now()) return current;
    const window = { requestCount: 0, unwrittenCount: 0, expiresAt: new Date(Date.now() + windowMs) };
    this.windows.set(key, window);
    return window;
  }

  /** Adds the unwritten requests to the shared count, and returns that count. */
  private async writeCount(key: string, window: WindowCount): Promise<number> {
    const { unwrittenCount } = window;
    window.unwrittenCount = 0;
    const [shared] = await this.manager.query<[Omit<WindowCount, 'unwrittenCount'>]>(
      `INSERT INTO request_counts AS stored (key, request_count, expires_at) VALUES ($1, $2, $3)
       ON CONFLICT (key) DO UPDATE SET
         request_count = CASE WHEN stored.expires_at > $4 THEN stored.request_count + $2 ELSE $2 END,
         expires_at = CASE WHEN stored.expires_at > $4 THEN stored.expires_at ELSE $3 END
       RETURNING request_count AS "requestCount", expires_at AS "expiresAt"`,
      [key, unwrittenCount, window.expiresAt, new Date()],
    );
    window.requestCount = Math.max(window.requestCount, shared.requestCount);
    window.expiresAt = shared.expiresAt;
    return shared.requestCount;
  }
}
