import { redemptionAnswerSchema, redemptionRequestSchema } from '@city-guide/core/wire';
import { optionalUser, security } from '../accounts/guards';
import type { Routes } from '../http/api';
import { redeem } from './redeem';

/** For one network address. A crowd that passes it loses nothing: the proof shows at once, and phones retry. */
export const REDEMPTIONS_A_MINUTE = 300;

export const couponRoutes: Routes = (api, { db }) => {
  api.post(
    '/redemptions',
    {
      config: { rateLimit: { max: REDEMPTIONS_A_MINUTE, timeWindow: '1 minute' } },
      schema: {
        summary: 'Record the use of a coupon',
        security: [{}, ...security],
        body: redemptionRequestSchema,
        response: { 200: redemptionAnswerSchema },
      },
    },
    async (request) => ({ status: await redeem(db, request.body, (await optionalUser(db, request))?.id) }),
  );
};
