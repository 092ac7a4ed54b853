import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { Badge, BottomSheet, Card, DetailRows, Text } from '../../components';
import { gradeColors } from '../../constants/theme';
import { buildPriceTrend } from '../../features/Purchases/priceTrend';
import { useTheme } from '../../features/Theme/ThemeScope';
import { useServerTime } from '../../hooks/useServerTime';
import { useGetPriceHistoryQuery } from '../../services/Purchases/purchasesApi';
import { formatDate, formatDateTime, toDayKey } from '../../utils/dates';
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

/** The newest first. Two prices of one day are told apart by their time. */
function listPriceRows(prices) {
  const days = prices.map(({ effectiveFrom }) => toDayKey(effectiveFrom));
  const formatStart = new Set(days).size < days.length ? formatDateTime : formatDate;
  return prices
    .map((price) => ({
      label: formatStart(price.effectiveFrom),
      value: formatPrice(price.pricePerLitre),
    }))
    .reverse();
}

/** The grade's price over six months, once it has loaded. `isCompact` fits it in one row. */
export function PriceHistoryCard({ grade, isCompact }) {
  const { t } = useTranslation('purchases');
  const { data: history = [] } = useGetPriceHistoryQuery();
  const trend = buildPriceTrend(history, grade, useServerTime());
  const [isOpen, setIsOpen] = useState(false);

  if (!trend) {
    return null;
  }
  const title = t('history.title', { grade: t(`grades.${grade}`) });
  const { label, tone } = describeChange(trend, t);

  return (
    <>
      <Pressable role="button" onPress={() => setIsOpen(true)} className="active:opacity-70">
        {isCompact ? (
          <Card isPadded={false} className="min-h-12 flex-row items-center gap-2.5 px-4 py-1.5">
            <Text variant="secondaryBold">{t('details.price')}</Text>
            <StepChart points={trend.points} grade={grade} height={COMPACT_CHART_HEIGHT} />
            <Badge label={label} tone={tone} className="shrink" />
          </Card>
        ) : (
          <Card isPadded={false} className="gap-1.5 px-4 py-3">
            <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
              <Text variant="bodyBold">{title}</Text>
              <Badge label={label} tone={tone} />
            </View>
            <View className="flex-row items-center gap-2">
              <StepChart points={trend.points} grade={grade} height={CHART_HEIGHT} />
              <Text variant="captionBold">{formatPrice(trend.prices.at(-1).pricePerLitre)}</Text>
            </View>
          </Card>
        )}
      </Pressable>
      <BottomSheet title={title} isVisible={isOpen} onClose={() => setIsOpen(false)}>
        <Text color="textSecondary">{t('history.message')}</Text>
        <DetailRows isOutlined rows={listPriceRows(trend.prices)} />
      </BottomSheet>
    </>
  );
}
