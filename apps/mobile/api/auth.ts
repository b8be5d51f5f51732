import {
  type AuthOptions,
  authOptionsSchema,
  type Credentials,
  type OidcSignIn,
  type PasswordReset,
  type ResetRequest,
  type Session,
  sessionSchema,
} from '@city-guide/core/wire';
import { request } from './client';

const noAnswer = (): void => undefined;

/** Sent with no token, so that a wrong password's 401 is not taken for an ended session. */
const openSession = (method: 'POST' | 'PUT', url: string, data: object): Promise<Session> =>
  request(url, sessionSchema.parse, { method, data, token: null });

export const fetchAuthOptions = (): Promise<AuthOptions> =>
  request('/auth/options', authOptionsSchema.parse, { token: null });

export const signUp = (data: Credentials): Promise<Session> => openSession('POST', '/auth/accounts', data);

export const signIn = (data: Credentials): Promise<Session> => openSession('POST', '/auth/session', data);

export const exchangeProviderCode = (data: OidcSignIn): Promise<Session> =>
  openSession('POST', '/auth/oidc', data);

export const requestResetCode = (data: ResetRequest): Promise<void> =>
  request('/auth/password-reset', noAnswer, { method: 'POST', data, token: null });

export const resetPassword = (data: PasswordReset): Promise<Session> =>
  openSession('PUT', '/auth/password', data);

export const revokeToken = (token: string): Promise<void> =>
  request('/auth/session', noAnswer, { method: 'DELETE', token });

export const requestAccountDeletion = (): Promise<void> =>
  request('/auth/account', noAnswer, { method: 'DELETE' });
