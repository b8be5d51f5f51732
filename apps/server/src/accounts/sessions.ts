import { createHash, randomBytes } from 'node:crypto';
import { DAY_MS } from '@city-guide/core/time';
import type { Role, Session, User } from '@city-guide/core/wire';
import type { Database, Tables } from '../db/schema';
import { toUser } from './users';

/** How long an unused session lasts. Use renews it once half of that has passed. */
export const SESSION_MS: Record<Role, number> = { user: 90 * DAY_MS, editor: 14 * DAY_MS };

export const newToken = (): string => randomBytes(32).toString('base64url');

/** Tokens are random, so a fast hash is enough to make a stolen table useless. */
export const hashToken = (token: string): string => createHash('sha256').update(token).digest('base64url');

export async function startSession(db: Database, user: User): Promise<Session> {
  const token = newToken();
  await db
    .insertInto('sessions')
    .values({
      token_hash: hashToken(token),
      user_id: user.id,
      expires_at: Date.now() + SESSION_MS[user.role],
    })
    .execute();
  return { token, user };
}

/** Undefined if the password was changed while it was being checked: that change must end every old session. */
export function startPasswordSession(db: Database, checked: Tables['users']): Promise<Session | undefined> {
  return db.transaction().execute(async (trx) => {
    // An update, so that it waits for a change that is under way.
    const account = await trx
      .updateTable('users')
      .set({ password_hash: checked.password_hash })
      .where('id', '=', checked.id)
      .where('password_hash', '=', checked.password_hash)
      .returningAll()
      .executeTakeFirst();
    return account && startSession(trx, toUser(account));
  });
}

export async function findSessionUser(db: Database, token: string): Promise<User | undefined> {
  const tokenHash = hashToken(token);
  const now = Date.now();
  const row = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.user_id')
    .select(['id', 'email', 'provider_email', 'role', 'expires_at'])
    .where('token_hash', '=', tokenHash)
    .where('expires_at', '>', now)
    .executeTakeFirst();
  if (!row) return undefined;
  const lifetime = SESSION_MS[row.role];
  if (row.expires_at - now < lifetime / 2) {
    await db
      .updateTable('sessions')
      .set({ expires_at: now + lifetime })
      .where('token_hash', '=', tokenHash)
      .execute();
  }
  return toUser(row);
}

export async function endSession(db: Database, token: string): Promise<void> {
  await db.deleteFrom('sessions').where('token_hash', '=', hashToken(token)).execute();
}
