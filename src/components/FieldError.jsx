import { View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { Icon } from './Icon';
import { Text } from './Text';

export function FieldError({ message }) {
  useAnnouncement(message);

  return (
    <View role="alert" className="flex-row items-center gap-1.5">
      <Icon name="alert-circle" size={18} color="danger" />
      <Text variant="secondary" color="danger" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
