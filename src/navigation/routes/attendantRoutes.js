import { AttendantScreen } from '../../screens/Attendant/AttendantScreen';

/** @type {import('./index').Route[]} */
export const attendantRoutes = [
  { name: 'Attendant', component: AttendantScreen, path: 'attendant' },
];
