import { hash, verify } from '@node-rs/argon2';
import { SLOW_WORK_THREADS, waitingLine } from '../waitingLine';

/** OWASP's argon2id settings. argon2id is the library's default algorithm. */
const COST = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

/** A crowd that signs up together must not take every thread from those who want a route. */
const inLine = waitingLine(SLOW_WORK_THREADS);

/** The same password may be composed differently on another keyboard. */
const normalize = (password: string): string => password.normalize('NFKC');

export const hashPassword = (password: string): Promise<string> =>
  inLine(() => hash(normalize(password), COST));

/** Takes as long without a hash as with one, so that timing does not tell who has an account. */
export async function verifyPassword(stored: string | null | undefined, password: string): Promise<boolean> {
  if (stored) return inLine(() => verify(stored, normalize(password)));
  await hashPassword(password);
  return false;
}
