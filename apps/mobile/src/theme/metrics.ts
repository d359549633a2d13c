import type { TextStyle } from 'react-native';

export const MONOSPACE_FONT = 'JetBrainsMono_400Regular';

export const typography = {
  screenTitle: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  cardTitle: { fontSize: 20, lineHeight: 25, fontWeight: '600' },
  headline: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  detail: { fontSize: 14, lineHeight: 19 },
  detailStrong: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  label: { fontSize: 13, lineHeight: 18 },
  labelStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16 },
  micro: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
  code: { fontFamily: MONOSPACE_FONT, fontSize: 13, lineHeight: 20 },
  codeSmall: { fontFamily: MONOSPACE_FONT, fontSize: 12, lineHeight: 18 },
} satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typography;

export const radius = {
  tag: 6,
  code: 12,
  field: 14,
  card: 18,
  group: 22,
  prompt: 24,
  pane: 28,
  capsule: 999,
} as const;

export const metrics = {
  pageMargin: 16,
  floatingInset: 12,
  hairline: 0.5,
  touchTarget: 44,
  /** Windows at least this wide show panes side by side. */
  wideBreakpoint: 600,
  sidebarWidth: 280,
  contentMaxWidth: 720,
  sheetWidth: 520,
} as const;

export const motion = {
  pressMs: 120,
  swapMs: 200,
  enterMs: 250,
  exitMs: 150,
  ringMs: 1100,
  spring: { damping: 22, stiffness: 260, mass: 0.9, overshootClamping: true },
} as const;
