import * as z from 'zod';
import { idSchema, instantSchema, latLngSchema, latSchema, lngSchema, text } from './fields';

export const CATEGORIES = [
  'event',
  'shop',
  'sightseeing',
  'townwalk',
  'shelter',
  'parking',
  'issuing_shop',
  'trial_zone',
] as const;
export const categorySchema = z.enum(CATEGORIES);
export type Category = z.infer<typeof categorySchema>;

export const HAZARD_KINDS = [
  'flood',
  'landslide',
  'storm_surge',
  'earthquake',
  'tsunami',
  'fire',
  'inland_flood',
  'volcano',
] as const;
export type HazardKind = (typeof HAZARD_KINDS)[number];

export const hazardSchema = z.object({ kind: z.enum(HAZARD_KINDS), note: text(200).optional() });
export type Hazard = z.infer<typeof hazardSchema>;

export const spotSchema = z.object({
  id: idSchema,
  category: categorySchema,
  name: text(300).min(1),
  nameEn: text(300).optional(),
  nameKana: text(600).optional(),
  aliases: z.array(text(300)).max(20).optional(),
  description: text(20_000),
  descriptionEn: text(20_000).optional(),
  lat: latSchema,
  lng: lngSchema,
  /** Where routes end, when that is not the pin. */
  entrance: latLngSchema.optional(),
  address: text(500),
  hours: text(2000).optional(),
  phone: text(100).optional(),
  /** Web addresses, or paths on the API's own origin. */
  photos: z.array(text(2000)).max(20),
  eventStart: instantSchema.optional(),
  eventEnd: instantSchema.optional(),
  parkingCapacity: z.int().min(0).max(100_000).optional(),
  issuesFreeParking: z.boolean(),
  /** Only the designated hazards. Absent means unknown. */
  hazards: z.array(hazardSchema).max(HAZARD_KINDS.length).optional(),
  updatedAt: instantSchema,
  published: z.boolean(),
});
export type Spot = z.infer<typeof spotSchema>;
