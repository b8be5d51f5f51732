import type { Category } from '@city-guide/core/wire';
import type { IconName } from './icons';

/** Each colour carries a white icon at 4.5:1 or better. */
export const CATEGORY_LOOKS = {
  event: { icon: 'calendar', color: '#C2255C' },
  shop: { icon: 'bag-handle', color: '#C4470A' },
  sightseeing: { icon: 'camera', color: '#7048E8' },
  townwalk: { icon: 'footsteps', color: '#8A5A2B' },
  shelter: { icon: 'shield-checkmark', color: '#1F7A3A' },
  parking: { icon: 'car', color: '#1B5FC1' },
  issuing_shop: { icon: 'ticket', color: '#A35F00' },
  trial_zone: { icon: 'water', color: '#0B7285' },
} as const satisfies Record<Category, { icon: IconName; color: string }>;

/** The categories that have a tile and a chip. Shops that issue tickets are found under Shops and Parking. */
export const BROWSED_CATEGORIES = [
  'event',
  'shop',
  'sightseeing',
  'townwalk',
  'shelter',
  'parking',
  'trial_zone',
] as const satisfies Category[];
