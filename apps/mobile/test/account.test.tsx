import { createHash } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { openAuthSessionAsync, WebBrowserResultType } from 'expo-web-browser';
import { useSession } from '@/stores/sessionStore';
import { comeBack, launchApp, openTab, restartApp, setOnline, tap, typeInto, wait } from './app';
import { device } from './device';
import { expectText, givenFavorites, LIBRARY_KEY } from './library';
import { addAccount, expireTokens, MAILED_CODE, PASSWORD } from './standIn/accounts';
import { server } from './standIn/server';
import { syncedRecords } from './standIn/sync';

const EMAIL = 'hana@example.com';

async function submit(label: string, email = EMAIL, password = PASSWORD) {
  await typeInto('Email', email);
  await typeInto('Password', password);
  await tap(label);
}

/** Signs in from Settings with three favorites, and returns the account's id. */
async function givenSignedIn() {
  const userId = addAccount(EMAIL);
  givenFavorites();
  await launchApp('settings');
  await tap(/^Sign in/);
  await submit('Sign in');
  return userId;
}

async function showsFavorites() {
  await openTab('Favorites');
  const shown = screen.queryByText('Castle') !== null;
  await openTab('Settings');
  return shown;
}

async function confirmRow(row: string, answer: string) {
  await tap(row);
  await tap(answer);
}

describe('signing in', () => {
  test('a new account keeps its token in secure storage alone, and sends it after a restart', async () => {
    await launchApp('sign-in');
    await tap('Sign up', 'tab');
    await submit('Create account', 'Ｈana@example.com ');
    const token = useSession.getState().token!;
    expect(device.secrets.get('session')).toContain(token);
    expect([...device.storage.values(), ...device.files.values()].join()).not.toContain(token);
    const before = server.callsTo('GET /sync').length;
    await restartApp('settings');
    expectText(EMAIL);
    expectText(/Last synced/);
    expect(server.callsTo('GET /sync')[before]?.token).toBe(token);
  });

  test('each mistake is explained, and what was typed stays', async () => {
    addAccount(EMAIL);
    await launchApp('sign-in');
    await submit('Sign in', EMAIL, 'wrong');
    expectText('The email or password is wrong.');
    await tap('Sign up', 'tab');
    await submit('Create account', 'hana', 'short');
    expectText(/Enter an address/);
    expectText('Use 8 to 256 characters.');
    expect(server.callsTo('POST /auth/accounts')).toEqual([]);
    await submit('Create account');
    expectText(/already has an account/);
    await setOnline(false);
    await tap('Create account');
    expectText(/cannot be reached/);
    expect(screen.getByLabelText('Password')).toHaveDisplayValue(PASSWORD);
    expect(useSession.getState().ownerId).toBeNull();
  });

  test('it offers only what the server does, and a way on without signing in', async () => {
    await launchApp('sign-in');
    expect(screen.queryByRole('button', { name: /Forgot|Continue with / })).toBeNull();
    await tap('Continue without signing in');
    expect(screen.getByRole('tab', { name: /^Home/ })).toBeSelected();
  });

  test('a mailed code sets a new password', async () => {
    const userId = addAccount(EMAIL);
    server.on('GET /auth/options', () => ({ passwordReset: true, oidc: null }));
    await launchApp('sign-in');
    await typeInto('Email', EMAIL);
    await tap('Forgot your password?');
    await tap('Send code');
    expect(server.callsTo('POST /auth/password-reset')[0]?.body).toEqual({ email: EMAIL, language: 'en' });
    await typeInto('New password', 'another horse');
    await typeInto('Code', '00000000');
    await tap('Change password');
    expectText('The code is wrong or has expired.');
    await typeInto('Code', MAILED_CODE);
    await tap('Change password');
    expect(useSession.getState().ownerId).toBe(userId);
  });

  test('the provider’s page signs in with PKCE, unless it is closed or answers another request', async () => {
    const oidc = {
      name: 'City ID',
      authorizationEndpoint: 'https://id.example/a',
      clientId: 'app',
      scopes: [],
    };
    server.on('GET /auth/options', () => ({ passwordReset: false, oidc }));
    let asked = new URLSearchParams();
    jest
      .mocked(openAuthSessionAsync)
      .mockResolvedValueOnce({ type: WebBrowserResultType.CANCEL })
      .mockResolvedValueOnce({ type: 'success', url: 'cityguide://sign-in?code=hana&state=other' })
      .mockImplementationOnce(async (url, redirect) => {
        asked = new URL(url).searchParams;
        return { type: 'success', url: `${redirect}?code=hana&state=${asked.get('state')}` };
      });
    await launchApp('sign-in');
    await tap('Continue with City ID');
    expect(screen.queryByText(/not confirmed/)).toBeNull();
    await tap('Continue with City ID');
    expectText(/not confirmed/);
    await tap('Continue with City ID');

    const sent = server.callsTo('POST /auth/oidc').map(({ body }) => body as Record<string, string>);
    expect(sent).toMatchObject([{ redirectUri: 'cityguide://sign-in', nonce: asked.get('nonce') }]);
    const challenge = createHash('sha256').update(sent[0]!.codeVerifier!).digest('base64url');
    expect(asked.get('code_challenge')).toBe(challenge);
    expect(useSession.getState().email).toBe('hana@provider.example');
  });
});

describe('the account in Settings', () => {
  test('a 401 keeps the data usable, and asks to sign in again', async () => {
    await givenSignedIn();
    expireTokens();
    await comeBack();
    await restartApp('settings');
    expect(useSession.getState().token).toBeNull();
    expect(await showsFavorites()).toBe(true);
    await tap(/^Sign in again/);
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
    await submit('Sign in');
    expectText(/Last synced/);
  });

  test('signing out sends what is waiting, revokes the token and hides the data', async () => {
    server.fail('PUT /sync');
    const userId = await givenSignedIn();
    const { token } = useSession.getState();
    expectText(/3 changes to send/);
    server.recover('PUT /sync');
    await confirmRow('Sign out', 'Sign out now');
    expect(syncedRecords(userId, 'favorites')).toHaveLength(3);
    expect(server.callsTo('DELETE /auth/session')).toMatchObject([{ token }]);
    expect(device.secrets.has('session')).toBe(false);
    expect(await showsFavorites()).toBe(false);
  });

  test('a server that does not answer cannot hold up signing out', async () => {
    await givenSignedIn();
    server.delay('GET /sync', 60_000);
    await confirmRow('Sign out', 'Sign out now');
    await wait(5000);
    expect(useSession.getState().ownerId).toBeNull();
  });

  test('refused records are counted', async () => {
    server.on('PUT /sync', ({ body }) => ({
      serverTime: new Date().toISOString(),
      results: (body as { favorites: { id: string }[] }).favorites.map(({ id }) => ({
        kind: 'favorites',
        id,
        status: 'refused',
        reason: 'over_limit',
      })),
    }));
    await givenSignedIn();
    expectText('3 items could not be synced');
  });

  test('the account is deleted only once the user and the server have both confirmed', async () => {
    const userId = await givenSignedIn();
    await confirmRow('Delete account', 'Cancel');
    expect(server.callsTo('DELETE /auth/account')).toEqual([]);
    server.fail('DELETE /auth/account');
    await confirmRow('Delete account', 'Delete');
    expectText(/did not work/);
    expect(device.storage.get(LIBRARY_KEY)).toContain(userId);
    server.recover('DELETE /auth/account');
    await confirmRow('Delete account', 'Delete');
    expect(device.storage.get(LIBRARY_KEY)).not.toContain(userId);
    expect(useSession.getState().ownerId).toBeNull();
  });
});
