import { render } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';

import scanner from '../scanner';

jest.mock('expo-camera', () => ({ CameraView: jest.fn(() => null) }));

function renderCamera(props) {
  render(<scanner.QrCamera {...props} />);
  return CameraView.mock.lastCall[0];
}

test('the camera looks only for QR codes, with the torch as asked', () => {
  expect(renderCamera({ isTorchOn: true })).toMatchObject({
    barcodeScannerSettings: { barcodeTypes: ['qr'] },
    enableTorch: true,
  });
});

test('a scanned barcode is reported as its text', () => {
  const onScan = jest.fn();
  renderCamera({ onScan }).onBarcodeScanned({ type: 'qr', data: 'text' });
  expect(onScan).toHaveBeenCalledWith('text');
});
