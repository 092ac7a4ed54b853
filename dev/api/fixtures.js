/** The in-memory server's fixed clock: Sunday 10 January 2027, 09:41 in Harare. */
export const FIXED_TIME = Date.parse('2027-01-10T07:41:00Z');

export const HOUR_MS = 60 * 60 * 1000;
export const DAY_MS = 24 * HOUR_MS;

const OFFLINE_TOKEN_LENGTH = 178;

/** The ISO 8601 time `offsetMs` after the fixed clock. */
export function getTimeAfter(offsetMs) {
  return new Date(FIXED_TIME + offsetMs).toISOString();
}

export function buildSecurityStatus(overrides) {
  return {
    restriction: null,
    unreviewedSessions: [],
    scheduledChanges: [],
    blockedProviders: [],
    ...overrides,
  };
}

export const NO_SAVINGS = { fillCount: 0, pumpValue: '0.00', cost: '0.00', saved: '0.00' };

export function buildUser(overrides) {
  return {
    id: crypto.randomUUID(),
    phone: '+263771000001',
    displayName: 'Tariro Moyo',
    authProviders: ['phone'],
    role: 'motorist',
    stationId: null,
    stationName: null,
    smsReceipts: true,
    language: 'en',
    createdAt: getTimeAfter(-30 * DAY_MS),
    creditBalance: '0.00',
    isManager: false,
    debts: [],
    companyName: '',
    companyAddress: '',
    taxNumber: '',
    savings: NO_SAVINGS,
    security: buildSecurityStatus(),
    ...overrides,
  };
}

/** The code fields of an active pass. The token has the real length but no signature. */
export function buildPassCode({ shortCode = '7K4M9Q2XHT', remainingLitres }) {
  return {
    shortCode,
    shortCodeMinute: FIXED_TIME / 60_000,
    offlineToken: shortCode.padEnd(OFFLINE_TOKEN_LENGTH, 'Z'),
    offlineCapLitres: Math.min(Number(remainingLitres), 60).toFixed(1),
    offlineValidUntil: getTimeAfter(72 * HOUR_MS),
  };
}

const NO_PASS_CODE = {
  shortCode: null,
  shortCodeMinute: null,
  offlineToken: null,
  offlineCapLitres: null,
  offlineValidUntil: null,
};

export function buildPass({
  status = 'active',
  remainingLitres = '20.0',
  shortCode,
  ...overrides
} = {}) {
  return {
    id: crypto.randomUUID(),
    grade: 'unleaded',
    status,
    originalLitres: Number(remainingLitres) > 0 ? remainingLitres : '20.0',
    remainingLitres,
    remainingCost: (Number(remainingLitres) * 1.6).toFixed(2),
    parentIds: [],
    ...(status === 'active' ? buildPassCode({ shortCode, remainingLitres }) : NO_PASS_CODE),
    label: '',
    reservation: null,
    refundableUntil: null,
    expiresAt: getTimeAfter(365 * DAY_MS),
    createdAt: getTimeAfter(0),
    ...overrides,
  };
}

export function buildRedemption({ id = crypto.randomUUID(), litres = '8.0', ...overrides } = {}) {
  return {
    id,
    reference: `ZD-${id.slice(0, 8).toUpperCase()}`,
    passId: crypto.randomUUID(),
    stationId: crypto.randomUUID(),
    stationName: 'Avondale Service Station',
    attendantId: crypto.randomUUID(),
    ownerHash: '0123456789abcdef',
    grade: 'unleaded',
    litres,
    pricePerLitre: '1.6000',
    payableLitres: litres,
    heldLitres: '0.0',
    owedLitres: '0.0',
    cost: (litres * 1.6).toFixed(2),
    pumpValue: (litres * 1.6).toFixed(2),
    passLabel: '',
    remainingLitres: '12.0',
    mode: 'online',
    status: 'accepted',
    conflictReason: '',
    resolution: '',
    correctedAt: null,
    redeemedAt: getTimeAfter(-HOUR_MS),
    syncedAt: getTimeAfter(-HOUR_MS),
    ...overrides,
  };
}
