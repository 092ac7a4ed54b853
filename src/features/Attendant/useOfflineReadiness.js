import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';

import { useIsOnline } from '../../hooks/useIsOnline';
import { readDeviceTime } from './deviceTime';
import { refreshOfflineData } from './offlineData';

const INTERVAL_MS = 5 * 60 * 1000;

/** A connection can drop at any moment, so an open scanner keeps its revocations and time current. */
export function useOfflineReadiness() {
  const dispatch = useDispatch();
  const isOnline = useIsOnline();

  useEffect(() => {
    const interval = setInterval(() => {
      if (AppState.currentState === 'active') {
        dispatch(isOnline ? refreshOfflineData() : readDeviceTime());
      }
    }, INTERVAL_MS);
    return () => clearInterval(interval);
  }, [dispatch, isOnline]);
}
