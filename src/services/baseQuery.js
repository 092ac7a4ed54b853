import { serverTimeReceived } from '../state/clockSlice';
import { reportConnectivity } from '../state/connectivitySlice';
import { selectToken, selectUserId, signedOut, tokenRenewed } from '../state/sessionSlice';
import { createApiError, isGatewayError, isOutcomeUnknown, NETWORK_ERROR } from './apiError';
import { createAuthorizationHeader } from './httpClient';

function updateClock(response, { dispatch }) {
  const serverTime = Number(response.headers['server-time']);
  if (serverTime) {
    dispatch(serverTimeReceived({ serverTime, deviceTime: Date.now() }));
  }
}

function updateSession(response, requestToken, { dispatch, getState }) {
  // A late response to an earlier session must not change the current one.
  if (!requestToken || requestToken !== selectToken(getState())) {
    return;
  }
  if (response.status === 401) {
    dispatch(signedOut({ hasExpired: true }));
  } else if (response.headers['renewed-token']) {
    dispatch(tokenRenewed(response.headers['renewed-token']));
  }
}

async function sendRequest({ body, headers, ...config }, token, queryApi) {
  const response = await queryApi.extra.httpClient
    .request({
      ...config,
      data: body,
      headers: { ...createAuthorizationHeader(token), ...headers },
    })
    .catch(() => null);

  if (!response || isGatewayError(response)) {
    queryApi.dispatch(reportConnectivity(false));
    return { error: NETWORK_ERROR };
  }
  updateClock(response, queryApi);
  updateSession(response, token, queryApi);
  queryApi.dispatch(reportConnectivity(true));
  return response.status < 400 ? { data: response.data } : { error: createApiError(response) };
}

async function sendIdempotentRequest({ isKeyPersistent, ...request }, token, queryApi) {
  const { idempotencyKeys } = queryApi.extra;
  const userId = selectUserId(queryApi.getState());
  const fingerprint = JSON.stringify([userId, request.url, request.body]);
  const { key, releaseKey } = await idempotencyKeys.acquireKey(fingerprint, isKeyPersistent);
  const headers = { 'Idempotency-Key': key };

  const result = await sendRequest({ ...request, headers }, token, queryApi);

  // A 401 or 429 precedes the key's look-up, so it says nothing about an earlier attempt.
  const isRejectedEarly = [401, 429].includes(result.error?.status);
  if (!isOutcomeUnknown(result.error) && !isRejectedEarly) {
    await releaseKey();
  }
  return result;
}

/**
 * RTK Query's base query. Every POST carries an Idempotency-Key. `isKeyPersistent` is for a
 * request that the server would apply again if it were repeated with a new key after a restart.
 * @param {{url: string, method?: string, body?: object, params?: object, timeout?: number,
 *   isKeyPersistent?: boolean}} request
 */
export function baseQuery(request, queryApi) {
  const token = selectToken(queryApi.getState());
  return request.method === 'POST'
    ? sendIdempotentRequest(request, token, queryApi)
    : sendRequest(request, token, queryApi);
}
