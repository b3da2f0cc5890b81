import type { ColorToken } from '../tokens';

/** Limits use `warning`. Failures and deletion use `error`. */
export const TONE_COLORS = {
  primary: { background: 'primaryContainer', content: 'primary' },
  neutral: { background: 'surfaceVariant', content: 'textSecondary' },
  warning: { background: 'warningContainer', content: 'warning' },
  error: { background: 'errorContainer', content: 'error' },
  map: { background: 'mapControl', content: 'onMapControl' },
} as const satisfies Record<string, { background: ColorToken; content: ColorToken }>;

export type Tone = keyof typeof TONE_COLORS;
