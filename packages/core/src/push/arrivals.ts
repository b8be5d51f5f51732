import { hasEnded } from '../coupons';
import type { Notice } from '../wire';

/** Withdrawn notices are remembered up to this many, so that publishing one again does not repeat it. */
const MOST_WITHDRAWN = 500;

/** The notices that need no notification: those announced, and those that were there to begin with. */
export interface KnownNotices {
  cityId: string;
  ids: string[];
}

export interface Arrivals {
  known: KnownNotices;
  /** Oldest first, so that the newest ends up on top. */
  fresh: Notice[];
}

/** What to announce from a complete list of a city's notices. The first list only sets the baseline. */
export function findArrivals(
  known: KnownNotices | null,
  cityId: string,
  notices: Notice[],
  ms: number,
): Arrivals {
  const ids = notices.map(({ id }) => id);
  if (known?.cityId !== cityId) return { known: { cityId, ids }, fresh: [] };
  const knownIds = new Set(known.ids);
  const arrived = notices.filter(({ id }) => !knownIds.has(id));
  if (arrived.length === 0) return { known, fresh: [] };
  const listed = new Set(ids);
  const withdrawn = known.ids.filter((id) => !listed.has(id)).slice(-MOST_WITHDRAWN);
  return {
    known: { cityId, ids: [...withdrawn, ...ids] },
    fresh: arrived
      .filter((notice) => !hasEnded(notice, ms))
      .sort((a, b) => Date.parse(a.publishAt) - Date.parse(b.publishAt)),
  };
}
