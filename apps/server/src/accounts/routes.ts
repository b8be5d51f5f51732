import { sessionSchema, signInSchema, signUpSchema, userSchema } from '@city-guide/core/wire';
import * as z from 'zod';
import { ApiError } from '../errors';
import type { Routes } from '../http/api';
import { countAttempt, forgetAttempts } from './attempts';
import { bearerToken, requireUser } from './guards';
import { verifyPassword } from './passwords';
import { endSession, startSession } from './sessions';
import { createAccount, findByEmail, toUser } from './users';

/** For one network address, which a carrier may share among a whole crowd. Each e-mail address has its own limit. */
const config = { rateLimit: { max: 300, timeWindow: '1 minute' } };

export const accountRoutes: Routes = (api, services) => {
  const { db } = services;

  api.post(
    '/auth/accounts',
    { config, schema: { summary: 'Sign up', body: signUpSchema, response: { 201: sessionSchema } } },
    async ({ body }, reply) => reply.code(201).send(await startSession(db, await createAccount(db, body))),
  );

  api.post(
    '/auth/session',
    { config, schema: { summary: 'Sign in', body: signInSchema, response: { 200: sessionSchema } } },
    async ({ body: { email, password } }) => {
      await countAttempt(services, 'signIn', email);
      const account = await findByEmail(db, email);
      if (!(await verifyPassword(account?.password_hash, password)) || !account)
        throw new ApiError(401, 'wrong_credentials', 'The e-mail address or the password is wrong.');
      await forgetAttempts(services, 'signIn', email);
      return startSession(db, toUser(account));
    },
  );

  api.get(
    '/auth/session',
    { schema: { summary: 'Who the token belongs to', response: { 200: z.object({ user: userSchema }) } } },
    async (request) => ({ user: await requireUser(db, request) }),
  );

  api.delete('/auth/session', { schema: { summary: 'Sign out' } }, async (request, reply) => {
    await endSession(db, bearerToken(request));
    return reply.code(204).send();
  });

  api.delete('/auth/account', { schema: { summary: 'Delete my account' } }, async (request, reply) => {
    const user = await requireUser(db, request);
    await db.deleteFrom('users').where('id', '=', user.id).execute();
    return reply.code(204).send();
  });
};
