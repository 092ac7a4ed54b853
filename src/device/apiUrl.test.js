import { getApiUrl } from './apiUrl';

jest.mock('expo-constants', () => ({ expoConfig: { hostUri: '192.0.2.7:8081' } }));

beforeEach(() => {
  delete process.env.EXPO_PUBLIC_API_URL;
  delete process.env.EXPO_PUBLIC_API_PORT;
});

afterEach(() => jest.restoreAllMocks());

test('EXPO_PUBLIC_API_URL takes precedence over the Expo host', () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.zadza.example';

  expect(getApiUrl()).toBe('https://api.zadza.example');
});

test('development uses the API port on the Expo host', () => {
  process.env.EXPO_PUBLIC_API_PORT = '9000';

  expect(getApiUrl()).toBe('http://192.0.2.7:9000');
});

test('a release without EXPO_PUBLIC_API_URL names the variable', () => {
  jest.replaceProperty(globalThis, '__DEV__', false);

  expect(getApiUrl).toThrow('EXPO_PUBLIC_API_URL');
});
