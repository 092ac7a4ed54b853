import { hex } from '@scure/base';
import nacl from 'tweetnacl';

import { authApi } from '../../services/Auth/authApi';
import { passCodesApi } from '../../services/PassCodes/passCodesApi';
import { reloadPasses } from '../../services/Passes/passesApi';
import { deviceKeyCreated, deviceKeyRegistered, selectDeviceKey } from './deviceKeySlice';

const STORAGE_KEY = 'deviceKey';

/** Returns the slice's state at launch. An unreadable key is replaced by a new one. */
export async function loadDeviceKey(secureStore) {
  const key = await secureStore
    .getItem(STORAGE_KEY)
    .then(JSON.parse)
    .catch(() => null);
  return { key };
}

export function saveDeviceKey(secureStore, key) {
  return key
    ? secureStore.setItem(STORAGE_KEY, JSON.stringify(key))
    : secureStore.deleteItem(STORAGE_KEY);
}

const createDeviceKey =
  () =>
  (dispatch, _getState, { device }) => {
    const seed = device.system.createRandomBytes(nacl.sign.seedLength);
    const { publicKey, secretKey } = nacl.sign.keyPair.fromSeed(seed);
    const key = { publicKey: hex.encode(publicKey), secretKey: hex.encode(secretKey) };
    dispatch(deviceKeyCreated(key));
    return key;
  };

/** A thunk that gives the server this session's public key, which its next tokens then name. */
export const registerDeviceKey = () => async (dispatch, getState) => {
  const { publicKey } = selectDeviceKey(getState()) ?? dispatch(createDeviceKey());
  const { data, error } = await dispatch(
    passCodesApi.endpoints.registerDeviceKey.initiate({ publicKey }, { track: false }),
  );
  if (selectDeviceKey(getState())?.publicKey !== publicKey) {
    return;
  }
  if (error?.code === 'device_key_unusable') {
    dispatch(createDeviceKey());
    await dispatch(registerDeviceKey());
  } else if (data) {
    dispatch(deviceKeyRegistered(data.shortCodeSecret));
    dispatch(reloadPasses());
  }
};

export const deviceKeyListeners = [
  {
    predicate: (_action, state, previousState) =>
      selectDeviceKey(state) !== selectDeviceKey(previousState),
    effect: (_action, { extra, getState }) =>
      saveDeviceKey(extra.device.secureStore, selectDeviceKey(getState())),
  },
  {
    // The user is fetched at launch, sign-in, foreground and reconnection.
    predicate: (action, state) =>
      authApi.endpoints.getMe.matchFulfilled(action) && !selectDeviceKey(state)?.shortCodeSecret,
    effect: (_action, { dispatch }) => dispatch(registerDeviceKey()),
  },
];
