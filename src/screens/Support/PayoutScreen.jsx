import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Banner,
  Button,
  EmptyState,
  ListCard,
  ListRow,
  OfflineBanner,
  QueryState,
  Screen,
  SectionHeader,
  StaleDataBanner,
  Text,
} from '../../components';
import { useSecurityStatus } from '../../features/Profile/useSecurityStatus';
import { parseWalletPhone } from '../../features/Purchases/paymentMethods';
import { useGetMeQuery } from '../../services/Auth/authApi';
import { useGetRecentPayoutsQuery } from '../../services/Support/supportApi';
import { formatDate, formatDateTime } from '../../utils/dates';
import { formatAmount, toCents } from '../../utils/money';
import { formatPhone } from '../../utils/phone';
import { preventLineBreaks } from '../../utils/text';
import { MethodMark } from '../Purchases/MethodMark';
import { RestrictionBanner } from '../Security/RestrictionBanner';
import {
  getPayoutTextValues,
  PayoutCancellationDialog,
  PayoutRequestDialog,
} from './PayoutDialogs';
import { ProgressSteps } from './ProgressSteps';

const METHODS = ['ecocash', 'innbucks', 'omari'];
const MIN_PAYOUT_CENTS = 100;

function AmountHeading({ amount, caption }) {
  return (
    <View className="items-center py-2">
      <Text variant="quantity">{formatAmount(amount)}</Text>
      <Text color="textSecondary" className="text-center">
        {caption}
      </Text>
    </View>
  );
}

function OpenPayout({ payout }) {
  const { t } = useTranslation('support');
  const isApproved = payout.status === 'approved';
  const steps = [
    { title: t('payout.steps.requested'), caption: formatDateTime(payout.createdAt), isDone: true },
    {
      title: t(isApproved ? 'payout.steps.approved' : 'payout.steps.review'),
      caption:
        !isApproved && t('payout.steps.reviewHint', { time: formatDateTime(payout.payableFrom) }),
      isDone: isApproved,
    },
    { title: t('payout.steps.payment'), caption: t('payout.steps.paymentHint') },
  ];

  return (
    <>
      <AmountHeading
        amount={payout.amount}
        caption={t('payout.destination', getPayoutTextValues(payout, t))}
      />
      <ProgressSteps steps={steps} />
    </>
  );
}

function PayoutForm({ user, method, onChangeMethod }) {
  const { t } = useTranslation('support');

  return (
    <>
      <AmountHeading amount={user.creditBalance} caption={t('payout.balance')} />
      <SectionHeader title={t('payout.wallet')} />
      <ListCard role="radiogroup" aria-label={t('payout.wallet')}>
        {METHODS.map((name) => (
          <ListRow
            key={name}
            title={t(`activity:methods.${name}`)}
            leading={<MethodMark method={name} />}
            control="radio"
            isChecked={name === method}
            onPress={() => onChangeMethod(name)}
          />
        ))}
      </ListCard>
      <Banner
        tone="neutral"
        message={t('payout.terms', { phone: preventLineBreaks(formatPhone(user.phone)) })}
      />
    </>
  );
}

function PastPayouts({ payouts }) {
  const { t } = useTranslation('support');

  return (
    <>
      <SectionHeader title={t('payout.past')} />
      <ListCard>
        {payouts.map((payout) => (
          <ListRow
            key={payout.id}
            icon={payout.status === 'paid' ? 'checkmark' : 'arrow-undo-outline'}
            tone={payout.status === 'paid' ? 'accent' : 'neutral'}
            title={t(`payout.outcomes.${payout.status}`, getPayoutTextValues(payout, t))}
            subtitle={[formatDate(payout.closedAt), payout.paymentReference]
              .filter(Boolean)
              .join(' · ')}
            value={formatAmount(payout.amount)}
          />
        ))}
      </ListCard>
    </>
  );
}

export function PayoutScreen() {
  const { t } = useTranslation('support');
  const userQuery = useGetMeQuery();
  const payoutsQuery = useGetRecentPayoutsQuery();
  const { restriction } = useSecurityStatus();
  const [method, setMethod] = useState(null);
  const [draft, setDraft] = useState(null);
  const [payoutToCancel, setPayoutToCancel] = useState(null);

  const user = userQuery.data;
  const openPayout = payoutsQuery.data?.find((payout) => !payout.closedAt);
  const pastPayouts = payoutsQuery.data?.filter((payout) => payout.closedAt) ?? [];
  const hasWallet = Boolean(user && parseWalletPhone(user.phone).phone);
  const canRequest =
    hasWallet &&
    payoutsQuery.data &&
    !openPayout &&
    toCents(user.creditBalance) >= MIN_PAYOUT_CENTS;

  function renderFooter() {
    if (canRequest) {
      const missingChoice = method ? undefined : t('payout.chooseWallet');
      return (
        <Button
          label={t('payout.request')}
          requiresConnection
          disabledReason={restriction ? t('security:restriction.disabledReason') : missingChoice}
          onPress={() => setDraft({ amount: user.creditBalance, method, walletPhone: user.phone })}
        />
      );
    }
    return (
      openPayout?.status === 'waiting' && (
        <Button
          label={t('payout.cancel')}
          variant="secondary"
          requiresConnection
          onPress={() => setPayoutToCancel(openPayout)}
        />
      )
    );
  }

  function renderContent() {
    if (openPayout) {
      return <OpenPayout payout={openPayout} />;
    }
    if (canRequest) {
      return <PayoutForm user={user} method={method} onChangeMethod={setMethod} />;
    }
    if (hasWallet && (userQuery.isFetching || userQuery.isError)) {
      // The cached balance can predate the return of a cancelled or declined payout.
      return <QueryState query={{ ...userQuery, data: undefined }} />;
    }
    return (
      <EmptyState
        icon="wallet-outline"
        title={t(hasWallet ? 'payout.emptyTitle' : 'payout.foreignTitle')}
        message={t(hasWallet ? 'payout.emptyMessage' : 'payout.foreignMessage')}
      />
    );
  }

  return (
    <Screen
      title={t('payout.title')}
      onRefresh={() => Promise.all([userQuery.refetch(), payoutsQuery.refetch()])}
      footer={renderFooter()}
    >
      {payoutsQuery.data && <OfflineBanner />}
      <StaleDataBanner query={payoutsQuery} otherQueries={canRequest ? [userQuery] : []} />
      {canRequest && <RestrictionBanner isForSettings />}
      <QueryState query={user ? payoutsQuery : userQuery}>{renderContent}</QueryState>
      {pastPayouts.length > 0 && <PastPayouts payouts={pastPayouts} />}
      {draft && <PayoutRequestDialog draft={draft} onClose={() => setDraft(null)} />}
      {payoutToCancel && (
        <PayoutCancellationDialog payout={payoutToCancel} onClose={() => setPayoutToCancel(null)} />
      )}
    </Screen>
  );
}
