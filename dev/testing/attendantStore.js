import { waitFor } from '@testing-library/react-native';

import { closeFill, startScannedFill } from '../../src/features/Attendant/activeFill';
import { selectActiveFill } from '../../src/features/Attendant/activeFillSlice';
import { refreshOfflineData } from '../../src/features/Attendant/offlineData';
import { recordRedemption } from '../../src/features/Attendant/recordRedemption';
import { loadRecords } from '../../src/features/Attendant/redemptionLog';
import { selectIsSyncing, selectRecords } from '../../src/features/Attendant/redemptionLogSlice';
import { authApi } from '../../src/services/Auth/authApi';
import { apiServer } from './apiServer';
import { buildStationData, buildUnusedCode } from './attendant';
import { startTestStore } from './startTestStore';

/** Starts a store on the current storage, as after a restart, and returns an attendant's actions. */
export async function startPhone() {
  const { store, device } = await startTestStore();
  const { dispatch, getState } = store;
  await dispatch(loadRecords());
  const getFill = () => selectActiveFill(getState());

  /** Resolves to the fill once a check has applied, or to `{refusal}` if none opened. */
  async function scanCode(text = buildUnusedCode()) {
    const { error } = await dispatch(startScannedFill(text));
    return error ? { refusal: error } : getFill();
  }

  async function confirmFill(decilitres) {
    const fill = getFill();
    await dispatch(recordRedemption(fill, { decilitres }));
    dispatch(closeFill());
    return selectRecords(getState()).find(({ id }) => id === fill.id);
  }

  return {
    dispatch,
    getState,
    getFill,
    scanCode,
    confirmFill,
    getRecords: () => selectRecords(getState()),
    fetchUser: () => dispatch(authApi.endpoints.getMe.initiate(undefined, { forceRefetch: true })),

    /** Scans and confirms, and resolves to the stored record. */
    async submitRedemption(decilitres, text) {
      await scanCode(text);
      return confirmFill(decilitres);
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
  await phone.fetchUser();
  await phone.dispatch(refreshOfflineData());
  phone.setIsOnline(isOnline);
  return phone;
}

/** Holds the next look-up's response until the returned function is called with it, or with none. */
export function holdNextLookup() {
  let releaseLookup;
  const response = new Promise((resolve) => (releaseLookup = resolve));
  apiServer.override('POST', '/redemptions/lookup', () => response, { once: true });
  return releaseLookup;
}
