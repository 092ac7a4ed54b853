import { useTranslation } from 'react-i18next';

import { BottomSheet, DetailRows, Text } from '../../components';
import { formatDate, formatDateTime, toDayKey } from '../../utils/dates';
import { formatPrice } from '../../utils/money';

/** The newest first. Two prices of one day are told apart by their time. */
function listPriceRows(prices) {
  const days = prices.map(({ effectiveFrom }) => toDayKey(effectiveFrom));
  const formatStart = new Set(days).size < days.length ? formatDateTime : formatDate;
  return prices
    .map((price) => ({
      label: formatStart(price.effectiveFrom),
      value: formatPrice(price.pricePerLitre),
    }))
    .reverse();
}

export function PriceHistorySheet({ trend, onClose }) {
  const { t } = useTranslation('purchases');
  const title = t('history.title', { grade: t(`grades.${trend.grade}`) });

  return (
    <BottomSheet title={title} isVisible onClose={onClose}>
      <Text color="textSecondary">{t('history.message')}</Text>
      <DetailRows isOutlined rows={listPriceRows(trend.prices)} />
    </BottomSheet>
  );
}
