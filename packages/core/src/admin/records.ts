import * as z from 'zod';
import {
  type ContentKind,
  noticeSchema,
  parkingProgramSchema,
  spotSchema,
  transportGuideSchema,
  trialProgramSchema,
} from '../wire';

/** The revision that the editor started from. A save is refused unless it is still the stored one. */
const revision = z.int().min(0).default(0);
const editable = { revision, published: z.boolean() };
const serverSet = { id: true, updatedAt: true } as const;

const inOrder = (from?: string, to?: string): boolean => !from || !to || Date.parse(from) <= Date.parse(to);
const endsTooEarly = (field: string) => ({
  path: [field],
  error: 'It must not be before the start',
  params: { rule: 'order' },
});
const needed = (field: string) => ({ path: [field], error: 'It is required', params: { rule: 'required' } });
const photo = spotSchema.shape.photos.element.regex(/^(https:\/\/|\/photos\/)\S+$/);

/** What an editor may save, for the forms and for the server alike. */
export const editSchemas = {
  spots: spotSchema
    .omit(serverSet)
    .extend({ revision, photos: z.array(photo).max(20) })
    .refine((spot) => spot.name.trim() !== '', needed('name'))
    .refine((spot) => inOrder(spot.eventStart, spot.eventEnd), endsTooEarly('eventEnd')),
  notices: noticeSchema
    .omit({ id: true })
    .extend(editable)
    .refine((notice) => notice.type !== 'coupon' || !!notice.couponCode?.trim(), {
      ...needed('couponCode'),
      // Also while other fields are wrong, so that a form shows all of its errors at once.
      when: ({ value }) => noticeSchema.pick({ type: true, couponCode: true }).safeParse(value).success,
    })
    .refine((notice) => inOrder(notice.publishAt, notice.expireAt), endsTooEarly('expireAt'))
    .refine((notice) => inOrder(notice.couponValidFrom, notice.couponValidTo), endsTooEarly('couponValidTo')),
  transportGuides: transportGuideSchema.omit(serverSet).extend(editable),
  trialPrograms: trialProgramSchema
    .omit({ id: true })
    .extend(editable)
    .refine((program) => inOrder(program.startDate, program.endDate), endsTooEarly('endDate')),
  parkingProgram: parkingProgramSchema.extend({ revision }),
} satisfies Record<ContentKind | 'parkingProgram', z.ZodType>;

export type EditableKind = keyof typeof editSchemas;

export interface RedemptionCounts {
  accepted: number;
  duplicate: number;
  invalid: number;
}

export const MAX_PHOTO_MEGABYTES = 20;
