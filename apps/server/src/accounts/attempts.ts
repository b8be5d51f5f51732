import { MINUTE_MS } from '@city-guide/core/time';
import type { Database, Tables } from '../db/schema';
import { ApiError } from '../errors';
import type { Services } from '../services';
import { networkOf } from './network';
import { hashToken } from './sessions';

/** Limits for one e-mail address. They are in the database, so that instances share them. */
export const ATTEMPT_LIMITS = {
  signInFromNetwork: { max: 10, windowMs: 15 * MINUTE_MS },
  signIn: { max: 200, windowMs: 15 * MINUTE_MS },
  resetMail: { max: 5, windowMs: 60 * MINUTE_MS },
  resetCode: { max: 10, windowMs: 60 * MINUTE_MS },
};
/** Once an address has had so many wrong passwords from all networks together, each gets only a few more. */
export const UNDER_ATTACK = { after: 30, maxFromNetwork: 2 };

type Action = keyof typeof ATTEMPT_LIMITS;
type Context = Pick<Services, 'db' | 'env'>;

const keyOf = (action: Action, subject: string): string => hashToken(`${action} ${subject}`);
const fromNetwork = (email: string, ip: string): string => `${networkOf(ip)} ${email}`;

function addAttempt(db: Database, key: string, now: number, windowMs: number): Promise<Tables['attempts']> {
  return db.transaction().execute(async (trx) => {
    await trx.deleteFrom('attempts').where('key', '=', key).where('expires_at', '<=', now).execute();
    return trx
      .insertInto('attempts')
      .values({ key, count: 1, expires_at: now + windowMs })
      .onConflict((conflict) =>
        conflict.column('key').doUpdateSet((eb) => ({ count: eb('attempts.count', '+', 1) })),
      )
      .returningAll()
      .executeTakeFirstOrThrow();
  });
}

/** Counts an attempt before it is judged, so that guesses sent together cannot pass the limit. */
export async function countAttempt(
  { db, env }: Context,
  action: Action,
  subject: string,
  max = ATTEMPT_LIMITS[action].max,
): Promise<void> {
  if (env.RATE_LIMIT === 'off') return;
  const now = Date.now();
  const { count, expires_at } = await addAttempt(
    db,
    keyOf(action, subject),
    now,
    ATTEMPT_LIMITS[action].windowMs,
  );
  if (count <= max) return;
  const seconds = Math.ceil((expires_at - now) / 1000);
  const message = `Too many attempts for this address. Try again in ${Math.ceil(seconds / 60)} min.`;
  throw new ApiError(429, 'rate_limited', message, seconds);
}

/** A stranger uses up the tries of their own network, and not those of the address's owner. */
export async function countSignIn(context: Context, email: string, ip: string): Promise<void> {
  const underAttack = await context.db
    .selectFrom('attempts')
    .select('key')
    .where('key', '=', keyOf('signIn', email))
    .where('count', '>=', UNDER_ATTACK.after)
    .where('expires_at', '>', Date.now())
    .executeTakeFirst();
  await countAttempt(
    context,
    'signInFromNetwork',
    fromNetwork(email, ip),
    underAttack && UNDER_ATTACK.maxFromNetwork,
  );
  await countAttempt(context, 'signIn', email);
}

/** For when the owner has shown up. Other networks keep their counts. */
export async function forgetSignIns({ db }: Context, email: string, ip: string): Promise<void> {
  const keys = [keyOf('signInFromNetwork', fromNetwork(email, ip)), keyOf('signIn', email)];
  await db.deleteFrom('attempts').where('key', 'in', keys).execute();
}
