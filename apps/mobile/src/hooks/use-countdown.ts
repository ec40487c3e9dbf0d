import { useSyncExternalStore } from 'react';

const TICK_INTERVAL_MS = 250;

function subscribeToTicks(listener: () => void): () => void {
  const timer = setInterval(listener, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Returns the whole seconds until `endsAt` (Unix milliseconds) by the device clock, or 0 after it. */
export function useCountdown(endsAt: number): number {
  return useSyncExternalStore(subscribeToTicks, () => Math.max(0, Math.ceil((endsAt - Date.now()) / 1000)));
}
