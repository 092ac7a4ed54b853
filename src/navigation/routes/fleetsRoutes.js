import { BatchScreen } from '../../screens/Fleets/BatchScreen';
import { BulkSendScreen } from '../../screens/Fleets/BulkSendScreen';
import { DriverScreen } from '../../screens/Fleets/DriverScreen';
import { FleetScreen } from '../../screens/Fleets/FleetScreen';
import { ImportScreen } from '../../screens/Fleets/ImportScreen';
import { RecipientScreen } from '../../screens/Fleets/RecipientScreen';

/** @type {import('./index').Route[]} */
export const fleetsRoutes = [
  { name: 'Fleet', component: FleetScreen },
  { name: 'ImportDrivers', component: ImportScreen },
  { name: 'Recipient', component: RecipientScreen },
  { name: 'BulkSend', component: BulkSendScreen },
  { name: 'Batch', component: BatchScreen },
  { name: 'Driver', component: DriverScreen },
];
