import { createStore, startStore } from '../../src/store/store';
import { API_URL } from '../api/responses';
import { createFakeDevice } from '../device';
import { apiServer } from './apiServer';
import { storeSignIn } from './storeSignIn';

const stopFunctions = [];

afterEach(() => stopFunctions.splice(0).forEach((stopStore) => stopStore()));

/** Starts the app's store with no screens, signed in as `apiServer.database.user`. */
export async function startTestStore({ device = createFakeDevice() } = {}) {
  await storeSignIn(device, apiServer.database);
  const store = await createStore({ device, apiUrl: API_URL });
  stopFunctions.push(startStore(store, device));
  return { store, device };
}
