import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { useDevice } from '../device/DeviceContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useIsShortScreen } from '../hooks/useIsShortScreen';
import { HeroHeader } from './HeroHeader';
import { Icon } from './Icon';
import { Text } from './Text';

const CARD_OVERLAP = 56;

/** The animated check mark, with the success haptic. */
export function SuccessMark({ isSmall }) {
  const { haptics } = useDevice();
  const scale = useSharedValue(0.4);
  const markStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    haptics.notifySuccess();
    scale.set(withSpring(1, { duration: 500, dampingRatio: 0.6 }));
  }, [haptics, scale]);

  return (
    <Animated.View style={markStyle}>
      <View
        className={`items-center justify-center rounded-full bg-charcoal ${isSmall ? 'h-14 w-14' : 'h-20 w-20'}`}
      >
        <Icon name="checkmark" size={isSmall ? 32 : 44} color="primary" />
      </View>
    </Animated.View>
  );
}

/** The first child of a Screen with no `title`. `children` is one card over its lower edge. */
export function SuccessHeader({ title, message, children }) {
  const isShort = useIsShortScreen();
  const shortPaddingClass = children ? 'pb-1' : 'pb-4';
  useAnnouncement(title);

  return (
    <HeroHeader overlap={children ? CARD_OVERLAP : 0}>
      <View className={`items-center gap-2 ${isShort ? shortPaddingClass : 'pb-6 pt-8'}`}>
        <SuccessMark isSmall={isShort} />
        <Text
          role="heading"
          variant={isShort ? 'title' : 'display'}
          color="onPrimary"
          className="pt-1 text-center"
        >
          {title}
        </Text>
        {Boolean(message) && (
          <Text color="onPrimary" className="text-center">
            {message}
          </Text>
        )}
      </View>
      {children}
    </HeroHeader>
  );
}
