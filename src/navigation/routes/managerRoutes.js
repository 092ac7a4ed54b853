import { HeldFillsScreen } from '../../screens/Manager/HeldFillsScreen';
import { ManagerScreen } from '../../screens/Manager/ManagerScreen';
import { StationStatementScreen } from '../../screens/Manager/StationStatementScreen';

/** @type {import('./index').Route[]} */
export const managerRoutes = [
  { name: 'Manager', component: ManagerScreen, path: 'manager' },
  { name: 'StationStatement', component: StationStatementScreen },
  { name: 'HeldFills', component: HeldFillsScreen },
];
