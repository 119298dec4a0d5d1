import type { TextStyle } from 'react-native';

export const LIGHT = {
  isDark: false,
  page: '#F7F7FB',
  card: '#FFFFFF',
  border: '#E4E3EF',
  /** Outlines that must be seen by themselves: dashes, grabbers, switch tracks. */
  outline: '#C5C4D6',
  rule: 'rgba(60, 55, 130, 0.09)',
  dayOff: '#F1F1F7',
  holiday: '#FBEFE7',
  text: '#0F0E2A',
  muted: '#6B6A80',
  navy: '#19235E',
  onNavy: '#FFFFFF',
  onNavyMuted: '#D5D9F0',
  navyTint: 'rgba(255, 255, 255, 0.14)',
  action: '#2563EB',
  onAction: '#FFFFFF',
  actionTint: '#EDF2FD',
  selection: 'rgba(37, 99, 235, 0.07)',
  danger: '#C9302F',
  dangerTint: '#FEF2F2',
  success: '#12795A',
  successTint: '#E3F5EE',
  warning: '#AD4E17',
  warningTint: '#FBEAE0',
  phase: '#19235E',
  /** The today line and late bars. */
  alert: '#E24B4A',
  scrim: 'rgba(15, 14, 42, 0.42)',
};

export type Palette = typeof LIGHT;

export type Ink = Exclude<keyof Palette, 'isDark'>;

/** The inks that have a soft tint to stand on. */
export type Tone = 'action' | 'danger' | 'success' | 'warning';

export const DARK: Palette = {
  ...LIGHT,
  isDark: true,
  page: '#0F0E24',
  card: '#1A1A36',
  border: '#2D2D50',
  outline: '#4A4A72',
  rule: 'rgba(170, 170, 255, 0.08)',
  dayOff: '#14132C',
  holiday: '#2A1F30',
  text: '#F2F2FA',
  muted: '#A8A7BE',
  navy: '#26347F',
  action: '#7AAAFA',
  onAction: '#0F0E24',
  actionTint: '#1E2A55',
  selection: 'rgba(122, 170, 250, 0.12)',
  danger: '#FF8583',
  dangerTint: '#3D1E30',
  success: '#4CCBA2',
  successTint: '#15363A',
  warning: '#F2A070',
  warningTint: '#3D2A2E',
  phase: '#C3CAF2',
  scrim: 'rgba(0, 0, 0, 0.62)',
};

export const SPACE = {
  xs: 4,
  sm: 8,
  cards: 10,
  inset: 12,
  md: 16,
  lg: 24,
  xl: 32,
  xxl: 48,
} as const;

export const CORNER = { bar: 8, field: 12, card: 16, sheet: 24, pill: 999 } as const;

export const SIZE = {
  target: 44,
  field: 50,
  button: 54,
  listPane: 340,
  /** The widest that a sheet or a column of text grows. */
  column: 560,
} as const;

export const TYPE = {
  page: { fontSize: 26, fontWeight: '800', letterSpacing: -0.3 },
  sheet: { fontSize: 19, fontWeight: '800', letterSpacing: -0.3 },
  title: { fontSize: 15, fontWeight: '700' },
  strong: { fontSize: 15, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 21 },
  control: { fontSize: 13, fontWeight: '700' },
  caption: { fontSize: 13, lineHeight: 18 },
  small: { fontSize: 12 },
  tag: { fontSize: 12, fontWeight: '700' },
  section: { fontSize: 12, fontWeight: '700', letterSpacing: 0.5, textTransform: 'uppercase' },
} as const satisfies Record<string, TextStyle>;

/** Text in bars and toolbars grows only this far, so that the content keeps its room. */
export const CHROME_TEXT_SCALE = 1.3;

export const SHADOW = {
  raised: '0 4px 10px rgba(37, 99, 235, 0.32)',
  floating: '0 4px 14px rgba(15, 14, 42, 0.28)',
  resting: '0 1px 3px rgba(15, 14, 42, 0.14)',
} as const;
