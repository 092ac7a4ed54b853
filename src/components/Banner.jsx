import { useWindowDimensions, View } from 'react-native';

import { tones } from '../constants/theme';
import { useTheme } from '../features/Theme/ThemeScope';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { Icon } from './Icon';
import { Text } from './Text';
import { TextLink } from './TextLink';

const MAX_FONT_SCALE_FOR_INLINE_ACTION = 1.3;
const DEFAULT_ICONS = {
  accent: 'checkmark-circle',
  warning: 'warning-outline',
  danger: 'alert-circle',
  neutral: 'information-circle-outline',
};

/** A notice that the screen reader announces. `title` is a bold sentence before `message`. */
export function Banner({
  tone = 'warning',
  icon,
  title,
  message,
  actionLabel,
  onAction,
  trailing,
}) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  const isTextLarge = useWindowDimensions().fontScale > MAX_FONT_SCALE_FOR_INLINE_ACTION;
  useAnnouncement([title, message].filter(Boolean).join(' '));

  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      className="flex-row items-center gap-3 rounded-field px-3.5 py-3"
      style={{ backgroundColor: colors[background] }}
    >
      <Icon name={icon ?? DEFAULT_ICONS[tone]} color={foreground} />
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <Text
          variant="secondary"
          color={foreground}
          className={`shrink grow ${isTextLarge ? 'basis-full' : 'basis-[55%]'}`}
        >
          {Boolean(title) && (
            <Text variant="secondaryBold" color={foreground}>
              {title}{' '}
            </Text>
          )}
          {message}
        </Text>
        {actionLabel && (
          <TextLink
            label={actionLabel}
            onPress={onAction}
            color={tone === 'neutral' ? 'accent' : foreground}
            className={`ml-auto max-w-full ${isTextLarge ? '' : '-my-2'}`}
          />
        )}
        {trailing}
      </View>
    </View>
  );
}
