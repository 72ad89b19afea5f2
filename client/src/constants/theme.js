export const SPACING = { xs: 4, sm: 8, ms: 12, md: 16, lg: 24, xl: 32, xxl: 48 };
export const RADIUS = { sm: 12, md: 16, lg: 20, xl: 24, sheet: 32, pill: 999 };

export const SIZES = {
  touchTarget: 44,
  button: 52,
  input: 56,
  topBar: 56,
  tabBar: 80,
  maxContentWidth: 640,
  maxFormWidth: 440,
  wideLayoutMinWidth: 768,
};

/** Plus Jakarta Sans, for the Latin-script languages; the others use the system font. */
export const FONT_FAMILIES = {
  500: 'PlusJakartaSans_500Medium',
  700: 'PlusJakartaSans_700Bold',
  800: 'PlusJakartaSans_800ExtraBold',
};
export const LATIN_SCRIPT_LANGUAGES = ['en', 'vi'];

/** The system's text size applies up to this factor, or up to a variant's lower `maxScale`. */
export const MAX_FONT_SCALE = 2;

export const TEXT_VARIANTS = {
  hero: { fontSize: 48, lineHeight: 58, weight: '800', maxScale: 1.3 },
  display: { fontSize: 32, lineHeight: 40, weight: '800', maxScale: 1.4 },
  title: { fontSize: 24, lineHeight: 31, weight: '800', maxScale: 1.5 },
  heading: { fontSize: 20, lineHeight: 27, weight: '800', maxScale: 1.6 },
  barTitle: { fontSize: 18, lineHeight: 24, weight: '800', maxScale: 1.4 },
  section: { fontSize: 16, lineHeight: 22, weight: '800' },
  input: { fontSize: 16, weight: '500' },
  body: { fontSize: 15, lineHeight: 22, weight: '500' },
  bodyStrong: { fontSize: 15, lineHeight: 21, weight: '700' },
  caption: { fontSize: 13, lineHeight: 18, weight: '500' },
  captionStrong: { fontSize: 13, lineHeight: 18, weight: '700' },
  tiny: { fontSize: 11, lineHeight: 15, weight: '700' },
};

// Each accent has a text colour and a `Tint` surface; the pair keeps a contrast of 4.5.
const LIGHT_COLORS = {
  backgroundGradient: ['#E8F5E9', '#C8E6C9'],
  backgroundCircles: ['#A5D6A799', '#81C78499', '#E2EBF066'],
  background: '#E8F5E9',
  card: '#FFFFFF',
  tile: '#F8F9FA',
  divider: '#E6EAEC',
  emptyIndicator: '#D0D7DA',
  bar: '#FFFFFFF2',
  glass: '#FFFFFFBF',
  glassBorder: '#FFFFFFCC',
  scrim: '#00000066',
  outline: '#1A1D1E',
  inputBorder: '#949494',

  text: '#1A1D1E',
  textSecondary: '#5C6A72',
  textOnBackground: '#49545B',
  textMuted: '#6F6F6F',

  primary: '#2E7D32',
  primaryTint: '#E8F5E9',
  primaryOnBackground: '#1B5E20',
  onPrimary: '#FFFFFF',
  decoration: '#4CAF50',
  orange: '#995B00',
  orangeTint: '#FFF3E0',
  orangeGraphic: '#D46A00',
  orangeDecoration: '#FF9800',
  blue: '#0A6CBA',
  blueTint: '#E3F2FD',
  blueDecoration: '#2196F3',
  purple: '#9C27B0',
  purpleTint: '#F3E5F5',
  glowGradient: ['#FFD54F', '#FF9800', '#4CAF50'],

  toast: '#1A1D1E',
  onToast: '#FFFFFF',
  toastAction: '#95D5B2',
  toastWarning: '#FFB74D',
  mediaBackground: '#000000',
  mediaScrim: '#000000A6',
  onMedia: '#FFFFFF',
};

const DARK_COLORS = {
  ...LIGHT_COLORS,
  backgroundGradient: ['#0D1117', '#0D1117'],
  backgroundCircles: ['#1B433259', '#1B433266', '#161B2266'],
  background: '#0D1117',
  card: '#161B22',
  tile: '#21262D',
  divider: '#30363D',
  emptyIndicator: '#484F58',
  bar: '#161B22F2',
  glass: '#161B22D9',
  glassBorder: '#30363D',
  scrim: '#00000099',
  outline: '#5C6774',
  inputBorder: '#6E7A88',

  text: '#F0F6FC',
  textSecondary: '#B1BAC4',
  textOnBackground: '#B1BAC4',
  textMuted: '#8B949E',

  primary: '#95D5B2',
  primaryTint: '#1B4332',
  primaryOnBackground: '#95D5B2',
  onPrimary: '#0D1117',
  orange: '#FFB74D',
  orangeTint: '#3D2A0A',
  orangeGraphic: '#FFB74D',
  blue: '#7CC0F8',
  blueTint: '#10304D',
  purple: '#DDA6E8',
  purpleTint: '#3A1D42',

  toast: '#30363D',
};

const createTheme = (colors, isDark) => ({
  isDark,
  colors,
  shadows: {
    // A shadow does not show on the dark background.
    card: isDark ? `0 0 0 1px ${colors.divider}` : '0 2px 8px #0000000F',
    raised: '0 8px 24px #0000001F',
    primary: '0 4px 12px #4CAF5040',
    glow: '0 0 8px #FF980099',
    outlined: `4px 4px 0 ${colors.outline}`,
  },
});

export const THEMES = {
  light: createTheme(LIGHT_COLORS, false),
  dark: createTheme(DARK_COLORS, true),
};

/** Returns the colour `name` for an icon or a mark. These need a contrast of 3, so orange is not brown. */
export const getGraphicColor = (colors, name) => colors[`${name}Graphic`] ?? colors[name];

/** The Ionicons glyph and accent colour of each slot. */
export const SLOT_APPEARANCES = {
  breakfast: { icon: 'partly-sunny', accent: 'orange' },
  lunch: { icon: 'sunny', accent: 'primary' },
  dinner: { icon: 'moon', accent: 'blue' },
  snack: { icon: 'cafe', accent: 'purple' },
};
