import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components';
import { useDevice } from '../../device/DeviceContext';
import { showToast } from '../../utils/toast';
import { MethodMark } from './MethodMark';
import { PaidButton } from './PaidButton';
import { PendingPayment } from './PendingPayment';

/** With `isNewOrder`, the form opens once without a tap. */
export function CardStep({ purchase, isNewOrder = false, onRefresh }) {
  const { t } = useTranslation('purchases');
  const { browser } = useDevice();
  const isFocused = useIsFocused();
  const [wasOpened, setWasOpened] = useState(isNewOrder);
  const isOpenPending = useRef(isNewOrder);
  const { url, returnUrl } = purchase.nextAction;

  function openPage() {
    return browser
      .openPage(url, returnUrl)
      .then(onRefresh, () => showToast({ type: 'error', title: t('card.noBrowser') }));
  }

  function openCardForm() {
    setWasOpened(true);
    return openPage();
  }

  useEffect(() => {
    if (isOpenPending.current && isFocused) {
      isOpenPending.current = false;
      openPage();
    }
  });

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
