import type { CameraService, QrScannerProps } from '@tramo/mobile/src/services/device/types';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Pressable } from 'react-native';

import { getControls, setControls } from './phone-state';
import { createElement, showSystemDialog } from './system-dialog';

const FRAME_INTERVAL_MS = 100;

async function promptForCode(): Promise<void> {
  const input = createElement('input', { ariaLabel: 'QR code text', placeholder: 'Address or link' });
  const isConfirmed = await showSystemDialog({ title: 'Simulated camera', input, confirmLabel: 'Scan' });
  if (isConfirmed) setControls({ scannedCode: input.value });
}

function QrScanner({ onScan, style }: QrScannerProps): ReactElement {
  const readFrame = useEffectEvent(() => {
    const { scannedCode } = getControls();
    if (scannedCode === null) return;
    setControls({ scannedCode: null });
    onScan(scannedCode);
  });

  useEffect(() => {
    const timer = setInterval(() => readFrame(), FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <Pressable
      role="button"
      aria-label="Simulated camera"
      onPress={promptForCode}
      style={[{ backgroundColor: '#2b2f36' }, style]}
    />
  );
}

export const camera: CameraService = {
  requestPermission: async () => (getControls().isCameraAllowed ? 'granted' : 'denied'),
  QrScanner,
};
