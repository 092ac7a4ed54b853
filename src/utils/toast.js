import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

/** Shows a toast in `ToastHost` and announces it. `type` is 'success', 'error' or 'info'. */
export function showToast({ type = 'success', title, message }) {
  Toast.show({ type, text1: title, text2: message });
  AccessibilityInfo.announceForAccessibility([title, message].filter(Boolean).join(' '));
}
