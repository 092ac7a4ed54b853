import { useSelector } from 'react-redux';

import { getStartOfDay } from '../../utils/dates';
import { useDeviceTime } from './deviceTime';
import { selectOwnRecords } from './redemptionLogSlice';
import { getShiftEnd, isShiftOpen, selectOwnShifts } from './shiftsSlice';
import { summarizePeriod } from './shiftSummary';
import { useStation } from './useStation';

export const TODAY_ID = 'today';

/** @typedef {{id: string, startsAt: number, endsAt: number, isOpen?: boolean}} Period */

/**
 * Returns `periods`: the attendant's recent shifts, newest first, and then the calendar day.
 * `period` is the one with `periodId`, or else the open shift, or else the day.
 */
export function useShift(periodId) {
  const { stationId } = useStation();
  const now = useDeviceTime();
  const records = useSelector(selectOwnRecords);
  const shifts = useSelector(selectOwnShifts).filter((shift) => shift.stationId === stationId);

  const today = { id: TODAY_ID, startsAt: getStartOfDay(now), endsAt: Infinity };
  const shiftPeriods = shifts.map((shift) => ({
    id: shift.id,
    startsAt: shift.openedAt,
    endsAt: getShiftEnd(shift),
    isOpen: isShiftOpen(shift, now),
  }));
  const periods = [...shiftPeriods, today];
  const openPeriod = periods.find(({ isOpen }) => isOpen);
  const period = periods.find(({ id }) => id === periodId) ?? openPeriod ?? today;
  const summary = summarizePeriod(records, { ...period, stationId });

  return { periods, period, openPeriod, summary };
}
