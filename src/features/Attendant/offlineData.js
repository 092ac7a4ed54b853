import { attendantApi } from '../../services/Attendant/attendantApi';
import { selectLastContactAt } from '../../state/clockSlice';
import { selectUserId } from '../../state/sessionSlice';
import { accessRefused, isAccessRefusal, offlineSettingsReceived } from './attendantSlice';
import { revocationPageReceived, selectRevocationCursor } from './revocationsSlice';

const { getOfflineSettings, getRevocationPage } = attendantApi.endpoints;
const FETCH_OPTIONS = { subscribe: false, forceRefetch: true };

const downloadRevocations = () => async (dispatch, getState) => {
  const cursor = selectRevocationCursor(getState());
  const { data: page, isSuccess } = await dispatch(
    getRevocationPage.initiate(cursor, FETCH_OPTIONS),
  );
  if (!isSuccess) {
    return;
  }
  dispatch(revocationPageReceived({ page, serverTime: selectLastContactAt(getState()) }));
  if (page.next) {
    await dispatch(downloadRevocations());
  }
};

/** A thunk that updates the public keys, the station's limit, the prices and the revocation list. */
export const refreshOfflineData = () => async (dispatch, getState) => {
  const userId = selectUserId(getState());
  const { data, error, isSuccess } = await dispatch(
    getOfflineSettings.initiate(undefined, FETCH_OPTIONS),
  );
  if (selectUserId(getState()) !== userId) {
    return;
  }
  if (isSuccess) {
    dispatch(offlineSettingsReceived(data));
    await dispatch(downloadRevocations());
  } else if (isAccessRefusal(error)) {
    dispatch(accessRefused(error.code));
  }
};
