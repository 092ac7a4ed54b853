import { useIsFocused } from '@react-navigation/native';
import { useEffect, useId } from 'react';

import { useDevice } from '../../device/DeviceContext';

/** Blocks screenshots and recordings while the calling component's screen is focused. */
export function useScreenCaptureBlock() {
  const { screenCapture } = useDevice();
  const isFocused = useIsFocused();
  const key = useId();

  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    screenCapture.prevent(key);
    return () => void screenCapture.allow(key);
  }, [isFocused, key, screenCapture]);
}
