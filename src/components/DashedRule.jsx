import Svg, { Line } from 'react-native-svg';

import { useTheme } from '../features/Theme/ThemeScope';

// Drawn in SVG because iOS cannot dash a single border side.
export function DashedRule() {
  const { colors } = useTheme();

  return (
    <Svg width="100%" height={2}>
      <Line
        x1="0"
        y1="1"
        x2="100%"
        y2="1"
        stroke={colors.border}
        strokeWidth={1.5}
        strokeDasharray="5 5"
      />
    </Svg>
  );
}
