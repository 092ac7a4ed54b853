import { isEnrolledAsync } from 'expo-local-authentication';
import { Platform } from 'react-native';

import { passkeys } from './passkeys';

jest.mock('expo', () => ({ isRunningInExpoGo: () => false }));
jest.mock('expo-local-authentication', () => ({ isEnrolledAsync: jest.fn() }));
jest.mock('react-native-passkeys', () => ({ isSupported: () => true }));

afterEach(() => jest.restoreAllMocks());

test.each([
  ['ios', true, true],
  ['ios', false, false],
  ['android', false, true],
])('on %s with biometrics enrolled: %s, support is %s', async (platform, isEnrolled, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);
  isEnrolledAsync.mockResolvedValue(isEnrolled);

  expect(await passkeys.isSupported()).toBe(expected);
});
