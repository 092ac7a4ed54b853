import { useTranslation } from 'react-i18next';

import { DetailRows } from '../../components';
import { formatAttendantName } from '../../features/Manager/managerText';
import { formatDateTime } from '../../utils/dates';
import { formatPrice } from '../../utils/money';

/** A fill's facts in a sheet, followed by `rows`. */
export function FillDetails({ fill, rows }) {
  const { t } = useTranslation('manager');

  return (
    <DetailRows
      isOutlined
      rows={[
        { label: t('fill.time'), value: formatDateTime(fill.redeemedAt) },
        { label: t('fill.attendant'), value: formatAttendantName(fill) },
        { label: t('fill.reference'), value: fill.reference },
        fill.pricePerLitre && { label: t('fill.price'), value: formatPrice(fill.pricePerLitre) },
        ...rows,
      ]}
    />
  );
}
