import { createHash } from 'node:crypto';
import { HOUR_MS } from '@city-guide/core/time';
import {
  authOptionsSchema,
  oidcSignInSchema,
  resetRequestSchema,
  resetSchema,
  sessionSchema,
  signInSchema,
  signUpSchema,
  userSchema,
} from '@city-guide/core/wire';
import * as z from 'zod';
import { ApiError } from '../errors';
import type { Routes } from '../http/api';
import { countAttempt, countSignIn, forgetSignIns } from './attempts';
import { bearerToken, requireUser, security } from './guards';
import { createMailer } from './mailer';
import { createProvider } from './oidc';
import { prepareResetMail, resetPassword } from './passwordReset';
import { verifyPassword } from './passwords';
import { endSession, startPasswordSession, startSession } from './sessions';
import { sweepExpired } from './sweep';
import { createAccount, findByEmail, findOrCreateProviderAccount } from './users';

/** For one network address, which a carrier may share among a whole crowd. Each e-mail address has its own limit. */
const config = { rateLimit: { max: 300, timeWindow: '1 minute' } };

const notOffered = (what: string): ApiError =>
  new ApiError(404, 'not_offered', `This server does not offer ${what}.`);

const passwordRoutes: Routes = (api, services) => {
  const { db } = services;

  api.post(
    '/auth/accounts',
    { config, schema: { summary: 'Sign up', body: signUpSchema, response: { 201: sessionSchema } } },
    async ({ body }, reply) => reply.code(201).send(await startSession(db, await createAccount(db, body))),
  );

  api.post(
    '/auth/session',
    { config, schema: { summary: 'Sign in', body: signInSchema, response: { 200: sessionSchema } } },
    async ({ body: { email, password }, ip }) => {
      await countSignIn(services, email, ip);
      const account = await findByEmail(db, email);
      const matches = await verifyPassword(account?.password_hash, password);
      const session = matches && account && (await startPasswordSession(db, account));
      if (!session)
        throw new ApiError(401, 'wrong_credentials', 'The e-mail address or the password is wrong.');
      await forgetSignIns(services, email, ip);
      return session;
    },
  );

  api.get(
    '/auth/session',
    {
      schema: {
        summary: 'Who the token belongs to',
        security,
        response: { 200: z.object({ user: userSchema }) },
      },
    },
    async (request) => ({ user: await requireUser(db, request) }),
  );

  api.delete('/auth/session', { schema: { summary: 'Sign out', security } }, async (request, reply) => {
    await endSession(db, bearerToken(request));
    return reply.code(204).send();
  });

  api.delete(
    '/auth/account',
    { schema: { summary: 'Delete my account', security } },
    async (request, reply) => {
      const user = await requireUser(db, request);
      await db.deleteFrom('users').where('id', '=', user.id).execute();
      return reply.code(204).send();
    },
  );
};

const optionalRoutes: Routes = (api, services) => {
  const { db } = services;
  const provider = createProvider(services);
  const mailer = createMailer(services);
  api.addHook('onClose', async () => mailer?.close());

  api.get(
    '/auth/options',
    { schema: { summary: 'The ways to sign in that are offered', response: { 200: authOptionsSchema } } },
    async () => ({ passwordReset: mailer !== undefined, oidc: (await provider?.options()) ?? null }),
  );

  api.post(
    '/auth/oidc',
    {
      config,
      schema: {
        summary: "Sign in with the provider's code",
        body: oidcSignInSchema,
        response: { 200: sessionSchema },
      },
    },
    async ({ body }) => {
      if (!provider) throw notOffered('a sign-in provider');
      const found = await provider.identify(body);
      const session = await startSession(db, await findOrCreateProviderAccount(db, found));
      const name = JSON.stringify([found.issuer, found.subject]);
      return { ...session, identity: createHash('sha256').update(name).digest('base64url') };
    },
  );

  api.post(
    '/auth/password-reset',
    { config, schema: { summary: 'Mail a code for setting a new password', body: resetRequestSchema } },
    async ({ body }, reply) => {
      if (!mailer) throw notOffered('password reset');
      await countAttempt(services, 'resetMail', body.email);
      // Not awaited: neither the answer nor its timing may tell whether the address has an account.
      mailer.sendLater(() => prepareResetMail(services, body));
      return reply.code(204).send();
    },
  );

  api.put(
    '/auth/password',
    {
      config,
      schema: {
        summary: 'Set a new password with a mailed code',
        body: resetSchema,
        response: { 200: sessionSchema },
      },
    },
    async ({ body, ip }) => {
      if (!mailer) throw notOffered('password reset');
      await countAttempt(services, 'resetCode', body.email);
      const user = await resetPassword(db, body);
      await forgetSignIns(services, body.email, ip);
      return startSession(db, user);
    },
  );
};

export const accountRoutes: Routes = async (api, services) => {
  await passwordRoutes(api, services);
  await optionalRoutes(api, services);
  const sweeper = setInterval(
    () => sweepExpired(services.db).catch(() => api.log.warn('Expired sessions could not be removed')),
    HOUR_MS,
  ).unref();
  api.addHook('onClose', async () => clearInterval(sweeper));
};
