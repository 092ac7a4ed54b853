import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  DetailRows,
  ListCard,
  ListRow,
  PASS_CARD_HEIGHT,
  PassCard,
  Screen,
  Skeleton,
  SuccessHeader,
  TextLink,
  UnansweredActionBanners,
} from '../../components';
import { usePass } from '../../features/Passes/usePass';
import { describeFuel } from '../../features/Purchases/order';
import { useOpenTab } from '../../hooks/useOpenTab';
import { useGetBatchQuery } from '../../services/Fleets/fleetsApi';
import { formatDateTime } from '../../utils/dates';
import { formatVolume } from '../../utils/litres';
import { formatAmount, formatMoney, toCents } from '../../utils/money';
import { MergeOffer } from '../Passes/MergeOffer';
import { RepaymentBanner } from './RepaymentBanner';

function describePayment({ method, chargeAmount, creditAmount }, t) {
  const amount = formatAmount(method ? chargeAmount : creditAmount);
  return t(`success.paid.${method ?? 'credit'}`, { amount });
}

function ReceiptRows({ purchase }) {
  const { t } = useTranslation('purchases');
  const navigation = useNavigation();
  const creditCents = toCents(purchase.creditAmount);

  return (
    <DetailRows
      rows={[
        purchase.method &&
          creditCents > 0 && { label: t('details.credit'), value: formatMoney(creditCents) },
        { label: t('details.date'), value: formatDateTime(purchase.paidAt) },
        { label: t('details.reference'), value: purchase.reference },
      ]}
    >
      <TextLink
        label={t('success.shareReceipt')}
        icon="share-outline"
        onPress={() => navigation.navigate('Receipt', { refId: purchase.id, type: 'purchase' })}
      />
    </DetailRows>
  );
}

/** The next step, or the outcome if the screen is open after the fuel was used or taken back. */
function describeDelivery(method, { status, litres, leftLitres }, t) {
  const isUntouched = status === 'pending' || (status === 'active' && leftLitres === litres);
  return isUntouched
    ? t(`delivery.nextSteps.${method}`)
    : t(`fleets:statuses.${status}`, { litres: formatVolume(leftLitres) });
}

function DeliverySuccess({ purchase }) {
  const { t } = useTranslation('purchases');
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const { name, method, batchId } = purchase.delivery;
  const outcome = useGetBatchQuery(batchId).data?.outcomes[0];

  return (
    <Screen footer={<Button label={t('actions.done')} onPress={() => openTab('Passes')} />}>
      <SuccessHeader title={t('delivery.sent', { name })} message={describePayment(purchase, t)}>
        <ListCard>
          <ListRow
            icon={method === 'code' ? 'chatbubble-outline' : 'paper-plane-outline'}
            title={describeFuel(purchase)}
            subtitle={outcome && describeDelivery(method, outcome, t)}
            control="chevron"
            onPress={() => navigation.navigate('Batch', { batchId })}
          />
        </ListCard>
      </SuccessHeader>
      <ReceiptRows purchase={purchase} />
    </Screen>
  );
}

function PassSuccess({ purchase }) {
  const { t } = useTranslation('purchases');
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const [mergedPassId, setMergedPassId] = useState(null);
  const passId = mergedPassId ?? purchase.passId;
  const { data: pass } = usePass(passId);
  const isActive = !pass || pass.status === 'active';

  function showCode() {
    openTab('Passes');
    navigation.navigate('PassCode', { passId });
  }

  return (
    <Screen
      footer={
        <>
          {isActive && (
            <Button label={t('success.showCode')} icon="qr-code-outline" onPress={showCode} />
          )}
          <Button label={t('actions.done')} variant="secondary" onPress={() => openTab('Passes')} />
        </>
      }
    >
      <SuccessHeader
        title={t(isActive ? 'success.title' : 'success.paidTitle')}
        message={describePayment(purchase, t)}
      >
        {pass ? <PassCard pass={pass} /> : <Skeleton height={PASS_CARD_HEIGHT} />}
      </SuccessHeader>
      {purchase.delivery && (
        <Banner
          message={t(isActive ? 'delivery.failed' : 'delivery.failedInactive', {
            name: purchase.delivery.name,
          })}
        />
      )}
      <RepaymentBanner purchases={[purchase]} />
      <UnansweredActionBanners />
      <MergeOffer passId={passId} onMerged={({ id }) => setMergedPassId(id)} />
      <ReceiptRows purchase={purchase} />
    </Screen>
  );
}

export function PaymentSuccess({ purchase }) {
  const Success = purchase.delivery?.status === 'sent' ? DeliverySuccess : PassSuccess;
  return <Success purchase={purchase} />;
}
