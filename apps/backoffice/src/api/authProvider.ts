import { type Credentials, sessionSchema } from '@city-guide/core/wire';
import { type AuthProvider, HttpError } from 'react-admin';
import { isSignedOut, send } from './http';
import { savedSession } from './session';

/** The token is forgotten here even if the server cannot be told. */
const endSession = (token: string): Promise<unknown> =>
  send('/auth/session', { method: 'DELETE', token }).catch(() => undefined);

export const authProvider: AuthProvider = {
  async login({ email, password }: Credentials) {
    const response = await send('/auth/session', { body: { email, password } });
    const session = sessionSchema.parse(await response.json());
    if (session.user.role === 'editor') return savedSession.write(session);
    await endSession(session.token);
    throw new HttpError('errors.forbidden', 403);
  },
  async logout() {
    const session = savedSession.read();
    if (session) await endSession(session.token);
    savedSession.clear();
  },
  async checkAuth() {
    if (!savedSession.read()) throw { message: false };
  },
  async checkError(error: HttpError) {
    if (isSignedOut(error)) throw { message: 'ra.notification.logged_out' };
  },
  async getIdentity() {
    const user = savedSession.read()?.user;
    return { id: user?.id ?? '', fullName: user?.email ?? '' };
  },
};
