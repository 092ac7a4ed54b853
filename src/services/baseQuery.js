import { selectToken, selectUserId, signedOut, tokenRenewed } from '../features/Auth/sessionSlice';
import { serverTimeReceived } from '../features/Clock/clockSlice';
import { reportConnectivity } from '../features/Connectivity/connectivitySlice';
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

async function sendRequest({ body, headers, ...config }, queryApi) {
  const token = selectToken(queryApi.getState());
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

async function sendIdempotentRequest(request, queryApi) {
  const { idempotencyKeys } = queryApi.extra;
  const userId = selectUserId(queryApi.getState());
  const fingerprint = JSON.stringify([userId, request.url, request.body]);
  const headers = { 'Idempotency-Key': idempotencyKeys.acquireKey(fingerprint) };

  const result = await sendRequest({ ...request, headers }, queryApi);

  // A 401 or 429 precedes the key's look-up, so it says nothing about an earlier attempt.
  const isRejectedEarly = [401, 429].includes(result.error?.status);
  if (!isOutcomeUnknown(result.error) && !isRejectedEarly) {
    idempotencyKeys.releaseKey(fingerprint);
  }
  return result;
}

/**
 * RTK Query's base query. Every POST carries an Idempotency-Key.
 * @param {{url: string, method?: string, body?: object, params?: object, timeout?: number}} request
 */
export function baseQuery(request, queryApi) {
  return request.method === 'POST'
    ? sendIdempotentRequest(request, queryApi)
    : sendRequest(request, queryApi);
}
