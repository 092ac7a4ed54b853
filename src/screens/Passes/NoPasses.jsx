import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, EmptyState, Logo, TextLink } from '../../components';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useOpenTab } from '../../hooks/useOpenTab';

export function NoPasses({ isNewWallet }) {
  const { t } = useTranslation('passes');
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const isShort = useIsShortScreen();

  return (
    <EmptyState
      title={isNewWallet ? t('home.emptyTitle') : t('home.noActiveTitle')}
      message={t('home.emptyMessage')}
      illustration={
        isShort ? (
          <Logo size={48} />
        ) : (
          <View className="mb-2 h-32 w-56 rotate-[-4deg] items-center justify-center rounded-card border-2 border-dashed border-border bg-surface">
            <Logo size={64} />
          </View>
        )
      }
    >
      <Button label={t('actions.buyFuel')} requiresConnection onPress={() => openTab('Buy')} />
      <TextLink
        label={t('past.title')}
        className="self-center"
        onPress={() => navigation.navigate('PastPasses')}
      />
    </EmptyState>
  );
}
