import { saveSession } from '../../src/features/Auth/sessionStorage';
import { createStore, startStore } from '../../src/store/store';
import { API_URL } from '../api/responses';
import { createFakeDevice } from '../device';
import { apiServer } from './apiServer';

const stopFunctions = [];

afterEach(() => stopFunctions.splice(0).forEach((stopStore) => stopStore()));

/** Starts the app's store with no screens, signed in as `apiServer.database.user`. */
export async function startTestStore({ device = createFakeDevice() } = {}) {
  const { token, user } = apiServer.database;
  await saveSession(device.secureStore, { token, userId: user.id });
  const store = await createStore({ device, apiUrl: API_URL });
  stopFunctions.push(startStore(store, device));
  return { store, device };
}
