import * as z from 'zod';
import { idSchema, latLngSchema, latSchema, lngSchema, text } from './fields';

const bilingualSchema = z.object({ ja: text(200).min(1), en: text(200).optional() });

export const citySchema = z.object({
  /** Stable for a city. The app keeps its caches under it. */
  id: idSchema,
  name: bilingualSchema,
  utcOffset: z.string().regex(/^[+-](0\d|1[0-4]):[0-5]\d$/, 'Expected an offset such as +09:00'),
  bounds: z
    .tuple([lngSchema, latSchema, lngSchema, latSchema])
    .refine(
      ([west, south, east, north]) => west < east && south < north,
      'Expected west, south, east, north',
    ),
  /** Where to plan from when the user is elsewhere. */
  start: latLngSchema.extend({ name: bilingualSchema }),
  attribution: z.array(text(300)),
  /** An invented town, which the app marks as such. */
  sample: z.boolean().optional(),
});
export type City = z.infer<typeof citySchema>;
