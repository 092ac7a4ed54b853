import { Contact, getPermissionsAsync, requestPermissionsAsync } from 'expo-contacts';

import { createPermissionMethods } from './permission';
import { showSystemUi } from './systemUi';

export const contacts = {
  ...createPermissionMethods(getPermissionsAsync, requestPermissionsAsync),

  /**
   * Opens the system picker. Requires the permission. Resolves to null if the user cancels.
   * @returns {Promise<{name: string, phones: {label: string, number: string}[]} | null>}
   */
  async pickContact() {
    const contact = await showSystemUi(() => Contact.presentPicker());
    if (!contact) return null;
    const [name, phones] = await Promise.all([contact.getFullName(), contact.getPhones()]);
    return {
      name: name ?? '',
      phones: phones
        .filter(({ number }) => number)
        .map(({ label, number }) => ({ label: label ?? '', number })),
    };
  },
};
