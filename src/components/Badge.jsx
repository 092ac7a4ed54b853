import { View } from 'react-native';

import { tones } from '../constants/theme';
import { useTheme } from '../features/Theme/ThemeScope';
import { Icon } from './Icon';
import { Text } from './Text';

/** A status pill. `tone` is a key of the theme's `tones`, and `icon` is an Icon's name. */
export function Badge({ label, tone = 'accent', icon, maxFontSizeMultiplier, className = '' }) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];

  return (
    <View
      className={`max-w-full flex-row items-center gap-1.5 rounded-field px-2.5 py-1 ${className}`}
      style={{ backgroundColor: colors[background] }}
    >
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <Text
        variant="captionBold"
        color={foreground}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        className="shrink"
      >
        {label}
      </Text>
    </View>
  );
}
