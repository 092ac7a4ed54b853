import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, IconCircle } from '../../components';
import { useDevice } from '../../device/DeviceContext';
import { showToast } from '../../utils/toast';
import { PendingPayment } from './PendingPayment';

export function CardStep({ purchase, onRefresh }) {
  const { t } = useTranslation('purchases');
  const { browser } = useDevice();
  const { url, returnUrl } = purchase.nextAction;

  function openCardForm() {
    return browser
      .openPage(url, returnUrl)
      .then(onRefresh, () => showToast({ type: 'error', title: t('card.noBrowser') }));
  }

  return (
    <PendingPayment
      purchase={purchase}
      illustration={
        <View className="my-3">
          <IconCircle name="card-outline" size={104} />
        </View>
      }
      title={t('card.title')}
      message={t('card.message')}
      footer={
        <Button
          label={t('card.open')}
          icon="lock-closed-outline"
          requiresConnection
          onPress={openCardForm}
        />
      }
    />
  );
}
