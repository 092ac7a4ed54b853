import { createSlice } from '@reduxjs/toolkit';

import { serverTimeReceived } from '../../state/clockSlice';
import { signedOut } from '../../state/sessionSlice';
import { toDecilitres } from '../../utils/litres';

export const attendantSlice = createSlice({
  name: 'attendant',
  initialState: {
    offlineSettings: null,
    isModeOpen: false,
    // The latest time that the device has seen since its last contact with the server.
    latestTime: 0,
  },
  reducers: {
    offlineSettingsReceived(state, { payload }) {
      const keyEntries = payload.publicKeys.map(({ id, publicKey }) => [id, publicKey]);
      state.offlineSettings = {
        publicKeysById: Object.fromEntries(keyEntries),
        maxUnsyncedDecilitres: toDecilitres(payload.maxUnsyncedLitres),
        attendantHash: payload.attendantHash,
      };
    },
    offlineAccessDenied(state) {
      state.offlineSettings = null;
    },
    modeOpened(state) {
      state.isModeOpen = true;
    },
    modeClosed(state) {
      state.isModeOpen = false;
    },
    timeObserved(state, { payload: time }) {
      state.latestTime = Math.max(state.latestTime, time);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(serverTimeReceived, (state) => {
        state.latestTime = 0;
      })
      .addCase(signedOut, (state) => {
        state.offlineSettings = null;
        state.isModeOpen = false;
      }),
  selectors: {
    selectOfflineSettings: (state) => state.offlineSettings,
    selectIsModeOpen: (state) => state.isModeOpen,
    selectLatestTime: (state) => state.latestTime,
  },
});

export const {
  offlineSettingsReceived,
  offlineAccessDenied,
  modeOpened,
  modeClosed,
  timeObserved,
} = attendantSlice.actions;
export const { selectOfflineSettings, selectIsModeOpen, selectLatestTime } =
  attendantSlice.selectors;
