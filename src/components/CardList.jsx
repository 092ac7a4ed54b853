import { View } from 'react-native';

import { spacing } from '../constants/theme';
import { Divider } from './Card';
import { ScreenList } from './Screen';

/** A virtualized list that looks like one ListCard. `header` and `empty` are elements. */
export function CardList({ data, renderRow, header, empty, ...props }) {
  function renderItem({ item, index }) {
    const isFirst = index === 0;
    const isLast = index === data.length - 1;
    return (
      <View
        className={`bg-surface px-4 ${isFirst ? 'rounded-t-card' : ''} ${isLast ? 'rounded-b-card' : ''}`}
      >
        {!isFirst && <Divider />}
        {renderRow(item, index)}
      </View>
    );
  }

  return (
    <ScreenList
      data={data}
      renderItem={renderItem}
      gap={0}
      ListHeaderComponent={
        <View style={{ gap: spacing.gap, paddingBottom: spacing.gap }}>{header}</View>
      }
      ListEmptyComponent={empty ? <View className="grow gap-3">{empty}</View> : null}
      {...props}
    />
  );
}
