import type { ColorName } from './colors';

export type Tone = 'neutral' | 'success' | 'warning' | 'error';

export const toneColors: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'secondaryForeground', background: 'controlBackground' },
  success: { foreground: 'successForeground', background: 'successBackground' },
  warning: { foreground: 'warningForeground', background: 'warningBackground' },
  error: { foreground: 'errorForeground', background: 'errorBackground' },
};
