import { measureKm } from '../../utils/geography';
import { api } from '../api';

const NEARBY_STATION_COUNT = 50;
const MAX_DIRECTORY_AGE_MS = 24 * 60 * 60 * 1000;
const MAX_UNLOCATED_AGE_MS = 15 * 60 * 1000;
// Beyond this distance from where they were measured, the stored distances are misleading.
const MAX_DRIFT_KM = 2;

/** Whether the distances of `directory` still hold at `position`. */
export function isMeasuredNear(directory, position) {
  return Boolean(
    position && directory.position && measureKm(position, directory.position) <= MAX_DRIFT_KM,
  );
}

/** Replaces the nearest of `stations`. One that is missing from `nearby` has left the network. */
function mergeNearby(stations, nearby) {
  if (nearby.length < NEARBY_STATION_COUNT) {
    return nearby;
  }
  const nearbyIds = new Set(nearby.map(({ id }) => id));
  const radiusKm = nearby.at(-1).distanceKm;
  const distant = stations.filter(
    ({ id, distanceKm }) => !nearbyIds.has(id) && distanceKm >= radiusKm,
  );
  return [...nearby, ...distant];
}

/** Downloads as little as it can: nothing, the nearest stations, or the whole network. */
async function fetchDirectory({ position, isForced }, cached, baseQuery) {
  const ageMs = cached && !isForced ? Math.abs(Date.now() - cached.downloadedAt) : Infinity;
  if (!position && ageMs < MAX_UNLOCATED_AGE_MS) {
    return { data: cached };
  }
  const isPartial = ageMs < MAX_DIRECTORY_AGE_MS && isMeasuredNear(cached, position);
  const params = { ...position, limit: isPartial ? NEARBY_STATION_COUNT : undefined };
  const { data, error } = await baseQuery({ url: '/stations', params });
  if (error) {
    return { error };
  }
  return {
    data: isPartial
      ? { ...cached, stations: mergeNearby(cached.stations, data.results) }
      : { stations: data.results, position, downloadedAt: Date.now() },
  };
}

export const stationsApi = api.injectEndpoints({
  endpoints: (build) => ({
    // One cache entry, `{stations, position, downloadedAt}`, whatever the argument.
    getStationDirectory: build.query({
      serializeQueryArgs: ({ endpointName }) => endpointName,
      queryFn(arg, { getState }, _extraOptions, baseQuery) {
        const cached = stationsApi.endpoints.getStationDirectory.select()(getState()).data;
        return fetchDirectory(arg, cached, baseQuery);
      },
      keepUnusedDataFor: Infinity,
    }),
  }),
});
