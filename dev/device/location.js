import { assertPermissionGranted, createFakePermission } from './permission';

const HARARE_CENTRE = { lat: -17.8292, lng: 31.0522 };

export function createFakeLocation() {
  const location = {
    ...createFakePermission(),
    /** Null means that location services are off. */
    position: HARARE_CENTRE,
    async getPosition() {
      await assertPermissionGranted(location, 'location');
      if (!location.position) throw new Error('Location services are off.');
      return location.position;
    },
  };
  return location;
}
