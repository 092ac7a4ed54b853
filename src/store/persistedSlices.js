import { createVersionedStorage } from '../utils/versionedStorage';
import { persistedSlices } from './registry';

const entries = persistedSlices.map(({ slice, version }) => ({
  slice,
  storage: createVersionedStorage(`state.${slice.name}`, version),
}));

async function loadSlice({ slice, storage }) {
  // An unreadable entry must not prevent the app from starting.
  const storedState = await storage.load().catch(() => undefined);
  return [slice.name, { ...slice.getInitialState(), ...storedState }];
}

/** Returns the preloaded state of every persisted slice, by slice name. */
export async function loadPersistedSlices() {
  return Object.fromEntries(await Promise.all(entries.map(loadSlice)));
}

export const persistedSliceListeners = entries.map(({ slice, storage }) => ({
  predicate: (_action, state, previousState) => state[slice.name] !== previousState[slice.name],
  effect: (_action, { getState }) => storage.save(getState()[slice.name]),
}));
