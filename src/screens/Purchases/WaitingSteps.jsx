import { useTranslation } from 'react-i18next';

import { formatWalletPhone, METHOD_ICONS } from '../../features/Purchases/paymentMethods';
import { PendingPayment } from './PendingPayment';
import { ProgressRing } from './ProgressRing';

export function WaitStep({ purchase }) {
  const { t } = useTranslation('purchases');

  return (
    <PendingPayment
      purchase={purchase}
      illustration={<ProgressRing icon={METHOD_ICONS[purchase.method]} />}
      title={t(`wait.title.${purchase.method}`)}
      message={t('wait.message')}
    />
  );
}

export function PromptStep({ purchase }) {
  const { t } = useTranslation('purchases');

  return (
    <PendingPayment
      purchase={purchase}
      illustration={<ProgressRing icon={METHOD_ICONS[purchase.method]} />}
      title={t('prompt.title')}
      message={t('prompt.message', { phone: formatWalletPhone(purchase) })}
    />
  );
}
