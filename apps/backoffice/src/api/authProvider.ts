import { type Credentials, sessionSchema } from '@city-guide/core/wire';
import { type AuthProvider, HttpError } from 'react-admin';
import { savedSession, send } from './http';

async function signOut(): Promise<void> {
  // The token is forgotten here even if the server cannot be told.
  if (savedSession.read()) await send('/auth/session', { method: 'DELETE' }).catch(() => undefined);
  savedSession.clear();
}

export const authProvider: AuthProvider = {
  async login({ email, password }: Credentials) {
    const response = await send('/auth/session', { body: { email, password } });
    const session = sessionSchema.parse(await response.json());
    savedSession.write(session);
    if (session.user.role === 'editor') return;
    await signOut();
    throw new HttpError('errors.forbidden', 403);
  },
  logout: signOut,
  async checkAuth() {
    if (!savedSession.read()) throw { message: false };
  },
  async checkError({ status }: HttpError) {
    if (status === 401 || status === 403) throw { message: 'ra.notification.logged_out' };
  },
  async getIdentity() {
    const user = savedSession.read()?.user;
    return { id: user?.id ?? '', fullName: user?.email ?? '' };
  },
};
