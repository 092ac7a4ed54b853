import { createSlice } from '@reduxjs/toolkit';

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: {
    isOnline: true,
    // From a loss of the connection until the app may refetch and open its socket again.
    areUpdatesPaused: false,
    // The resumptions since the connection was last stable.
    resumptionCount: 0,
  },
  reducers: {
    connectionLost(state) {
      state.isOnline = false;
      state.areUpdatesPaused = true;
    },
    connectionRestored(state) {
      state.isOnline = true;
    },
    updatesResumed(state) {
      state.areUpdatesPaused = false;
      state.resumptionCount += 1;
    },
    connectionStabilized(state) {
      state.resumptionCount = 0;
    },
  },
  selectors: {
    selectIsOnline: (state) => state.isOnline,
    selectAreUpdatesPaused: (state) => state.areUpdatesPaused,
    selectResumptionCount: (state) => state.resumptionCount,
  },
});

export const { connectionLost, connectionRestored, updatesResumed, connectionStabilized } =
  connectivitySlice.actions;
export const { selectIsOnline, selectAreUpdatesPaused, selectResumptionCount } =
  connectivitySlice.selectors;

/** A thunk that dispatches connectionLost or connectionRestored only when the state changes. */
export const reportConnectivity = (isOnline) => (dispatch, getState) => {
  if (isOnline !== selectIsOnline(getState())) {
    dispatch(isOnline ? connectionRestored() : connectionLost());
  }
};
