import { create } from 'axios';

const REQUEST_TIMEOUT_MS = 15_000;

/** The app's one axios instance. It resolves for every HTTP status and rejects only without a response. */
export function createHttpClient(apiUrl) {
  return create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS, validateStatus: null });
}

export function createAuthorizationHeader(token) {
  return token ? { Authorization: `Bearer ${token}` } : {};
}
