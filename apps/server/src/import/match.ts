import { distanceM } from '@city-guide/core/geo';
import type { Category } from '@city-guide/core/wire';
import { fingerprint, foldName, type Place, positionKey, startKey } from './identity';
import { isInCategory, type KnownSpot } from './origin';
import type { FileRows, SpotRow } from './readRows';

const SAME_PLACE_M = 50;
/** Within its own list, a spot's position may be corrected by this much although others share its name. */
const CORRECTED_M = 500;
const MOST_NAMESAKES = 200;

type Clue = (place: Place, key: string) => string;

const nameAlone: Clue = (place) => foldName(place.name);
const named: Clue = (place) => `${foldName(place.name)}|${startKey(place)}`;
const placed: Clue = (place) => `${positionKey(place)}|${startKey(place)}`;
const addressed: Clue = (place) => (place.address ? `${named(place, '')}|${foldName(place.address)}` : '');
const keyed =
  (clue: Clue): Clue =>
  (place, key) =>
    key && `${key}|${clue(place, key)}`;

function groupBy<T>(items: Iterable<T>, keyOf: (item: T) => string): Map<string, T[]> {
  const groups = new Map<string, T[]>();
  for (const item of items) {
    const key = keyOf(item);
    if (key && !groups.get(key)?.push(item)) groups.set(key, [item]);
  }
  return groups;
}

/** Pairs rows with spots, surest evidence first. Each step sees only what earlier steps left over. */
class Matcher {
  readonly pairs = new Map<SpotRow, KnownSpot>();

  constructor(
    readonly rows: Set<SpotRow>,
    public spots: Set<KnownSpot>,
  ) {}

  pair(row: SpotRow, spot: KnownSpot): void {
    this.pairs.set(row, spot);
    this.rows.delete(row);
    this.spots.delete(spot);
  }

  #groups(ofRow: (row: SpotRow) => string, ofSpot: (spot: KnownSpot) => string): [SpotRow[], KnownSpot[]][] {
    if (this.rows.size === 0 || this.spots.size === 0) return [];
    const spots = groupBy(this.spots, ofSpot);
    return [...groupBy(this.rows, ofRow)].map(([key, rows]) => [rows, spots.get(key) ?? []]);
  }

  #sharing(clue: Clue): [SpotRow[], KnownSpot[]][] {
    return this.#groups(
      (row) => clue(row.values, row.key),
      (spot) => clue(spot.item, spot.origin?.key ?? ''),
    );
  }

  inOrder(ofRow: (row: SpotRow) => string, ofSpot: (spot: KnownSpot) => string): void {
    for (const [rows, spots] of this.#groups(ofRow, ofSpot))
      rows.forEach((row, index) => spots[index] && this.pair(row, spots[index]));
  }

  whenUnique(clue: Clue): void {
    for (const [[row, otherRow], [spot, otherSpot]] of this.#sharing(clue))
      if (row && spot && !otherRow && !otherSpot) this.pair(row, spot);
  }

  nearestNamesake(withinM: number): void {
    for (const [rows, spots] of this.#sharing(named)) {
      if (spots.length > MOST_NAMESAKES) continue;
      const near = rows.flatMap((row) =>
        spots
          .map((spot) => ({ row, spot, metres: distanceM(row.values, spot.item) }))
          .filter(({ metres }) => metres <= withinM),
      );
      for (const { row, spot } of near.sort((a, b) => a.metres - b.metres))
        if (this.rows.has(row) && this.spots.has(spot)) this.pair(row, spot);
    }
  }
}

/** Files get renamed, so a file also replaces any earlier one of which it holds at least half. */
function replacedSources(source: string, matched: KnownSpot[], candidates: KnownSpot[]): Set<string> {
  const bySource = (spots: KnownSpot[]): Map<string, KnownSpot[]> =>
    groupBy(spots, (spot) => (spot.origin?.leftAt ? '' : (spot.source ?? '')));
  const all = bySource(candidates);
  const mostlyHeld = [...bySource(matched)].filter(
    ([name, held]) => held.length * 2 >= all.get(name)!.length,
  );
  return new Set([source, ...mostlyHeld.map(([name]) => name)]);
}

export interface Matches {
  pairs: Map<SpotRow, KnownSpot>;
  /** The earlier imports that this file is a new edition of. */
  replaced: Set<string>;
  /** Their spots that no row accounts for. */
  unmatched: KnownSpot[];
}

/** Finds the spot that each row is about. Row numbers and "NO" columns shift, so they never decide alone. */
export function matchRows(file: FileRows, known: KnownSpot[], category: Category, source: string): Matches {
  const byId = new Map(known.map((spot) => [spot.item.id, spot]));
  const candidates = known.filter((spot) => isInCategory(spot, category));
  const matcher = new Matcher(new Set(file.rows.filter((row) => !row.values.id)), new Set(candidates));
  for (const row of file.rows) {
    const spot = byId.get(row.values.id ?? '');
    if (spot) matcher.pair(row, spot);
  }

  matcher.inOrder(
    (row) => row.key + row.print,
    ({ origin }) => (origin ? origin.key + origin.print : ''),
  );
  const print = (row: SpotRow): string => row.print;
  matcher.inOrder(print, ({ origin }) => origin?.print ?? '');
  matcher.inOrder(print, ({ item }) => fingerprint(item));
  matcher.whenUnique(keyed(placed));
  matcher.nearestNamesake(SAME_PLACE_M);
  matcher.whenUnique(addressed);
  if (file.columns.key !== undefined) matcher.whenUnique(keyed(named));

  const recognised = [...matcher.pairs].filter(([row]) => !row.values.id);
  const recognisedSpots = recognised.map(([, spot]) => spot);
  const replaced = replacedSources(source, recognisedSpots, candidates);
  matcher.spots = new Set([...matcher.spots].filter((spot) => replaced.has(spot.source ?? '')));

  const isRenumbered = recognised.some(
    ([row, { origin }]) => origin?.key && row.key && origin.key !== row.key,
  );
  const hasStableIds = file.columns.key !== undefined && !isRenumbered;
  if (hasStableIds) matcher.whenUnique((_, key) => key);
  matcher.nearestNamesake(CORRECTED_M);
  matcher.whenUnique(keyed(nameAlone));
  // Where ids hold steady, a row with a new one is a new spot, even on the site of an old one.
  const unlessNewId =
    (clue: Clue): Clue =>
    (place, key) =>
      hasStableIds && key ? '' : clue(place, key);
  for (const clue of [named, placed, nameAlone]) matcher.whenUnique(unlessNewId(clue));
  return { pairs: matcher.pairs, replaced, unmatched: [...matcher.spots] };
}
