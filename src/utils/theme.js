export const THEME_COLORS = {
  light: {
    background: '#F3F3F3',
    surface: '#FFFFFF',
    fill: '#E8E8E8',
    selectedFill: '#FFFFFF',
    text: '#141414',
    textSecondary: '#666666',
    accent: '#141414',
    onAccent: '#FFFFFF',
    border: 'rgba(0, 0, 0, 0.1)',
    outline: '#8A8A8A',
    scrim: 'rgba(0, 0, 0, 0.45)',
    success: '#17703C',
    successFill: '#E3EFE7',
    warning: '#9A5200',
    warningFill: '#F6ECDF',
    danger: '#B3261E',
    dangerFill: '#F9E6E4',
  },
  dark: {
    background: '#111111',
    surface: '#1E1E1E',
    fill: '#2C2C2C',
    selectedFill: '#4A4A4A',
    text: '#F5F5F5',
    textSecondary: '#A3A3A3',
    accent: '#F5F5F5',
    onAccent: '#141414',
    border: 'rgba(255, 255, 255, 0.12)',
    outline: '#7A7A7A',
    scrim: 'rgba(0, 0, 0, 0.6)',
    success: '#63D28F',
    successFill: '#26372D',
    warning: '#F2B35C',
    warningFill: '#3B3226',
    danger: '#FF8A80',
    dangerFill: '#3D2B2A',
  },
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const RADIUS = {
  badge: 8,
  field: 14,
  button: 16,
  card: 20,
  hero: 24,
  pill: 999,
};

export const SCREEN_MARGIN = SPACING.lg;

export const MIN_TOUCH_SIZE = 44;

export const MAX_FONT_SCALE = 2;

// Android resolves a bundled font by file name, so each weight is its own family.
export const FONTS = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

export const TEXT_STYLES = {
  title: {
    fontFamily: FONTS.bold,
    fontSize: 30,
    lineHeight: 38,
    letterSpacing: -0.6,
  },
  subtitle: {
    fontFamily: FONTS.semibold,
    fontSize: 22,
    lineHeight: 28,
    letterSpacing: -0.3,
  },
  heading: { fontFamily: FONTS.semibold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: FONTS.regular, fontSize: 12.5, lineHeight: 17 },
  captionStrong: { fontFamily: FONTS.semibold, fontSize: 12.5, lineHeight: 17 },
};
