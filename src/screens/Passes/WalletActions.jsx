import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { Icon, Text } from '../../components';
import { shadows } from '../../constants/theme';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useOpenTab } from '../../hooks/useOpenTab';

// Below this width, at the default text size, the three labels share a row only without icons.
const MIN_WIDTH_FOR_ICONS = 360;

/** It needs a connection. The screen's OfflineBanner explains a disabled one. */
function ActionPill({ icon, label, onPress }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { width, fontScale } = useWindowDimensions();
  const hasIcon = width / fontScale >= MIN_WIDTH_FOR_ICONS;

  return (
    <Pressable
      role="button"
      accessibilityHint={isOnline ? undefined : t('offline.title')}
      disabled={!isOnline}
      onPress={() => onPress()}
      className="min-w-[25%] grow active:opacity-60"
    >
      <View
        className="min-h-12 flex-row items-center justify-center gap-1.5 rounded-full bg-surface px-2 py-1"
        style={shadows.card}
      >
        {hasIcon && <Icon name={icon} size={18} color={isOnline ? 'accent' : 'textSecondary'} />}
        <Text variant="bodyBold" color={isOnline ? 'text' : 'textSecondary'}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

export function WalletActions() {
  const { t } = useTranslation('passes');
  const navigation = useNavigation();
  const openTab = useOpenTab();

  return (
    <View className="flex-row flex-wrap gap-2">
      <ActionPill icon="add" label={t('actions.buy')} onPress={() => openTab('Buy')} />
      <ActionPill
        icon="paper-plane-outline"
        label={t('actions.send')}
        onPress={() => navigation.navigate('Send', {})}
      />
      <ActionPill
        icon="git-merge-outline"
        label={t('actions.merge')}
        onPress={() => navigation.navigate('Merge', {})}
      />
    </View>
  );
}
