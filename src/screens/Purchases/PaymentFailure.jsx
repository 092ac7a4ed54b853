import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, Button, IconCircle, OfflineBanner, Screen, Text } from '../../components';
import { useDevice } from '../../device/DeviceContext';
import { toBuyParams } from '../../features/Purchases/order';
import { getOutcome } from '../../features/Purchases/outcome';
import { getMethodName } from '../../features/Purchases/paymentMethods';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useOpenTab } from '../../hooks/useOpenTab';
import { formatAmount, toCents } from '../../utils/money';
import { PurchaseDetails } from './PurchaseDetails';
import { RetryActions } from './RetryActions';
import { StalePurchaseBanner } from './StalePurchaseBanner';

function getMessage(purchase, outcomeName, t) {
  if (outcomeName === 'failed') {
    return t(`failure.reasons.${purchase.failureCode}`, { defaultValue: purchase.failureReason });
  }
  return t(`failure.${outcomeName}.message`);
}

/** The actions after money arrived but left no pass, when the order cannot be retried. */
function ReceivedActions({ purchase, isCredited }) {
  const { t } = useTranslation('purchases');
  const navigation = useNavigation();
  const openTab = useOpenTab();

  return (
    <>
      {isCredited ? (
        <Button
          label={t('failure.buyWithCredit')}
          onPress={() => openTab('Buy', { ...toBuyParams(purchase), useCredit: true })}
        />
      ) : (
        <Button label={t('failure.contactUs')} onPress={() => navigation.navigate('Help')} />
      )}
      <Button label={t('actions.done')} variant="secondary" onPress={() => openTab('Passes')} />
    </>
  );
}

/** Every outcome of a purchase other than a pass. */
export function PaymentFailure({ purchase }) {
  const { t } = useTranslation('purchases');
  const { haptics } = useDevice();
  const { name, icon, tone } = getOutcome(purchase);
  const isReceived = ['credited', 'inReview', 'chargedBack'].includes(name);
  const hasPayment = isReceived || name === 'rejected';
  const title = t(`failure.${name}.title`, {
    amount: formatAmount(purchase.creditedAmount),
  });
  const message = getMessage(purchase, name, t);
  useAnnouncement(`${title}. ${message}`);

  useEffect(() => {
    if (name === 'failed' || name === 'expired') {
      haptics.notifyError();
    }
  }, [haptics, name]);

  return (
    <Screen
      title={t('payment.title')}
      footer={
        isReceived ? (
          <ReceivedActions purchase={purchase} isCredited={name === 'credited'} />
        ) : (
          <RetryActions purchase={purchase} />
        )
      }
    >
      {name === 'inReview' && <OfflineBanner />}
      <StalePurchaseBanner purchaseId={purchase.id} />
      <View className="items-center gap-2 py-2">
        <IconCircle name={icon} tone={tone} size={88} />
        <Text role="heading" variant="title" className="pt-1 text-center">
          {title}
        </Text>
        <Text color="textSecondary" className="text-center">
          {message}
        </Text>
        {name === 'failed' && purchase.providerReason && (
          <Text variant="secondary" color="textSecondary" className="text-center">
            {t('failure.providerReason', {
              method: getMethodName(purchase.method),
              reason: purchase.providerReason,
            })}
          </Text>
        )}
      </View>
      {!hasPayment && (
        <Banner
          tone="neutral"
          message={t(
            toCents(purchase.creditAmount) > 0 ? 'failure.noteWithCredit' : 'failure.note',
          )}
        />
      )}
      <PurchaseDetails purchase={purchase} hasPayment={hasPayment} />
    </Screen>
  );
}
