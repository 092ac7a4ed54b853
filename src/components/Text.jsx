import { Text as NativeText } from 'react-native';

import { useTheme } from '../features/Theme/ThemeScope';

const VARIANT_CLASSES = {
  quantity: 'font-jakarta-extrabold text-quantity tracking-tight',
  display: 'font-jakarta-extrabold text-display tracking-tight',
  title: 'font-jakarta-extrabold text-title',
  heading: 'font-jakarta-extrabold text-heading',
  section: 'font-jakarta-bold text-section',
  body: 'font-jakarta-medium text-body',
  bodyBold: 'font-jakarta-bold text-body',
  secondary: 'font-jakarta-medium text-secondary',
  secondaryBold: 'font-jakarta-bold text-secondary',
  caption: 'font-jakarta-medium text-caption',
  captionBold: 'font-jakarta-bold text-caption',
};

// Large type grows less with the phone's text size, as the platforms' own titles do.
const MAX_FONT_SCALES = { quantity: 1.3, display: 1.4, title: 1.5, heading: 1.7 };

/** `color` is a palette token. `className` is for layout and alignment. */
export function Text({ variant = 'body', color = 'text', className = '', style, ...props }) {
  const { colors } = useTheme();

  return (
    <NativeText
      className={`${VARIANT_CLASSES[variant]} ${className}`}
      style={[{ color: colors[color], fontVariant: ['tabular-nums'] }, style]}
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...props}
    />
  );
}
