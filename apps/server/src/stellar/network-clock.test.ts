import { describe, expect, it, vi } from 'vitest';
import type { TasksService } from '../tasks/tasks.service.ts';
import { NetworkClock } from './network-clock.ts';
import { type RpcClient, RpcError } from './rpc-client.ts';

const earlierLedger = { sequence: 1, closeTime: new Date('2030-01-01T00:00:00Z') };
const laterLedger = { sequence: 2, closeTime: new Date('2030-01-01T00:00:05Z') };

async function createClockAtLaterLedger() {
  const getLedgerRange = vi.fn().mockResolvedValueOnce({ latest: laterLedger });
  const clock = new NetworkClock({ getLedgerRange } as unknown as RpcClient, {} as TasksService);
  await clock.fetchTime();
  return { clock, getLedgerRange };
}

describe('NetworkClock', () => {
  it('keeps its cached time while a fresh read fails', async () => {
    const { clock, getLedgerRange } = await createClockAtLaterLedger();
    getLedgerRange.mockRejectedValue(new RpcError('no response', null));

    await expect(clock.fetchTime()).rejects.toThrow(RpcError);

    expect(clock.getTime()).toEqual(laterLedger.closeTime);
  });

  it('does not move back when a lagging node answers', async () => {
    const { clock, getLedgerRange } = await createClockAtLaterLedger();
    getLedgerRange.mockResolvedValue({ latest: earlierLedger });

    expect(await clock.fetchTime()).toEqual(laterLedger.closeTime);
  });
});
