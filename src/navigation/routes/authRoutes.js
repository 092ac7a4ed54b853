import { VerifyCodeScreen } from '../../screens/Auth/VerifyCodeScreen';
import { WelcomeScreen } from '../../screens/Auth/WelcomeScreen';

/** @type {import('./index').Route[]} */
export const authRoutes = [
  { name: 'Welcome', component: WelcomeScreen, access: 'signedOut' },
  { name: 'VerifyCode', component: VerifyCodeScreen, access: 'signedOut' },
];
