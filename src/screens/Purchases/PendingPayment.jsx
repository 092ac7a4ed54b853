import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, ConfirmDialog, OfflineBanner, Screen, Text, TextLink } from '../../components';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServerTime } from '../../hooks/useServerTime';
import { useCancelPurchaseMutation } from '../../services/Purchases/purchasesApi';
import { formatCountdown } from '../../utils/dates';
import { PurchaseDetails } from './PurchaseDetails';
import { StalePurchaseBanner } from './StalePurchaseBanner';

function Countdown({ purchase }) {
  const { t } = useTranslation('purchases');
  const now = Math.max(useServerTime(1000), Date.parse(purchase.createdAt));
  const secondsLeft = Math.floor((Date.parse(purchase.expiresAt) - now) / 1000);

  if (secondsLeft <= 0) {
    return null;
  }
  return (
    <Badge
      tone="warning"
      icon="time-outline"
      label={t('payment.timeLeft', { time: formatCountdown(secondsLeft) })}
    />
  );
}

function CancelLink({ purchaseId }) {
  const { t } = useTranslation('purchases');
  const [cancelPurchase, { error }] = useCancelPurchaseMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <TextLink
        label={t('cancel.link')}
        color="danger"
        className="self-center"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        icon="close-outline"
        isDestructive
        title={t('cancel.title')}
        message={t('cancel.message')}
        confirmLabel={t('cancel.confirm')}
        cancelLabel={t('cancel.keep')}
        requiresConnection
        error={error}
        onConfirm={() => cancelPurchase({ purchaseId })}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

/** The frame of every pending step. `children` are the step's own content, above the order. */
export function PendingPayment({
  purchase,
  illustration,
  title,
  message,
  footer,
  showsLeaveHint = true,
  children,
}) {
  const { t } = useTranslation('purchases');
  useAnnouncement(title);

  return (
    <Screen title={t('payment.title')} footer={footer}>
      <OfflineBanner message={t('payment.offline')} />
      <StalePurchaseBanner purchaseId={purchase.id} />
      <View className="items-center gap-2 pb-2">
        {illustration}
        <Text role="heading" variant="title" className="text-center">
          {title}
        </Text>
        <Text color="textSecondary" className="text-center">
          {message}
        </Text>
        <Countdown purchase={purchase} />
      </View>
      {children}
      <PurchaseDetails purchase={purchase} />
      <View className="grow justify-end">
        <CancelLink purchaseId={purchase.id} />
        {showsLeaveHint && (
          <Text variant="secondary" color="textSecondary" className="text-center">
            {t(purchase.delivery ? 'delivery.canLeave' : 'payment.canLeave')}
          </Text>
        )}
      </View>
    </Screen>
  );
}
