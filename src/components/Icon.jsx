import { Ionicons } from '../constants/icons';
import { useTheme } from '../features/Theme/ThemeScope';

/** A decorative Ionicons glyph. `color` is a palette token. */
export function Icon({ name, size = 22, color = 'text', style }) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} style={style} />;
}
