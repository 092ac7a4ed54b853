// A point is `{lat, lng}`. A region is a map's centre and span, as react-native-maps describes it.

const EARTH_DIAMETER_KM = 12_742;
const MIN_SPAN_DEGREES = 0.02;
// Keeps the outermost markers clear of the search field and the list.
const SPAN_MARGIN_FACTOR = 1.6;
const ZIMBABWE = { latitude: -19, longitude: 29.9, latitudeDelta: 9, longitudeDelta: 9 };

const toRadians = (degrees) => (degrees * Math.PI) / 180;

/** The great-circle distance, by the haversine formula that the server uses. */
export function measureKm(first, second) {
  const latTerm = Math.sin(toRadians(first.lat - second.lat) / 2) ** 2;
  const lngTerm = Math.sin(toRadians(first.lng - second.lng) / 2) ** 2;
  const lngScale = Math.cos(toRadians(first.lat)) * Math.cos(toRadians(second.lat));
  return EARTH_DIAMETER_KM * Math.asin(Math.sqrt(Math.min(1, latTerm + lngScale * lngTerm)));
}

export function listNearest(points, origin, count) {
  return points
    .map((point) => ({ point, distanceKm: measureKm(origin, point) }))
    .sort((first, second) => first.distanceKm - second.distanceKm)
    .slice(0, count)
    .map(({ point }) => point);
}

function measureRange(values) {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  return [(min + max) / 2, Math.max((max - min) * SPAN_MARGIN_FACTOR, MIN_SPAN_DEGREES)];
}

/** The region that shows all `points`, or the whole country if there are none. */
export function fitRegion(points) {
  if (points.length === 0) {
    return ZIMBABWE;
  }
  const [latitude, latitudeDelta] = measureRange(points.map(({ lat }) => lat));
  const [longitude, longitudeDelta] = measureRange(points.map(({ lng }) => lng));
  return {
    latitude,
    longitude,
    latitudeDelta: Math.min(latitudeDelta, 90),
    longitudeDelta: Math.min(longitudeDelta, 180),
  };
}
