import { Camera, CameraView } from 'expo-camera';

import { createPermissionMethods } from './permission';

const SCANNER_SETTINGS = { barcodeTypes: ['qr'] };

/**
 * The back camera's preview, which takes no children. Calls `onScan(text)` for every frame that
 * contains a QR code. The camera runs until the component unmounts.
 */
function QrScanner({ onScan, isTorchOn = false, style }) {
  return (
    <CameraView
      style={style}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={({ data }) => onScan(data)}
    />
  );
}

export const camera = {
  ...createPermissionMethods(
    Camera.getCameraPermissionsAsync,
    Camera.requestCameraPermissionsAsync,
  ),
  QrScanner,
};
