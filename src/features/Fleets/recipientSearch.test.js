import { searchRecipients } from './recipientSearch';

const zoe = { name: 'Zoë O’Neil', phone: '+263771234567', plate: 'AFG 4821' };
const recipients = [zoe, { name: 'Nomsa Dube', phone: '+263789990000', plate: '' }];

test.each(['zoe', "o'neil ZOË", 'afg4821', 'AFG-4821', '077 123 4567', '+263 77 123', ' 4567 '])(
  '"%s" finds one recipient',
  (search) => {
    expect(searchRecipients(recipients, search)).toEqual([zoe]);
  },
);
