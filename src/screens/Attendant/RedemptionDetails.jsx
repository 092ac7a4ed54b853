import { useTranslation } from 'react-i18next';

import { Banner, DetailRows } from '../../components';
import { useDeviceTime } from '../../features/Attendant/deviceTime';
import { isConflict } from '../../features/Attendant/redemptionRecords';
import { formatRelativeDateTime } from '../../utils/dates';
import { formatLitres } from '../../utils/litres';
import { describeGrade, describeStatus, getConflictTone } from './redemptionText';

export function RedemptionDetails({ record, remainingDecilitres, isOutlined }) {
  const { t } = useTranslation('attendant');
  const now = useDeviceTime();

  return (
    <DetailRows
      isOutlined={isOutlined}
      rows={[
        { label: describeGrade(t, record), value: formatLitres(record.decilitres), isTotal: true },
        remainingDecilitres !== undefined && {
          label: t('fill.remaining'),
          value: formatLitres(remainingDecilitres),
        },
        { label: t('fill.time'), value: formatRelativeDateTime(record.redeemedAt, now) },
        { label: t('fill.status'), value: describeStatus(t, record) },
      ]}
    />
  );
}

/** Explains a conflict and its outcome. It renders nothing for any other record. */
export function ConflictNotice({ record }) {
  const { t } = useTranslation('attendant');

  return isConflict(record) ? (
    <Banner
      tone={getConflictTone(record)}
      title={t(`fill.conflictReasons.${record.conflictReason}`)}
      message={t(`fill.resolutions.${record.resolution || 'open'}`)}
    />
  ) : null;
}
