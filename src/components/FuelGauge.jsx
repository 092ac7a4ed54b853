import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../features/Theme/ThemeScope';
import { Text } from './Text';

const SEGMENT_COUNT = 20;
const SEGMENT_PITCH = 15;
const HEIGHT = 8;
const ANIMATION_DURATION_MS = 600;

// One path of rounded rectangles, because a view for each segment makes a long list slow.
const SEGMENTS_PATH = Array.from(
  { length: SEGMENT_COUNT },
  (_, index) =>
    `M${index * SEGMENT_PITCH + 4.5} 0h6a3 3 0 0 1 3 3v2a3 3 0 0 1-3 3h-6a3 3 0 0 1-3-3v-2a3 3 0 0 1 3-3z`,
).join('');
const VIEW_BOX = `0 0 ${SEGMENT_COUNT * SEGMENT_PITCH} ${HEIGHT}`;

/** Only an empty pass shows no segment, and only an unused one shows them all. */
function countFilledSegments(fraction) {
  if (fraction <= 0 || fraction >= 1) {
    return fraction <= 0 ? 0 : SEGMENT_COUNT;
  }
  return Math.min(Math.max(Math.round(fraction * SEGMENT_COUNT), 1), SEGMENT_COUNT - 1);
}

function Segments({ color, width }) {
  return (
    <View style={{ width }}>
      <Svg width="100%" height={HEIGHT} viewBox={VIEW_BOX} preserveAspectRatio="none">
        <Path d={SEGMENTS_PATH} fill={color} />
      </Svg>
    </View>
  );
}

function EndLabel({ children }) {
  return (
    <Text variant="captionBold" color="onCharcoalSecondary" maxFontSizeMultiplier={1.3}>
      {children}
    </Text>
  );
}

/** The decorative E-to-F gauge. Reanimated skips its animation when motion is reduced. */
export function FuelGauge({ fraction, color }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [trackWidth, setTrackWidth] = useState(0);
  const filledWidth = useSharedValue(0);
  const targetWidth = (countFilledSegments(fraction) * trackWidth) / SEGMENT_COUNT;
  const fillStyle = useAnimatedStyle(() => ({ width: filledWidth.get() }));

  useEffect(() => {
    filledWidth.set(withTiming(targetWidth, { duration: ANIMATION_DURATION_MS }));
  }, [filledWidth, targetWidth]);

  return (
    <View aria-hidden className="flex-row items-center gap-1.5">
      <EndLabel>{t('passCard.gaugeEmpty')}</EndLabel>
      <View className="flex-1" onLayout={(event) => setTrackWidth(event.nativeEvent.layout.width)}>
        <Segments color={colors.onCharcoalTint} />
        <Animated.View style={[{ position: 'absolute', overflow: 'hidden' }, fillStyle]}>
          <Segments color={color} width={trackWidth} />
        </Animated.View>
      </View>
      <EndLabel>{t('passCard.gaugeFull')}</EndLabel>
    </View>
  );
}
