import * as z from 'zod';
import { latLngSchema, latSchema, lngSchema, routeSchema, travelModeSchema } from '../wire';
import { toCourse } from './course';
import { advance, startGuidance } from './engine';

/** iOS records -1 for what it does not know. */
const reading = z
  .number()
  .nullish()
  .transform((value) => (typeof value === 'number' && value >= 0 ? value : null));

export const recordedTripSchema = z.object({
  id: z.union([z.string(), z.number()]),
  mode: travelModeSchema,
  destination: latLngSchema,
  route: routeSchema.extend({
    durationSec: z.number().min(0),
    distanceM: z.number().min(0),
    steps: routeSchema.shape.steps.default([]),
  }),
  fixes: z.array(z.tuple([z.number(), latSchema, lngSchema, reading, reading, reading])),
});
export type RecordedTrip = z.infer<typeof recordedTripSchema>;

export interface ReplayResult {
  id: RecordedTrip['id'];
  offRouteAt: number[];
  arrivedAt: number | null;
}

/** Feeds a trip's fixes through guidance one at a time, keeping to the one route. */
export function replay({ id, mode, destination, route, fixes }: RecordedTrip): ReplayResult {
  let guidance = startGuidance(toCourse(route, mode, destination));
  const offRouteAt: number[] = [];
  for (const [timeSec, lat, lng, accuracyM, speedMps, headingDeg] of fixes) {
    const { state, events } = advance(guidance, { timeSec, lat, lng, accuracyM, speedMps, headingDeg });
    if (state.ending) return { id, offRouteAt, arrivedAt: timeSec };
    if (events.some(({ type }) => type === 'offRoute')) offRouteAt.push(timeSec);
    guidance = state;
  }
  return { id, offRouteAt, arrivedAt: null };
}
