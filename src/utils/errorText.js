import { i18n, NAMESPACES } from '../locales/i18n';

/**
 * The text to show for an ApiError: `errors.<code>` from any namespace, interpolated with the
 * error's `details`; otherwise the server's message for the first invalid field or for the request.
 */
export function getErrorText(error) {
  const serverMessage = Object.values(error.fields ?? {})[0] ?? error.message;
  const key = `errors.${error.code}`;
  if (i18n.exists(key, { ns: NAMESPACES })) {
    return i18n.t(key, { ns: NAMESPACES, replace: error.details });
  }
  return serverMessage || i18n.t('errors.server_error');
}
