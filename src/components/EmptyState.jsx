import { View } from 'react-native';

import { useIsShortScreen } from '../hooks/useIsShortScreen';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

/** A centred empty, failed or denied state. `children` are the next step, usually one Button. */
export function EmptyState({ icon, tone = 'accent', illustration, title, message, children }) {
  const isShort = useIsShortScreen();

  return (
    <View className={`grow items-center justify-center gap-2 ${isShort ? 'py-2' : 'px-3 py-6'}`}>
      {illustration ?? <IconCircle name={icon} tone={tone} size={isShort ? 56 : 88} />}
      <Text
        role="heading"
        variant={isShort ? 'heading' : 'title'}
        className={`text-center ${isShort ? '' : 'pt-3'}`}
      >
        {title}
      </Text>
      {Boolean(message) && (
        <Text color="textSecondary" className="max-w-xs text-center">
          {message}
        </Text>
      )}
      {children && <View className="min-w-52 gap-2 pt-3">{children}</View>}
    </View>
  );
}
