const path = require('node:path');

const { fontFamilies, fontSizes, palettes, radii } = require('./src/constants/theme');

function mapTokens(tokens, mapValue) {
  return Object.fromEntries(
    Object.entries(tokens).map(([name, value]) => [name, mapValue(value, name)]),
  );
}

const toPixels = (points) => `${points}px`;

module.exports = {
  // Absolute, because the browser preview runs Tailwind from dev/.
  content: [path.join(__dirname, 'src/**/*.{js,jsx}')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    // ThemeScope sets the variables, so no class needs a dark: variant.
    colors: {
      transparent: 'transparent',
      ...mapTokens(palettes.light, (_color, name) => `var(--color-${name})`),
    },
    extend: {
      fontFamily: {
        'jakarta-medium': fontFamilies.medium,
        'jakarta-bold': fontFamilies.bold,
        'jakarta-extrabold': fontFamilies.extrabold,
      },
      fontSize: mapTokens(fontSizes, (sizes) => sizes.map(toPixels)),
      borderRadius: mapTokens(radii, toPixels),
    },
  },
};
