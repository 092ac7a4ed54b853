import { Platform } from 'react-native';

import { buildStation } from '../../../dev/api/stationsHandlers';
import { buildDirectionsUrl } from './directions';
import { getOpeningStatus } from './openingHours';
import { filterStations } from './stationList';

test.each([
  ['24 hours', '03:00', { isOpen: true }],
  ['06:00-22:00', '05:59', { isOpen: false, changesAt: '06:00' }],
  ['06:00-22:00', '06:00', { isOpen: true, changesAt: '22:00' }],
  ['06:00-22:00', '22:00', { isOpen: false, changesAt: '06:00' }],
  ['18:00-02:00', '01:00', { isOpen: true, changesAt: '02:00' }],
  ['18:00-02:00', '12:00', { isOpen: false, changesAt: '18:00' }],
])('%s at %s in Harare is %j', (hours, time, expectedStatus) => {
  expect(getOpeningStatus(hours, `2027-01-10T${time}:00+02:00`)).toEqual(expectedStatus);
});

test.each(['st marys', ' ST. MARY’S ', "mary's, chitungwiza", 'cafe'])(
  '%j finds the station',
  (search) => {
    const station = buildStation({ name: 'St. Mary’s Café Fuels', town: 'Chitungwiza' });

    expect(filterStations([station, buildStation()], { search })).toEqual([station]);
  },
);

test.each([
  ['second street', 'Second St'],
  ['Mutare ro', 'Mutare Rd'],
  ['seke rd', 'Seke Road'],
])('%j finds the address %j', (search, address) => {
  const station = buildStation({ address });

  expect(filterStations([station, buildStation()], { search })).toEqual([station]);
});

test('a name stays one label in the directions link', () => {
  const expectedUrls = {
    android: 'geo:0,0?q=-17.8,31(Fuel%20%26%20Go%20East)',
    ios: 'https://maps.apple.com/?daddr=-17.8,31&dirflg=d',
  };

  expect(buildDirectionsUrl({ lat: -17.8, lng: 31, name: 'Fuel & Go (East)' })).toBe(
    expectedUrls[Platform.OS],
  );
});
