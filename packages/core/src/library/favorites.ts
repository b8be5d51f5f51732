import { parse, v5 } from 'uuid';
import { toIso } from '../time';
import { type Favorite, type MySpot, mySpotSchema, type Spot } from '../wire';
import { requireRoom } from './limits';
import { isLive, type Library, liveRecord, put, type Tables } from './state';

/** Never change this: devices agree on a favorite's id through it. */
const FAVORITE_NAMESPACE = parse('6f1d3c52-8a47-4b0e-9c35-d27e5a90b614');

export type PlaceRef = Pick<Favorite, 'kind' | 'refId'>;
export type NewFavorite = PlaceRef & Pick<Favorite, 'name' | 'nameEn'>;

const keyOf = (kind: Favorite['kind'], refId: string): string => `${kind}:${refId}`;

/** Hermes, browsers and Node all have it. */
declare const TextEncoder: new () => { encode: (text: string) => Uint8Array };
const utf8 = new TextEncoder();

/** Given text, `v5` encodes it in a loop of its own, which is slow without a JIT. */
export const favoriteId = (kind: Favorite['kind'], refId: string): string =>
  v5(utf8.encode(keyOf(kind, refId)), FAVORITE_NAMESPACE);

export const spotAsFavorite = ({ id, name, nameEn }: Pick<Spot, 'id' | 'name' | 'nameEn'>): NewFavorite => ({
  kind: 'spot',
  refId: id,
  name,
  ...(nameEn ? { nameEn } : {}),
});

const indexes = new WeakMap<Tables['favorites'], Map<string, Favorite>>();

/** Each row of a list asks whether it is a favorite, which must not cost a hash or a scan. */
function indexOf({ favorites }: Tables): Map<string, Favorite> {
  let index = indexes.get(favorites);
  if (!index) {
    index = new Map();
    for (const entry of Object.values(favorites))
      if (isLive<Favorite>(entry)) index.set(keyOf(entry.kind, entry.refId), entry);
    indexes.set(favorites, index);
  }
  return index;
}

export const findFavorite = (library: Tables, kind: Favorite['kind'], refId: string): Favorite | undefined =>
  indexOf(library).get(keyOf(kind, refId));

/** A merge can leave a favorite whose my spot is deleted. */
const hasPlace = (library: Tables, { kind, refId }: Favorite): boolean =>
  kind === 'spot' || isLive(library.mySpots[refId]);

export const liveFavorites = (library: Tables): Favorite[] =>
  [...indexOf(library).values()].filter((favorite) => hasPlace(library, favorite));

/** The favorites that a group's or route's ids name, in order, without dead ids or repeats. */
export function favoritesNamed(library: Tables, ids: readonly string[]): Favorite[] {
  const found: Favorite[] = [];
  for (const id of new Set(ids)) {
    const entry = library.favorites[id];
    if (isLive<Favorite>(entry) && hasPlace(library, entry)) found.push(entry);
  }
  return found;
}

export const liveIds = (library: Tables, ids: readonly string[]): string[] =>
  favoritesNamed(library, ids).map(({ id }) => id);

/**
 * Makes favorites of the places that are not yet: all of them, or none if they do not fit.
 * `ids` has the favorite's id for each place, in order.
 */
export function ensureFavorites(
  library: Library,
  places: readonly NewFavorite[],
  now: number,
): { library: Library; ids: string[] } {
  const [held, createdAt] = [indexOf(library), toIso(now)];
  const added = new Map<string, Omit<Favorite, 'updatedAt'>>();
  const ids = places.map(({ kind, refId, name, nameEn }) => {
    const key = keyOf(kind, refId);
    const known = held.get(key) ?? added.get(key);
    if (known) return known.id;
    const favorite: Omit<Favorite, 'updatedAt'> = { id: favoriteId(kind, refId), kind, refId, createdAt };
    if (name !== undefined) favorite.name = name;
    if (nameEn !== undefined) favorite.nameEn = nameEn;
    added.set(key, favorite);
    return favorite.id;
  });
  requireRoom('favorites', liveFavorites(library).length, added.size);
  return { library: put(library, 'favorites', [...added.values()], now), ids };
}

export const addFavorites = (library: Library, places: readonly NewFavorite[], now: number): Library =>
  ensureFavorites(library, places, now).library;

export type MySpotDraft = Omit<MySpot, 'createdAt' | 'updatedAt' | 'deleted'>;

const mySpotDraftSchema = mySpotSchema.omit({ createdAt: true, updatedAt: true, deleted: true });

/** Adds or edits a my spot. Its favorite is stamped with it, so that a merge keeps or drops the two together. */
export function saveMySpot(library: Library, draft: MySpotDraft, now: number): Library {
  const fields = mySpotDraftSchema.parse({
    ...draft,
    name: draft.name.trim(),
    memo: draft.memo.trim(),
    addressLabel: draft.addressLabel?.trim(),
  });
  const before = liveRecord(library, 'mySpots', fields.id);
  const favorite = before && findFavorite(library, 'myspot', fields.id);
  requireRoom('favorites', liveFavorites(library).length, favorite ? 0 : 1);
  const createdAt = before?.createdAt ?? toIso(now);
  return put(
    put(library, 'mySpots', [{ ...fields, createdAt }], now),
    'favorites',
    [favorite ?? { id: favoriteId('myspot', fields.id), kind: 'myspot', refId: fields.id, createdAt }],
    now,
  );
}
