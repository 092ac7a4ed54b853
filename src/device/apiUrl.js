import Constants from 'expo-constants';

const DEFAULT_API_PORT = '8000';

/** Returns EXPO_PUBLIC_API_URL or, in development, the API on the computer that runs Expo. */
export function getApiUrl() {
  if (process.env.EXPO_PUBLIC_API_URL) return process.env.EXPO_PUBLIC_API_URL;
  if (!__DEV__) throw new Error('EXPO_PUBLIC_API_URL must be set when building a release.');
  const { hostname } = new URL(`http://${Constants.expoConfig.hostUri}`);
  return `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? DEFAULT_API_PORT}`;
}
