import { assertPermissionGranted, createFakePermission } from './permission';

export function createFakeContacts() {
  const contacts = {
    ...createFakePermission(),
    /** The picker's result. Null means that the user cancels. */
    pickedContact: { name: 'Rudo Moyo', phones: [{ label: 'mobile', number: '077 123 4567' }] },
    async pickContact() {
      await assertPermissionGranted(contacts, 'contacts');
      return contacts.pickedContact;
    },
  };
  return contacts;
}
