// The design tokens. tailwind.config.js turns them into classes; components read them through useTheme().

const fixedColors = {
  primary: '#7FE08A',
  onPrimary: '#141B22',
  primaryTint: '#B4EDBA',
  charcoal: '#141B22',
  onCharcoal: '#FFFFFF',
  onCharcoalSecondary: '#D5DCE1',
  onCharcoalTint: '#FFFFFF29',
  backdrop: '#00000099',
  qrBackground: '#FFFFFF',
  qrForeground: '#000000',
};

export const palettes = {
  light: {
    ...fixedColors,
    background: '#F2F4F3',
    surface: '#FFFFFF',
    surfaceMuted: '#E4E8E6',
    border: '#D3DAD7',
    fieldBorder: '#808C94',
    divider: '#E6EAE8',
    text: '#141B22',
    textSecondary: '#56626C',
    accent: '#11692F',
    accentSurface: '#E1F7E4',
    warning: '#7A4B00',
    warningSurface: '#FFF1CF',
    danger: '#A8231A',
    dangerSurface: '#FDE6E3',
    emphasis: '#141B22',
    onEmphasis: '#FFFFFF',
    tabBar: '#141B22',
    chartBar: '#C6EECB',
    chartLossBar: '#FBDF9B',
    mapLand: '#E3EAE3',
  },
  // Attendant mode outdoors: every text has a contrast of at least 7.
  sunlight: {
    ...fixedColors,
    background: '#FFFFFF',
    surface: '#EEF1F0',
    surfaceMuted: '#DCE1DF',
    border: '#56626C',
    fieldBorder: '#56626C',
    divider: '#AEB9C2',
    text: '#000000',
    textSecondary: '#27313C',
    accent: '#08461D',
    accentSurface: '#CDF2D2',
    warning: '#4D2F00',
    warningSurface: '#FFE29A',
    danger: '#7D120B',
    dangerSurface: '#FDD5D0',
    emphasis: '#141B22',
    onEmphasis: '#FFFFFF',
    tabBar: '#141B22',
    chartBar: '#C6EECB',
    chartLossBar: '#FBDF9B',
    mapLand: '#E3EAE3',
  },
  dark: {
    ...fixedColors,
    background: '#141B22',
    surface: '#1D252E',
    surfaceMuted: '#27313C',
    border: '#364352',
    fieldBorder: '#66747F',
    divider: '#2B3642',
    text: '#FFFFFF',
    textSecondary: '#AEB9C2',
    accent: '#7FE08A',
    accentSurface: '#1C3526',
    warning: '#FFC94A',
    warningSurface: '#3A2F12',
    danger: '#FF9C92',
    dangerSurface: '#40201D',
    emphasis: '#7FE08A',
    onEmphasis: '#141B22',
    tabBar: '#0C1116',
    chartBar: '#2C5139',
    chartLossBar: '#5C4919',
    mapLand: '#232D37',
  },
};

/** The foreground and background token of each tone of Badge, Banner and IconCircle. */
export const tones = {
  accent: { foreground: 'accent', background: 'accentSurface' },
  warning: { foreground: 'warning', background: 'warningSurface' },
  danger: { foreground: 'danger', background: 'dangerSurface' },
  neutral: { foreground: 'textSecondary', background: 'surfaceMuted' },
  onCard: { foreground: 'onCharcoal', background: 'onCharcoalTint' },
};

export const gradeColors = {
  diesel: { gradient: ['#1B232C', '#364352'], accent: '#FFC94A', onLight: '#D99A00' },
  blend: { gradient: ['#0A4638', '#11735A'], accent: '#8FF0C0', onLight: '#11735A' },
  unleaded: { gradient: ['#152C66', '#2450B0'], accent: '#9CCBFF', onLight: '#2450B0' },
};

export const paymentMethodColors = {
  ecocash: { background: '#0B57B7', accent: '#FF8A80' },
  innbucks: { background: '#4A2394', accent: '#FFC94A' },
  omari: { background: '#00795C', accent: '#C9F76F' },
  card: { background: '#B3471B', accent: '#FFD9A0' },
};

export const closedPassColors = { gradient: ['#3D4750', '#56626C'], accent: '#FFFFFF' };

export const TYPEFACE = 'Plus Jakarta Sans';

export const fontFamilies = {
  medium: 'PlusJakartaSans_500Medium',
  bold: 'PlusJakartaSans_700Bold',
  extrabold: 'PlusJakartaSans_800ExtraBold',
};

/** Font size and line height, in points. */
export const fontSizes = {
  quantity: [44, 52],
  display: [30, 36],
  title: [24, 30],
  heading: [20, 26],
  section: [17, 24],
  body: [15, 22],
  secondary: [13, 18],
  caption: [12, 16],
};

export const radii = { field: 16, card: 20, sheet: 24 };

export const spacing = { page: 20, card: 16, gap: 12 };

export const shadows = {
  card: { boxShadow: '0 2px 8px rgba(20, 27, 34, 0.06)' },
  raised: { boxShadow: '0 0 20px rgba(0, 0, 0, 0.14)' },
};
