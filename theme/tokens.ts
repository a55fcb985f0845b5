/** The design tokens. NativeWind, the Paper theme and the charts all read them from here. */

export const PRIMARY_COLOR = '#2563EB';

const FIXED_COLORS = {
  primary: PRIMARY_COLOR,
  white: '#FFFFFF',
  danger: '#DC2626',
  hero: '#0B1E3D',
  heroCircle: 'rgba(59, 130, 246, 0.14)',
  heroMuted: '#A9B8CF',
  heroControl: 'rgba(255, 255, 255, 0.09)',
  heroBorder: 'rgba(255, 255, 255, 0.15)',
  scrim: 'rgba(11, 30, 61, 0.55)',
  blueTint: 'rgba(59, 130, 246, 0.12)',
  violetTint: 'rgba(139, 92, 246, 0.12)',
  amberTint: 'rgba(245, 158, 11, 0.16)',
  greenTint: 'rgba(16, 185, 129, 0.12)',
  redTint: 'rgba(239, 68, 68, 0.12)',
  slateTint: 'rgba(100, 116, 139, 0.12)',
  successBar: '#10B981',
  warningBar: '#F59E0B',
};

export const LIGHT_COLORS = {
  ...FIXED_COLORS,
  page: '#F8FAFC',
  card: '#FFFFFF',
  inset: '#F1F5F9',
  border: '#E2E8F0',
  inputBorder: '#8494AB',
  text: '#0F172A',
  muted: '#5B6B82',
  blue: '#1D4ED8',
  violet: '#6D28D9',
  amber: '#92400E',
  green: '#047857',
  red: '#B91C1C',
  slate: '#475569',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...FIXED_COLORS,
  page: '#121212',
  card: '#181818',
  inset: '#242424',
  border: '#303030',
  inputBorder: '#6B6B6B',
  text: '#FFFFFF',
  muted: '#A0A0A0',
  blue: '#60A5FA',
  violet: '#A78BFA',
  amber: '#FBBF24',
  green: '#34D399',
  red: '#F87171',
  slate: '#CBD5E1',
};

/** A tone is a text colour with a matching tint. */
export type Tone = 'blue' | 'violet' | 'amber' | 'green' | 'red' | 'slate';

export const STAGE_BAR_COLORS = ['#6366F1', '#8B5CF6', '#F59E0B', '#F97316'];

export const RADII = { pill: 7, inset: 10, input: 12, button: 14, card: 16, tabBar: 20, sheet: 24 };

export const PAGE_GUTTER = 12;
export const CARD_GAP = 10;
export const TAB_BAR_HEIGHT = 66;

/** Android cannot select a weight within one custom family, so each weight is its own family. */
export const FONT_FAMILIES = {
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extrabold: 'Inter_800ExtraBold',
};

export const TEXT_STYLES = {
  display: { fontFamily: FONT_FAMILIES.extrabold, fontSize: 36, lineHeight: 44, letterSpacing: -0.8 },
  title: { fontFamily: FONT_FAMILIES.extrabold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  heading: { fontFamily: FONT_FAMILIES.extrabold, fontSize: 19, lineHeight: 24, letterSpacing: -0.3 },
  section: { fontFamily: FONT_FAMILIES.bold, fontSize: 16, lineHeight: 22 },
  cardTitle: { fontFamily: FONT_FAMILIES.bold, fontSize: 15, lineHeight: 20 },
  input: { fontFamily: FONT_FAMILIES.medium, fontSize: 16 },
  body: { fontFamily: FONT_FAMILIES.medium, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: FONT_FAMILIES.semibold, fontSize: 14, lineHeight: 20 },
  meta: { fontFamily: FONT_FAMILIES.medium, fontSize: 13, lineHeight: 18 },
  metaStrong: { fontFamily: FONT_FAMILIES.semibold, fontSize: 13, lineHeight: 18 },
  pill: { fontFamily: FONT_FAMILIES.semibold, fontSize: 12, lineHeight: 16 },
  badge: { fontFamily: FONT_FAMILIES.semibold, fontSize: 11, lineHeight: 14 },
};

export type TextVariant = keyof typeof TEXT_STYLES;
