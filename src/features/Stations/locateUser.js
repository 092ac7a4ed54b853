const POSITION_TIMEOUT_MS = 8000;

// About 100 m: enough for distances, and less exact in any log of the request.
const roundCoordinate = (degrees) => Number(degrees.toFixed(3));

function getPositionOrNull(location) {
  return new Promise((resolve) => {
    const timeout = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    location
      .getPosition()
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timeout));
  });
}

/**
 * Asks for the permission only if the user has never answered.
 * @returns {Promise<{position: ?object, problem?: 'denied' | 'unavailable', canAskAgain?: boolean}>}
 */
export async function locateUser(location) {
  let permission = await location.getPermission();
  if (permission.status === 'undetermined') {
    permission = await location.requestPermission();
  }
  if (permission.status !== 'granted') {
    return { position: null, problem: 'denied', canAskAgain: permission.canAskAgain };
  }
  const position = await getPositionOrNull(location);
  return position
    ? { position: { lat: roundCoordinate(position.lat), lng: roundCoordinate(position.lng) } }
    : { position: null, problem: 'unavailable' };
}
