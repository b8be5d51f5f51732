import { latLngSchema, routeSchema, travelModeSchema } from '@city-guide/core/wire';
import * as z from 'zod';
import { createDocument } from './createDocument';

const legSchema = z.object({
  name: z.string(),
  /** Where its route was asked from. */
  from: latLngSchema,
  to: latLngSchema,
  mode: travelModeSchema,
  spotId: z.string().optional(),
  /** It ends at a car park, and the next leg is on foot. */
  parks: z.boolean().optional(),
  /** A later leg may not have one yet. */
  route: routeSchema.optional(),
});
export type Leg = z.infer<typeof legSchema>;

/** The Route screen's parameters that say where it leads. */
const goalSchema = z
  .object({
    spotId: z.string(),
    mySpotId: z.string(),
    myRouteId: z.string(),
    lat: z.number(),
    lng: z.number(),
    name: z.string(),
  })
  .partial();
export type Goal = z.infer<typeof goalSchema>;

const tripSchema = z.object({
  goal: goalSchema,
  /** The current leg, and those after it. */
  legs: z.tuple([legSchema.required({ route: true })], legSchema),
  /** How many stops of a my route come before the current one. */
  stopsBefore: z.int(),
  stepFree: z.boolean(),
});
export type Trip = z.infer<typeof tripSchema>;

const bookmarkSchema = z.object({
  alongM: z.number(),
  cued: z.int(),
  ending: z.enum(['arrived', 'routeEnded']).nullable(),
});

export const savedTrip = createDocument(
  'trip',
  z.object({ trip: tripSchema, bookmark: bookmarkSchema, savedAt: z.number() }).nullable().catch(null),
  null,
);

export const isSameGoal = (a: Goal, b: Goal): boolean =>
  (['spotId', 'mySpotId', 'myRouteId', 'lat', 'lng'] as const).every((key) => a[key] === b[key]);
