import type { User } from '@city-guide/core/wire';
import type { FastifyRequest } from 'fastify';
import type { Database } from '../db/schema';
import { ApiError } from '../errors';
import { findSessionUser } from './sessions';

type Request = Pick<FastifyRequest, 'headers'>;

/** Marks a call in the OpenAPI description as needing a token. */
export const security = [{ bearer: [] }];

export const notSignedIn = (): ApiError => new ApiError(401, 'unauthorized', 'Sign in to continue.');

export function bearerToken({ headers }: Request): string {
  const token = /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1];
  if (!token) throw notSignedIn();
  return token;
}

export async function requireUser(db: Database, request: Request): Promise<User> {
  const user = await findSessionUser(db, bearerToken(request));
  if (!user) throw notSignedIn();
  return user;
}

/** Undefined for a guest. A token that is no longer good gets 401, so that nothing is done as nobody by mistake. */
export async function optionalUser(db: Database, request: Request): Promise<User | undefined> {
  return request.headers.authorization ? requireUser(db, request) : undefined;
}

export async function requireEditor(db: Database, request: Request): Promise<User> {
  const user = await requireUser(db, request);
  if (user.role !== 'editor') throw new ApiError(403, 'forbidden', 'Only editors may do this.');
  return user;
}
