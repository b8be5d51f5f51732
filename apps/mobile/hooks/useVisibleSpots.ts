import { isVisible } from '@city-guide/core/spots';
import { MINUTE_MS, startOfCityDay } from '@city-guide/core/time';
import type { Spot } from '@city-guide/core/wire';
import { useMemo } from 'react';
import { useContentList } from './useCityContent';
import { useFormat } from './useFormat';
import { useNow } from './useNow';

/** When the city's day began. It changes at the city's midnight, with or without a network. */
export function useToday(): number {
  return startOfCityDay(useNow(MINUTE_MS), useFormat().utcOffset);
}

export function useVisibleSpots(): Spot[] {
  const spots = useContentList('spots');
  const today = useToday();
  const { utcOffset } = useFormat();
  return useMemo(() => spots.filter((spot) => isVisible(spot, today, utcOffset)), [spots, today, utcOffset]);
}
