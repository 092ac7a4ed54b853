import { DeleteAccountScreen } from '../../screens/Profile/DeleteAccountScreen';
import { CompanyScreen } from '../../screens/Profile/CompanyScreen';
import { ChangeNumberScreen } from '../../screens/Security/ChangeNumberScreen';
import { DevicesScreen } from '../../screens/Security/DevicesScreen';
import { FreezeScreen } from '../../screens/Security/FreezeScreen';
import { LostPhoneScreen } from '../../screens/Security/LostPhoneScreen';
import { RestrictionScreen } from '../../screens/Security/RestrictionScreen';
import { HelpScreen } from '../../screens/Profile/HelpScreen';
import { PasskeysScreen } from '../../screens/Profile/PasskeysScreen';
import { SignInMethodsScreen } from '../../screens/Profile/SignInMethodsScreen';

/** @type {import('./index').Route[]} */
export const profileRoutes = [
  { name: 'SignInMethods', component: SignInMethodsScreen },
  { name: 'Passkeys', component: PasskeysScreen },
  { name: 'Devices', component: DevicesScreen },
  { name: 'LostPhone', component: LostPhoneScreen },
  { name: 'Freeze', component: FreezeScreen },
  { name: 'Restriction', component: RestrictionScreen },
  { name: 'ChangeNumber', component: ChangeNumberScreen },
  { name: 'Company', component: CompanyScreen },
  { name: 'Help', component: HelpScreen },
  { name: 'DeleteAccount', component: DeleteAccountScreen },
];
