import type { ColumnDefinitionBuilder } from 'kysely';
import { newEpoch } from '../cursor';
import type { Database } from '../schema';
import { isPostgres } from '../transactions';

type Column = (column: ColumnDefinitionBuilder) => ColumnDefinitionBuilder;
const required: Column = (column) => column.notNull();
const key: Column = (column) => column.notNull().primaryKey();
const ofUser: Column = (column) => column.notNull().references('users.id').onDelete('cascade');

async function createContentTables(db: Database): Promise<void> {
  await db.schema
    .createTable('feed')
    .addColumn('id', 'integer', key)
    .addColumn('epoch', 'text', required)
    .addColumn('counter', 'bigint', required)
    .execute();
  await db.insertInto('feed').values({ id: 1, epoch: newEpoch(), counter: 0 }).execute();
  await db.schema
    .createTable('content')
    .addColumn('kind', 'text', required)
    .addColumn('id', 'text', required)
    .addColumn('draft', 'smallint', required)
    .addColumn('live', 'smallint', required)
    .addColumn('due_at', 'bigint')
    .addColumn('feed_counter', 'bigint')
    .addColumn('revision', 'bigint', required)
    .addColumn('source', 'text')
    .addColumn('source_key', 'text')
    .addColumn('data', 'text')
    .addPrimaryKeyConstraint('content_key', ['kind', 'id'])
    .execute();
  await db.schema
    .createIndex('content_changes')
    .on('content')
    .columns(['kind', 'feed_counter', 'id'])
    .execute();
  await db.schema
    .createIndex('content_due')
    .on('content')
    .column('due_at')
    .where('due_at', 'is not', null)
    .execute();
  await db.schema
    .createTable('photos')
    .addColumn('id', 'text', key)
    .addColumn('type', 'text', required)
    .addColumn('bytes', isPostgres(db) ? 'bytea' : 'blob', required)
    .execute();
}

async function createAccountTables(db: Database): Promise<void> {
  await db.schema
    .createTable('users')
    .addColumn('id', 'text', key)
    .addColumn('email', 'text', (column) => column.unique())
    .addColumn('password_hash', 'text')
    .addColumn('issuer', 'text')
    .addColumn('subject', 'text')
    .addColumn('provider_email', 'text')
    .addColumn('role', 'text', required)
    .addColumn('created_at', 'bigint', required)
    .addColumn('counter', 'bigint', required)
    .addUniqueConstraint('users_provider', ['issuer', 'subject'])
    .execute();
  await db.schema
    .createTable('sessions')
    .addColumn('token_hash', 'text', key)
    .addColumn('user_id', 'text', ofUser)
    .addColumn('expires_at', 'bigint', required)
    .execute();
  await db.schema.createIndex('sessions_user').on('sessions').column('user_id').execute();
  await db.schema
    .createTable('password_resets')
    .addColumn('user_id', 'text', (column) => ofUser(column).primaryKey())
    .addColumn('code_hash', 'text', required)
    .addColumn('expires_at', 'bigint', required)
    .execute();
  await db.schema
    .createTable('attempts')
    .addColumn('key', 'text', key)
    .addColumn('count', 'integer', required)
    .addColumn('expires_at', 'bigint', required)
    .execute();
}

async function createUserDataTables(db: Database): Promise<void> {
  await db.schema
    .createTable('library')
    .addColumn('owner_id', 'text', ofUser)
    .addColumn('kind', 'text', required)
    .addColumn('id', 'text', required)
    .addColumn('deleted', 'smallint', required)
    .addColumn('counter', 'bigint', required)
    .addColumn('data', 'text', required)
    .addPrimaryKeyConstraint('library_key', ['owner_id', 'kind', 'id'])
    .execute();
  await db.schema.createIndex('library_changes').on('library').columns(['owner_id', 'counter']).execute();
  await db.schema
    .createTable('redemptions')
    .addColumn('id', 'text', key)
    .addColumn('notice_id', 'text', required)
    .addColumn('device_id', 'text', required)
    .addColumn('owner_id', 'text', (column) => column.references('users.id').onDelete('set null'))
    .addColumn('redeemed_at', 'bigint', required)
    .addColumn('received_at', 'bigint', required)
    .addColumn('status', 'text', required)
    .addColumn('counter', 'bigint')
    .execute();
  await db.schema
    .createIndex('redemptions_device')
    .on('redemptions')
    .columns(['notice_id', 'device_id'])
    .execute();
  await db.schema
    .createIndex('redemptions_owner')
    .on('redemptions')
    .columns(['owner_id', 'notice_id'])
    .execute();
}

export async function createFirstTables(db: Database): Promise<void> {
  await createContentTables(db);
  await createAccountTables(db);
  await createUserDataTables(db);
}
