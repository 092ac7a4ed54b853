import { ClaimScreen } from '../../screens/Transfers/ClaimScreen';
import { MergeScreen } from '../../screens/Transfers/MergeScreen';
import { RefundScreen } from '../../screens/Transfers/RefundScreen';
import { SendScreen } from '../../screens/Transfers/SendScreen';
import { SplitScreen } from '../../screens/Transfers/SplitScreen';
import { TransferScreen } from '../../screens/Transfers/TransferScreen';

/** @type {import('./index').Route[]} */
export const transfersRoutes = [
  { name: 'Send', component: SendScreen },
  { name: 'Split', component: SplitScreen },
  { name: 'Merge', component: MergeScreen },
  { name: 'Refund', component: RefundScreen },
  { name: 'Transfer', component: TransferScreen },
  { name: 'Claim', component: ClaimScreen, access: 'any', path: 'claim/:token' },
];
