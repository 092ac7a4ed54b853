import { getInitials } from '../utils/names';
import { Icon } from './Icon';
import { Text } from './Text';

/** The content of a green avatar: the initials of `displayName`, or an icon if it is empty. */
export function UserInitials({ displayName }) {
  if (!displayName) {
    return <Icon name="person-outline" color="onPrimary" />;
  }
  return (
    <Text variant="section" color="onPrimary" maxFontSizeMultiplier={1.2}>
      {getInitials(displayName)}
    </Text>
  );
}
