import { CATEGORY_LOOKS } from '@/constants/categories';
import type { IconName } from '@/constants/icons';
import { PALETTES } from '@/constants/theme';
import type { PinIcon } from './types';

/** The pin images are drawn from these: run scripts/draw-pins.mjs after a change. */
export const PIN_LOOKS: Record<PinIcon, { icon: IconName; color: string; square?: boolean }> = {
  ...CATEGORY_LOOKS,
  parking: { ...CATEGORY_LOOKS.parking, square: true },
  bike_rental: { icon: 'bicycle', color: PALETTES.light.success },
  loop_bus: { icon: 'bus', color: PALETTES.light.accentFill },
  brt: { icon: 'bus', color: PALETTES.light.info },
  myspot: { icon: 'star', color: PALETTES.light.inverse },
  destination: { icon: 'flag', color: PALETTES.light.accent },
};
