import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { type FavoriteGroup, groupSchema, type LibraryRecord, TEXT_LIMITS } from '../wire';
import { liveIds } from './favorites';
import { requireRoom } from './limits';
import { type Library, liveRecord, liveRecords, put, type Tables } from './state';

/** Each carries white at 4.5:1 or better. */
export const GROUP_COLORS = {
  orange: '#C4470A',
  blue: '#1B5FC1',
  green: '#1F7A3A',
  pink: '#C2255C',
  violet: '#7048E8',
  teal: '#0B7285',
  brown: '#8A5A2B',
  slate: '#5F6B7A',
} as const;

/** The colour that the fewest groups have, so that a new group stands apart. */
export function nextGroupColor(library: Tables): string {
  const groups = liveRecords(library, 'groups');
  const uses = (color: string): number => groups.filter((group) => group.color === color).length;
  return Object.values<string>(GROUP_COLORS).reduce((best, color) =>
    uses(color) < uses(best) ? color : best,
  );
}

export type GroupDraft = Pick<FavoriteGroup, 'id' | 'name' | 'color' | 'favoriteIds'>;

const groupLookSchema = groupSchema.pick({ id: true, name: true, color: true });

export function saveGroup(library: Library, draft: GroupDraft, now: number): Library {
  const look = groupLookSchema.parse({ ...draft, name: draft.name.trim() });
  requireRoom(
    'groups',
    liveRecords(library, 'groups').length,
    liveRecord(library, 'groups', look.id) ? 0 : 1,
  );
  return put(library, 'groups', [{ ...look, favoriteIds: liveIds(library, draft.favoriteIds) }], now);
}

/** Saves a copy under the first free name of "Day 1 (2)", "Day 1 (3)"…, shortened to fit. */
export function duplicateGroup(library: Library, groupId: string, copyId: string, now: number): Library {
  const group = liveRecord(library, 'groups', groupId);
  if (!group) return library;
  const taken = new Set(liveRecords(library, 'groups').map(({ name }) => name));
  const stem = [...splitGraphemes(group.name.replace(/ \(\d+\)$/, ''))];
  for (let number = 2; ; number++) {
    const suffix = ` (${number})`;
    const name = stem.slice(0, TEXT_LIMITS.groupName - suffix.length).join('') + suffix;
    if (!taken.has(name)) return saveGroup(library, { ...group, id: copyId, name }, now);
  }
}

/** Puts favorites at the end of a group, or takes them out of it. */
export function setMembership(
  library: Library,
  groupId: string,
  favoriteIds: readonly string[],
  member: boolean,
  now: number,
): Library {
  const group = liveRecord(library, 'groups', groupId);
  if (!group) return library;
  const [held, named] = [new Set(group.favoriteIds), new Set(favoriteIds)];
  if (favoriteIds.every((id) => held.has(id) === member)) return library;
  const members = member ? [...held, ...named] : group.favoriteIds.filter((id) => !named.has(id));
  return saveGroup(library, { ...group, favoriteIds: members }, now);
}

/** Groups and routes have no creation time that devices share, so they are listed by name. */
export function byName<Named extends LibraryRecord<'groups' | 'routes'>>(records: Named[]): Named[] {
  const keyOf = ({ name, id }: Named): string =>
    `${name
      .normalize('NFKC')
      .toLowerCase()
      .replace(/\d+/g, (digits) => digits.padStart(12, '0'))}\0${id}`;
  return records
    .map((record) => ({ record, key: keyOf(record) }))
    .sort((a, b) => (a.key < b.key ? -1 : 1))
    .map(({ record }) => record);
}
