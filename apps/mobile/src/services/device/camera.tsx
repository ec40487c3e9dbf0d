import { Camera, CameraView } from 'expo-camera';
import type { ReactElement } from 'react';

import type { CameraService, QrScannerProps } from './types';

function QrScanner({ onScan, style }: QrScannerProps): ReactElement {
  return (
    <CameraView
      style={style}
      facing="back"
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={(result) => onScan(result.data)}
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
