import { DeleteAccountScreen } from '../../screens/Profile/DeleteAccountScreen';
import { DevicesScreen } from '../../screens/Profile/DevicesScreen';
import { HelpScreen } from '../../screens/Profile/HelpScreen';
import { PasskeysScreen } from '../../screens/Profile/PasskeysScreen';
import { SignInMethodsScreen } from '../../screens/Profile/SignInMethodsScreen';

/** @type {import('./index').Route[]} */
export const profileRoutes = [
  { name: 'SignInMethods', component: SignInMethodsScreen },
  { name: 'Passkeys', component: PasskeysScreen },
  { name: 'Devices', component: DevicesScreen },
  { name: 'Help', component: HelpScreen },
  { name: 'DeleteAccount', component: DeleteAccountScreen },
];
