import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useDevice } from '../../device/DeviceContext';
import { api } from '../../services/api';
import { stationsApi } from '../../services/Stations/stationsApi';
import { selectAreUpdatesPaused } from '../../state/connectivitySlice';
import { selectIsInForeground } from '../LiveUpdates/liveUpdatesSlice';
import { locateUser } from './locateUser';
import { sortStations } from './stationList';

const { getStationDirectory } = stationsApi.endpoints;

// The hook refetches by itself, once it has the current position.
const REQUEST_OPTIONS = {
  forceRefetch: true,
  subscriptionOptions: { refetchOnFocus: false, refetchOnReconnect: false },
};

/**
 * Locates the user and refreshes the directory whenever the screen comes into view or back online.
 * `query.data` is the stations, nearest first or by name. `userLocation` is null until it is known.
 */
export function useStationDirectory() {
  const { location } = useDevice();
  const dispatch = useDispatch();
  const areUpdatesPaused = useSelector(selectAreUpdatesPaused);
  const isInForeground = useSelector(selectIsInForeground);
  const [userLocation, setUserLocation] = useState(null);
  // RTK Query drops a result with no subscriber when the app returns to the foreground.
  const subscriptionRef = useRef(null);
  const query = getStationDirectory.useQueryState();

  const refresh = useCallback(
    async ({ shouldFetch = true } = {}) => {
      const result = await locateUser(location);
      setUserLocation(result);
      if (shouldFetch) {
        // A query in flight would make this one a no-op, although the position may have changed.
        await dispatch(api.util.getRunningQueryThunk(getStationDirectory.name));
        const arg = { position: result.position };
        const previousSubscription = subscriptionRef.current;
        subscriptionRef.current = dispatch(getStationDirectory.initiate(arg, REQUEST_OPTIONS));
        previousSubscription?.unsubscribe();
        await subscriptionRef.current;
      }
    },
    [dispatch, location],
  );

  useFocusEffect(
    useCallback(() => {
      if (isInForeground) {
        refresh({ shouldFetch: !areUpdatesPaused });
      }
    }, [areUpdatesPaused, isInForeground, refresh]),
  );

  const directory = query.data;
  const position = userLocation ? userLocation.position : directory?.position;
  const stations = useMemo(
    () => directory && sortStations(directory, position),
    [directory, position],
  );

  return {
    query: { ...query, data: stations, refetch: () => refresh() },
    userLocation,
    refresh,
  };
}
