/**
 * The error of every failed query and mutation.
 * @typedef {object} ApiError
 * @property {number | null} status The HTTP status, or null when the API did not respond.
 * @property {string} code
 * @property {string} message
 * @property {Record<string, string>} fields One message per invalid field.
 * @property {object} details
 */

const GATEWAY_STATUSES = [502, 503, 504];

/** @type {ApiError} */
export const NETWORK_ERROR = {
  status: null,
  code: 'network_error',
  message: '',
  fields: {},
  details: {},
};

/** @returns {ApiError} */
export function createApiError({ status, data }) {
  return {
    status,
    code: data?.code ?? 'server_error',
    message: data?.message ?? '',
    fields: data?.fields ?? {},
    details: data?.details ?? {},
  };
}

/** True for a proxy's own error page, which means that the API is unreachable. */
export function isGatewayError({ status, data }) {
  return GATEWAY_STATUSES.includes(status) && !data?.code;
}

export function isNetworkError(error) {
  return error?.code === NETWORK_ERROR.code;
}

/** True when the server may have applied the request although it failed. */
export function isOutcomeUnknown(error) {
  return isNetworkError(error) || error?.status >= 500;
}

/** True for the final error of a user action that the server may have applied. */
export function isActionUnconfirmed(error) {
  return ['action_too_old', 'action_unconfirmed'].includes(error?.code);
}

/** True when the session began or ended during the request: the reset of the API aborts it. */
export function isAbortError(error) {
  return error?.name === 'AbortError';
}
