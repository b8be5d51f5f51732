// HANDOVER
import type { City, Spot } from '@city-guide/core/wire';

export interface BundledContent {
  city: City;
  /** The shelters. */
  spots: Spot[];
  /** When the copy was made, in milliseconds. */
  syncedAt: number;
}

export const bundledContent: BundledContent | null = null;
