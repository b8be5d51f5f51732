import * as z from 'zod';
import { citySchema } from './city';
import { idSchema, instantSchema, latLngSchema, text } from './fields';
import { spotSchema } from './spot';

const title = text(200).min(1);
const titleEn = text(200).optional();
const markdown = text(20_000);

export const noticeSchema = z.object({
  id: idSchema,
  type: z.enum(['coupon', 'news']),
  title,
  titleEn,
  body: markdown,
  bodyEn: markdown.optional(),
  publishAt: instantSchema,
  expireAt: instantSchema.optional(),
  couponCode: text(64).optional(),
  couponTerms: text(2000).optional(),
  couponTermsEn: text(2000).optional(),
  couponValidFrom: instantSchema.optional(),
  couponValidTo: instantSchema.optional(),
  oneTimeUse: z.boolean(),
  spotIds: z.array(idSchema).max(500).optional(),
});
export type Notice = z.infer<typeof noticeSchema>;

export const TRANSPORT_MODES = ['bike_rental', 'loop_bus', 'brt'] as const;

export const transportGuideSchema = z.object({
  id: idSchema,
  mode: z.enum(TRANSPORT_MODES),
  title,
  titleEn,
  howTo: markdown,
  howToEn: markdown.optional(),
  fares: text(2000).optional(),
  faresEn: text(2000).optional(),
  stops: z.array(latLngSchema.extend({ name: title, nameEn: titleEn })).max(500),
  serviceNotice: text(2000).optional(),
  serviceNoticeEn: text(2000).optional(),
  updatedAt: instantSchema,
});
export type TransportGuide = z.infer<typeof transportGuideSchema>;

export const trialProgramSchema = z.object({
  id: idSchema,
  title,
  titleEn,
  body: markdown,
  bodyEn: markdown.optional(),
  zoneSpotIds: z.array(idSchema).max(500),
  startDate: z.iso.date(),
  endDate: z.iso.date(),
});
export type TrialProgram = z.infer<typeof trialProgramSchema>;

export const parkingProgramSchema = z.object({
  freeMinutes: z.int().min(1).max(1440),
  rule: text(2000),
  ruleEn: text(2000).optional(),
});
export type ParkingProgram = z.infer<typeof parkingProgramSchema>;

/** The schema of each listed kind of content, by its name in the feed. */
export const contentSchemas = {
  spots: spotSchema,
  notices: noticeSchema,
  transportGuides: transportGuideSchema,
  trialPrograms: trialProgramSchema,
};
export type ContentKind = keyof typeof contentSchemas;
export type ContentItem<Kind extends ContentKind> = z.infer<(typeof contentSchemas)[Kind]>;
export const CONTENT_KINDS = Object.keys(contentSchemas) as ContentKind[];

const ids = z.array(idSchema);

export const contentFeedSchema = z.object({
  cursor: z.string(),
  /** This is a whole copy: drop whatever was held before. */
  reset: z.boolean(),
  serverTime: instantSchema,
  /** Sent whole each time. */
  city: citySchema,
  spots: z.array(spotSchema),
  notices: z.array(noticeSchema),
  transportGuides: z.array(transportGuideSchema),
  trialPrograms: z.array(trialProgramSchema),
  /** In a delta, null means unchanged: the programme can be replaced, but not deleted. */
  parkingProgram: parkingProgramSchema.nullable(),
  /** What was unpublished or deleted since the cursor. */
  removed: z.object({ spots: ids, notices: ids, transportGuides: ids, trialPrograms: ids }),
});
export type ContentFeed = z.infer<typeof contentFeedSchema>;
