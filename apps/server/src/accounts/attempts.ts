import type { Services } from '../services';
import { ApiError } from '../errors';
import { hashToken } from './sessions';

const MINUTE_MS = 60_000;

/** Limits for one e-mail address, whoever asks. They are in the database, so that instances share them. */
export const ATTEMPT_LIMITS = {
  signIn: { max: 10, windowMs: 15 * MINUTE_MS },
  resetMail: { max: 5, windowMs: 60 * MINUTE_MS },
  resetCode: { max: 10, windowMs: 60 * MINUTE_MS },
};
type Action = keyof typeof ATTEMPT_LIMITS;
type Context = Pick<Services, 'db' | 'env'>;

const keyOf = (action: Action, email: string): string => hashToken(`${action} ${email}`);

/** Counts an attempt before it is judged, so that guesses sent together cannot pass the limit. */
export async function countAttempt({ db, env }: Context, action: Action, email: string): Promise<void> {
  if (env.RATE_LIMIT === 'off') return;
  const { max, windowMs } = ATTEMPT_LIMITS[action];
  const key = keyOf(action, email);
  const now = Date.now();
  const { count, expires_at } = await db.transaction().execute(async (trx) => {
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
  if (count <= max) return;
  const minutes = Math.ceil((expires_at - now) / MINUTE_MS);
  throw new ApiError(429, 'rate_limited', `Too many attempts for this address. Try again in ${minutes} min.`);
}

export async function forgetAttempts({ db }: Context, action: Action, email: string): Promise<void> {
  await db.deleteFrom('attempts').where('key', '=', keyOf(action, email)).execute();
}
