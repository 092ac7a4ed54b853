import { useSelector } from 'react-redux';

import { useServerTime } from '../../hooks/useServerTime';
import { selectClockOffsetMs, selectLastContactAt } from '../../state/clockSlice';
import { selectLatestTime, timeObserved } from './attendantSlice';

const selectMinimumTime = (state) => Math.max(selectLatestTime(state), selectLastContactAt(state));

/** A thunk that returns the estimated server time, which never decreases between server contacts. */
export const readDeviceTime = () => (dispatch, getState) => {
  const state = getState();
  const time = Math.max(Date.now() + selectClockOffsetMs(state), selectMinimumTime(state));
  dispatch(timeObserved(time));
  return time;
};

/** The same time as `readDeviceTime`, for display. */
export function useDeviceTime() {
  return Math.max(useServerTime(), useSelector(selectMinimumTime));
}
