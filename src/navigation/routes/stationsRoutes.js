import { StationScreen } from '../../screens/Stations/StationScreen';
import { PublicStationsScreen } from '../../screens/Stations/StationsScreen';

/** @type {import('./index').Route[]} */
export const stationsRoutes = [
  {
    name: 'PublicStations',
    component: PublicStationsScreen,
    access: 'signedOut',
    path: 'stations',
  },
  { name: 'Station', component: StationScreen, access: 'any' },
];
