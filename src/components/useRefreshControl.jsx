import { RefreshControl } from 'react-native';

import { useTheme } from '../features/Theme/ThemeScope';
import { useAsyncAction } from '../hooks/useAsyncAction';

/** The `refreshControl` of a scroll view. It spins until the promise from `onRefresh` settles. */
export function useRefreshControl(onRefresh) {
  const { colors } = useTheme();
  const [refresh, isRefreshing] = useAsyncAction(onRefresh);

  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={refresh}
        tintColor={colors.accent}
        colors={[colors.accent]}
        progressBackgroundColor={colors.surface}
      />
    )
  );
}
