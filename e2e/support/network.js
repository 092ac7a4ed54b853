import { controlDevice } from './device';
import { getDevToolsSession } from './devTools';
import { API_URL } from './environment';

export const PASS_LIST_URL = new RegExp(`^${API_URL}/passes(/changes)?(\\?|$)`);
export const PURCHASE_URL = new RegExp(`^${API_URL}/purchases/[0-9a-f-]{36}$`);

// `BrowserContext.setOffline` would also block the preview's own files, and so a cold start.
const API_OFFLINE_CONDITIONS = {
  urlPattern: `*://${new URL(API_URL).host}/*`,
  offline: true,
  latency: 0,
  downloadThroughput: -1,
  uploadThroughput: -1,
};

/** Makes the API unreachable or reachable, while the phone keeps reporting the same link state. */
export async function setIsApiReachable(page, isReachable) {
  const session = await getDevToolsSession(page);
  await session.send('Network.enable');
  await session.send('Network.emulateNetworkConditionsByRule', {
    matchedNetworkConditions: isReachable ? [] : [API_OFFLINE_CONDITIONS],
  });
}

function setIsConnected(page, isConnected) {
  return controlDevice(
    page,
    ({ network }, value) => {
      // dev/previewDevice.js reads this at the next start.
      sessionStorage.setItem('isAirplaneMode', String(!value));
      network.setIsConnected(value);
    },
    isConnected,
  );
}

/** Turns airplane mode on. A later `page.reload()` is an offline cold start. */
export async function goOffline(page) {
  await setIsApiReachable(page, false);
  await setIsConnected(page, false);
}

export async function goOnline(page) {
  await setIsApiReachable(page, true);
  await setIsConnected(page, true);
}

/** Edits the real responses of `url`, for states that take days or a conflict to reach. */
export function editResponses(page, url, editBody) {
  return page.route(url, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: editBody(await response.json()) });
  });
}
