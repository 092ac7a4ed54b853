const CODES_FOR_SUPPORT = [
  'account_frozen',
  'account_suspended',
  'country_not_supported',
  'identity_blocked',
  'number_in_use',
  'otp_attempts_exceeded',
  'passkey_blocked',
];

/** True for a refusal that trying again does not resolve at once. */
export function needsSupport(error) {
  return error?.status === 429 || CODES_FOR_SUPPORT.includes(error?.code);
}
