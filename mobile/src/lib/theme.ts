import type { TextStyle } from 'react-native';

export const color = {
  page: '#F8FAFC',
  surface: '#FFFFFF',
  sunken: '#F1F5F9',
  line: '#E2E8F0',
  lineStrong: '#CBD5E1',
  scrim: 'rgba(15, 23, 42, 0.5)',
  ink: '#0F172A',
  inkSoft: '#475569',
  /** Readable on the page and on white only; on a tint use `inkSoft`. */
  inkQuiet: '#64748B',
  accent: '#1D4ED8',
  accentPressed: '#1E40AF',
  onAccent: '#FFFFFF',
} as const;

/** A meaning, as text (`ink`), ground (`wash`) and border (`edge`). */
export const tint = {
  neutral: { ink: '#475569', wash: '#F1F5F9', edge: '#E2E8F0' },
  accent: { ink: '#1D4ED8', wash: '#EFF6FF', edge: '#BFDBFE' },
  good: { ink: '#047857', wash: '#ECFDF5', edge: '#A7F3D0' },
  caution: { ink: '#B45309', wash: '#FFFBEB', edge: '#FDE68A' },
  bad: { ink: '#B91C1C', wash: '#FEF2F2', edge: '#FECACA' },
} as const;
export type Tint = keyof typeof tint;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const corner = { small: 10, input: 14, card: 18, bar: 24, round: 999 } as const;
export const size = { tap: 44, input: 50, column: 760, wideColumn: 1200, wideScreen: 900 } as const;

export const lift = {
  card: { boxShadow: '0 4px 12px rgba(15, 23, 42, 0.04)' },
  bar: { boxShadow: '0 6px 18px rgba(15, 23, 42, 0.07)' },
} as const;

export const font = { regular: 'Inter_500Medium', bold: 'Inter_700Bold' } as const;

export const typeScale = {
  figure: { fontFamily: font.bold, fontSize: 32, lineHeight: 38, letterSpacing: -0.6 },
  title: { fontFamily: font.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  heading: { fontFamily: font.bold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  strong: { fontFamily: font.bold, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: font.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: font.regular, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: font.bold, fontSize: 12, lineHeight: 16 },
  label: { fontFamily: font.bold, fontSize: 10, lineHeight: 14, letterSpacing: 1, textTransform: 'uppercase' },
} as const satisfies Record<string, TextStyle>;
