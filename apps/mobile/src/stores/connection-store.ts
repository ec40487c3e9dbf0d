import { create } from 'zustand';

const SLOW_REQUEST_MS = 10_000;

interface ConnectionState {
  slowRequestCount: number;
  /** True if the latest request got no response from the server. */
  isServerUnreachable: boolean;
}

export const useConnectionStore = create<ConnectionState>(() => ({
  slowRequestCount: 0,
  isServerUnreachable: false,
}));

function addSlowRequests(count: number): void {
  useConnectionStore.setState((state) => ({ slowRequestCount: state.slowRequestCount + count }));
}

/** Counts a request as slow from `SLOW_REQUEST_MS` until the returned function is called. */
export function trackRequest(): () => void {
  let isSlow = false;
  const timer = setTimeout(() => {
    isSlow = true;
    addSlowRequests(1);
  }, SLOW_REQUEST_MS);
  return () => {
    clearTimeout(timer);
    if (isSlow) addSlowRequests(-1);
  };
}
