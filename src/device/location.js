import * as Location from 'expo-location';

import { createPermissionMethods } from './permission';

const MAX_POSITION_AGE_MS = 2 * 60 * 1000;

// Closing Android's settings dialog foregrounds the app, which would locate and ask again.
const POSITION_OPTIONS = { accuracy: Location.Accuracy.Balanced, mayShowUserSettingsDialog: false };

export const location = {
  ...createPermissionMethods(
    Location.getForegroundPermissionsAsync,
    Location.requestForegroundPermissionsAsync,
  ),

  /**
   * Requires the permission. Rejects if location services are off.
   * @returns {Promise<{lat: number, lng: number}>}
   */
  async getPosition() {
    // A recent position is available at once; a new one can take many seconds.
    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
      (await Location.getCurrentPositionAsync(POSITION_OPTIONS));
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
