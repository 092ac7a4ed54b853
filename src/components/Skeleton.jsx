import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const PULSE_DURATION_MS = 800;

/** `count` pulsing placeholders, each `height` points high. */
export function Skeleton({ height = 72, count = 1, className = '' }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <View accessible role="progressbar" aria-label={t('loading.label')} className={className}>
      <Animated.View style={pulseStyle}>
        <View className="gap-3">
          {Array.from({ length: count }, (_, index) => (
            <View key={index} className="rounded-card bg-surfaceMuted" style={{ height }} />
          ))}
        </View>
      </Animated.View>
    </View>
  );
}
