import { createActivityHandlers } from './activityHandlers';
import { createAttendantHandlers } from './attendantHandlers';
import { createAuthHandlers } from './authHandlers';
import { createFleetsHandlers } from './fleetsHandlers';
import { createManagerHandlers } from './managerHandlers';
import { createPassesHandlers } from './passesHandlers';
import { createProfileHandlers } from './profileHandlers';
import { createPurchasesHandlers } from './purchasesHandlers';
import { createStationsHandlers } from './stationsHandlers';
import { createSupportHandlers } from './supportHandlers';
import { createTransfersHandlers } from './transfersHandlers';

/** Each takes the database, may give its own collections defaults, and returns msw handlers. */
export const handlerFactories = [
  createActivityHandlers,
  createAttendantHandlers,
  createAuthHandlers,
  createFleetsHandlers,
  createManagerHandlers,
  createPassesHandlers,
  createProfileHandlers,
  createPurchasesHandlers,
  createStationsHandlers,
  createSupportHandlers,
  createTransfersHandlers,
];
