import type { History } from '../ledger/history.ts';

export function describeLedgerRange({ latest, oldest }: History): object {
  return {
    latestLedger: latest.sequence,
    latestLedgerCloseTime: String(latest.closeTime),
    oldestLedger: oldest.sequence,
    oldestLedgerCloseTime: String(oldest.closeTime),
  };
}
