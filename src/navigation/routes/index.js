import { activityRoutes } from './activityRoutes';
import { attendantRoutes } from './attendantRoutes';
import { authRoutes } from './authRoutes';
import { fleetsRoutes } from './fleetsRoutes';
import { managerRoutes } from './managerRoutes';
import { passesRoutes } from './passesRoutes';
import { profileRoutes } from './profileRoutes';
import { purchasesRoutes } from './purchasesRoutes';
import { stationsRoutes } from './stationsRoutes';
import { supportRoutes } from './supportRoutes';
import { transfersRoutes } from './transfersRoutes';

/**
 * A screen of the root stack.
 * @typedef {object} Route
 * @property {string} name
 * @property {import('react').ComponentType} component
 * @property {'signedIn' | 'signedOut' | 'any'} [access] When it exists; 'signedIn' by default.
 * @property {string} [path] Its deep link pattern, such as 'claim/:token'.
 * @property {import('@react-navigation/native-stack').NativeStackNavigationOptions} [options]
 */

/** @type {Route[]} */
export const routes = [
  ...authRoutes,
  ...activityRoutes,
  ...attendantRoutes,
  ...fleetsRoutes,
  ...managerRoutes,
  ...passesRoutes,
  ...profileRoutes,
  ...purchasesRoutes,
  ...stationsRoutes,
  ...supportRoutes,
  ...transfersRoutes,
];
