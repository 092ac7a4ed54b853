import { useSelector } from 'react-redux';

import { selectIsOnline } from '../state/connectivitySlice';

/** False when the phone has no network or the latest request got no response. */
export function useIsOnline() {
  return useSelector(selectIsOnline);
}
