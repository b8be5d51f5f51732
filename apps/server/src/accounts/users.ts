import { randomUUID } from 'node:crypto';
import type { Credentials, Role, User } from '@city-guide/core/wire';
import type { Database, Tables } from '../db/schema';
import { ApiError } from '../errors';
import { hashPassword } from './passwords';

type UserRow = Tables['users'];
export type ProviderIdentity = Pick<UserRow, 'issuer' | 'subject' | 'provider_email'>;

export const toUser = (row: Pick<UserRow, 'id' | 'email' | 'provider_email' | 'role'>): User => ({
  id: row.id,
  email: row.email ?? row.provider_email,
  role: row.role,
});

const newUser = (role: Role) => ({ id: randomUUID(), role, created_at: Date.now(), counter: 0 });

/** `credentials` must have passed `signUpSchema`. An address in use is refused with 409 `email_taken`. */
export async function createAccount(
  db: Database,
  credentials: Credentials,
  role: Role = 'user',
): Promise<User> {
  const password_hash = await hashPassword(credentials.password);
  const row = await db
    .insertInto('users')
    .values({ ...newUser(role), email: credentials.email, password_hash })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!row) throw new ApiError(409, 'email_taken', 'This address already has an account. Sign in instead.');
  return toUser(row);
}

export function findByEmail(db: Database, email: string): Promise<UserRow | undefined> {
  return db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
}

/** A provider's account is known by issuer and subject alone. Its address is only shown. */
export async function findOrCreateProviderAccount(db: Database, identity: ProviderIdentity): Promise<User> {
  const row = await db
    .insertInto('users')
    .values({ ...newUser('user'), ...identity })
    .onConflict((conflict) =>
      conflict.columns(['issuer', 'subject']).doUpdateSet({ provider_email: identity.provider_email }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
  return toUser(row);
}

/**
 * Makes other writers of this user's data wait until the transaction ends, and gives its counter.
 * Undefined if the account has been deleted.
 */
export async function lockUserData(trx: Database, userId: string): Promise<number | undefined> {
  const row = await trx
    .updateTable('users')
    .set((eb) => ({ counter: eb('counter', '+', 1) }))
    .where('id', '=', userId)
    .returning('counter')
    .executeTakeFirst();
  return row?.counter;
}

export async function hasEditor(db: Database): Promise<boolean> {
  const editor = await db.selectFrom('users').select('id').where('role', '=', 'editor').limit(1).execute();
  return editor.length > 0;
}
