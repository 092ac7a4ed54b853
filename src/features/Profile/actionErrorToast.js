import { isAbortError, isActionUnconfirmed, isNetworkError } from '../../services/apiError';
import { getErrorText } from '../../utils/errorText';
import { showToast } from '../../utils/toast';

/** Shows a user action's error. `refusalTitle` heads it only if the action was not applied. */
export function showActionError(error, refusalTitle) {
  // The session ended first, and Welcome reports the action.
  if (isAbortError(error) || isNetworkError(error)) return;
  const message = getErrorText(error);
  const texts = isActionUnconfirmed(error) ? { title: message } : { title: refusalTitle, message };
  showToast({ type: 'error', ...texts });
}
