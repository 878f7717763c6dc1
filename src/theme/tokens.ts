import type { TextStyle } from 'react-native';

export const SPACING = {
  none: 0,
  xs: 4,
  sm: 8,
  /** Between cards, and inside dense cards. */
  gap: 12,
  md: 16,
  lg: 24,
  xl: 32,
  xxl: 48,
} as const;

export const RADIUS = { input: 8, card: 12, section: 16, pill: 999 } as const;

export const SIZES = {
  touchTarget: 44,
  largeTouchTarget: 52,
  statusEdge: 4,
  tabletMinWidth: 768,
  readableWidth: 720,
  dialogWidth: 440,
} as const;

export const TYPOGRAPHY = {
  display: { fontSize: 32, lineHeight: 40, fontWeight: '700' },
  title: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '700' },
  detail: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  captionStrong: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof TYPOGRAPHY;

/** Drawn over imagery and charts, so they are the same in both themes. */
export const MAP_COLORS = {
  boundary: '#FACC15',
  boundaryCompleted: '#4ADE80',
  darkCasing: '#0F172A',
  lightCasing: '#FFFFFF',
  directTo: '#C026D3',
  swath: '#22D3EE',
} as const;

export const BRAND_COLORS = {
  background: '#1D4ED8',
  line: '#FFFFFF',
  arrow: '#FACC15',
} as const;
