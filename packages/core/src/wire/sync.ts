import * as z from 'zod';
import { instantSchema } from './fields';
import { favoriteSchema, groupSchema, LIBRARY_KINDS, myRouteSchema, mySpotSchema } from './library';
import { redemptionSchema } from './redemption';

/** What one `PUT /sync` may hold. More gets 413. */
export const SYNC_REQUEST_LIMITS = { bytes: 8 * 1024 * 1024, recordsOfAKind: 10_000 } as const;
/** How far ahead of the server's clock a device's may be. */
export const CLOCK_TOLERANCE_MS = 10 * 60 * 1000;

/** A deletion needs no more than this, and comes down as no more than this. */
export const tombstoneSchema = z.object({ id: z.guid(), updatedAt: instantSchema, deleted: z.literal(true) });
export type Tombstone = z.infer<typeof tombstoneSchema>;

export const syncFeedSchema = z.object({
  cursor: z.string(),
  /** The cursor was missing or unknown: this is all that the server has, and it may lack what was sent before. */
  reset: z.boolean(),
  serverTime: instantSchema,
  favorites: z.array(z.union([tombstoneSchema, favoriteSchema])),
  mySpots: z.array(z.union([tombstoneSchema, mySpotSchema])),
  groups: z.array(z.union([tombstoneSchema, groupSchema])),
  routes: z.array(z.union([tombstoneSchema, myRouteSchema])),
  redemptions: z.array(redemptionSchema),
});
export type SyncFeed = z.infer<typeof syncFeedSchema>;

const uncheckedRecords = z.array(z.unknown()).optional();

/** The server checks records one by one, so that a bad one is refused by itself. */
export const syncRequestSchema = z.object({
  favorites: uncheckedRecords,
  mySpots: uncheckedRecords,
  groups: uncheckedRecords,
  routes: uncheckedRecords,
});
export type SyncRequest = z.infer<typeof syncRequestSchema>;

export const syncOutcomeSchema = z.object({
  kind: z.enum(LIBRARY_KINDS),
  /** Null if the record had none. */
  id: z.string().nullable(),
  /** `superseded`: the server holds a version that wins over this one. */
  status: z.enum(['accepted', 'superseded', 'refused']),
  /** Why it was refused, as a code and as a sentence. */
  reason: z.enum(['invalid', 'future_stamp', 'over_limit']).optional(),
  message: z.string().optional(),
});
export type SyncOutcome = z.infer<typeof syncOutcomeSchema>;

export const syncAnswerSchema = z.object({
  serverTime: instantSchema,
  /** One for each record, by kind and then in the order sent. */
  results: z.array(syncOutcomeSchema),
});
export type SyncAnswer = z.infer<typeof syncAnswerSchema>;
