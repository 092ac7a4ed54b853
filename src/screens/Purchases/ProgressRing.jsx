import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '../../features/Theme/ThemeScope';
import { MethodMark } from './MethodMark';

const SIZE = 124;
const STROKE_WIDTH = 7;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, strokeWidth: STROKE_WIDTH };
const ROTATION_DURATION_MS = 1600;

/** A large spinner around the mark of `method`. */
export function ProgressRing({ method }) {
  const { t } = useTranslation('purchases');
  const { colors } = useTheme();
  const degrees = useSharedValue(0);
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${degrees.get()}deg` }],
  }));

  useEffect(() => {
    const rotation = withTiming(360, { duration: ROTATION_DURATION_MS, easing: Easing.linear });
    degrees.set(withRepeat(rotation, -1));
  }, [degrees]);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('payment.progressLabel')}
      className="my-3 items-center justify-center overflow-hidden"
      style={{ width: SIZE, height: SIZE }}
    >
      <Animated.View style={[StyleSheet.absoluteFill, rotationStyle]}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...CIRCLE} fill={colors.surface} stroke={colors.accentSurface} />
          <Circle
            {...CIRCLE}
            fill="none"
            stroke={colors.accent}
            strokeLinecap="round"
            strokeDasharray={[CIRCUMFERENCE * 0.3, CIRCUMFERENCE]}
          />
        </Svg>
      </Animated.View>
      <MethodMark method={method} size={84} />
    </View>
  );
}
