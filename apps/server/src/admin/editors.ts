import type { Credentials } from '@city-guide/core/wire';
import { hashPassword } from '../accounts/passwords';
import { createAccount, findByEmail } from '../accounts/users';
import type { Database } from '../db/database';
import { inTransaction } from '../db/transactions';

/**
 * Makes an editor. Anybody can sign up with any address, so an account that already has this one gets the new
 * password and loses its sessions.
 */
export async function addEditor(db: Database, credentials: Credentials): Promise<void> {
  const account = await findByEmail(db, credentials.email);
  if (!account) return void (await createAccount(db, credentials, 'editor'));
  const password_hash = await hashPassword(credentials.password);
  await inTransaction(db, async (trx) => {
    await trx
      .updateTable('users')
      .set({ role: 'editor', password_hash })
      .where('id', '=', account.id)
      .execute();
    await trx.deleteFrom('sessions').where('user_id', '=', account.id).execute();
  });
}

/** False if there was no such editor. */
export async function removeEditor(db: Database, email: string): Promise<boolean> {
  const demoted = await db
    .updateTable('users')
    .set({ role: 'user' })
    .where('email', '=', email)
    .where('role', '=', 'editor')
    .returning('id')
    .execute();
  return demoted.length > 0;
}

export async function listEditors(db: Database): Promise<string[]> {
  const rows = await db
    .selectFrom('users')
    .select('email')
    .where('role', '=', 'editor')
    .orderBy('email')
    .execute();
  return rows.flatMap(({ email }) => email ?? []);
}
