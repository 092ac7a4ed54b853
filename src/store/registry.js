// Each domain registers its state here. When a stored shape changes, increase its `version`
// and give `migrations` as for `createVersionedStorage`.
import { activeFillSlice } from '../features/Attendant/activeFillSlice';
import { attendantListeners } from '../features/Attendant/attendantListeners';
import { attendantSlice } from '../features/Attendant/attendantSlice';
import { redemptionLogSlice } from '../features/Attendant/redemptionLogSlice';
import { revocationsMigrations, revocationsSlice } from '../features/Attendant/revocationsSlice';
import { shiftsSlice } from '../features/Attendant/shiftsSlice';
import { sessionListeners } from '../features/Auth/sessionListeners';
import { connectivityListeners } from '../features/Connectivity/connectivityListeners';
import { liveUpdatesListeners } from '../features/LiveUpdates/liveUpdatesListeners';
import { liveUpdatesSlice } from '../features/LiveUpdates/liveUpdatesSlice';
import { lockListeners } from '../features/Lock/lockListeners';
import { lockSlice } from '../features/Lock/lockSlice';
import { deviceKeyListeners } from '../features/PassCodes/deviceKey';
import { deviceKeySlice } from '../features/PassCodes/deviceKeySlice';
import { passesSlice } from '../features/Passes/passesSlice';
import { preferencesListeners } from '../features/Preferences/preferencesListeners';
import { preferencesSlice } from '../features/Preferences/preferencesSlice';
import { pendingIdentitySlice } from '../features/Profile/pendingIdentitySlice';
import { profileListeners } from '../features/Profile/profileListeners';
import { purchasesSlice } from '../features/Purchases/purchasesSlice';
import { transfersSlice } from '../features/Transfers/transfersSlice';
import { userActionsListeners } from '../features/UserActions/userActionsListeners';
import { activityApi, migrateMonthTotals } from '../services/Activity/activityApi';
import { attendantApi } from '../services/Attendant/attendantApi';
import { authApi } from '../services/Auth/authApi';
import { fleetsApi } from '../services/Fleets/fleetsApi';
import { passesApi } from '../services/Passes/passesApi';
import { migratePassList, toStoredPassList } from '../services/Passes/passList';
import { purchasesApi } from '../services/Purchases/purchasesApi';
import { stationsApi } from '../services/Stations/stationsApi';
import { clockSlice } from '../state/clockSlice';
import { connectivitySlice } from '../state/connectivitySlice';
import { lateAnswersSlice } from '../state/lateAnswersSlice';
import { sessionSlice } from '../state/sessionSlice';
import { userActionsSlice } from '../state/userActionsSlice';

/** Slices that start from their initial state at each launch. */
export const slices = [
  deviceKeySlice,
  lockSlice,
  redemptionLogSlice,
  connectivitySlice,
  sessionSlice,
  liveUpdatesSlice,
  userActionsSlice,
];

/** Slices kept in AsyncStorage. They survive sign-out unless they handle `signedOut`. */
export const persistedSlices = [
  { slice: attendantSlice, version: 1 },
  { slice: activeFillSlice, version: 1 },
  { slice: revocationsSlice, version: 2, migrations: revocationsMigrations },
  { slice: shiftsSlice, version: 1 },
  { slice: clockSlice, version: 1 },
  { slice: lateAnswersSlice, version: 1 },
  { slice: passesSlice, version: 1 },
  { slice: pendingIdentitySlice, version: 1 },
  { slice: preferencesSlice, version: 1 },
  { slice: purchasesSlice, version: 1 },
  { slice: transfersSlice, version: 1 },
];

/**
 * Queries whose latest result is kept in AsyncStorage for its user, and erased at sign-out.
 * `isStoredArg` limits that to the argument with which a screen starts.
 * `toStoredValue` shortens the result. A migration converts the record `{userId, arg, value}`.
 * One with no permanent subscriber needs `keepUnusedDataFor: Infinity`.
 */
export const persistedQueries = [
  { endpoint: authApi.endpoints.getMe, version: 1 },
  {
    endpoint: passesApi.endpoints.getCurrentPasses,
    version: 2,
    migrations: { 1: migratePassList },
    toStoredValue: toStoredPassList,
  },
  { endpoint: purchasesApi.endpoints.getOfferedMethods, version: 1 },
  { endpoint: purchasesApi.endpoints.getPrices, version: 1 },
  { endpoint: purchasesApi.endpoints.getSavedMethods, version: 1 },
  {
    endpoint: activityApi.endpoints.getActivity,
    version: 1,
    isStoredArg: ({ type, grade, month }) => !type && !grade && !month,
  },
  {
    endpoint: activityApi.endpoints.getMonthTotals,
    version: 2,
    migrations: { 1: migrateMonthTotals },
    isStoredArg: ({ grade }) => !grade,
  },
  { endpoint: activityApi.endpoints.getSeller, version: 1 },
  { endpoint: stationsApi.endpoints.getStationDirectory, version: 1 },
  { endpoint: attendantApi.endpoints.getStock, version: 1 },
  { endpoint: fleetsApi.endpoints.getFleet, version: 1 },
  { endpoint: fleetsApi.endpoints.getRecipients, version: 1 },
  { endpoint: fleetsApi.endpoints.getDrivers, version: 1 },
];

/** Options for the listener middleware's `startListening`. */
export const listeners = [
  ...attendantListeners,
  ...connectivityListeners,
  ...deviceKeyListeners,
  ...preferencesListeners,
  ...sessionListeners,
  ...liveUpdatesListeners,
  ...lockListeners,
  ...userActionsListeners,
  // After sessionListeners, which reset the API's state at sign-in.
  ...profileListeners,
];
