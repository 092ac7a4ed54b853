import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useIsOnline } from '../hooks/useIsOnline';
import { api } from '../services/api';
import { isNetworkError } from '../services/apiError';
import { getErrorText } from '../utils/errorText';
import { Banner } from './Banner';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

const SLOW_THRESHOLD_MS = 10_000;

function LoadingState({ query, skeleton }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    const timeout = setTimeout(() => setIsSlow(true), SLOW_THRESHOLD_MS);
    return () => clearTimeout(timeout);
  }, []);

  async function restartQuery() {
    // refetch() does nothing while the same query is in flight.
    const runningQueries = dispatch(api.util.getRunningQueriesThunk());
    const runningQuery = runningQueries.find(({ requestId }) => requestId === query.requestId);
    runningQuery?.abort();
    await runningQuery;
    query.refetch();
  }

  return (
    <>
      {isSlow && (
        <Banner
          icon="hourglass-outline"
          message={t('loading.slow')}
          actionLabel={t('actions.retry')}
          onAction={restartQuery}
        />
      )}
      {skeleton}
    </>
  );
}

/**
 * Renders `children(data)` whenever `query` (a query hook's result) has data, even stale data.
 * Otherwise it renders the loading, slow, offline or error state.
 */
export function QueryState({ query, skeleton = <Skeleton count={3} />, children }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (query.data !== undefined) {
    return children(query.data);
  }
  if (isOnline && (query.isFetching || !query.error)) {
    return <LoadingState key={query.requestId} query={query} skeleton={skeleton} />;
  }
  const isOffline = !isOnline || isNetworkError(query.error);

  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone={isOffline ? 'warning' : 'danger'}
      title={isOffline ? t('offline.title') : t('loading.failedTitle')}
      message={isOffline ? t('offline.message') : getErrorText(query.error)}
    >
      <Button label={t('actions.retry')} variant="secondary" onPress={() => query.refetch()} />
    </EmptyState>
  );
}
