import { getFillDeadline } from './activeFillSlice';
import { selectOfflineSettings } from './attendantSlice';
import { readDeviceTime } from './deviceTime';
import { updateRecords } from './redemptionLog';
import { openShift } from './shifts';
import { redemptionQueued } from './syncQueue';

/** A form can be confirmed long after the pump ran, and a token can expire while it runs. */
function getRedemptionTime(fill, now) {
  const time = Math.min(now, getFillDeadline(fill));
  return fill.status === 'online' ? time : Math.min(time, fill.expiresAt);
}

/**
 * A thunk that stores the active fill in the queue, which then sends it. It waits for no request,
 * and resolves to `{error}` if the storage failed.
 * @param {import('./activeFillSlice').ActiveFill} fill
 * @param {{decilitres: number, odometerKm?: number}} entry
 */
export const recordRedemption =
  (fill, { decilitres, odometerKm }) =>
  async (dispatch, getState) => {
    const { id, attendantId, stationId, passCode, scannedAt, shownAt, pass } = fill;
    const pricesByGrade = selectOfflineSettings(getState())?.pricesByGrade;
    const record = {
      id,
      attendantId,
      stationId,
      passCode,
      scannedAt,
      shownAt,
      passId: pass.passId,
      ownerHash: pass.ownerHash,
      grade: pass.grade,
      pricePerLitre: pass.pricePerLitre ?? pricesByGrade?.[pass.grade],
      maxDecilitres: pass.availableDecilitres,
      passDecilitres: pass.balanceDecilitres ?? pass.offlineDecilitres,
      decilitres,
      odometerKm,
      mode: fill.status === 'online' ? 'online' : 'offline',
      status: 'queued',
      redeemedAt: getRedemptionTime(fill, dispatch(readDeviceTime())),
    };
    const { error } = await dispatch(
      updateRecords((records) =>
        records.some((stored) => stored.id === id) ? records : [...records, record],
      ),
    );
    if (!error) {
      dispatch(openShift({ stationId, openedAt: record.redeemedAt }));
      dispatch(redemptionQueued());
    }
    return { error };
  };
