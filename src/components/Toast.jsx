import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { shadows } from '../constants/theme';
import { ThemeScope, useTheme } from '../features/Theme/ThemeScope';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

// Below the header's buttons, so that a toast never covers Back.
const TOP_OFFSET = 84;

const TOAST_TYPES = {
  success: { icon: 'checkmark', tone: 'accent' },
  error: { icon: 'alert', tone: 'danger' },
  info: { icon: 'information', tone: 'neutral' },
};

function ToastCard({ type, isVisible, text1: title, text2: message }) {
  const inverseScheme = useTheme().scheme === 'dark' ? 'light' : 'dark';
  const { icon, tone } = TOAST_TYPES[type];

  return (
    // The library keeps a hidden toast mounted above the top edge. A toast slides across Back on its
    // way in and out, so it takes no touches.
    <View aria-hidden={!isVisible} className="w-full px-3" style={{ pointerEvents: 'none' }}>
      <ThemeScope scheme={inverseScheme} className="w-full">
        <View
          role="status"
          className="flex-row items-center gap-3 rounded-card border border-border bg-surfaceMuted p-3"
          style={isVisible && shadows.raised}
        >
          <IconCircle name={icon} tone={tone} size={36} />
          <View className="flex-1">
            <Text variant="bodyBold">{title}</Text>
            {Boolean(message) && (
              <Text variant="secondary" color="textSecondary">
                {message}
              </Text>
            )}
          </View>
        </View>
      </ThemeScope>
    </View>
  );
}

const renderToast = (props) => <ToastCard {...props} />;
const toastConfig = { success: renderToast, error: renderToast, info: renderToast };

export function ToastHost() {
  const insets = useSafeAreaInsets();
  // A header grows about half as much as its text.
  const headerScale = (1 + useWindowDimensions().fontScale) / 2;
  return (
    <Toast config={toastConfig} topOffset={insets.top + TOP_OFFSET * Math.max(headerScale, 1)} />
  );
}
