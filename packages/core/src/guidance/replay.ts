import * as z from 'zod';
import { latLngSchema, latSchema, lngSchema, routeSchema, travelModeSchema } from '../wire';
import { toCourse } from './course';
import { advance, startGuidance } from './engine';
import { known, knownMotion } from './fix';

const reading = z.number().nullish();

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
  for (const [timeSec, lat, lng, accuracy, speed, heading] of fixes) {
    const fix = { timeSec, lat, lng, accuracyM: known(accuracy), ...knownMotion(speed, heading) };
    const { state, events } = advance(guidance, fix);
    if (state.ending) return { id, offRouteAt, arrivedAt: timeSec };
    if (events.some(({ type }) => type === 'offRoute')) offRouteAt.push(timeSec);
    guidance = state;
  }
  return { id, offRouteAt, arrivedAt: null };
}
