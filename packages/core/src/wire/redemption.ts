import * as z from 'zod';
import { idSchema, instantSchema } from './fields';

export const redemptionRequestSchema = z.object({
  id: z.guid(),
  noticeId: idSchema,
  deviceId: idSchema,
  redeemedAt: instantSchema,
});
export type RedemptionRequest = z.infer<typeof redemptionRequestSchema>;

export const redemptionAnswerSchema = z.object({ status: z.enum(['accepted', 'duplicate', 'invalid']) });
export type RedemptionStatus = z.infer<typeof redemptionAnswerSchema>['status'];

/** A redemption as the server recorded it, and as `GET /sync` returns it. */
export const redemptionSchema = redemptionRequestSchema.extend(redemptionAnswerSchema.shape);
export type Redemption = z.infer<typeof redemptionSchema>;
