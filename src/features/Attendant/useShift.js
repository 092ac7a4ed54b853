import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { useGetShiftRedemptionsQuery } from '../../services/Attendant/attendantApi';
import { getStartOfDay } from '../../utils/dates';
import { useDeviceTime } from './deviceTime';
import { selectOwnRecords } from './redemptionLogSlice';
import { summarizeShift } from './shift';
import { useStation } from './useStation';

/** Returns `{shift, query}`: today's summary, and the query for the server's part of it. */
export function useShift() {
  const { stationId } = useStation();
  const query = useGetShiftRedemptionsQuery(stationId);
  const deviceRecords = useSelector(selectOwnRecords);
  const startOfDay = getStartOfDay(useDeviceTime());
  const { data } = query;

  const shift = useMemo(
    () => summarizeShift({ deviceRecords, serverRedemptions: data ?? [], stationId, startOfDay }),
    [deviceRecords, data, stationId, startOfDay],
  );
  return { shift, query };
}
