import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailRows, PASS_CARD_HEIGHT, QueryState, Screen, Skeleton } from '../../components';
import { getClaimState } from '../../features/Transfers/claimState';
import { getDebtValues, getOfferValues } from '../../features/Transfers/transferText';
import { useOpenClaim } from '../../features/Transfers/useOpenClaim';
import {
  useClaimTransferMutation,
  useDeclineTransferMutation,
  useGetTransferQuery,
} from '../../services/Transfers/transfersApi';
import { formatLitres, MIN_DECILITRES, toDecilitres } from '../../utils/litres';
import { ClaimNotice } from './ClaimNotice';
import { ClaimOffer } from './ClaimOffer';
import { ResultScreen } from './ResultScreen';
import { TransferCard } from './TransferCard';

// The states in which the fuel may still become this user's.
const OPEN_STATES = ['loading', 'offer', 'wrongNumber'];

function DebtPaymentResult({ transfer }) {
  const { t } = useTranslation('transfers');
  const values = { ...getOfferValues(transfer, t), ...getDebtValues(transfer) };
  const restDecilitres = toDecilitres(transfer.litres) - toDecilitres(transfer.debtLitres);
  const isRestCredit = restDecilitres > 0 && restDecilitres < MIN_DECILITRES;

  return (
    <ResultScreen
      title={t('claim.debtTitle', values)}
      message={t('claim.debtMessage', values)}
      card={
        <DetailRows
          rows={[
            { label: t('status.claimed'), value: t('fuel', values) },
            { label: t('labels.paidDebt'), value: values.debt },
            {
              label: t(isRestCredit ? 'refund.amount' : 'claim.leftForYou'),
              value: formatLitres(restDecilitres),
              isTotal: true,
            },
          ]}
        />
      }
    />
  );
}

function ClaimResult({ transfer }) {
  const { t } = useTranslation('transfers');
  const navigation = useNavigation();
  const values = getOfferValues(transfer, t);

  if (Number(transfer.debtLitres) > 0) {
    return <DebtPaymentResult transfer={transfer} />;
  }
  return (
    <ResultScreen
      title={t('claim.doneTitle', values)}
      message={t('claim.doneMessage', values)}
      card={<TransferCard transfer={transfer} />}
      action={{
        label: t('showCode'),
        icon: 'qr-code-outline',
        onPress: () => navigation.navigate('PassCode', { passId: transfer.passId }),
      }}
    />
  );
}

function Claim({ token }) {
  const { t } = useTranslation('transfers');
  const navigation = useNavigation();
  const query = useGetTransferQuery(token);
  const [claimTransfer, claim] = useClaimTransferMutation();
  const [declineTransfer, decline] = useDeclineTransferMutation();
  const hasAcceptedBeforeSignIn = useRef(false);

  const transfer = claim.data ?? decline.data ?? query.currentData;
  const stateWithoutTransfer = query.error?.status === 404 ? 'notFound' : 'loading';
  const state = transfer ? getClaimState(transfer) : stateWithoutTransfer;
  // A recipient who owes fuel first sees how much of it would pay their debt.
  const canAutoClaim =
    state === 'offer' && transfer.viewerRole === 'recipient' && !getDebtValues(transfer).debt;
  useOpenClaim(token, OPEN_STATES.includes(state));

  // This screen stays in the stack during sign-in, after which the transfer is fetched again.
  useEffect(() => {
    if (canAutoClaim && hasAcceptedBeforeSignIn.current) {
      hasAcceptedBeforeSignIn.current = false;
      claimTransfer(token);
    }
  }, [canAutoClaim, claimTransfer, token]);

  function signIn({ hasAccepted }) {
    hasAcceptedBeforeSignIn.current = hasAccepted;
    navigation.navigate('Welcome');
  }

  function declineOffer() {
    claim.reset();
    return declineTransfer(token);
  }

  if (claim.data) {
    return <ClaimResult transfer={claim.data} />;
  }
  if (state === 'offer') {
    return (
      <ClaimOffer
        transfer={transfer}
        query={query}
        claim={claim}
        declineError={decline.error}
        onAccept={() => claimTransfer(token)}
        onDecline={declineOffer}
        onSignIn={signIn}
      />
    );
  }
  return (
    <Screen title={t('claim.title')} back="close">
      {state === 'loading' ? (
        <QueryState
          query={{ ...query, data: undefined }}
          skeleton={<Skeleton count={3} height={PASS_CARD_HEIGHT} />}
        />
      ) : (
        <ClaimNotice state={state} transfer={transfer} />
      )}
    </Screen>
  );
}

/** A second link reuses the open screen, so the key discards the first one's results. */
export function ClaimScreen({ route: { params } }) {
  return <Claim key={params.token} token={params.token} />;
}
