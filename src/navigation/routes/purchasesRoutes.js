import { AddCreditScreen } from '../../screens/Purchases/AddCreditScreen';
import { BulkOrderScreen } from '../../screens/Purchases/BulkOrderScreen';
import { PaymentMethodsScreen } from '../../screens/Purchases/PaymentMethodsScreen';
import { PaymentScreen } from '../../screens/Purchases/PaymentScreen';

/** @type {import('./index').Route[]} */
export const purchasesRoutes = [
  // The card form returns to this path.
  { name: 'Payment', component: PaymentScreen, path: 'payments/:purchaseId' },
  { name: 'PaymentMethods', component: PaymentMethodsScreen },
  { name: 'AddCredit', component: AddCreditScreen },
  { name: 'BulkOrder', component: BulkOrderScreen },
];
