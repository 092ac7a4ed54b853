import { View } from 'react-native';

import { BottomSheet } from './BottomSheet';
import { ListRow } from './ListRow';
import { Text } from './Text';

/** A sheet of radio rows. `options` are `{value, title, icon}`; choosing one closes the sheet. */
export function ChoiceSheet({ title, message, options, value, isVisible, onChange, onClose }) {
  function selectOption(option) {
    onChange(option.value);
    onClose();
  }

  return (
    <BottomSheet title={title} isVisible={isVisible} onClose={onClose}>
      {message && <Text color="textSecondary">{message}</Text>}
      <View role="radiogroup" aria-label={title}>
        {options.map((option) => (
          <ListRow
            key={option.value}
            title={option.title}
            icon={option.icon}
            control="radio"
            isChecked={option.value === value}
            onPress={() => selectOption(option)}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
