import { isRedeemableAt } from '@city-guide/core/coupons';
import {
  CLOCK_TOLERANCE_MS,
  type Notice,
  type RedemptionRequest,
  type RedemptionStatus,
} from '@city-guide/core/wire';
import { notSignedIn } from '../accounts/guards';
import { lockUserData } from '../accounts/users';
import type { Database, Tables } from '../db/schema';
import { lock } from '../db/transactions';

type Row = Tables['redemptions'];

/** A notice that a phone can have held. One since withdrawn counts: the phone may have been offline. */
async function findIssuedNotice(db: Database, id: string, now: number): Promise<Notice | undefined> {
  const row = await db
    .selectFrom('content')
    .select('data')
    .where('kind', '=', 'notices')
    .where('id', '=', id)
    .where((eb) => eb.or([eb('feed_counter', 'is not', null), eb('due_at', '<=', now)]))
    .executeTakeFirst();
  return row?.data ? (JSON.parse(row.data) as Notice) : undefined;
}

async function wasUsed(
  db: Database,
  { notice_id, device_id, owner_id }: Omit<Row, 'status'>,
): Promise<boolean> {
  const uses = db
    .selectFrom('redemptions')
    .select('id')
    .where('notice_id', '=', notice_id)
    .where('status', '!=', 'invalid')
    .limit(1);
  if (await uses.where('device_id', '=', device_id).executeTakeFirst()) return true;
  return owner_id !== null && (await uses.where('owner_id', '=', owner_id).executeTakeFirst()) !== undefined;
}

async function judge(db: Database, use: Omit<Row, 'status'>): Promise<RedemptionStatus> {
  const notice = await findIssuedNotice(db, use.notice_id, use.received_at);
  const inFuture = use.redeemed_at > use.received_at + CLOCK_TOLERANCE_MS;
  if (!notice || inFuture || !isRedeemableAt(notice, use.redeemed_at)) return 'invalid';
  return notice.oneTimeUse && (await wasUsed(db, use)) ? 'duplicate' : 'accepted';
}

/** Records a use of a coupon. An id keeps its first answer; sent again by an account, a guest's use becomes theirs. */
export function redeem(
  db: Database,
  request: RedemptionRequest,
  ownerId?: string,
): Promise<RedemptionStatus> {
  return db.transaction().execute(async (trx) => {
    const counter = ownerId === undefined ? null : await lockUserData(trx, ownerId);
    if (counter === undefined) throw notSignedIn();
    await lock(trx, `device ${request.deviceId}`);
    const ownership = { owner_id: ownerId ?? null, counter };
    const use = {
      id: request.id,
      notice_id: request.noticeId,
      device_id: request.deviceId,
      redeemed_at: Date.parse(request.redeemedAt),
      received_at: Date.now(),
      ...ownership,
    };
    const added = await trx
      .insertInto('redemptions')
      .values({ ...use, status: await judge(trx, use) })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returning('status')
      .executeTakeFirst();
    if (added) return added.status;

    const first = await trx
      .selectFrom('redemptions')
      .selectAll()
      .where('id', '=', use.id)
      .executeTakeFirstOrThrow();
    if (first.notice_id !== use.notice_id || first.device_id !== use.device_id) return 'invalid';
    if (ownerId !== undefined && first.owner_id === null)
      await trx.updateTable('redemptions').set(ownership).where('id', '=', use.id).execute();
    return first.status;
  });
}
