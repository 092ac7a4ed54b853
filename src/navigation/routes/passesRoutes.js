import { PassCodeScreen } from '../../screens/Passes/PassCodeScreen';
import { PassDetailScreen } from '../../screens/Passes/PassDetailScreen';
import { PastPassesScreen } from '../../screens/Passes/PastPassesScreen';

/** @type {import('./index').Route[]} */
export const passesRoutes = [
  { name: 'PassDetail', component: PassDetailScreen },
  { name: 'PassCode', component: PassCodeScreen, options: { animation: 'slide_from_bottom' } },
  { name: 'PastPasses', component: PastPassesScreen },
];
