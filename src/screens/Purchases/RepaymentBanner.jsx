import { useTranslation } from 'react-i18next';

import { Banner } from '../../components';
import { formatLitres, toDecilitres } from '../../utils/litres';

/** Explains the litres that debts took from the passes of `purchases`. */
export function RepaymentBanner({ purchases }) {
  const { t } = useTranslation('purchases');
  const decilitres = purchases.reduce(
    (total, { repaidLitres }) => total + toDecilitres(repaidLitres),
    0,
  );

  return decilitres > 0 ? (
    <Banner tone="neutral" message={t('success.repaid', { litres: formatLitres(decilitres) })} />
  ) : null;
}
