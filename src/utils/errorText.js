import { i18n, NAMESPACES } from '../locales/i18n';
import { formatZonedTime } from './dates';

// `{{until, time}}` in an error's text shows a timestamp of its `details` as a time of day.
i18n.services.formatter.add('time', formatZonedTime);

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

/** The server explains an invalid field in English only, so other languages get the app's text. */
function getInvalidInputText({ fields = {}, message }) {
  const [fieldName = '', fieldMessage = message] = Object.entries(fields)[0] ?? [];
  if (i18n.language === 'en') {
    return fieldMessage;
  }
  return i18n.t(/phone$/i.test(fieldName) ? 'phone.invalid' : 'refusals:invalidInput');
}

/**
 * The text to show for an ApiError: `errors.<code>` from any namespace, interpolated with the
 * error's `details` and, for a limit, its `wait`; otherwise the server's message.
 */
export function getErrorText(error) {
  if (error.code === 'invalid_input') {
    return getInvalidInputText(error);
  }
  const key = `errors.${error.code}`;
  if (i18n.exists(key, { ns: NAMESPACES })) {
    return i18n.t(key, {
      ns: NAMESPACES,
      replace: { wait: formatWait(error.details), ...error.details },
    });
  }
  return error.message || i18n.t('errors.server_error');
}
