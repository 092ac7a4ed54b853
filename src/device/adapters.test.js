import { createFakeDevice } from '../../dev/device';
import { device } from './index';

// The module extends a native class on import.
jest.mock('expo-contacts', () => ({}));
// The module starts a timer on import.
jest.mock('@sentry/react-native', () => ({}));
// The module requires its native part on import.
jest.mock('react-native-maps', () => ({}));

test.each(Object.keys(device))('the fake %s has every member of the real adapter', (name) => {
  const fakeMembers = Object.keys(createFakeDevice()[name]);

  expect(fakeMembers).toEqual(expect.arrayContaining(Object.keys(device[name])));
});
