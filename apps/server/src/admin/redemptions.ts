import type { RedemptionCounts } from '@city-guide/core/admin';
import { toIso } from '@city-guide/core/time';
import { idSchema } from '@city-guide/core/wire';
import type { Database } from '../db/database';
import type { Routes } from '../http/api';
import { pageOf, pageSchema } from './paging';

/** Enough to see that two rows came from one phone. The whole id would let its holder act as that phone. */
const DEVICE_CHARACTERS = 6;

export async function countRedemptions(
  db: Database,
  noticeIds: string[],
): Promise<(noticeId: string) => RedemptionCounts> {
  const query = db
    .selectFrom('redemptions')
    .select((eb) => ['notice_id', 'status', eb.fn.countAll<number>().as('count')])
    .where('notice_id', 'in', noticeIds)
    .groupBy(['notice_id', 'status']);
  const rows = noticeIds.length > 0 ? await query.execute() : [];
  return (noticeId) => {
    const counts = { accepted: 0, duplicate: 0, invalid: 0 };
    for (const row of rows) if (row.notice_id === noticeId) counts[row.status] = row.count;
    return counts;
  };
}

export const redemptionRoutes: Routes = (api, { db }) => {
  const querystring = pageSchema.extend({ noticeId: idSchema });
  api.get('/redemptions', { schema: { querystring } }, async ({ query }) => {
    const { offset, limit } = pageOf(query);
    const rows = await db
      .selectFrom('redemptions')
      .selectAll()
      .where('notice_id', '=', query.noticeId)
      .orderBy('redeemed_at', 'desc')
      .orderBy('id')
      .limit(limit)
      .offset(offset)
      .execute();
    const { accepted, duplicate, invalid } = (await countRedemptions(db, [query.noticeId]))(query.noticeId);
    const data = rows.map((row, index) => ({
      id: `${query.noticeId}/${offset + index}`,
      status: row.status,
      redeemedAt: toIso(row.redeemed_at),
      receivedAt: toIso(row.received_at),
      device: row.device_id.slice(0, DEVICE_CHARACTERS),
    }));
    return { data, total: accepted + duplicate + invalid };
  });
};
