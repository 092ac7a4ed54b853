import { createSlice } from '@reduxjs/toolkit';

import { selectUserId } from '../../state/sessionSlice';
import { formatLitres } from '../../utils/litres';

/**
 * What the device or the server knows about the scanned pass.
 * @typedef {object} FillPass
 * @property {string} passId
 * @property {string} ownerHash
 * @property {string} grade
 * @property {number} [availableDecilitres] The most that this fill may take, once it is checked.
 * @property {'balance' | 'offline' | 'owner_cap' | 'driver_limit' | 'restricted_session'} [limitedBy]
 * @property {number} [offlineDecilitres] The device's limit for the pass, before the owner's cap.
 * @property {number} [balanceDecilitres] This and the rest come only from the server.
 * @property {number} [reservedUntil] Epoch milliseconds.
 * @property {string} [pricePerLitre]
 * @property {string} [driverPlate]
 * @property {import('../../services/endpointTypes').Schemas['DriverTerms']} [driverTerms]
 * @property {boolean} [requiresOdometer]
 */

/**
 * The fill at the pump, from its scan until its screen closes. Times are epoch milliseconds.
 * @typedef {object} ActiveFill
 * @property {string} id Also the id of its reservation and of its redemption.
 * @property {string} attendantId
 * @property {string} stationId
 * @property {string} passCode
 * @property {number} scannedAt
 * @property {number} [shownAt] When the owner's phone drew the QR code.
 * @property {number} [expiresAt] The end of the token's offline validity.
 * @property {'checking' | 'online' | 'offline' | 'refused' | 'interrupted'} status 'online' and
 *   'offline' say who allowed it. 'interrupted' is the server's refusal after the device allowed it.
 * @property {FillPass} pass
 * @property {{code: string, details?: object}} [refusal]
 */

/** The reservation's length. The server accepts a code only for a fill dated within it. */
const MAX_FILL_DURATION_MS = 15 * 60 * 1000;

/** The server's time has priority: `scannedAt` is wrong if the clock changed since the last contact. */
export const getFillDeadline = ({ pass, scannedAt }) =>
  pass.reservedUntil ?? scannedAt + MAX_FILL_DURATION_MS;

/** True if no more fuel may be dispensed on an allowed `fill`. */
export const isFillStopped = (fill, now) =>
  fill.status === 'interrupted' || now > getFillDeadline(fill);

/** True if the pump may have run, so the fill must be recorded or dismissed by the attendant. */
export const mayHaveDispensed = ({ status }) => status !== 'checking' && status !== 'refused';

function applyCheck(fill, { pass, refusal }, allowedStatus) {
  Object.assign(fill.pass, pass);
  fill.status = refusal ? 'refused' : allowedStatus;
  fill.refusal = refusal;
}

/** The server's reason to stop a pump that is running on the device's limit, if it has one. */
function findInterruption(fill, { pass, refusal }) {
  if (pass && pass.availableDecilitres < fill.pass.availableDecilitres) {
    return { code: 'limit_lowered', details: { litres: formatLitres(pass.availableDecilitres) } };
  }
  return refusal;
}

const removeId = (ids, id) => ids.filter((otherId) => otherId !== id);

/** Persisted, so that a restart returns to the same fill, and leaves no pass reserved in vain. */
export const activeFillSlice = createSlice({
  name: 'activeFill',
  initialState: {
    /** @type {ActiveFill | null} */ fill: null,
    // The fill ids of the typed look-ups that await their answer.
    typedLookupIds: [],
    // The fill ids whose reservations the server has yet to cancel.
    abandonedIds: [],
  },
  reducers: {
    typedLookupStarted(state, { payload: id }) {
      state.typedLookupIds.push(id);
    },
    fillStarted(state, { payload: fill }) {
      state.fill = fill;
      state.typedLookupIds = removeId(state.typedLookupIds, fill.id);
    },
    reservationAbandoned(state, { payload: id }) {
      state.typedLookupIds = removeId(state.typedLookupIds, id);
      state.abandonedIds = [...removeId(state.abandonedIds, id), id];
    },
    reservationCancelled(state, { payload: id }) {
      state.abandonedIds = removeId(state.abandonedIds, id);
    },
    /** The payload is `{id, scannedAt}` with `pass` or `refusal`. */
    deviceCheckApplied({ fill }, { payload }) {
      if (fill?.id === payload.id && fill.status === 'checking') {
        fill.scannedAt = payload.scannedAt;
        applyCheck(fill, payload, 'offline');
      }
    },
    /** The payload is `{id}` with `pass` or `refusal`. */
    serverCheckApplied({ fill }, { payload }) {
      if (fill?.id !== payload.id) {
        return;
      }
      const interruption = fill.status === 'offline' && findInterruption(fill, payload);
      if (interruption) {
        fill.status = 'interrupted';
        fill.refusal = interruption;
      } else {
        applyCheck(fill, payload, 'online');
      }
    },
    fillClosed(state) {
      state.fill = null;
    },
  },
  selectors: {
    selectTypedLookupIds: (state) => state.typedLookupIds,
    selectAbandonedIds: (state) => state.abandonedIds,
  },
});

export const {
  typedLookupStarted,
  fillStarted,
  reservationAbandoned,
  reservationCancelled,
  deviceCheckApplied,
  serverCheckApplied,
  fillClosed,
} = activeFillSlice.actions;
export const { selectTypedLookupIds, selectAbandonedIds } = activeFillSlice.selectors;

/** @returns {ActiveFill | null} The signed-in attendant's fill. */
export function selectActiveFill(state) {
  const { fill } = state.activeFill;
  return fill?.attendantId === selectUserId(state) ? fill : null;
}
