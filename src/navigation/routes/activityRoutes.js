import { ReceiptScreen } from '../../screens/Activity/ReceiptScreen';

/** @type {import('./index').Route[]} */
export const activityRoutes = [{ name: 'Receipt', component: ReceiptScreen }];
