import { createSlice } from '@reduxjs/toolkit';

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: { isOnline: true },
  reducers: {
    connectionLost(state) {
      state.isOnline = false;
    },
    connectionRestored(state) {
      state.isOnline = true;
    },
  },
  selectors: { selectIsOnline: (state) => state.isOnline },
});

export const { connectionLost, connectionRestored } = connectivitySlice.actions;
export const { selectIsOnline } = connectivitySlice.selectors;

/** A thunk that dispatches connectionLost or connectionRestored only when the state changes. */
export const reportConnectivity = (isOnline) => (dispatch, getState) => {
  if (isOnline !== selectIsOnline(getState())) {
    dispatch(isOnline ? connectionRestored() : connectionLost());
  }
};
