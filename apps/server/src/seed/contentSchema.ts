import { isWithin } from '@city-guide/core/geo';
import { cityDate, toIso } from '@city-guide/core/time';
import {
  type City,
  CONTENT_KINDS,
  instantSchema,
  noticeSchema,
  parkingProgramSchema,
  spotSchema,
  transportGuideSchema,
  trialProgramSchema,
} from '@city-guide/core/wire';
import * as z from 'zod';
import { relativeTime } from './relativeTime';

function fileSchema({ utcOffset, bounds }: City, now: number) {
  const timeOr = (fixed: z.ZodType<string, string>, format: (ms: number) => string, examples: string) =>
    z
      .string()
      .transform((text) => {
        const ms = relativeTime(text, now, utcOffset);
        return ms === undefined ? text : format(ms);
      })
      .refine((text) => fixed.safeParse(text).success, `Expected ${examples}`);
  const instant = timeOr(instantSchema, toIso, 'a time such as 2030-04-01T10:00:00+09:00 or "today+3 10:00"');
  const date = timeOr(
    z.iso.date(),
    (ms) => cityDate(ms, utcOffset),
    'a date such as 2030-04-01 or "today+3"',
  );
  const updatedAt = instant.default(toIso(now));

  const spot = z
    .strictObject({
      ...spotSchema.shape,
      description: spotSchema.shape.description.default(''),
      address: spotSchema.shape.address.default(''),
      photos: spotSchema.shape.photos.default([]),
      eventStart: instant.optional(),
      eventEnd: instant.optional(),
      issuesFreeParking: z.boolean().default(false),
      published: z.boolean().default(true),
      updatedAt,
    })
    .refine((at) => isWithin(at, bounds), "It lies outside the city's bounds");
  const notice = z.strictObject({
    ...noticeSchema.shape,
    publishAt: instant,
    expireAt: instant.optional(),
    couponValidFrom: instant.optional(),
    couponValidTo: instant.optional(),
    oneTimeUse: z.boolean().default(false),
  });
  return z.strictObject({
    spots: z.array(spot).default([]),
    notices: z.array(notice).default([]),
    transportGuides: z.array(z.strictObject({ ...transportGuideSchema.shape, updatedAt })).default([]),
    trialPrograms: z
      .array(z.strictObject({ ...trialProgramSchema.shape, startDate: date, endDate: date }))
      .default([]),
    parkingProgram: parkingProgramSchema.strict().optional(),
  });
}

export type CityContent = z.output<ReturnType<typeof fileSchema>>;

function refuseRepeatedIds(content: CityContent, context: z.RefinementCtx): void {
  for (const kind of CONTENT_KINDS) {
    const seen = new Set<string>();
    content[kind].forEach(({ id }, index) => {
      if (seen.has(id))
        context.addIssue({ code: 'custom', path: [kind, index, 'id'], message: `"${id}" is used twice` });
      seen.add(id);
    });
  }
}

/** A `content` file: the feed's records, with defaults, and with times that may be relative to `now`. */
export function contentSchema(city: City, now: number): z.ZodType<CityContent> {
  return fileSchema(city, now).superRefine(refuseRepeatedIds);
}
