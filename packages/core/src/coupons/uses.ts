import * as z from 'zod';
import { MINUTE_MS } from '../time';
import { type Redemption, redemptionSchema } from '../wire';

/** How long the proof of a use can be shown. */
export const PROOF_MS = 10 * MINUTE_MS;

const labelSchema = z.object({ ja: z.string(), en: z.string().optional() });

/** A redemption as a device keeps it. It has no status until the server answers. */
export const couponUseSchema = redemptionSchema.partial({ status: true }).extend({
  /** Null for the guest. */
  ownerId: z.string().nullable(),
  onThisDevice: z.boolean(),
  queued: z.boolean(),
  /** Copied from the notice, as the proof is, so that a withdrawal or a cleared cache blanks neither. */
  title: labelSchema.optional(),
  proof: z
    .object({
      code: z.string().optional(),
      shops: z.array(labelSchema),
      moreShops: z.number(),
      /** In Japanese, for the clerk. */
      terms: z.string().optional(),
    })
    .optional(),
});
export type CouponUse = z.infer<typeof couponUseSchema>;
export type Proof = NonNullable<CouponUse['proof']>;

export const isRefused = ({ status }: CouponUse): boolean => status === 'duplicate' || status === 'invalid';

/** A correction of the clock may leave a use a little in the future. */
export function isProofOpen(use: CouponUse, ms: number): boolean {
  return use.proof !== undefined && Math.abs(ms - Date.parse(use.redeemedAt)) < PROOF_MS;
}

export const canShowAgain = (use: CouponUse, ms: number): boolean => isProofOpen(use, ms) && !isRefused(use);

export const latestFirst = (uses: CouponUse[]): CouponUse[] =>
  [...uses].sort((a, b) => Date.parse(b.redeemedAt) - Date.parse(a.redeemedAt));

/** Returns the same list when nothing matches, so that nothing is written. */
export function amendUses(
  uses: CouponUse[],
  matches: (use: CouponUse) => boolean,
  change: Partial<CouponUse>,
): CouponUse[] {
  return uses.some(matches) ? uses.map((use) => (matches(use) ? { ...use, ...change } : use)) : uses;
}

/** Erases the proofs whose time is up, so that setting the clock back cannot reopen them. */
export const dropLapsedProofs = (uses: CouponUse[], ms: number): CouponUse[] =>
  amendUses(uses, (use) => use.proof !== undefined && !isProofOpen(use, ms), { proof: undefined });

export const claimGuestUses = (uses: CouponUse[], ownerId: string): CouponUse[] =>
  amendUses(uses, (use) => use.ownerId === null, { ownerId, queued: true });

/** Takes in what the server holds for an account. */
export function mergeRedemptions(
  uses: CouponUse[],
  received: Redemption[],
  { ownerId, deviceId }: { ownerId: string; deviceId: string },
): CouponUse[] {
  const byId = new Map(uses.map((use) => [use.id, use]));
  for (const redemption of received) {
    const held = byId.get(redemption.id) ?? { onThisDevice: redemption.deviceId === deviceId };
    byId.set(redemption.id, { ...held, ...redemption, ownerId, queued: false });
  }
  return received.length > 0 ? [...byId.values()] : uses;
}
