import { Contact } from 'expo-contacts';

import { contacts } from './contacts';

jest.mock('expo-contacts', () => ({ Contact: { presentPicker: jest.fn() } }));

test('pickContact resolves to null when the user cancels', async () => {
  Contact.presentPicker.mockResolvedValue(null);

  await expect(contacts.pickContact()).resolves.toBeNull();
});

test('pickContact omits phone entries that have no number', async () => {
  Contact.presentPicker.mockResolvedValue({
    getFullName: async () => 'Rudo Moyo',
    getPhones: async () => [
      { id: '1', label: 'home' },
      { id: '2', label: 'mobile', number: '077 123 4567' },
    ],
  });

  await expect(contacts.pickContact()).resolves.toEqual({
    name: 'Rudo Moyo',
    phones: [{ label: 'mobile', number: '077 123 4567' }],
  });
});
