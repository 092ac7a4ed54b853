import { useTranslation } from 'react-i18next';

import { Banner, DetailRows } from '../../components';
import { useDeviceTime } from '../../features/Attendant/deviceTime';
import {
  formatReference,
  getConflictOutcome,
  isConflict,
} from '../../features/Attendant/redemptionRecords';
import { formatRelativeDateTime } from '../../utils/dates';
import { formatLitres } from '../../utils/litres';
import { describeGrade, describeStatus, getProblemTone } from './redemptionText';

const CHANGE_REFUSAL_KEYS = {
  change_period_over: 'fill.changeTooLate',
  reversal_period_over: 'fill.changeTooLate',
  own_pass: 'fill.changeByOwner',
  fill_decided: 'errors.fill_decided',
  debt_written_off: 'errors.fill_decided',
  insufficient_litres: 'fill.changeNotCovered',
  pass_in_use: 'fill.changeInUse',
  over_offline_cap: 'fill.changeOverLimit',
  over_owner_cap: 'fill.changeOverLimit',
  driver_fill_limit: 'fill.changeOverLimit',
  driver_daily_limit: 'fill.changeOverLimit',
  restricted_allowance_exceeded: 'fill.changeOverLimit',
};

export function RedemptionDetails({ record, isOutlined }) {
  const { t } = useTranslation('attendant');
  const now = useDeviceTime();
  const isBalanceKnown = record.status === 'accepted' && record.remainingDecilitres !== undefined;

  return (
    <DetailRows
      isOutlined={isOutlined}
      rows={[
        { label: describeGrade(t, record), value: formatLitres(record.decilitres), isTotal: true },
        isBalanceKnown && {
          label: t('fill.remaining'),
          value: formatLitres(record.remainingDecilitres),
        },
        { label: t('fill.reference'), value: formatReference(record) },
        { label: t('fill.time'), value: formatRelativeDateTime(record.redeemedAt, now) },
        { label: t('fill.status'), value: describeStatus(t, record) },
      ]}
    />
  );
}

/** Explains a refused change, and a conflict with its outcome. It is empty for any other record. */
export function ProblemNotices({ record }) {
  const { t } = useTranslation('attendant');
  const { changeRefusal, conflictReason, heldDecilitres = 0, payableDecilitres = 0 } = record;

  return (
    <>
      {Boolean(changeRefusal) && (
        <Banner
          title={t('fill.changeRefused', { litres: formatLitres(record.decilitres) })}
          message={t(CHANGE_REFUSAL_KEYS[changeRefusal] ?? 'fill.askSupport')}
        />
      )}
      {isConflict(record) && (
        <Banner
          tone={getProblemTone(record)}
          title={t(`fill.conflictReasons.${conflictReason}`)}
          message={t(`fill.resolutions.${getConflictOutcome(record)}`, {
            context: record.isUnreadable ? 'unreadable' : record.resolution,
            heldLitres: formatLitres(heldDecilitres),
            paidLitres: formatLitres(payableDecilitres),
          })}
        />
      )}
    </>
  );
}
