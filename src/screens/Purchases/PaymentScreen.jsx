import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { QueryState, Screen, Skeleton } from '../../components';
import { outcomeSeen } from '../../features/Purchases/purchasesSlice';
import { usePurchase } from '../../features/Purchases/usePurchase';
import { CardStep } from './CardStep';
import { CodeStep } from './CodeStep';
import { OtpStep } from './OtpStep';
import { PaymentFailure } from './PaymentFailure';
import { PaymentSuccess } from './PaymentSuccess';
import { PromptStep, SendingStep, WaitStep } from './WaitingSteps';

const POLLING_INTERVAL_MS = 1500;

const STEPS = {
  sending: SendingStep,
  approve_prompt: PromptStep,
  pay_code: CodeStep,
  enter_otp: OtpStep,
  open_card_form: CardStep,
};

export function PaymentScreen({ route }) {
  const { purchaseId, isNewOrder } = route.params;
  const { t } = useTranslation('purchases');
  const dispatch = useDispatch();
  const query = usePurchase(purchaseId, POLLING_INTERVAL_MS);
  const purchase = query.data;
  const hasOutcome = purchase !== undefined && purchase.status !== 'pending';

  useEffect(() => {
    if (hasOutcome) {
      dispatch(outcomeSeen(purchaseId));
    }
  }, [dispatch, hasOutcome, purchaseId]);

  if (!purchase) {
    return (
      <Screen title={t('payment.title')}>
        <QueryState query={query} skeleton={<Skeleton count={2} height={200} />} />
      </Screen>
    );
  }
  if (purchase.status === 'paid' && !purchase.isChargedBack) {
    return <PaymentSuccess purchase={purchase} />;
  }
  if (hasOutcome || purchase.needsReview) {
    return <PaymentFailure purchase={purchase} />;
  }
  const { method, nextAction } = purchase;
  const isOtpWait = method === 'omari' && nextAction.type === 'wait';
  const Step = isOtpWait ? OtpStep : (STEPS[nextAction.type] ?? WaitStep);
  return <Step purchase={purchase} isNewOrder={isNewOrder} onRefresh={query.refetch} />;
}
