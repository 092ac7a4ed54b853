import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { QuickAction } from '../../components';
import { selectLastShownPassId } from '../../features/Passes/passesSlice';
import { choosePassToShow } from '../../features/Passes/passStatus';
import { useOpenTab } from '../../hooks/useOpenTab';
import { useServerTime } from '../../hooks/useServerTime';
import { showToast } from '../../utils/toast';

export function WalletActions({ passes }) {
  const { t } = useTranslation('passes');
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const now = useServerTime();
  const lastShownPassId = useSelector(selectLastShownPassId);

  function showCode() {
    const pass = choosePassToShow(passes, { lastShownPassId, now });
    if (pass) {
      navigation.navigate('PassCode', { passId: pass.id });
    } else {
      showToast({
        type: 'info',
        title: t('home.noUsablePass'),
        message: t('home.noUsablePassHint'),
      });
    }
  }

  return (
    <View className="flex-row py-1">
      <QuickAction icon="qr-code-outline" label={t('actions.fillUp')} onPress={showCode} />
      <QuickAction
        icon="add"
        label={t('actions.buy')}
        requiresConnection
        onPress={() => openTab('Buy')}
      />
      <QuickAction
        icon="paper-plane-outline"
        label={t('actions.send')}
        requiresConnection
        onPress={() => navigation.navigate('Send', {})}
      />
      <QuickAction
        icon="git-merge-outline"
        label={t('actions.merge')}
        requiresConnection
        onPress={() => navigation.navigate('Merge', {})}
      />
    </View>
  );
}
