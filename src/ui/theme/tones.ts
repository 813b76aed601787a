import type { ColorName } from './tokens';

/** Teal means action or done, amber means review, red means blocked or destructive. */
export type Tone = 'neutral' | 'accent' | 'warning' | 'error';

export const TONE_COLORS: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'textSecondary', background: 'controlFill' },
  accent: { foreground: 'accent', background: 'accentSubtle' },
  warning: { foreground: 'warning', background: 'warningSubtle' },
  error: { foreground: 'error', background: 'errorSubtle' },
};
