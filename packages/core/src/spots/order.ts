import { distanceM, type LatLng } from '../geo';
import type { Language } from '../text';
import { foldText } from './fold';
import { isSpot, type Place, placeName } from './place';

/** Positions in a list of places. Both sorts run with no comparator, which an interpreter would call n log n times. */
export type Order = readonly number[];

const CENTIMETRES = 100;

export function orderByDistance(places: readonly LatLng[], from: LatLng): Order {
  const count = places.length;
  const keys = new Float64Array(count);
  for (let at = 0; at < count; at++)
    keys[at] = Math.round(distanceM(from, places[at]!) * CENTIMETRES) * count + at;
  return Array.from(keys.sort(), (key) => key % count);
}

const readingOf = (place: Place, language: Language): string =>
  (language === 'ja' && isSpot(place) && place.nameKana) || placeName(place, language);

const fullSize = (small: string): string => String.fromCharCode(small.charCodeAt(0) + 1);

/** As a dictionary orders them: by reading in Japanese, ignoring voicing and small kana, with 2 before 10. */
export function orderByName(places: readonly Place[], language: Language): Order {
  if (places.length === 0) return [];
  return foldText(places.map((place) => readingOf(place, language)).join('\0'))
    .normalize('NFD')
    .replace(/[\u3099\u309aー「」『』【】"“”()]/g, '')
    .replace(/[ぁぃぅぇぉっゃゅょ]/g, fullSize)
    .replace(/\d+/g, (digits) => digits.padStart(6, '0'))
    .split('\0')
    .map((key, at) => `${key}\0${at}`)
    .sort()
    .map((key) => Number(key.slice(key.indexOf('\0') + 1)));
}

export function nearest<Item extends LatLng>(items: readonly Item[], from: LatLng, most: number): Item[] {
  return orderByDistance(items, from)
    .slice(0, most)
    .map((at) => items[at]!);
}

/** Less than this is taken for the jitter of a phone at rest. */
const RESORT_AFTER_M = 30;

/** The point to sort from. It stays put for small moves, and for any move while the list is `inUse`. */
export function nextOrigin(origin: LatLng | null, position: LatLng | null, inUse: boolean): LatLng | null {
  if (!origin || !position) return position;
  return inUse || distanceM(origin, position) < RESORT_AFTER_M ? origin : position;
}
