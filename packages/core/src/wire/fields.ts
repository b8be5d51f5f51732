import * as z from 'zod';
import { countCharacters } from '../text';

/** Text of bounded length. NUL is refused because PostgreSQL cannot store it. */
export const text = (max: number): z.ZodString =>
  z
    .string()
    .max(max)
    .regex(/^[^\0]*$/, 'Text cannot contain a NUL character');

const MOST_UNITS_PER_CHARACTER = 16;

/** Text that a person types, limited in characters as they see them. */
export const typedText = (max: number): z.ZodString =>
  text(max * MOST_UNITS_PER_CHARACTER).refine(
    (value) => value.length <= max || countCharacters(value) <= max,
    {
      error: `At most ${max} characters`,
    },
  );

export const idSchema = text(128).min(1);
export const instantSchema = z.iso.datetime({ offset: true });
export const latSchema = z.number().min(-90).max(90);
export const lngSchema = z.number().min(-180).max(180);
export const latLngSchema = z.object({ lat: latSchema, lng: lngSchema });

export const errorSchema = z.object({ error: z.object({ code: z.string(), message: z.string() }) });
export type ErrorBody = z.infer<typeof errorSchema>;
