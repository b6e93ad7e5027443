// Design tokens. Panels have their own palette, which follows their background, in widgets/.
import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { badge: 6, field: 10, card: 12, sheet: 20, round: 999 } as const;
export const MIN_TOUCH_SIZE = 44;
/** Forms and lists stop growing here on a tablet. */
export const MAX_CONTENT_WIDTH = 680;

export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const typography = {
  screenTitle: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28 },
  sheetTitle: { fontFamily: fonts.semibold, fontSize: 17, lineHeight: 22 },
  rowTitle: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 20 },
  value: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 20, fontVariant: ['tabular-nums'] },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

// The *Text colors keep a contrast of 4.5:1 on the surface and on their own *Soft color.
export const lightColors = {
  primary: '#1e3a5f',
  onPrimary: '#ffffff',
  primarySoft: '#e8f0fa',
  topBar: '#1e3a5f',
  runTopBar: '#0f2640',
  topBarButton: 'rgba(255, 255, 255, 0.14)',
  onTopBar: '#ffffff',
  onTopBarSecondary: '#c5d3e6',
  accent: '#f59e0b',
  onAccent: '#0f2640',
  background: '#f8fafc',
  surface: '#ffffff',
  inset: '#f1f5f9',
  canvas: '#cfd8e3',
  border: '#e2e8f0',
  fieldBorder: '#cbd5e1',
  text: '#1e293b',
  secondaryText: '#5b6b82',
  selection: '#3b82f6',
  success: '#10b981',
  successSoft: '#dcf7ec',
  successText: '#047857',
  warning: '#f59e0b',
  warningSoft: '#fef3d9',
  warningText: '#92400e',
  danger: '#ef4444',
  dangerSoft: '#fef0f0',
  dangerText: '#b91c1c',
};

export type Colors = typeof lightColors;

export const darkColors: Colors = {
  ...lightColors,
  primary: '#7ba8de',
  onPrimary: '#0f172a',
  primarySoft: '#233753',
  topBar: '#0f2640',
  background: '#0f172a',
  surface: '#1e293b',
  inset: '#334155',
  canvas: '#1b2538',
  border: '#334155',
  fieldBorder: '#475569',
  text: '#f1f5f9',
  secondaryText: '#a3b1c6',
  selection: '#60a5fa',
  success: '#34d399',
  successSoft: '#14403a',
  successText: '#6ee7b7',
  warning: '#fbbf24',
  warningSoft: '#43371c',
  warningText: '#fcd34d',
  danger: '#f87171',
  dangerSoft: '#46252e',
  dangerText: '#fca5a5',
};
