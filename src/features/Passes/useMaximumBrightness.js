import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useDevice } from '../../device/DeviceContext';

/** Raises the brightness while the calling component's screen is focused and the app is active. */
export function useMaximumBrightness() {
  const { brightness } = useDevice();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    brightness.maximize();
    const subscription = AppState.addEventListener('change', (appState) =>
      appState === 'active' ? brightness.maximize() : brightness.restore(),
    );
    return () => {
      subscription.remove();
      brightness.restore();
    };
  }, [brightness, isFocused]);
}
