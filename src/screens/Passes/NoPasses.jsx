import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Button, EmptyState, Logo, TextLink } from '../../components';
import { useOpenTab } from '../../navigation/useOpenTab';

const MIN_HEIGHT_FOR_ILLUSTRATION = 700;

export function NoPasses() {
  const { t } = useTranslation('passes');
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const isShort = useWindowDimensions().height < MIN_HEIGHT_FOR_ILLUSTRATION;

  return (
    <EmptyState
      title={t('home.emptyTitle')}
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
