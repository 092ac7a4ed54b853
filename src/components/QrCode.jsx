import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { useTheme } from '../features/Theme/ThemeScope';

// Four modules on each side of a version 7 code, which has 45.
const DEFAULT_MARGIN_RATIO = 4 / (45 + 8);

/** Black on white in both themes. `size` includes the margin; a short `value` needs a larger `marginRatio`. */
export function QrCode({ value, size, label, marginRatio = DEFAULT_MARGIN_RATIO }) {
  const { colors } = useTheme();
  const margin = Math.ceil(size * marginRatio);

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="self-center rounded-lg bg-qrBackground"
      style={{ padding: margin }}
    >
      <QRCode
        value={value}
        size={size - 2 * margin}
        ecl="M"
        color={colors.qrForeground}
        backgroundColor={colors.qrBackground}
      />
    </View>
  );
}
