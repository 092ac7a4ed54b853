import { View } from 'react-native';

import { ListRow, Text } from '../../components';
import { getInitials } from '../../utils/names';
import { formatPhone } from '../../utils/phone';
import { preventLineBreaks } from '../../utils/text';

export function describeContact({ phone, plate }) {
  return [formatPhone(phone), plate].filter(Boolean).map(preventLineBreaks).join(' · ');
}

function Avatar({ name }) {
  return (
    <View
      aria-hidden
      className="h-11 w-11 items-center justify-center rounded-full bg-accentSurface"
    >
      <Text variant="bodyBold" color="accent" maxFontSizeMultiplier={1.2}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

/** A ListRow, which gets the remaining props, for one person. */
export function RecipientRow({ recipient, ...props }) {
  return (
    <ListRow
      leading={<Avatar name={recipient.name} />}
      title={recipient.name}
      subtitle={describeContact(recipient)}
      {...props}
    />
  );
}
