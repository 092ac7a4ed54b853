import { i18n, NAMESPACES } from '../locales/i18n';
import { formatTime } from './dates';

// `{{until, time}}` in an error's text shows a timestamp of its `details` as '09:41'.
i18n.services.formatter.add('time', formatTime);

/** '40 seconds', '12 minutes' or '3 hours', rounded up. */
function formatWait({ retryAfterSeconds = 60 } = {}) {
  const minutes = Math.ceil(retryAfterSeconds / 60);
  if (retryAfterSeconds < 60) {
    return i18n.t('auth:wait.seconds', { count: retryAfterSeconds });
  }
  return minutes <= 90
    ? i18n.t('auth:wait.minutes', { count: minutes })
    : i18n.t('auth:wait.hours', { count: Math.ceil(minutes / 60) });
}

/**
 * The text to show for an ApiError: `errors.<code>` from any namespace, interpolated with the
 * error's `details` and, for a limit, its `wait`;
 * otherwise the server's message for the first invalid field or for the request.
 */
export function getErrorText(error) {
  const serverMessage = Object.values(error.fields ?? {})[0] ?? error.message;
  const key = `errors.${error.code}`;
  if (i18n.exists(key, { ns: NAMESPACES })) {
    return i18n.t(key, {
      ns: NAMESPACES,
      replace: { wait: formatWait(error.details), ...error.details },
    });
  }
  return serverMessage || i18n.t('errors.server_error');
}
