import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../hooks/useIsOnline';
import { isNetworkError } from '../services/apiError';
import { Banner } from './Banner';

/**
 * Renders while `query`, or one of the screen's `otherQueries`, shows cached data after a failed
 * refetch. While the app is offline, a missing response is left to OfflineBanner.
 */
export function StaleDataBanner({ query, otherQueries = [] }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const staleQueries = [query, ...otherQueries].filter(
    ({ data, isError, error }) =>
      data !== undefined && isError && (isOnline || !isNetworkError(error)),
  );

  return (
    staleQueries.length > 0 && (
      <Banner
        message={t('loading.stale')}
        actionLabel={t('actions.retry')}
        onAction={() => Promise.all(staleQueries.map((staleQuery) => staleQuery.refetch()))}
      />
    )
  );
}
