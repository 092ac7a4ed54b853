import { useTranslation } from 'react-i18next';

import { isNetworkError } from '../services/apiError';
import { Banner } from './Banner';

/** Renders while `query` shows cached data because the server refused or failed its refetch. */
export function StaleDataBanner({ query }) {
  const { t } = useTranslation();
  const isStale = query.data !== undefined && query.isError && !isNetworkError(query.error);

  return (
    isStale && (
      <Banner
        message={t('loading.stale')}
        actionLabel={t('actions.retry')}
        onAction={() => query.refetch()}
      />
    )
  );
}
