import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components';
import { flattenPages } from '../../services/pagination';
import { useGetPassRedemptionsInfiniteQuery } from '../../services/Passes/passesApi';
import { formatLitres, toDecilitres } from '../../utils/litres';

/** Explains the litres missing from a new `pass`. With no redemption, only a debt takes them. */
export function RepaymentBanner({ pass }) {
  const { t } = useTranslation('purchases');
  const decilitres = toDecilitres(pass.originalLitres) - toDecilitres(pass.remainingLitres);
  const isDebited = decilitres > 0 && ['active', 'consumed'].includes(pass.status);
  const { currentData } = useGetPassRedemptionsInfiniteQuery(isDebited ? pass.id : skipToken);

  if (!currentData || flattenPages(currentData).length > 0) {
    return null;
  }
  return (
    <Banner tone="neutral" message={t('success.repaid', { litres: formatLitres(decilitres) })} />
  );
}
