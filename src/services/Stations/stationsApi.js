import { measureKm } from '../../utils/geography';
import { api } from '../api';

/** @import { Query, Schemas } from '../endpointTypes' */

/**
 * @typedef {{lat: number, lng: number}} Position
 * @typedef {object} StationDirectory
 * @property {Schemas['Station'][]} stations Nearest first, if `position` is set.
 * @property {?Position} position Where the distances of the whole network were measured.
 * @property {string} [asOf] The server's time of the latest download.
 */

const NEARBY_STATION_COUNT = 50;
// Beyond this distance from where they were measured, the stored distances are misleading.
const MAX_DRIFT_KM = 2;

/** Whether the distances of `directory` still hold at `position`. */
export function isMeasuredNear(directory, position) {
  return Boolean(
    position && directory.position && measureKm(position, directory.position) <= MAX_DRIFT_KM,
  );
}

function mergeStations(stations, changedStations, removedIds) {
  const byId = new Map([...stations, ...changedStations].map((station) => [station.id, station]));
  removedIds.forEach((id) => byId.delete(id));
  return [...byId.values()].sort((first, second) => first.distanceKm - second.distanceKm);
}

async function fetchNetwork(position, baseQuery) {
  const { data, error } = await baseQuery({ url: '/stations/changes', params: { ...position } });
  return error ? { error } : { data: { stations: data.stations, position, asOf: data.asOf } };
}

/** Downloads the stations that changed and, if the user has moved, the nearest distances. */
async function fetchChanges(directory, position, baseQuery) {
  const hasMoved = position && measureKm(position, directory.position) > 0;
  const [changes, nearby] = await Promise.all([
    baseQuery({
      url: '/stations/changes',
      params: { ...directory.position, since: directory.asOf },
    }),
    hasMoved
      ? baseQuery({ url: '/stations', params: { ...position, limit: NEARBY_STATION_COUNT } })
      : { data: { results: [] } },
  ]);
  const error = changes.error ?? nearby.error;
  if (error) {
    return { error };
  }
  const { stations, removedIds, asOf } = changes.data;
  const changedStations = [...stations, ...nearby.data.results];
  return {
    data: {
      stations: mergeStations(directory.stations, changedStations, removedIds),
      position: directory.position,
      asOf,
    },
  };
}

export const stationsApi = api.injectEndpoints({
  endpoints: (build) => ({
    // One cache entry, whatever the argument.
    /** @type {Query<{position: ?Position}, StationDirectory>} */
    getStationDirectory: build.query({
      serializeQueryArgs: ({ endpointName }) => endpointName,
      queryFn({ position }, { getState }, _extraOptions, baseQuery) {
        const directory = stationsApi.endpoints.getStationDirectory.select()(getState()).data;
        const isReusable = directory?.asOf && (!position || isMeasuredNear(directory, position));
        return isReusable
          ? fetchChanges(directory, position, baseQuery)
          : fetchNetwork(position, baseQuery);
      },
      keepUnusedDataFor: Infinity,
    }),
  }),
});
