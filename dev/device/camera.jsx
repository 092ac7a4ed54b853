import { useEffect } from 'react';
import { View } from 'react-native';

import { createFakePermission } from './permission';

export function createFakeCamera() {
  let scannerProps = null;

  function QrScanner({ onScan, isTorchOn = false, style }) {
    useEffect(() => {
      scannerProps = { onScan, isTorchOn };
      return () => {
        scannerProps = null;
      };
    }, [onScan, isTorchOn]);
    return <View testID="qr-scanner" style={style} />;
  }

  return {
    ...createFakePermission(),
    QrScanner,
    getIsScanning: () => scannerProps !== null,
    getIsTorchOn: () => scannerProps?.isTorchOn ?? false,
    /** Delivers one camera frame that contains `text`. Has no effect if no scanner is mounted. */
    scanText: (text) => void scannerProps?.onScan(text),
  };
}
