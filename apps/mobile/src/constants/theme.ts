import type { TextStyle } from 'react-native';

const FIXED_COLORS = {
  transparent: 'transparent',
  switchOn: '#3562F5',
  onPrimary: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.55)',
  media: '#000000',
  onMedia: '#FFFFFF',
  qrForeground: '#0D0D0F',
  qrBackground: '#FFFFFF',
  protectedStart: '#0E6B43',
  protectedEnd: '#07382A',
  protectedFill: 'rgba(255, 255, 255, 0.18)',
  onProtected: '#FFFFFF',
  onProtectedSecondary: '#CDEBDB',
  onProtectedSuccess: '#6BF0AE',
  onProtectedWarning: '#FFD585',
  onProtectedDanger: '#FFA59E',
  assetDollar: '#2775CA',
  assetEuro: '#5B4BD1',
  assetDefault: '#44444F',
  assetMuted: '#74747E',
};

export const LIGHT_COLORS = {
  ...FIXED_COLORS,
  background: '#F2F2F7',
  sheet: '#F2F2F7',
  card: '#FFFFFF',
  fill: '#E6E6EC',
  inset: '#F2F2F7',
  divider: '#E9E9EE',
  outline: '#8A8A94',
  text: '#0D0D0F',
  secondary: '#5F5F69',
  primary: '#0D0D0F',
  accent: '#2450D8',
  accentTint: '#E7ECFD',
  success: '#0B7343',
  successTint: '#E0F4E9',
  warning: '#8F5200',
  warningTint: '#FDEFD6',
  danger: '#C0261D',
  dangerTint: '#FDE8E6',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...FIXED_COLORS,
  background: '#0D0D0F',
  sheet: '#121215',
  card: '#19191D',
  fill: '#26262C',
  inset: '#232328',
  divider: '#29292F',
  outline: '#6C6C76',
  text: '#F5F5F7',
  secondary: '#A1A1AB',
  primary: '#3562F5',
  accent: '#8FA9FF',
  accentTint: '#1C2444',
  success: '#4AD991',
  successTint: '#132E22',
  warning: '#FFC14D',
  warningTint: '#33280F',
  danger: '#FF8178',
  dangerTint: '#391A18',
};

export const TONES = {
  neutral: { foreground: 'secondary', background: 'inset' },
  accent: { foreground: 'accent', background: 'accentTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;

export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 };

export const RADII = { small: 12, notice: 16, card: 20, hero: 24, button: 26, full: 999 };

export const SIZES = {
  border: 1,
  focusBorder: 2,
  dot: 6,
  bar: 8,
  pinDot: 14,
  skeletonLine: 14,
  stepIcon: 28,
  logo: 26,
  chip: 36,
  rowIcon: 40,
  touchTarget: 44,
  button: 52,
  actionCircle: 56,
  tabBar: 56,
  slider: 64,
  heroIcon: 76,
  addressField: 84,
  thumbnail: 92,
  progressRing: 112,
  textArea: 112,
  compactTextArea: 72,
  stepIndicator: 120,
  qrCode: 208,
  compactQrCode: 144,
  switchTrack: 50,
  switchThumb: 26,
  compactScreenWidth: 360,
  compactScreenHeight: 640,
};

export const ICON_SIZES = { small: 16, medium: 20, large: 24, hero: 36 };

export const OPACITY = { pressed: 0.75, disabled: 0.4, faded: 0.4 };

export const MOTION = {
  pressedScale: 0.98,
  spring: { damping: 15, stiffness: 400, mass: 1 },
  toggleMs: 150,
  entranceMs: 300,
  loopMs: 1100,
  shakeStepMs: 50,
  confirmationMs: 2000,
};

/** Android selects a bundled weight by family name, so no style sets `fontWeight`. */
export const FONTS = { regular: 'Inter_400Regular', semibold: 'Inter_600SemiBold', bold: 'Inter_700Bold' };

export const TYPOGRAPHY = {
  amount: { fontFamily: FONTS.bold, fontSize: 52, lineHeight: 62, letterSpacing: -1.5 },
  display: { fontFamily: FONTS.bold, fontSize: 34, lineHeight: 41, letterSpacing: -1 },
  title: { fontFamily: FONTS.bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.7 },
  heading: { fontFamily: FONTS.bold, fontSize: 21, lineHeight: 26, letterSpacing: -0.4 },
  key: { fontFamily: FONTS.semibold, fontSize: 26, lineHeight: 32 },
  cardTitle: { fontFamily: FONTS.semibold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  button: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 21, letterSpacing: -0.1 },
  rowTitle: { fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 20, letterSpacing: -0.1 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21, letterSpacing: -0.1 },
  address: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 21, letterSpacing: 0.2 },
  word: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 20, letterSpacing: -0.1 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONTS.semibold, fontSize: 13, lineHeight: 18 },
  tab: { fontFamily: FONTS.semibold, fontSize: 11, lineHeight: 14, fontWeight: 'normal' },
  pill: { fontFamily: FONTS.semibold, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: FONTS.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
