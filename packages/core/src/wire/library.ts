import * as z from 'zod';
import { idSchema, instantSchema, latSchema, lngSchema, text, typedText } from './fields';
import { travelModeSchema } from './route';
import { categorySchema } from './spot';

/** What stops new additions. A merge may exceed these, since it must lose nothing. */
export const LIBRARY_LIMITS = { favorites: 200, groups: 20, routes: 30 } as const;
/** The server's hard cap, as a multiple of the limits. */
export const HARD_CAP_FACTOR = 5;
export const ROUTE_STOPS = { min: 2, max: 10 } as const;
export const TEXT_LIMITS = {
  mySpotName: 40,
  memo: 200,
  addressLabel: 200,
  groupName: 30,
  routeName: 30,
} as const;

const record = z.object({ id: z.guid(), updatedAt: instantSchema, deleted: z.boolean().optional() });

export const favoriteSchema = record.extend({
  kind: z.enum(['spot', 'myspot']),
  refId: idSchema,
  /** The spot's name when it was saved, so that "No longer available" can say what it was. */
  name: text(300).optional(),
  nameEn: text(300).optional(),
  createdAt: instantSchema,
});
export type Favorite = z.infer<typeof favoriteSchema>;

export const mySpotSchema = record.extend({
  name: typedText(TEXT_LIMITS.mySpotName).min(1),
  memo: typedText(TEXT_LIMITS.memo).default(''),
  category: categorySchema,
  lat: latSchema,
  lng: lngSchema,
  addressLabel: typedText(TEXT_LIMITS.addressLabel).optional(),
  createdAt: instantSchema,
});
export type MySpot = z.infer<typeof mySpotSchema>;

export const groupSchema = record.extend({
  name: typedText(TEXT_LIMITS.groupName).min(1),
  color: z.string().regex(/^#[0-9a-fA-F]{6}$/, 'Expected a colour such as #E8590C'),
  favoriteIds: z.array(z.guid()).max(LIBRARY_LIMITS.favorites * HARD_CAP_FACTOR),
});
export type FavoriteGroup = z.infer<typeof groupSchema>;

export const myRouteSchema = record.extend({
  name: typedText(TEXT_LIMITS.routeName).min(1),
  stopIds: z.array(z.guid()).max(ROUTE_STOPS.max),
  mode: travelModeSchema,
});
export type MyRoute = z.infer<typeof myRouteSchema>;

/** The schema of each kind of record in a user's library, by its name in `/sync`. */
export const librarySchemas = {
  favorites: favoriteSchema,
  mySpots: mySpotSchema,
  groups: groupSchema,
  routes: myRouteSchema,
};
export type LibraryKind = keyof typeof librarySchemas;
export type LibraryRecord<Kind extends LibraryKind = LibraryKind> = z.infer<(typeof librarySchemas)[Kind]>;
export const LIBRARY_KINDS = Object.keys(librarySchemas) as LibraryKind[];
