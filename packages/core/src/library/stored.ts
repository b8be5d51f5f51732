import * as z from 'zod';
import type { LibraryKind } from '../wire';
import type { Libraries, Library, Tables } from './state';

type Fields = Record<string, unknown>;

const isText = (value: unknown): boolean => typeof value === 'string';
const isTextList = (value: unknown): boolean => Array.isArray(value) && value.every(isText);
const isObject = (value: unknown): value is Fields =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/**
 * Records met the wire's rules on their way in, so only their shape is checked here. That is several times quicker,
 * and a rule that later becomes stricter cannot make a whole library unreadable.
 */
const HAS_SHAPE: Record<LibraryKind, (record: Fields) => boolean> = {
  favorites: (it) => isText(it.kind) && isText(it.refId) && isText(it.createdAt),
  mySpots: (it) =>
    isText(it.name) && isText(it.memo) && isText(it.category) && [it.lat, it.lng].every(Number.isFinite),
  groups: (it) => isText(it.name) && isText(it.color) && isTextList(it.favoriteIds),
  routes: (it) => isText(it.name) && isText(it.mode) && isTextList(it.stopIds),
};

function tableOf<Kind extends LibraryKind>(kind: Kind): z.ZodType<Tables[Kind]> {
  const isEntry = (entry: unknown): boolean =>
    isObject(entry) &&
    isText(entry.id) &&
    isText(entry.updatedAt) &&
    (entry.deleted === true || HAS_SHAPE[kind](entry));
  return z.custom<Tables[Kind]>((table) => isObject(table) && Object.values(table).every(isEntry));
}

const ids = z.custom<string[]>(isTextList);

export const librarySchema: z.ZodType<Library> = z.object({
  favorites: tableOf('favorites'),
  mySpots: tableOf('mySpots'),
  groups: tableOf('groups'),
  routes: tableOf('routes'),
  unsent: z.object({ favorites: ids, mySpots: ids, groups: ids, routes: ids }),
  replaced: z.record(z.string(), z.array(z.number())).optional(),
  cursor: z.string().nullable(),
  holder: z.object({ login: z.string(), check: z.string() }).optional(),
});

export const librariesSchema: z.ZodType<Libraries> = z.record(z.string(), librarySchema);
