import { measureKm } from '../../utils/geography';
import { api } from '../api';

/** @import { Query, Schemas } from '../endpointTypes' */

/**
 * @typedef {{lat: number, lng: number}} Position
 * @typedef {object} StationDirectory
 * @property {Schemas['Station'][]} stations Nearest first, if `position` is set.
 * @property {?Position} position Where the server measured the distances.
 * @property {string} [asOf] The server's time of the latest download.
 */

// Beyond this distance from where they were measured, the server measures the distances again.
const MAX_DRIFT_KM = 2;

function isMeasuredNear(directory, position) {
  return Boolean(directory.position) && measureKm(position, directory.position) <= MAX_DRIFT_KM;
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

async function fetchChanges({ stations, position, asOf }, baseQuery) {
  const params = { ...position, since: asOf };
  const { data, error } = await baseQuery({ url: '/stations/changes', params });
  if (error) {
    return { error };
  }
  const mergedStations = mergeStations(stations, data.stations, data.removedIds);
  return { data: { stations: mergedStations, position, asOf: data.asOf } };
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
        return isReusable ? fetchChanges(directory, baseQuery) : fetchNetwork(position, baseQuery);
      },
      keepUnusedDataFor: Infinity,
    }),
  }),
});
