import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components';
import { useDevice } from '../../device/DeviceContext';
import { showToast } from '../../utils/toast';
import { MethodMark } from './MethodMark';
import { PaidButton } from './PaidButton';
import { PendingPayment } from './PendingPayment';

export function CardStep({ purchase, onRefresh }) {
  const { t } = useTranslation('purchases');
  const { browser } = useDevice();
  const [wasOpened, setWasOpened] = useState(false);
  const { url, returnUrl } = purchase.nextAction;

  function openCardForm() {
    setWasOpened(true);
    return browser
      .openPage(url, returnUrl)
      .then(onRefresh, () => showToast({ type: 'error', title: t('card.noBrowser') }));
  }

  return (
    <PendingPayment
      purchase={purchase}
      illustration={
        <View className="my-3">
          <MethodMark method="card" size={104} />
        </View>
      }
      title={t('card.title')}
      message={t('card.message')}
      footer={
        <>
          <Button
            label={t('card.open')}
            icon="lock-closed-outline"
            requiresConnection
            onPress={openCardForm}
          />
          {wasOpened && <PaidButton purchase={purchase} />}
        </>
      }
    />
  );
}
