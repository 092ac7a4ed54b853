import { View } from 'react-native';

import { ScreenList } from '../../components';

/** The scrolling body of a tab that is not a long list. */
export function TabPage({ header, onRefresh, children }) {
  return (
    <ScreenList
      data={[]}
      onRefresh={onRefresh}
      ListHeaderComponent={<View className="gap-3">{header}</View>}
      ListEmptyComponent={<View className="grow gap-3">{children}</View>}
    />
  );
}
