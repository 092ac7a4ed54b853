import { showSystemUi } from './systemUi';

/**
 * @typedef {object} Permission
 * @property {'undetermined' | 'granted' | 'denied'} status
 * @property {boolean} canAskAgain False when only the system settings can grant the permission.
 */

/** Builds an adapter's permission methods from an Expo module's two permission functions. */
export function createPermissionMethods(getPermissionsAsync, requestPermissionsAsync) {
  const toPermission = ({ status, canAskAgain }) => ({ status, canAskAgain });
  return {
    /** @returns {Promise<Permission>} The current state, without a prompt. */
    getPermission: async () => toPermission(await getPermissionsAsync()),
    /** @returns {Promise<Permission>} The state after the system prompt, if one can be shown. */
    requestPermission: async () => toPermission(await showSystemUi(requestPermissionsAsync)),
  };
}
