// A ledger's close time trails the present by up to one ledger interval plus the request's latency.
const MAX_SAMPLE_LAG_MS = 15_000;

/** Network time minus the monotonic clock, which the user cannot set. */
let offsetMs: number | null = null;
const jumpListeners = new Set<() => void>();

export function recordNetworkTime(isoTime: string): void {
  const sampleMs = Date.parse(isoTime) - performance.now();
  if (Number.isNaN(sampleMs)) return;
  if (offsetMs !== null && Math.abs(sampleMs - offsetMs) <= MAX_SAMPLE_LAG_MS) {
    // Ignoring slightly older samples keeps countdowns from running backwards.
    offsetMs = Math.max(offsetMs, sampleMs);
    return;
  }
  offsetMs = sampleMs;
  jumpListeners.forEach((listener) => listener());
}

/** Before the first response this is the device time, which then only labels cached data. */
export function getNetworkTime(): Date {
  return offsetMs === null ? new Date() : new Date(offsetMs + performance.now());
}

/** Calls `listener` at the first sample and after each large correction. Returns the unsubscribe function. */
export function subscribeToTimeJumps(listener: () => void): () => void {
  jumpListeners.add(listener);
  return () => jumpListeners.delete(listener);
}
