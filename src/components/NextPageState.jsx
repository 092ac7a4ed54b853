import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ErrorBanner } from './ErrorBanner';
import { Spinner } from './Spinner';

/** The list footer of an infinite `query`: progress, or the failure of its next page with Retry. */
export function NextPageState({ query }) {
  const { t } = useTranslation();

  if (query.isFetchingNextPage) {
    return (
      <View className="py-4">
        <Spinner />
      </View>
    );
  }
  return (
    query.isFetchNextPageError && (
      <ErrorBanner
        error={query.error}
        actionLabel={t('actions.retry')}
        onAction={() => query.fetchNextPage()}
      />
    )
  );
}
