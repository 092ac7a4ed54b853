import { getErrorText } from '../utils/errorText';
import { Banner } from './Banner';

/** Shows a query's or mutation's `error`, if there is one. */
export function ErrorBanner({ error, ...props }) {
  return error ? <Banner tone="danger" message={getErrorText(error)} {...props} /> : null;
}
