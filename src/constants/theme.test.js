import { closedPassColors, gradeColors, palettes, tones } from './theme';

const MIN_CONTRAST = 4.5;
const MIN_NON_TEXT_CONTRAST = 3;

function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((channel) => {
    const value = parseInt(channel, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...hexColors) {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const { onCard, ...opaqueTones } = tones;
const TOKEN_PAIRS = [
  ...['text', 'textSecondary', 'accent', 'danger'].flatMap((foreground) =>
    ['background', 'surface', 'surfaceMuted'].map((background) => ({ foreground, background })),
  ),
  ...Object.values(opaqueTones),
  { foreground: 'onPrimary', background: 'primary' },
  { foreground: 'onEmphasis', background: 'emphasis' },
];

test.each(Object.entries(palettes))('%s text meets WCAG AA contrast', (_scheme, colors) => {
  const failingPairs = TOKEN_PAIRS.filter(
    ({ foreground, background }) =>
      calculateContrast(colors[foreground], colors[background]) < MIN_CONTRAST,
  );

  expect(failingPairs).toEqual([]);
});

test.each(Object.entries(palettes))('%s field borders meet WCAG AA contrast', (_scheme, colors) => {
  const contrasts = [colors.background, colors.surface].map((background) =>
    calculateContrast(colors.fieldBorder, background),
  );

  expect(Math.min(...contrasts)).toBeGreaterThan(MIN_NON_TEXT_CONTRAST);
});

test.each(Object.entries({ ...gradeColors, closedPassColors }))(
  'text on the %s card meets WCAG AA contrast',
  (_name, { gradient, accent }) => {
    const [darkEnd, lightEnd] = gradient;

    expect(calculateContrast(accent, darkEnd)).toBeGreaterThan(MIN_CONTRAST);
    expect(calculateContrast(palettes.light.onCharcoal, lightEnd)).toBeGreaterThan(MIN_CONTRAST);
  },
);
