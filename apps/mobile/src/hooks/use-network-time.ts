import { useEffect, useState } from 'react';

import { getNetworkTime, subscribeToTimeJumps } from '../services/api/network-time';

export function useNetworkTime(intervalMs = 1000): Date {
  const [time, setTime] = useState(getNetworkTime);

  useEffect(() => {
    const updateTime = (): void => setTime(getNetworkTime());
    const timer = setInterval(updateTime, intervalMs);
    const unsubscribe = subscribeToTimeJumps(updateTime);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [intervalMs]);

  return time;
}
