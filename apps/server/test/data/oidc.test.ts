import { authOptionsSchema, sessionSchema } from '@city-guide/core/wire';
import { type MutableToken, OAuth2Server } from 'oauth2-mock-server';
import { calculatePKCECodeChallenge, randomPKCECodeVerifier } from 'openid-client';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { createProvider } from '../../src/accounts/oidc';
import { clientOf, signUp } from './client';
import { type DataServer, startDataServer } from './dataServer';

const REDIRECT_URI = 'cityguide://sign-in';
const provider = new OAuth2Server();
let server: DataServer;
let claims: object;

async function startProvider(port = 0) {
  await provider.start(port, '127.0.0.1');
  provider.issuer.url = `http://127.0.0.1:${provider.address().port}`;
}

beforeAll(async () => {
  await provider.issuer.keys.generate('RS256');
  await startProvider();
  provider.service.on('beforeTokenSigning', (token: MutableToken) => Object.assign(token.payload, claims));
  server = await startDataServer({
    OIDC_ISSUER: provider.issuer.url,
    OIDC_CLIENT_ID: 'app',
    OIDC_NAME: 'City ID',
  });
});
beforeEach(() => {
  claims = { sub: 'hana' };
});
afterAll(() => Promise.all([server.close(), provider.stop()]));

const optionsOf = async ({ guest }: DataServer) =>
  authOptionsSchema.parse((await guest.send('GET', '/auth/options')).body);

/** What the app does through expo-auth-session: opens the provider's page, and is sent back with a code. */
async function visitProvider(extra: Record<string, string> = {}) {
  const { authorizationEndpoint, clientId, scopes } = (await optionsOf(server)).oidc!;
  const codeVerifier = randomPKCECodeVerifier();
  const query = new URLSearchParams({
    response_type: 'code',
    client_id: clientId,
    scope: scopes.join(' '),
    redirect_uri: REDIRECT_URI,
    code_challenge: await calculatePKCECodeChallenge(codeVerifier),
    code_challenge_method: 'S256',
    ...extra,
  });
  const page = await fetch(`${authorizationEndpoint}?${query}`, { redirect: 'manual' });
  const code = new URL(page.headers.get('location')!).searchParams.get('code');
  return { code, codeVerifier, redirectUri: REDIRECT_URI };
}

const exchange = (body: object) => server.guest.send('POST', '/auth/oidc', body);
const signIn = async () => sessionSchema.parse((await exchange(await visitProvider())).body);

test('a subject keeps its account when its address changes, and gets a working token', async () => {
  expect((await optionsOf(server)).oidc).toMatchObject({ name: 'City ID' });
  const first = await signIn();
  claims = { sub: 'hana', email: 'new@example.org' };
  const second = await signIn();
  expect(second.user).toEqual({ id: first.user.id, email: 'new@example.org', role: 'user' });
  expect((await clientOf(server.url, second.token).pull()).reset).toBe(true);
});

test('the identity is the subject’s alone, and outlasts its account', async () => {
  const first = await signIn();
  await clientOf(server.url, first.token).send('DELETE', '/auth/account');
  const again = await signIn();
  claims = { sub: 'taro' };
  expect(again.user.id).not.toBe(first.user.id);
  expect(again.identity).toBe(first.identity);
  expect((await signIn()).identity).not.toBe(first.identity);
});

test('an address never links two accounts', async () => {
  const { user, email } = await signUp(server.url);
  const ids = [user.id];
  for (const sub of ['one', 'two']) {
    claims = { sub, email, email_verified: true };
    ids.push((await signIn()).user.id);
  }
  expect(new Set(ids).size).toBe(3);
});

test('a code is of no use without its verifier', async () => {
  expect(
    (await exchange({ ...(await visitProvider()), codeVerifier: randomPKCECodeVerifier() })).status,
  ).toBe(401);
});

test('a nonce has to match', async () => {
  expect((await exchange({ ...(await visitProvider({ nonce: 'n' })), nonce: 'n' })).status).toBe(200);
  expect((await exchange({ ...(await visitProvider({ nonce: 'n' })), nonce: 'other' })).status).toBe(401);
});

test.each([{ aud: 'another app' }, { iss: 'https://elsewhere.example' }, { exp: 1 }])(
  'an ID token with %j is refused',
  async (wrong) => {
    claims = wrong;
    expect(await exchange(await visitProvider())).toMatchObject({
      status: 401,
      body: { error: { code: 'provider_refused' } },
    });
  },
);

test('while the provider is away the server starts and says so, and then recovers', async () => {
  const { port } = provider.address();
  const visit = await visitProvider();
  await provider.stop();
  const late = await startDataServer({ OIDC_ISSUER: `http://127.0.0.1:${port}`, OIDC_CLIENT_ID: 'app' });
  expect((await exchange(visit)).status).toBe(503);
  expect((await optionsOf(late)).oidc).toBeNull();
  await startProvider(port);
  expect((await optionsOf(late)).oidc).toMatchObject({ clientId: 'app' });
  await late.close();
});

test('unsafe or incomplete settings stop the start', () => {
  const start = (env: NodeJS.ProcessEnv) => () => createProvider({ env, say: () => {} });
  expect(start({ OIDC_ISSUER: 'http://id.example', OIDC_CLIENT_ID: 'app' })).toThrow(/https/);
  expect(start({ OIDC_ISSUER: 'https://id.example' })).toThrow(/OIDC_CLIENT_ID/);
});
