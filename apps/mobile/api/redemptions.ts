import { redemptionAnswerSchema, type RedemptionRequest, type RedemptionStatus } from '@city-guide/core/wire';
import { request } from './client';

/** `token` is that of the redemption's own owner, or null for a guest's. */
export function postRedemption(
  { id, noticeId, deviceId, redeemedAt }: RedemptionRequest,
  token: string | null,
): Promise<RedemptionStatus> {
  return request('/redemptions', (json) => redemptionAnswerSchema.parse(json).status, {
    method: 'POST',
    data: { id, noticeId, deviceId, redeemedAt },
    token,
  });
}
