import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { Badge, Card, Text } from '../../components';
import { gradeColors } from '../../constants/theme';
import { useTheme } from '../../features/Theme/ThemeScope';
import { toDayKey } from '../../utils/dates';
import { formatPrice } from '../../utils/money';

const CHART_HEIGHT = 36;
const COMPACT_CHART_HEIGHT = 26;
const DOT_RADIUS = 4.5;

function StepChart({ points, grade, height }) {
  const { scheme } = useTheme();
  const [width, setWidth] = useState(0);
  const { accent, gradient } = gradeColors[grade];
  const color = scheme === 'dark' ? accent : gradient[1];
  const toX = (x) => DOT_RADIUS + x * (width - 2 * DOT_RADIUS);
  const toY = (y) => DOT_RADIUS + (1 - y) * (height - 2 * DOT_RADIUS);
  const steps = points.map(({ x, y }) => `H${toX(x)}V${toY(y)}`).join('');

  return (
    <View
      className="flex-1"
      style={{ height }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width={width} height={height}>
          <Path
            d={`M${toX(0)} ${toY(points[0].y)}${steps}H${toX(1)}`}
            fill="none"
            stroke={color}
            strokeWidth={3}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          <Circle cx={toX(1)} cy={toY(points.at(-1).y)} r={DOT_RADIUS} fill={color} />
        </Svg>
      )}
    </View>
  );
}

function describeChange({ changeCents, startTime }, t) {
  const month = t(`dates.months.${Number(toDayKey(startTime).slice(5, 7))}`);
  if (changeCents === 0) {
    return { label: t('history.same', { month }), tone: 'neutral' };
  }
  const values = { cents: Math.abs(changeCents), month };
  return changeCents > 0
    ? { label: t('history.up', values), tone: 'warning' }
    : { label: t('history.down', values), tone: 'accent' };
}

/** A grade's price over six months. `isCompact` fits it in one row. */
export function PriceHistoryCard({ trend, isCompact = false, onPress }) {
  const { t } = useTranslation('purchases');
  const { grade, points, prices } = trend;
  const { label, tone } = describeChange(trend, t);

  return (
    <Pressable role="button" onPress={onPress} className="active:opacity-70">
      {isCompact ? (
        <Card isPadded={false} className="min-h-12 flex-row items-center gap-2.5 px-4 py-1.5">
          <Text variant="secondaryBold">{t('details.price')}</Text>
          <StepChart points={points} grade={grade} height={COMPACT_CHART_HEIGHT} />
          <Badge label={label} tone={tone} className="shrink" />
        </Card>
      ) : (
        <Card isPadded={false} className="gap-1.5 px-4 py-3">
          <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
            <Text variant="bodyBold">{t('history.title', { grade: t(`grades.${grade}`) })}</Text>
            <Badge label={label} tone={tone} />
          </View>
          <View className="flex-row items-center gap-2">
            <StepChart points={points} grade={grade} height={CHART_HEIGHT} />
            <Text variant="captionBold">{formatPrice(prices.at(-1).pricePerLitre)}</Text>
          </View>
        </Card>
      )}
    </Pressable>
  );
}

/** The largest card that fits in the height that its siblings leave free, or none. */
export function FittedPriceHistoryCard(props) {
  const [heights, setHeights] = useState({ free: 0, full: 0, compact: 0 });
  const size = ['full', 'compact'].find((name) => heights[name] <= heights.free);
  const buildLayoutHandler =
    (name) =>
    ({ nativeEvent: { layout } }) =>
      setHeights((current) => ({ ...current, [name]: layout.height }));

  return (
    <View className="-mt-1 grow" onLayout={buildLayoutHandler('free')}>
      {size && (
        <View key={size} className="absolute inset-x-0 top-0" onLayout={buildLayoutHandler(size)}>
          <PriceHistoryCard {...props} isCompact={size === 'compact'} />
        </View>
      )}
    </View>
  );
}
