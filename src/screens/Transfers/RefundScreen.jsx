import { useTranslation } from 'react-i18next';

import { Banner, Button, DetailRows, ErrorBanner, PassCard, Screen } from '../../components';
import { isPassRefundable } from '../../features/Passes/passStatus';
import { getFuelValues } from '../../features/Transfers/transferText';
import { useOpenTab } from '../../hooks/useOpenTab';
import { useServerTime } from '../../hooks/useServerTime';
import { useRefundPassMutation } from '../../services/Transfers/transfersApi';
import { formatDateTime } from '../../utils/dates';
import { formatAmount } from '../../utils/money';
import { StalePassesBanner } from '../Passes/StalePassesBanner';
import { ActivePassGuard, UnavailableState } from './ActivePassGuard';
import { ResultScreen } from './ResultScreen';

const formatCost = (pass) => formatAmount(pass.remainingCost);

function RefundForm({ pass, error, isSubmitted, onConfirm }) {
  const { t } = useTranslation('transfers');
  const now = useServerTime();
  const amount = formatCost(pass);

  if (!isSubmitted && !isPassRefundable(pass, now)) {
    return (
      <Screen title={t('refund.title')}>
        <UnavailableState
          icon="cash-outline"
          title={t('refund.unavailableTitle')}
          message={t('refund.unavailableMessage')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('refund.title')}
      footer={
        <>
          <ErrorBanner error={error} />
          <Button label={t('refund.confirm', { amount })} requiresConnection onPress={onConfirm} />
        </>
      }
    >
      <StalePassesBanner />
      <PassCard pass={pass} />
      <DetailRows
        rows={[
          { label: t('refund.availableUntil'), value: formatDateTime(pass.refundableUntil) },
          { label: t('refund.amount'), value: amount, isTotal: true },
        ]}
      />
      <Banner tone="neutral" message={t('refund.explanation')} />
    </Screen>
  );
}

/** `pass` is the pass as it was before the refund emptied it. */
function RefundResult({ pass }) {
  const { t } = useTranslation('transfers');
  const openTab = useOpenTab();
  const amount = formatCost(pass);
  const fuel = t('fuel', getFuelValues({ litres: pass.remainingLitres, grade: pass.grade }, t));

  return (
    <ResultScreen
      title={t('refund.doneTitle', { amount })}
      message={t('refund.doneMessage')}
      card={
        <DetailRows
          rows={[
            { label: t('refund.refunded'), value: fuel },
            { label: t('refund.amount'), value: amount, isTotal: true },
          ]}
        />
      }
      action={{ label: t('passes:actions.buyFuel'), onPress: () => openTab('Buy') }}
    />
  );
}

export function RefundScreen({ route }) {
  const { t } = useTranslation('transfers');
  const [refundPass, { isSuccess, isLoading, originalArgs, error }] = useRefundPassMutation();

  if (isSuccess) {
    return <RefundResult pass={originalArgs} />;
  }
  return (
    <ActivePassGuard
      title={t('refund.title')}
      passId={route.params.passId}
      submittedPass={isLoading && originalArgs}
    >
      {(pass) => (
        <RefundForm
          pass={pass}
          error={error}
          isSubmitted={isLoading}
          onConfirm={() => refundPass(pass)}
        />
      )}
    </ActivePassGuard>
  );
}
