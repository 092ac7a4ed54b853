import { View } from 'react-native';

import { tones } from '../constants/theme';
import { useTheme } from '../features/Theme/ThemeScope';
import { Icon } from './Icon';

/** The Icon `name` on a disc `size` points wide. `tone` is a key of the theme's `tones`. */
export function IconCircle({ name, tone = 'accent', size = 44 }) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];

  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: colors[background] }}
    >
      <Icon name={name} size={Math.round(size * 0.46)} color={foreground} />
    </View>
  );
}
