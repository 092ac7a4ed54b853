import * as Location from 'expo-location';

import { createPermissionMethods } from './permission';

const MAX_POSITION_AGE_MS = 2 * 60 * 1000;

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
      (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced }));
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
