import type { ColorName } from './theme';

/** Text on a tint, for tags and banners. */
export const TONES = {
  neutral: { fill: 'subtle', ink: 'textSecondary' },
  accent: { fill: 'accentTint', ink: 'accentText' },
  success: { fill: 'successTint', ink: 'success' },
  danger: { fill: 'dangerTint', ink: 'danger' },
  info: { fill: 'infoTint', ink: 'info' },
} as const satisfies Record<string, { fill: ColorName; ink: ColorName }>;

export type Tone = keyof typeof TONES;
