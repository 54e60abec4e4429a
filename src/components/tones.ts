import type { ColorName } from '../theme/colors';

/** The colour pairs of badges and notices. */
export const TONES = {
  neutral: { foreground: 'textSecondary', background: 'surfaceVariant' },
  success: { foreground: 'success', background: 'successBackground' },
  warning: { foreground: 'warning', background: 'warningBackground' },
  error: { foreground: 'error', background: 'errorBackground' },
} as const satisfies Record<string, Record<'foreground' | 'background', ColorName>>;

export type Tone = keyof typeof TONES;
