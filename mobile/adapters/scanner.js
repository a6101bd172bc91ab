import { CameraView } from 'expo-camera';
import { StyleSheet } from 'react-native';

const QR_ONLY = { barcodeTypes: ['qr'] };

/** Fills its parent, and calls onScan(text) for every frame that shows a QR code. */
function QrCamera({ isTorchOn, onScan, onError }) {
  return (
    <CameraView
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={QR_ONLY}
      style={StyleSheet.absoluteFill}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onError}
    />
  );
}

export default { QrCamera };
