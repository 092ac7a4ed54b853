import { http, HttpResponse } from 'msw';

import { listByName } from '../../src/features/Stations/stationList';
import { getTimeAfter, HOUR_MS } from './fixtures';
import { API_URL } from './responses';

export function buildStation(overrides) {
  return {
    id: crypto.randomUUID(),
    name: 'Avondale Service Station',
    brand: 'Mwenje',
    phone: '+263242000001',
    town: 'Harare',
    address: 'King George Rd',
    lat: -17.8008,
    lng: 31.0379,
    distanceKm: 3.5,
    grades: ['diesel', 'unleaded'],
    gradesUpdatedAt: getTimeAfter(-HOUR_MS),
    hours: '24 hours',
    ...overrides,
  };
}

/** `database.stations` is nearest first, with the distances that any position gets. */
export function createStationsHandlers(database) {
  Object.assign(database, { stations: [], changedStations: [], removedStationIds: [] });
  const sortStations = (stations, query) => (query.has('lat') ? stations : listByName(stations));

  return [
    http.get(`${API_URL}/stations/changes`, ({ request }) => {
      const { searchParams } = new URL(request.url);
      const stations = searchParams.has('since') ? database.changedStations : database.stations;
      return HttpResponse.json({
        stations: sortStations(stations, searchParams),
        removedIds: database.removedStationIds,
        asOf: new Date(database.now).toISOString(),
      });
    }),
  ];
}
