import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  Button,
  DetailRows,
  PassCard,
  Screen,
  Skeleton,
  SuccessHeader,
  TextLink,
} from '../../components';
import { usePass } from '../../features/Passes/usePass';
import { useOpenTab } from '../../hooks/useOpenTab';
import { formatDateTime } from '../../utils/dates';
import { formatMoney, toCents } from '../../utils/money';
import { PASS_CARD_HEIGHT } from '../Passes/PassList';
import { RepaymentBanner } from './RepaymentBanner';

export function PaymentSuccess({ purchase }) {
  const { t } = useTranslation('purchases');
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const { data: pass } = usePass(purchase.passId);
  const creditCents = toCents(purchase.creditAmount);
  const paidCents = purchase.method ? toCents(purchase.chargeAmount) : creditCents;
  const hasCode = !pass || pass.status === 'active';

  function showCode() {
    openTab('Passes');
    navigation.navigate('PassCode', { passId: purchase.passId });
  }

  return (
    <Screen
      footer={
        <>
          {hasCode && (
            <Button label={t('success.showCode')} icon="qr-code-outline" onPress={showCode} />
          )}
          <Button label={t('actions.done')} variant="secondary" onPress={() => openTab('Passes')} />
        </>
      }
    >
      <SuccessHeader
        title={t('success.title')}
        message={t(`success.paid.${purchase.method ?? 'credit'}`, {
          amount: formatMoney(paidCents),
        })}
      >
        {pass ? <PassCard pass={pass} /> : <Skeleton height={PASS_CARD_HEIGHT} />}
      </SuccessHeader>
      {pass && <RepaymentBanner pass={pass} />}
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
    </Screen>
  );
}
