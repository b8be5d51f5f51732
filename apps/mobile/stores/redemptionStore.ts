import {
  amendUses,
  claimGuestUses,
  couponStanding,
  type CouponUse,
  couponUseSchema,
  dropLapsedProofs,
  mergeRedemptions,
  type Proof,
} from '@city-guide/core/coupons';
import { SECOND_MS, toIso } from '@city-guide/core/time';
import type { Notice, Redemption } from '@city-guide/core/wire';
import * as z from 'zod';
import { RequestError } from '@/api/client';
import { postRedemption } from '@/api/redemptions';
import { newId } from '@/utils/newId';
import { reportError } from '@/utils/reportError';
import { now } from './clockStore';
import { keepInSync } from './connectionStore';
import { createDocument, NotSavedError } from './createDocument';
import { getDeviceId } from './deviceId';
import { oneAtATime } from './oneAtATime';
import { useSession } from './sessionStore';

const RETRY_MS = 30 * SECOND_MS;

/** Every owner's uses together, since a use on this device counts whoever made it. */
export const redemptionsDocument = createDocument<CouponUse[]>('redemptions', z.array(couponUseSchema), []);

/** Stores a use and returns its id, or null if the coupon is not usable. It rejects if nothing could be stored. */
export async function redeem(notice: Notice, proof: Proof): Promise<string | null> {
  const { ownerId } = useSession.getState();
  const deviceId = await getDeviceId();
  const id = newId();
  const stored = await redemptionsDocument.update((uses) => {
    const time = now();
    // Checked here, where changes take turns, so that two taps cannot both pass.
    if (couponStanding(notice, uses, ownerId, time).kind !== 'usable') return uses;
    const request = { id, noticeId: notice.id, deviceId, redeemedAt: toIso(time) };
    const title = { ja: notice.title, en: notice.titleEn };
    return [...uses, { ...request, ownerId, onThisDevice: true, queued: true, title, proof }];
  });
  if (!stored.some((use) => use.id === id)) return null;
  deliverQueue();
  return id;
}

export async function receiveRedemptions(ownerId: string, received: Redemption[]): Promise<void> {
  if (received.length === 0) return;
  const deviceId = await getDeviceId();
  await redemptionsDocument.update((uses) => mergeRedemptions(uses, received, { ownerId, deviceId }));
}

/** Gives one account's uses to another, and sends them as that one's. */
export async function moveRedemptions(fromOwnerId: string, toOwnerId: string): Promise<void> {
  await redemptionsDocument.update((uses) =>
    amendUses(uses, (use) => use.ownerId === fromOwnerId, { ownerId: toOwnerId, queued: true }),
  );
  deliverQueue();
}

/** Queues an account's uses again, for a server that may have lost them. */
export const resendRedemptions = (ownerId: string): Promise<void> => moveRedemptions(ownerId, ownerId);

async function deliver(use: CouponUse): Promise<void> {
  const { ownerId, token } = useSession.getState();
  if (use.ownerId !== null && (use.ownerId !== ownerId || !token)) return;
  const status = await postRedemption(use, use.ownerId === null ? null : token);
  // One that changed hands on the way has yet to be sent as its new owner's.
  const isAsSent = (held: CouponUse): boolean => held.id === use.id && held.ownerId === use.ownerId;
  await redemptionsDocument.update((uses) => amendUses(uses, isAsSent, { status, queued: false }));
}

async function deliverAll(): Promise<void> {
  const uses = await redemptionsDocument.update((held) => {
    const { ownerId, token } = useSession.getState();
    return ownerId && token ? claimGuestUses(held, ownerId) : held;
  });
  for (const use of uses.filter(({ queued }) => queued))
    await deliver(use).catch((error: unknown) => {
      // A refusal of one must not hold up the rest.
      if (!(error instanceof RequestError) || error.isTransient) throw error;
    });
}

/** Failures of the network or of storage are met by the next attempt. */
function reportUnexpected(error: unknown): void {
  if (!(error instanceof RequestError || error instanceof NotSavedError)) reportError(error);
}

const nextDelivery = oneAtATime(() => deliverAll().catch(reportUnexpected));
const deliverQueue = (): void => void nextDelivery();

export function startRedemptions(): () => void {
  const stopRetrying = keepInSync(() => {
    redemptionsDocument.update((uses) => dropLapsedProofs(uses, now())).catch(reportUnexpected);
    deliverQueue();
  }, RETRY_MS);
  const stopWatching = useSession.subscribe(({ token }, before) => token !== before.token && deliverQueue());
  return () => {
    stopRetrying();
    stopWatching();
  };
}
