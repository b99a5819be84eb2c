import type { TextStyle } from 'react-native';

export type StatusVariant = 'neutral' | 'info' | 'warning' | 'success' | 'danger';

const LIGHT_PALETTE = {
  background: '#f3f6f1',
  surface: '#fffefb',
  surfaceInset: '#eef3ec',
  surfaceTinted: '#e2ece0',
  divider: '#d2ddd0',
  inputBorder: '#79877c',
  floatingBorder: '#d2ddd0',
  foreground: '#26332a',
  foregroundMuted: '#556359',
  primary: '#46664f',
  onPrimary: '#ffffff',
  scrim: 'rgba(17, 24, 19, 0.45)',
  neutral: '#696764',
  neutralContainer: '#efede8',
  info: '#2760a8',
  infoContainer: '#e1ecf9',
  warning: '#985700',
  warningContainer: '#fcefd6',
  success: '#1b5433',
  successContainer: '#d9eedd',
  danger: '#a3322f',
  dangerContainer: '#fbe9e7',
};

export type Palette = typeof LIGHT_PALETTE;
export type ColorName = keyof Palette;

const DARK_PALETTE: Palette = {
  background: '#111813',
  surface: '#18211a',
  surfaceInset: '#202b22',
  surfaceTinted: '#29382c',
  divider: '#354539',
  inputBorder: '#728577',
  // A shadow does not separate a menu or a toast from a dark surface.
  floatingBorder: '#728577',
  foreground: '#edf3ed',
  foregroundMuted: '#a7b5a9',
  primary: '#93b89a',
  onPrimary: '#102015',
  scrim: 'rgba(0, 0, 0, 0.6)',
  neutral: '#a09d98',
  neutralContainer: '#2b2c29',
  info: '#82b6f5',
  infoContainer: '#1b2e45',
  warning: '#e8ac4a',
  warningContainer: '#3b2e16',
  success: '#aee8c0',
  successContainer: '#1c3a27',
  danger: '#f29a96',
  dangerContainer: '#40211f',
};

export const PALETTES = { light: LIGHT_PALETTE, dark: DARK_PALETTE };

export const SPACING = { none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };

export type SpacingName = keyof typeof SPACING;

export const RADII = { small: 6, control: 12, card: 16, hero: 20, sheet: 28, round: 999 };

export const SIZES = {
  border: 1,
  tabIndicator: 2,
  statusIndicator: 4,
  dot: 6,
  progressBar: 10,
  countBadge: 18,
  touchTarget: 44,
  control: 50,
  settingsRow: 64,
  textArea: 80,
  menuWidth: 240,
};

export const ICON_SIZES = { xs: 14, sm: 16, md: 20, lg: 24, xl: 30 };

export const TILE_SIZES = { sm: 30, md: 40, lg: 64 };

export const TYPOGRAPHY = {
  display: { fontSize: 34, lineHeight: 40, fontWeight: '700', letterSpacing: -0.5 },
  screenTitle: { fontSize: 28, lineHeight: 34, fontWeight: '700', letterSpacing: -0.5 },
  detailTitle: { fontSize: 20, lineHeight: 26, fontWeight: '700', letterSpacing: -0.2 },
  section: { fontSize: 17, lineHeight: 23, fontWeight: '700' },
  input: { fontSize: 16, fontWeight: '400' },
  cardTitle: { fontSize: 15, lineHeight: 21, fontWeight: '500' },
  body: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  bodyStrong: { fontSize: 14, lineHeight: 20, fontWeight: '500' },
  metadata: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  label: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 1.1,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

/** The largest system text scale for text inside a shape of fixed size. */
export const FIXED_SHAPE_MAX_FONT_SCALE = 1.2;

export const OPACITIES = { pressed: 0.65, disabled: 0.45 };

export const DURATIONS_MS = { fast: 120, normal: 220, slow: 320 };

export const BOX_SHADOWS = {
  card: '0px 2px 8px rgba(17, 24, 19, 0.05)',
  floating: '0px 6px 20px rgba(17, 24, 19, 0.2)',
};
