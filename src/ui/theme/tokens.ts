import type { TextStyle } from 'react-native';

const LIGHT_COLORS = {
  background: '#F3F5F5',
  surface: '#FFFFFF',
  surfaceElevated: '#FFFFFF',
  controlFill: '#E7ECEC',
  segmentSelected: '#FFFFFF',
  separator: '#E2E7E7',
  controlBorder: '#7C8989',
  textPrimary: '#101A1A',
  textSecondary: '#586565',
  textDisabled: '#8F9B9B',
  accent: '#05705F',
  onAccent: '#FFFFFF',
  accentSubtle: '#DFF2ED',
  warning: '#8A4F00',
  warningSubtle: '#FDF1DA',
  warningIndicator: '#C27400',
  error: '#B62824',
  errorSubtle: '#FCEAE8',
  searchHighlight: '#FFE68A',
  selectionOutline: '#101A1A',
  chartAxis: '#2A3535',
  chartGridline: '#EDF0F0',
  scrim: '#0A141466',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;
export type ColorScheme = 'light' | 'dark';

const DARK_COLORS: Colors = {
  background: '#0A0F0F',
  surface: '#171E1E',
  surfaceElevated: '#1D2626',
  controlFill: '#222B2B',
  segmentSelected: '#414D4D',
  separator: '#293333',
  controlBorder: '#728080',
  textPrimary: '#EEF3F2',
  textSecondary: '#9FADAC',
  textDisabled: '#627070',
  accent: '#55D2B7',
  onAccent: '#04211B',
  accentSubtle: '#13342E',
  warning: '#F3BC62',
  warningSubtle: '#352910',
  warningIndicator: '#F3BC62',
  error: '#FF938B',
  errorSubtle: '#3C1B19',
  searchHighlight: '#5E4C08',
  selectionOutline: '#FFFFFF',
  chartAxis: '#C4CFCE',
  chartGridline: '#222B2B',
  scrim: '#000000A6',
};

export const COLORS: Record<ColorScheme, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

export const TEXT_STYLES = {
  largeTitle: { fontSize: 32, lineHeight: 38, fontWeight: '700', letterSpacing: -0.8 },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700', letterSpacing: -0.45 },
  sectionTitle: { fontSize: 18, lineHeight: 24, fontWeight: '600', letterSpacing: -0.3 },
  headline: { fontSize: 17, lineHeight: 22, fontWeight: '600', letterSpacing: -0.25 },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400', letterSpacing: -0.18 },
  label: { fontSize: 15, lineHeight: 20, fontWeight: '600', letterSpacing: -0.15 },
  subheadline: { fontSize: 14, lineHeight: 19, fontWeight: '400', letterSpacing: -0.08 },
  footnote: { fontSize: 13, lineHeight: 18, fontWeight: '400', letterSpacing: -0.04 },
  caption: { fontSize: 11, lineHeight: 14, fontWeight: '500', letterSpacing: 0.05 },
  numberDisplay: {
    fontSize: 40,
    lineHeight: 44,
    fontWeight: '600',
    letterSpacing: -1.4,
    fontVariant: ['tabular-nums'],
  },
  numberLarge: {
    fontSize: 28,
    lineHeight: 32,
    fontWeight: '600',
    letterSpacing: -0.8,
    fontVariant: ['tabular-nums'],
  },
  numberMedium: {
    fontSize: 20,
    lineHeight: 24,
    fontWeight: '600',
    letterSpacing: -0.45,
    fontVariant: ['tabular-nums'],
  },
  numberSmall: {
    fontSize: 15,
    lineHeight: 20,
    fontWeight: '500',
    letterSpacing: -0.2,
    fontVariant: ['tabular-nums'],
  },
  wellLabel: { fontSize: 12, lineHeight: 14, fontWeight: '600', letterSpacing: -0.2 },
  heatmapLabel: { fontSize: 10, lineHeight: 12, fontWeight: '600', letterSpacing: -0.3 },
  unit: { fontSize: 13, lineHeight: 18, fontWeight: '500', letterSpacing: 0 },
} satisfies Record<string, TextStyle>;

export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };

export const RADIUS = {
  badge: 8,
  tableCell: 10,
  control: 14,
  button: 16,
  card: 20,
  sheet: 28,
  full: 999,
};

export const SIZE = {
  minTouchTarget: 48,
  buttonHeight: 56,
  listRowMinHeight: 52,
  mixTableRowHeight: 56,
  screenMargin: 16,
  icon: 22,
  iconStrokeWidth: 2,
  navigationRailWidth: 84,
  listPaneWidth: 280,
  tabletBreakpoint: 768,
  maxContentWidth: 880,
  maxSheetWidth: 560,
};

export const DURATION_MS = {
  toggle: 160,
  sheet: 280,
  skeletonDelay: 300,
  snackbar: 6000,
};
