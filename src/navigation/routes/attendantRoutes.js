import { AttendantScreen } from '../../screens/Attendant/AttendantScreen';
import { PumpScanScreen } from '../../screens/Passes/PumpScanScreen';

/** @type {import('./index').Route[]} */
export const attendantRoutes = [
  { name: 'Attendant', component: AttendantScreen, path: 'attendant' },
  { name: 'PumpScan', component: PumpScanScreen },
];
