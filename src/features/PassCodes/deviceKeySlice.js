import { createSlice, isAnyOf } from '@reduxjs/toolkit';

import { signedIn, signedOut } from '../../state/sessionSlice';

/**
 * The session's Ed25519 key pair, in hexadecimal.
 * @typedef {object} DeviceKey
 * @property {string} publicKey
 * @property {string} secretKey
 * @property {string} [shortCodeSecret] The server's answer to the key's registration.
 */

export const deviceKeySlice = createSlice({
  name: 'deviceKey',
  initialState: { /** @type {DeviceKey | null} */ key: null },
  reducers: {
    deviceKeyCreated: (_state, { payload: key }) => ({ key }),
    deviceKeyRegistered(state, { payload: shortCodeSecret }) {
      state.key.shortCodeSecret = shortCodeSecret;
    },
  },
  extraReducers: (builder) =>
    builder.addMatcher(isAnyOf(signedIn, signedOut), () => ({ key: null })),
  selectors: { selectDeviceKey: (state) => state.key },
});

export const { deviceKeyCreated, deviceKeyRegistered } = deviceKeySlice.actions;
export const { selectDeviceKey } = deviceKeySlice.selectors;
