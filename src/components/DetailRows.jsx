import { Fragment } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { DashedRule } from './DashedRule';
import { Text } from './Text';

/**
 * A receipt card of `rows` (`{label, value, isTotal}`; falsy rows are skipped) above `children`.
 * `isOutlined` sets it apart from a sheet, which has the same colour.
 */
export function DetailRows({ rows, isOutlined = false, children }) {
  return (
    <Card isPadded={false} className={`px-4 ${isOutlined ? 'border border-border' : ''}`}>
      {rows.filter(Boolean).map(({ label, value, isTotal }, index) => (
        <Fragment key={label}>
          {index > 0 && <DashedRule />}
          <View className="flex-row flex-wrap items-center justify-between gap-x-4 py-3">
            <Text color="textSecondary" className="max-w-full">
              {label}
            </Text>
            <Text variant={isTotal ? 'heading' : 'bodyBold'} className="max-w-full">
              {value}
            </Text>
          </View>
        </Fragment>
      ))}
      {children && <DashedRule />}
      {children}
    </Card>
  );
}
