import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

const APP_SWITCHER_KEY = 'appSwitcher';
const MAX_BLUR_INTENSITY = 1;

/** Screenshots and recordings are blocked until every `key` that was prevented is allowed again. */
export const screenCapture = {
  prevent: (key) => preventScreenCaptureAsync(key),
  allow: (key) => allowScreenCaptureAsync(key),
  /** Android has one window flag for both, so this also blocks screenshots there. */
  setIsHiddenInAppSwitcher(isHidden) {
    if (Platform.OS === 'ios') {
      return isHidden
        ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
        : disableAppSwitcherProtectionAsync();
    }
    return isHidden
      ? preventScreenCaptureAsync(APP_SWITCHER_KEY)
      : allowScreenCaptureAsync(APP_SWITCHER_KEY);
  },
};
