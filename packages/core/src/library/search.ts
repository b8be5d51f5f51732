import { createSearch, foldText, type Search } from '../spots';
import { isAvailable, type SavedPlace } from './places';

export function searchNamed<Named extends { name: string }>(
  items: readonly Named[],
  query: string,
): readonly Named[] {
  const words = foldText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return items;
  return items.filter(({ name }) => {
    const folded = foldText(name);
    return words.every((word) => folded.includes(word));
  });
}

const searches = new WeakMap<readonly SavedPlace[], Search>();

/** The map's own search, keeping the list's order. A place that is no longer available has only its name. */
export function searchPlaces(places: readonly SavedPlace[], query: string): readonly SavedPlace[] {
  const available = places.filter(isAvailable);
  const search = searches.get(places) ?? createSearch(available.map(({ spot, mySpot }) => (spot ?? mySpot)!));
  searches.set(places, search);
  const scores = search.score(query);
  if (!scores) return places;
  const found = new Set([
    ...available.filter((_, index) => scores[index]),
    ...searchNamed(
      places.filter((place) => !isAvailable(place)),
      query,
    ),
  ]);
  return places.filter((place) => found.has(place));
}
