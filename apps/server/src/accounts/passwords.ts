import { hash, verify } from '@node-rs/argon2';

/** OWASP's argon2id settings. argon2id is the library's default algorithm. */
const COST = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

/** The same password may be composed differently on another keyboard. */
const normalize = (password: string): string => password.normalize('NFKC');

export const hashPassword = (password: string): Promise<string> => hash(normalize(password), COST);

/** Takes as long without a hash as with one, so that timing does not tell who has an account. */
export async function verifyPassword(stored: string | null | undefined, password: string): Promise<boolean> {
  if (stored) return verify(stored, normalize(password));
  await hashPassword(password);
  return false;
}
