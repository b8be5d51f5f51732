import type { Redemption, RedemptionRequest } from '@city-guide/core/wire';
import type { Call } from './calls';

/** What the stand-in has recorded, with the token that each came with. */
export const redemptions = new Map<string, Redemption & { token?: string }>();

export const freshRedemptions = () => redemptions.clear();

function redeem({ body, token }: Call) {
  const request = body as RedemptionRequest;
  redemptions.set(request.id, { ...request, status: 'accepted', token });
  return { status: 'accepted' };
}

export const redemptionCalls = { 'POST /redemptions': redeem };
