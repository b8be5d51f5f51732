import type { Content } from '@city-guide/core/content';
import type { City, ContentKind, Spot } from '@city-guide/core/wire';
import { useConnection } from '@/stores/connectionStore';
import { useContent } from '@/stores/contentStore';

const NONE: never[] = [];

export function useCity(): City | undefined {
  return useContent((state) => state.content?.city);
}

export function useContentList<Kind extends ContentKind>(kind: Kind): Content[Kind] {
  return useContent((state) => state.content?.[kind] ?? NONE);
}

const indexes = new WeakMap<Spot[], Map<string, Spot>>();

function indexOf(spots: Spot[]): Map<string, Spot> {
  const index = indexes.get(spots) ?? new Map(spots.map((spot) => [spot.id, spot]));
  indexes.set(spots, index);
  return index;
}

export function useSpotsById(): ReadonlyMap<string, Spot> {
  return indexOf(useContentList('spots'));
}

/** Whether there is a complete copy. Until there is, a missing item may just not have arrived. */
export function useHasAllContent(): boolean {
  return useContent((state) => Boolean(state.content?.cursor));
}

/** No network, or a server that is slow or away. */
export function useIsOffline(): boolean {
  const online = useConnection((connection) => connection.online);
  const server = useContent((state) => state.server);
  return !online || server === 'slow' || server === 'away';
}
