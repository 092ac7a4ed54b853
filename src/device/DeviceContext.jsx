import { createContext, useContext } from 'react';

const DeviceContext = createContext(null);

/** Provides the device adapters that the entry point passed to the app. */
export function DeviceProvider({ device, children }) {
  return <DeviceContext value={device}>{children}</DeviceContext>;
}

/** @returns {typeof import('./index').device} */
export function useDevice() {
  return useContext(DeviceContext);
}
