import { createSlice } from '@reduxjs/toolkit';

import { attendantApi } from '../../services/Attendant/attendantApi';
import { authApi } from '../../services/Auth/authApi';
import { serverTimeReceived } from '../../state/clockSlice';
import { signedOut } from '../../state/sessionSlice';
import { matchAppliedAction } from '../../state/userActionsSlice';
import { toDecilitres } from '../../utils/litres';

/** True for the errors of an attendant who was removed, or whose station was deactivated. */
export const isAccessRefusal = (error) =>
  ['not_attendant', 'station_inactive'].includes(error?.code);

function clearAccess(state) {
  state.offlineSettings = null;
  state.accessRefusalCode = null;
}

export const attendantSlice = createSlice({
  name: 'attendant',
  initialState: {
    offlineSettings: null,
    accessRefusalCode: null,
    isModeOpen: false,
    isSunlightOn: false,
    // The latest time that the device has seen since its last contact with the server.
    latestTime: 0,
  },
  reducers: {
    offlineSettingsReceived(state, { payload }) {
      const keyEntries = payload.publicKeys.map(({ id, publicKey }) => [id, publicKey]);
      const priceEntries = payload.prices.map(({ grade, pricePerLitre }) => [grade, pricePerLitre]);
      state.offlineSettings = {
        publicKeysById: Object.fromEntries(keyEntries),
        pricesByGrade: Object.fromEntries(priceEntries),
        maxUnsyncedDecilitres: toDecilitres(payload.maxUnsyncedLitres),
        attendantHash: payload.attendantHash,
      };
      state.accessRefusalCode = null;
    },
    accessRefused(state, { payload: errorCode }) {
      state.offlineSettings = null;
      state.accessRefusalCode = errorCode;
    },
    modeOpened(state) {
      state.isModeOpen = true;
    },
    modeClosed(state) {
      state.isModeOpen = false;
    },
    sunlightToggled(state) {
      state.isSunlightOn = !state.isSunlightOn;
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
        clearAccess(state);
        state.isModeOpen = false;
      })
      .addMatcher(matchAppliedAction(attendantApi.endpoints.linkAttendant), (state) => {
        state.accessRefusalCode = null;
      })
      .addMatcher(matchAppliedAction(attendantApi.endpoints.leaveStation), clearAccess),
  selectors: {
    selectOfflineSettings: (state) => state.offlineSettings,
    selectAccessRefusalCode: (state) => state.accessRefusalCode,
    selectIsModeOpen: (state) => state.isModeOpen,
    selectIsSunlightOn: (state) => state.isSunlightOn,
    selectLatestTime: (state) => state.latestTime,
  },
});

export const {
  offlineSettingsReceived,
  accessRefused,
  modeOpened,
  modeClosed,
  sunlightToggled,
  timeObserved,
} = attendantSlice.actions;
export const {
  selectOfflineSettings,
  selectAccessRefusalCode,
  selectIsModeOpen,
  selectIsSunlightOn,
  selectLatestTime,
} = attendantSlice.selectors;

const selectUserQuery = authApi.endpoints.getMe.select();

export const selectStationId = (state) => selectUserQuery(state).data?.stationId;
