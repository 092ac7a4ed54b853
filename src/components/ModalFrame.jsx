import { Keyboard, KeyboardAvoidingView, Modal, Pressable, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import { spacing } from '../constants/theme';
import { selectIsLocked } from '../features/Lock/lockSlice';
import { ThemeScope, useTheme } from '../features/Theme/ThemeScope';

/**
 * The backdrop of BottomSheet and ConfirmDialog. Android's back button calls `onClose`, and so does
 * a tap on the backdrop unless it dismisses the keyboard.
 */
export function ModalFrame({ label, isVisible, onClose, className, children }) {
  const { scheme } = useTheme();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  // A modal is drawn above every view, the lock screen included.
  const isLocked = useSelector(selectIsLocked);

  return (
    <Modal
      aria-label={label}
      visible={isVisible && !isLocked}
      onRequestClose={onClose}
      animationType={isMotionReduced ? 'none' : 'fade'}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      {/* A modal is a separate view hierarchy, which needs its own colour variables. */}
      <ThemeScope scheme={scheme}>
        <Pressable
          aria-hidden
          focusable={false}
          onPress={() => (Keyboard.isVisible() ? Keyboard.dismiss() : onClose())}
          className="absolute inset-0 bg-backdrop"
        />
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          pointerEvents="box-none"
          style={{ flex: 1 }}
        >
          <View
            pointerEvents="box-none"
            onAccessibilityEscape={onClose}
            className={`flex-1 ${className}`}
            style={{ paddingTop: insets.top + spacing.page }}
          >
            {children}
          </View>
        </KeyboardAvoidingView>
      </ThemeScope>
    </Modal>
  );
}
