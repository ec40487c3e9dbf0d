import { Camera, CameraView } from 'expo-camera';
import type { ReactElement } from 'react';

import type { CameraService, QrScannerProps } from './types';

function QrScanner({ onScan, style }: QrScannerProps): ReactElement {
  return (
    <CameraView
      style={style}
      facing="back"
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      // On Android `data` is ML Kit's display value, which can omit parts of the code. iOS has no `raw`.
      onBarcodeScanned={({ raw, data }) => onScan(raw ?? data)}
    />
  );
}

export const camera: CameraService = {
  async requestPermission() {
    const { granted } = await Camera.requestCameraPermissionsAsync();
    return granted ? 'granted' : 'denied';
  },
  QrScanner,
};
