import type { City, Spot } from '@city-guide/core/wire';
import Constants from 'expo-constants';
import { IS_PREVIEW } from '@/constants/config';

export interface BundledContent {
  city: City;
  /** The shelters. */
  spots: Spot[];
  /** When the copy was made, in milliseconds. */
  syncedAt: number;
}

/** What `city-guide bundle` wrote, by way of app.config.ts. The preview shows whichever city serves it. */
export const bundledContent: BundledContent | null = IS_PREVIEW
  ? null
  : (Constants.expoConfig?.extra?.bundledContent ?? null);
