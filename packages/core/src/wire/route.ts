import * as z from 'zod';
import { latSchema, lngSchema } from './fields';

export const TRAVEL_MODES = ['walk', 'car'] as const;
export const travelModeSchema = z.enum(TRAVEL_MODES);
export type TravelMode = z.infer<typeof travelModeSchema>;

export const MANEUVERS = [
  'depart',
  'straight',
  'slight_left',
  'left',
  'sharp_left',
  'slight_right',
  'right',
  'sharp_right',
  'keep_left',
  'keep_right',
  'uturn',
  'merge',
  'roundabout',
  'roundabout_exit',
  'stairs',
  'elevator',
  'escalator',
  'ferry',
  'arrive',
] as const;
export type Maneuver = (typeof MANEUVERS)[number];

/** A manoeuvre and the stretch that follows it. The app words it. */
export const routeStepSchema = z.object({
  maneuver: z.enum(MANEUVERS).catch('straight'),
  /** Where it happens, as an index into the route's coordinates. */
  index: z.int().min(0),
  distanceM: z.number().min(0),
  durationSec: z.number().min(0),
  /** The way that is entered. */
  street: z.string().optional(),
  streetEn: z.string().optional(),
  /** What an unnamed way is. */
  way: z.enum(['crosswalk', 'walkway']).optional().catch(undefined),
  /** Which exit of a roundabout, counted from 1. */
  exit: z.int().min(1).optional(),
});
export type RouteStep = z.infer<typeof routeStepSchema>;

export const routeSchema = z.object({
  durationSec: z.int().min(0),
  distanceM: z.int().min(0),
  geometry: z.object({
    type: z.literal('LineString'),
    coordinates: z.array(z.tuple([lngSchema, latSchema])).min(2),
  }),
  steps: z.array(routeStepSchema),
});
export type Route = z.infer<typeof routeSchema>;

/** The answer of `GET /route/order`: the quickest order to visit some stops, beginning at the first. */
export const stopOrderSchema = z.object({
  /** Indexes into the stops as they were sent. */
  order: z.array(z.int().min(0)),
  durationSec: z.int().min(0),
  /** The time in the order that was sent. */
  givenDurationSec: z.int().min(0),
});
export type StopOrder = z.infer<typeof stopOrderSchema>;

/** The answer of `GET /route/parking`: the car park with the least drive plus walk, as an index into those sent. */
export const parkingChoiceSchema = z.object({ index: z.int().min(0) });
export type ParkingChoice = z.infer<typeof parkingChoiceSchema>;

export const placeLabelSchema = z.object({ label: z.string() });
export type PlaceLabel = z.infer<typeof placeLabelSchema>;
