import { useTranslation } from 'react-i18next';

import { formatWalletPhone } from '../../features/Purchases/paymentMethods';
import { useServerTime } from '../../hooks/useServerTime';
import { PaidButton } from './PaidButton';
import { PendingPayment } from './PendingPayment';
import { ProgressRing } from './ProgressRing';

function WaitingStep({ purchase, ...props }) {
  return (
    <PendingPayment
      purchase={purchase}
      illustration={<ProgressRing method={purchase.method} />}
      {...props}
    />
  );
}

/** The provider has not acknowledged the request, which may or may not have reached it. */
export function SendingStep({ purchase }) {
  const { t } = useTranslation('purchases');

  return (
    <WaitingStep
      purchase={purchase}
      title={t('sending.title')}
      message={t(purchase.method === 'ecocash' ? 'sending.promptMessage' : 'sending.message')}
    />
  );
}

export function WaitStep({ purchase }) {
  const { t } = useTranslation('purchases');
  const isPastDeadline = useServerTime(1000) >= Date.parse(purchase.expiresAt);

  return (
    <WaitingStep
      purchase={purchase}
      title={t(`wait.title.${purchase.method}`)}
      message={t(isPastDeadline ? 'wait.deadlineMessage' : 'wait.message')}
      showsLeaveHint={!isPastDeadline}
    />
  );
}

export function PromptStep({ purchase }) {
  const { t } = useTranslation('purchases');

  return (
    <WaitingStep
      purchase={purchase}
      title={t('prompt.title')}
      message={t('prompt.message', { phone: formatWalletPhone(purchase) })}
      footer={<PaidButton purchase={purchase} />}
    />
  );
}
