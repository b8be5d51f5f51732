import { decode, encodeURI as encodeUrlSafe } from 'js-base64';
import * as z from 'zod';
import { toIso } from '../time';
import {
  CATEGORIES,
  groupSchema,
  idSchema,
  LIBRARY_LIMITS,
  type MySpot,
  type Spot,
  TEXT_LIMITS,
} from '../wire';
import { ensureFavorites, type NewFavorite, spotAsFavorite } from './favorites';
import { type GroupDraft, saveGroup } from './groups';
import { textProblem } from './limits';
import { isAvailable, type SavedPlace } from './places';
import { type Library, liveRecords, put } from './state';

/** Room for 200 own places with long Japanese names. The server accepts an address of this length. */
export const LONGEST_GROUP_CODE = 48_000;
const CODE_FORMAT = 1;

/** All that a link tells of the sender's own place: no memo, address or id. */
export type SharedPlace = Pick<MySpot, 'name' | 'category' | 'lat' | 'lng'>;

export interface SharedGroup extends Pick<GroupDraft, 'name' | 'color'> {
  /** A published spot's id, or one of the sender's own places. */
  members: (string | SharedPlace)[];
}

const payloadSchema = z.tuple([
  z.literal(CODE_FORMAT),
  groupSchema.shape.name.refine((name) => name.trim() !== ''),
  groupSchema.shape.color,
  z.array(z.unknown()).min(1),
]);

const isDegrees = (value: unknown, most: number): value is number =>
  typeof value === 'number' && Math.abs(value) <= most;

/** Null if it is malformed. A union of schemas here would cost several times as much. */
function readMember(member: unknown): string | SharedPlace | null {
  if (!Array.isArray(member)) return idSchema.safeParse(member).data ?? null;
  const [name, category, lat, lng] = member;
  const named = typeof name === 'string' && !textProblem(name, TEXT_LIMITS.mySpotName);
  return named && CATEGORIES.includes(category) && isDegrees(lat, 90) && isDegrees(lng, 180)
    ? { name: name.trim(), category, lat, lng }
    : null;
}

/** FNV-1a. It tells a link that a messenger has cut or altered from a whole one; it is no signature. */
function checksum(text: string): string {
  let hash = 0x811c9dc5;
  for (let at = 0; at < text.length; at++) hash = Math.imul(hash ^ text.charCodeAt(at), 0x01000193);
  return (hash >>> 0).toString(16).padStart(8, '0');
}

const CHECKSUM_LENGTH = 8;
const toDecimetre = (degrees: number): number => Math.round(degrees * 1e6) / 1e6;

/** The group as text for a link, or null if it is too big for one. It ends in a letter or digit, as linkifiers need. */
export function encodeGroup(
  group: Pick<GroupDraft, 'name' | 'color'>,
  places: readonly SavedPlace[],
): string | null {
  // A spot that is not downloaded yet still has its id, which is all that a link needs.
  const members = places
    .filter(({ status }) => status !== 'gone')
    .map((place) => {
      const own = isAvailable(place) && place.mySpot;
      return own
        ? [own.name, own.category, toDecimetre(own.lat), toDecimetre(own.lng)]
        : place.favorite.refId;
    });
  const json = JSON.stringify([CODE_FORMAT, group.name, group.color, members]);
  const code = encodeUrlSafe(json) + checksum(json);
  return code.length > LONGEST_GROUP_CODE || members.length > LIBRARY_LIMITS.favorites ? null : code;
}

function readPayload(code: string): unknown {
  try {
    const json = decode(code.slice(0, -CHECKSUM_LENGTH));
    return checksum(json) === code.slice(-CHECKSUM_LENGTH) ? JSON.parse(json) : undefined;
  } catch {
    return undefined;
  }
}

export function decodeGroup(code: string): SharedGroup | 'damaged' | 'oversized' {
  if (code.length > LONGEST_GROUP_CODE) return 'oversized';
  const { data } = payloadSchema.safeParse(readPayload(code));
  if (!data) return 'damaged';
  const [, name, color, listed] = data;
  if (listed.length > LIBRARY_LIMITS.favorites) return 'oversized';
  const members = [...new Set(listed)].map(readMember);
  return members.every((member) => member !== null) ? { name, color, members } : 'damaged';
}

const samePlaceKey = (place: SharedPlace): string =>
  `${Math.round(place.lat * 1e6)},${Math.round(place.lng * 1e6)},${place.name}`;

/** Saves a copy of a shared group, whole or not at all. Places that the user has already are not added again. */
export function saveSharedGroup(
  library: Library,
  group: Omit<GroupDraft, 'favoriteIds'>,
  members: readonly (Spot | SharedPlace)[],
  newId: () => string,
  now: number,
): Library {
  const ownIds = new Map(liveRecords(library, 'mySpots').map((mySpot) => [samePlaceKey(mySpot), mySpot.id]));
  const createdAt = toIso(now);
  const mySpots: Omit<MySpot, 'updatedAt'>[] = [];
  const favorites = members.map((member): NewFavorite => {
    if ('id' in member) return spotAsFavorite(member);
    const key = samePlaceKey(member);
    let id = ownIds.get(key);
    if (id === undefined) {
      const { name, category, lat, lng } = member;
      id = newId();
      ownIds.set(key, id);
      mySpots.push({ id, name, memo: '', category, lat, lng, createdAt });
    }
    return { kind: 'myspot', refId: id };
  });
  const saved = ensureFavorites(put(library, 'mySpots', mySpots, now), favorites, now);
  return saveGroup(saved.library, { ...group, favoriteIds: saved.ids }, now);
}
