import { View } from 'react-native';

import { IconCircle, Text } from '../../components';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';

/** The icon, heading and sentence with which a security screen opens. */
export function Introduction({ icon, tone = 'accent', title, message }) {
  const isShort = useIsShortScreen();

  return (
    <View className="items-center gap-1.5 pb-2">
      {!isShort && <IconCircle name={icon} tone={tone} size={64} />}
      <Text role="heading" variant="heading" className="pt-1 text-center">
        {title}
      </Text>
      <Text color="textSecondary" className="text-center">
        {message}
      </Text>
    </View>
  );
}
