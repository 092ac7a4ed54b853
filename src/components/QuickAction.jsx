import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { shadows } from '../constants/theme';
import { useIsOnline } from '../hooks/useIsOnline';
import { Icon } from './Icon';
import { Text } from './Text';

/** One of a row of round actions. The screen explains a disabled one, as OfflineBanner does. */
export function QuickAction({ icon, label, onPress, requiresConnection = false }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isDisabled = requiresConnection && !isOnline;

  return (
    <Pressable
      role="button"
      accessibilityHint={isDisabled ? t('offline.title') : undefined}
      disabled={isDisabled}
      onPress={() => onPress()}
      className="flex-1 items-center gap-1.5 active:opacity-60"
    >
      <View
        className={`h-[52px] w-[52px] items-center justify-center rounded-full bg-surface ${isDisabled ? 'opacity-50' : 'opacity-100'}`}
        style={shadows.card}
      >
        <Icon name={icon} color={isDisabled ? 'textSecondary' : 'accent'} />
      </View>
      <Text
        variant="secondaryBold"
        color={isDisabled ? 'textSecondary' : 'text'}
        maxFontSizeMultiplier={1.5}
        className="text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
