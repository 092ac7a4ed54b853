import { View } from 'react-native';

import { Text } from './Text';
import { TextLink } from './TextLink';

/** A heading, with a link at its right when `actionLabel` is set. */
export function SectionHeader({ title, actionLabel, onAction }) {
  return (
    // The negative margin keeps the link's 48-point target from adding to the page's gaps.
    <View className="-my-2 min-h-12 flex-row flex-wrap content-center items-center justify-between gap-x-3">
      <Text role="heading" variant="section" className="shrink py-2">
        {title}
      </Text>
      {actionLabel && (
        <TextLink
          label={actionLabel}
          onPress={onAction}
          maxFontSizeMultiplier={1.3}
          className="ml-auto justify-end"
        />
      )}
    </View>
  );
}
