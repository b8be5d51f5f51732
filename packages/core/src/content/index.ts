import * as z from 'zod';
import {
  CONTENT_KINDS,
  type ContentFeed,
  contentFeedSchema,
  type ContentItem,
  type ContentKind,
  contentSchemas,
  parkingProgramSchema,
} from '../wire';

/** A complete copy of the city's published content, as of its cursor. */
export type Content = Omit<ContentFeed, 'reset' | 'removed' | 'serverTime'>;

export interface ReadFeed {
  feed: ContentFeed;
  /** The records that were left out, as "kind/id". */
  skipped: string[];
}

const unchecked = z.array(z.unknown());
const envelopeSchema = contentFeedSchema.extend({
  spots: unchecked,
  notices: unchecked,
  transportGuides: unchecked,
  trialPrograms: unchecked,
  parkingProgram: parkingProgramSchema.nullable().catch(null),
});
const withIdSchema = z.object({ id: z.string() });

/** Checks a feed's records one by one, so that a bad or unknown one costs only itself. */
export function readFeed(json: unknown): ReadFeed {
  const envelope = envelopeSchema.parse(json);
  const skipped: string[] = [];
  function valid<Kind extends ContentKind>(kind: Kind): ContentItem<Kind>[] {
    const items: ContentItem<Kind>[] = [];
    for (const raw of envelope[kind]) {
      const parsed = contentSchemas[kind].safeParse(raw);
      if (parsed.success) items.push(parsed.data as ContentItem<Kind>);
      else skipped.push(`${kind}/${withIdSchema.safeParse(raw).data?.id ?? '?'}`);
    }
    return items;
  }
  const feed = {
    ...envelope,
    spots: valid('spots'),
    notices: valid('notices'),
    transportGuides: valid('transportGuides'),
    trialPrograms: valid('trialPrograms'),
  };
  return { feed, skipped };
}

function merge<Item extends { id: string }>(held: Item[], changed: Item[], removed: string[]): Item[] {
  if (changed.length === 0 && removed.length === 0) return held;
  const byId = new Map(held.map((item) => [item.id, item]));
  for (const id of removed) byId.delete(id);
  for (const item of changed) byId.set(item.id, item);
  return [...byId.values()];
}

const keepIfEqual = <T>(held: T | undefined, next: T): T =>
  JSON.stringify(held) === JSON.stringify(next) ? (held as T) : next;

/** The copy after a feed. Whatever did not change keeps its identity, the whole copy included. */
export function applyFeed(held: Content | null, feed: ContentFeed): Content {
  const base = feed.reset ? null : held;
  const next: Content = {
    cursor: feed.cursor,
    city: keepIfEqual(base?.city, feed.city),
    parkingProgram: feed.parkingProgram ?? base?.parkingProgram ?? null,
    spots: merge(base?.spots ?? [], feed.spots, feed.removed.spots),
    notices: merge(base?.notices ?? [], feed.notices, feed.removed.notices),
    transportGuides: merge(base?.transportGuides ?? [], feed.transportGuides, feed.removed.transportGuides),
    trialPrograms: merge(base?.trialPrograms ?? [], feed.trialPrograms, feed.removed.trialPrograms),
  };
  const parts = [...CONTENT_KINDS, 'cursor', 'city', 'parkingProgram'] as const;
  return base && parts.every((part) => base[part] === next[part]) ? base : next;
}

/** The copy with its shelters replaced by those of a later one. Its cursor stays, so the next sync repeats them. */
export function withSheltersOf(content: Content, later: Pick<Content, 'spots'>): Content {
  const ids = new Set(later.spots.map(({ id }) => id));
  const others = content.spots.filter(({ id, category }) => category !== 'shelter' && !ids.has(id));
  return { ...content, spots: [...others, ...later.spots] };
}

/** Only the city and its shelters. It has no cursor, so the next sync fetches everything. */
export function sheltersOnly({ city, spots }: Pick<Content, 'city' | 'spots'>): Content {
  const shelters = spots.filter((spot) => spot.category === 'shelter');
  return {
    cursor: '',
    city,
    spots: shelters,
    notices: [],
    transportGuides: [],
    trialPrograms: [],
    parkingProgram: null,
  };
}
