import {
  oidcSignInSchema,
  resetSchema,
  type Session,
  signInSchema,
  signUpSchema,
  type User,
} from '@city-guide/core/wire';
import { type Call, type Handler, Refusal } from './calls';
import { syncCalls } from './sync';

export const PASSWORD = 'correct horse';
export const MAILED_CODE = '12345678';

const accounts = new Map<string, { user: User; password: string }>();
/** The tokens that are good, each with its account's address. */
const tokens = new Map<string, string>();
let serial = 0;

/** Makes an account, as if on another device, and returns its id. */
export function addAccount(email: string, password = PASSWORD): string {
  const user: User = { id: `user-${++serial}`, email, role: 'user' };
  accounts.set(email, { user, password });
  return user.id;
}

export const expireTokens = () => tokens.clear();

/** As restoring a backup from before they were made does. */
export function loseAccounts(): void {
  accounts.clear();
  tokens.clear();
}

function openSession(email: string): Session {
  const token = `token-${++serial}`;
  tokens.set(token, email);
  return { token, user: accounts.get(email)!.user };
}

function userOf({ token = '' }: Call): User {
  const account = accounts.get(tokens.get(token) ?? '');
  if (!account) throw new Refusal(401, 'unauthorized');
  return account.user;
}

const authCalls: Record<string, Handler> = {
  'GET /auth/options': () => ({ passwordReset: false, oidc: null }),
  'POST /auth/accounts': ({ body }) => {
    const { email, password } = signUpSchema.parse(body);
    if (accounts.has(email)) throw new Refusal(409, 'email_taken');
    addAccount(email, password);
    return openSession(email);
  },
  'POST /auth/session': ({ body }) => {
    const { email, password } = signInSchema.parse(body);
    if (accounts.get(email)?.password !== password) throw new Refusal(401, 'wrong_credentials');
    return openSession(email);
  },
  'POST /auth/oidc': ({ body }) => {
    const email = `${oidcSignInSchema.parse(body).code}@provider.example`;
    if (!accounts.has(email)) addAccount(email);
    return { ...openSession(email), identity: `subject of ${email}` };
  },
  'POST /auth/password-reset': () => null,
  'PUT /auth/password': ({ body }) => {
    const { email, code, password } = resetSchema.parse(body);
    const account = accounts.get(email);
    if (!account || code !== MAILED_CODE) throw new Refusal(400, 'wrong_code');
    account.password = password;
    return openSession(email);
  },
  'DELETE /auth/session': (call) => {
    userOf(call);
    return tokens.delete(call.token!);
  },
  'DELETE /auth/account': (call) => accounts.delete(userOf(call).email!),
};

/** A fresh `/auth` and `/sync`, with no accounts. */
export function accountCalls(): Record<string, Handler> {
  accounts.clear();
  tokens.clear();
  serial = 0;
  return { ...authCalls, ...syncCalls((call) => userOf(call).id) };
}
