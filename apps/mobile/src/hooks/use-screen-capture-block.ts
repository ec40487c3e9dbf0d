import { useEffect, useId } from 'react';

import { getServices } from '../services/registry';

export function useScreenCaptureBlock(): void {
  const key = useId();
  useEffect(() => {
    const { screenCapture } = getServices();
    void screenCapture.prevent(key);
    return () => void screenCapture.allow(key);
  }, [key]);
}
