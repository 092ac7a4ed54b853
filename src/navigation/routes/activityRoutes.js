import { ReceiptScreen } from '../../screens/Activity/ReceiptScreen';
import { SavingsScreen } from '../../screens/Activity/SavingsScreen';

/** @type {import('./index').Route[]} */
export const activityRoutes = [
  { name: 'Receipt', component: ReceiptScreen },
  { name: 'Savings', component: SavingsScreen },
];
