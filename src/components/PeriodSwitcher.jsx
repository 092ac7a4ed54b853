import { View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';

/** A card's heading between two arrows. `onMove` gets -1 for the previous period and 1 for the next. */
export function PeriodSwitcher({
  title,
  previousLabel,
  nextLabel,
  isLatest,
  className = '',
  onMove,
}) {
  return (
    <View className={`-mx-3 flex-row items-center ${className}`}>
      <IconButton
        icon="chevron-back"
        variant="plain"
        label={previousLabel}
        onPress={() => onMove(-1)}
      />
      <Text role="heading" variant="bodyBold" className="flex-1 text-center">
        {title}
      </Text>
      <IconButton
        icon="chevron-forward"
        variant="plain"
        label={nextLabel}
        disabled={isLatest}
        onPress={() => onMove(1)}
      />
    </View>
  );
}
