import { render } from '@testing-library/react-native';
import { Camera, CameraView, type BarcodeScanningResult, type PermissionResponse } from 'expo-camera';

import { camera } from './camera';

jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn() },
  CameraView: jest.fn(() => null),
}));

function renderScanner() {
  const onScan = jest.fn();
  render(<camera.QrScanner onScan={onScan} />);
  return { onScan, viewProps: jest.mocked(CameraView).mock.lastCall![0] };
}

it.each([
  [true, 'granted'],
  [false, 'denied'],
])('reports a permission with granted = %s as %s', async (granted, expected) => {
  jest.mocked(Camera.requestCameraPermissionsAsync).mockResolvedValue({ granted } as PermissionResponse);

  expect(await camera.requestPermission()).toBe(expected);
});

it('scans only QR codes, with the back camera', () => {
  expect(renderScanner().viewProps).toMatchObject({
    facing: 'back',
    barcodeScannerSettings: { barcodeTypes: ['qr'] },
  });
});

it('passes on the text of a scanned code', () => {
  const { onScan, viewProps } = renderScanner();

  viewProps.onBarcodeScanned!({ data: 'web+stellar:pay?amount=5' } as BarcodeScanningResult);

  expect(onScan).toHaveBeenCalledWith('web+stellar:pay?amount=5');
});

it('prefers the raw text to the display value that Android reports', () => {
  const { onScan, viewProps } = renderScanner();

  viewProps.onBarcodeScanned!({ data: 'shortened', raw: 'complete' } as BarcodeScanningResult);

  expect(onScan).toHaveBeenCalledWith('complete');
});
