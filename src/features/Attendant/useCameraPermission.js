import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useDevice } from '../../device/DeviceContext';

async function resolvePermission(camera) {
  const permission = await camera.getPermission();
  return permission.status === 'undetermined' ? camera.requestPermission() : permission;
}

export const isCameraOff = (permission) => permission !== null && permission.status !== 'granted';

/**
 * Returns `[permission, enableCamera]`; `permission` is null until it is known. It prompts on first
 * use and notices a change in Settings. `enableCamera` prompts again if it can, or opens Settings.
 */
export function useCameraPermission() {
  const { camera, system } = useDevice();
  const [permission, setPermission] = useState(null);

  useEffect(() => {
    resolvePermission(camera).then(setPermission);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        camera.getPermission().then(setPermission);
      }
    });
    return () => subscription.remove();
  }, [camera]);

  const enableCamera = () =>
    permission.canAskAgain ? camera.requestPermission().then(setPermission) : system.openSettings();

  return [permission, enableCamera];
}
