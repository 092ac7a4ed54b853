import { serverTimeReceived } from '../state/clockSlice';
import { reportConnectivity } from '../state/connectivitySlice';
import { selectToken, signedOut, tokenRenewed } from '../state/sessionSlice';
import { createApiError, isGatewayError, NETWORK_ERROR } from './apiError';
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
    dispatch(signedOut({ endReason: response.data?.details?.reason ?? 'expired' }));
  } else if (response.headers['renewed-token']) {
    dispatch(tokenRenewed(response.headers['renewed-token']));
  }
}

/** Sends one request under the current session. Resolves to `{data}` or `{error}`. */
export async function sendRequest({ body, headers, ...config }, queryApi) {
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
