import { waitFor } from '@testing-library/react-native';

import { lookUpPass } from '../../src/features/Attendant/lookUpPass';
import { refreshOfflineData } from '../../src/features/Attendant/offlineData';
import { recordRedemption } from '../../src/features/Attendant/recordRedemption';
import { loadRecords } from '../../src/features/Attendant/redemptionLog';
import { selectIsSyncing, selectRecords } from '../../src/features/Attendant/redemptionLogSlice';
import { STATION_LINK } from '../api/attendantHandlers';
import { apiServer } from './apiServer';
import { buildStationData, TOKEN } from './attendant';
import { startTestStore } from './startTestStore';

/** Starts a store on the current storage, as after a restart, and returns an attendant's actions. */
export async function startPhone() {
  const { store, device } = await startTestStore();
  const { dispatch, getState } = store;
  await dispatch(loadRecords());

  return {
    dispatch,
    getState,
    getRecords: () => selectRecords(getState()),
    lookUp: (passCode = TOKEN) => dispatch(lookUpPass(passCode)),

    async submitRedemption(decilitres, passCode = TOKEN) {
      const { pass } = await dispatch(lookUpPass(passCode));
      const [id, { stationId }] = [crypto.randomUUID(), STATION_LINK];
      return { id, ...(await dispatch(recordRedemption({ id, pass, decilitres, stationId }))) };
    },

    setIsOnline(isOnline) {
      apiServer.isReachable = isOnline;
      device.network.setIsConnected(isOnline);
    },

    waitForSync: () =>
      waitFor(() => expect(selectIsSyncing(getState())).toBe(false), { timeout: 10_000 }),
  };
}

/** Starts a phone that has downloaded its offline data. `data` is passed to buildStationData. */
export async function startLinkedPhone({ isOnline = true, ...data } = {}) {
  Object.assign(apiServer.database, buildStationData(data));
  const phone = await startPhone();
  await phone.dispatch(refreshOfflineData());
  phone.setIsOnline(isOnline);
  return phone;
}
