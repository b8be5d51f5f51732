import type { Database } from '../schema';

/** The back office asks what was saved since a revision, and counts and lists each coupon's redemptions. */
export async function indexForEditors(db: Database): Promise<void> {
  await db.schema.createIndex('content_revision').on('content').columns(['kind', 'revision']).execute();
  await db.schema
    .createIndex('redemptions_status')
    .on('redemptions')
    .columns(['notice_id', 'status'])
    .execute();
  await db.schema
    .createIndex('redemptions_time')
    .on('redemptions')
    .columns(['notice_id', 'redeemed_at desc', 'id'])
    .execute();
}
