export type Tone =
  'primary' | 'success' | 'warning' | 'danger' | 'info' | 'paused' | 'neutral';

const LIGHT_COLORS = {
  primary: '#1D4ED8',
  success: '#15803D',
  warning: '#B45309',
  danger: '#B91C1C',
  info: '#0E7490',
  paused: '#6D28D9',
  neutral: '#526077',
  /** Text on a surface filled with any tone. */
  onTone: '#FFFFFF',
  card: '#FFFFFF',
  page: '#F8FAFC',
  inset: '#F1F5F9',
  text: '#0F172A',
  secondary: '#334155',
  muted: '#526077',
  border: '#E2E8F0',
  inputBorder: '#8291A7',
  switchTrack: '#6C94F2',
  pressed: 'rgba(15, 23, 42, 0.14)',
  backdrop: 'rgba(15, 23, 42, 0.5)',
};
export type ColorName = keyof typeof LIGHT_COLORS;

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
  /** A pale fill per tone, with a foreground whose contrast on it is at least 4.5. */
  tints: Record<Tone, { background: string; foreground: string }>;
  /** `boxShadow` of anything that floats above content or the map. */
  floatingShadow: string;
}

export const LIGHT_THEME: Theme = {
  isDark: false,
  colors: LIGHT_COLORS,
  tints: {
    primary: { background: '#E4EAFB', foreground: '#1D4ED8' },
    success: { background: '#E1F2E7', foreground: '#166534' },
    warning: { background: '#FBEEDD', foreground: '#9A4508' },
    danger: { background: '#FBE7E7', foreground: '#B91C1C' },
    info: { background: '#DFF1F5', foreground: '#0C647C' },
    paused: { background: '#EEE6FB', foreground: '#6D28D9' },
    neutral: { background: '#EAEDF2', foreground: '#475569' },
  },
  floatingShadow: '0 4px 16px rgba(15, 23, 42, 0.22)',
};

export const DARK_THEME: Theme = {
  isDark: true,
  colors: {
    primary: '#7AB0FF',
    success: '#4ADE80',
    warning: '#FBBF24',
    danger: '#FB8A8A',
    info: '#4DD8EE',
    paused: '#C4B5FD',
    neutral: '#9AA8BC',
    onTone: '#0F141D',
    card: '#171E2A',
    page: '#0F141D',
    inset: '#263041',
    text: '#E8EDF4',
    secondary: '#CBD5E1',
    muted: '#9AA8BC',
    border: '#334155',
    inputBorder: '#6B7A92',
    switchTrack: '#2F63C4',
    pressed: 'rgba(232, 237, 244, 0.2)',
    backdrop: 'rgba(0, 0, 0, 0.66)',
  },
  tints: {
    primary: { background: '#22334F', foreground: '#93BFFF' },
    success: { background: '#1C3A32', foreground: '#4ADE80' },
    warning: { background: '#3A3322', foreground: '#FBBF24' },
    danger: { background: '#3F2A33', foreground: '#FCA5A5' },
    info: { background: '#1C3944', foreground: '#4DD8EE' },
    paused: { background: '#31324D', foreground: '#C4B5FD' },
    neutral: { background: '#2B3547', foreground: '#CBD5E1' },
  },
  floatingShadow: '0 4px 16px rgba(0, 0, 0, 0.55)',
};
