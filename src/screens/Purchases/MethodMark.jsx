import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { paymentMethodColors } from '../../constants/theme';
import { useTheme } from '../../features/Theme/ThemeScope';

// Zadza's own drawings of how each method pays, not the providers' trademarks.
const GLYPHS = {
  ecocash: ({ accent }) => (
    <>
      <Rect x={11.5} y={11} width={13} height={22} rx={3} />
      <Path d="M16.5 28.5h3" />
      <Path d="M28.5 18a6 6 0 0 1 0 8M32 14.5a11 11 0 0 1 0 15" stroke={accent} />
    </>
  ),
  innbucks: ({ accent }) => (
    <>
      <Rect x={12} y={12} width={8} height={8} rx={2} />
      <Rect x={24} y={12} width={8} height={8} rx={2} />
      <Rect x={12} y={24} width={8} height={8} rx={2} />
      <Circle cx={28} cy={28} r={3.5} fill={accent} stroke={accent} />
    </>
  ),
  omari: ({ accent }) => (
    <>
      <Path d="M15 12.5h14a4 4 0 0 1 4 4v8a4 4 0 0 1-4 4h-8l-6 4.5v-4.5a4 4 0 0 1-4-4v-8a4 4 0 0 1 4-4z" />
      <Path d="M17 20.5h.1M22 20.5h.1M27 20.5h.1" stroke={accent} strokeWidth={3} />
    </>
  ),
  card: ({ accent }) => (
    <>
      <Rect x={10} y={13.5} width={24} height={17} rx={3} />
      <Path d="M10 19.5h24" />
      <Path d="M15 25.5h5" stroke={accent} />
    </>
  ),
};

/** A payment method's mark in its own colour. It is decorative: the name stands beside it. */
export function MethodMark({ method, size = 44, isMuted = false }) {
  const { colors } = useTheme();
  const { background, accent } = paymentMethodColors[method];
  const Glyph = GLYPHS[method];

  return (
    <View aria-hidden className={isMuted ? 'opacity-40' : 'opacity-100'}>
      <Svg width={size} height={size} viewBox="0 0 44 44">
        <Circle cx={22} cy={22} r={22} fill={background} />
        <G
          fill="none"
          stroke={colors.onCharcoal}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Glyph accent={accent} />
        </G>
      </Svg>
    </View>
  );
}
