import { sessionSchema } from '@city-guide/core/wire';
import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';
import { ATTEMPT_LIMITS, countSignIn, UNDER_ATTACK } from '../../src/accounts/attempts';
import { requireEditor } from '../../src/accounts/guards';
import { networkOf } from '../../src/accounts/network';
import { SESSION_MS, startPasswordSession, startSession } from '../../src/accounts/sessions';
import { sweepExpired } from '../../src/accounts/sweep';
import { createAccount, findByEmail } from '../../src/accounts/users';
import { clientOf, newEmail, PASSWORD, signUp } from './client';
import { type DataServer, startDataServer } from './dataServer';
import { group, times, use } from './records';

let server: DataServer;
beforeAll(async () => {
  server = await startDataServer({ RATE_LIMIT: '12000' });
});
afterEach(() => void vi.useRealTimers());
afterAll(() => server.close());

const signIn = (email: string, password = PASSWORD) =>
  server.guest.send('POST', '/auth/session', { email, password });
const statusOf = async (token: string) =>
  (await clientOf(server.url, token).send('GET', '/auth/session')).status;

test('an address signs in however it is typed, and has only one account', async () => {
  const { user } = await signUp(server.url, 'Hana@Example.org');
  expect(await signIn(' ｈａｎａ＠example.org ')).toMatchObject({ status: 200, body: { user } });
  expect(
    await server.guest.send('POST', '/auth/accounts', { email: 'HANA@example.org', password: 'another one' }),
  ).toMatchObject({ status: 409, body: { error: { code: 'email_taken' } } });
});

test.each([
  { email: 'no at sign', password: PASSWORD },
  { email: 'a\0@example.org', password: PASSWORD },
  { email: 'a@example.org,b@example.org', password: PASSWORD },
  { email: 'a@example.org', password: 'short' },
])('sign-up refuses %j', async (body) => {
  expect((await server.guest.send('POST', '/auth/accounts', body)).status).toBe(400);
});

test('a wrong password and an unknown address get the same answer', async () => {
  const { email } = await signUp(server.url);
  const wrong = await signIn(email, 'x');
  expect(wrong.status).toBe(401);
  expect(await signIn(newEmail())).toEqual(wrong);
});

test('passwords are kept as argon2id, and tokens only as hashes', async () => {
  const { user, token } = await signUp(server.url);
  const row = await server.db
    .selectFrom('users')
    .innerJoin('sessions', 'user_id', 'id')
    .selectAll()
    .where('id', '=', user.id)
    .executeTakeFirstOrThrow();
  expect(row.password_hash).toMatch(/^\$argon2id\$/);
  expect(JSON.stringify(row)).not.toContain(token);
  expect(await statusOf(row.token_hash)).toBe(401);
});

test('a sign-in gets no session if the password changed while it was being checked', async () => {
  const { email } = await signUp(server.url);
  const checked = (await findByEmail(server.db, email))!;
  await server.db.updateTable('users').set({ password_hash: 'new' }).where('email', '=', email).execute();
  expect(await startPasswordSession(server.db, checked)).toBeUndefined();
});

test('signing out ends that session only', async () => {
  const phone = await signUp(server.url);
  const tablet = sessionSchema.parse((await signIn(phone.email)).body);
  expect((await phone.send('DELETE', '/auth/session')).status).toBe(204);
  expect([await statusOf(phone.token), await statusOf(tablet.token)]).toEqual([401, 200]);
});

test('an unused session expires and is swept, while one in use is renewed', async () => {
  const [idle, used] = [await signUp(server.url), await signUp(server.url)];
  for (let step = 0; step < 2; step++) {
    vi.setSystemTime(Date.now() + SESSION_MS.user * 0.6);
    expect(await statusOf(used.token)).toBe(200);
  }
  expect(await statusOf(idle.token)).toBe(401);
  await sweepExpired(server.db);
  expect(await server.db.selectFrom('sessions').select('user_id').execute()).toEqual([
    { user_id: used.user.id },
  ]);
});

test('deleting an account removes its data, and nobody else’s', async () => {
  const [leaver, other] = [await signUp(server.url), await signUp(server.url)];
  for (const account of [leaver, other]) await account.push({ groups: [group()] });
  await leaver.redeem(use('any'));
  expect((await leaver.send('DELETE', '/auth/account')).status).toBe(204);

  expect([await statusOf(leaver.token), (await signIn(leaver.email)).status]).toEqual([401, 401]);
  for (const table of ['users', 'sessions', 'library', 'redemptions'] as const)
    expect(JSON.stringify(await server.db.selectFrom(table).selectAll().execute())).not.toContain(
      leaver.user.id,
    );
  expect((await other.pull()).groups).toHaveLength(1);
  expect((await (await signUp(server.url, leaver.email)).pull()).groups).toEqual([]);
});

test('guesses at one address are limited for a while, and others behind the same network address still sign in', async () => {
  const [target, neighbour] = [await signUp(server.url), await signUp(server.url)];
  const { max, windowMs } = ATTEMPT_LIMITS.signInFromNetwork;
  for (const email of [target.email, newEmail()]) {
    const guesses = await Promise.all(times(max + 3, (index) => signIn(email, `guess ${index}`)));
    expect(guesses.filter((guess) => guess.status === 429)).toHaveLength(3);
  }
  expect([(await signIn(target.email)).status, (await signIn(neighbour.email)).status]).toEqual([429, 200]);
  vi.setSystemTime(Date.now() + windowMs);
  expect((await signIn(target.email)).status).toBe(200);
});

const signInFrom = (remoteAddress: string, email: string, password = PASSWORD) =>
  server.api.inject({ method: 'POST', url: '/auth/session', remoteAddress, payload: { email, password } });

test("a stranger's guesses do not lock the owner out, nor does the owner's sign-in let the stranger go on", async () => {
  const { email } = await signUp(server.url);
  for (let guess = 0; guess <= UNDER_ATTACK.after; guess++)
    await signInFrom(`2001:db8:1:${guess}::1`, email, 'guess');
  const owner = [];
  for (const password of ['typo', 'typo', 'typo', PASSWORD])
    owner.push((await signInFrom('203.0.113.1', email, password)).statusCode);
  expect(owner).toEqual([401, 401, 401, 200]);
  const stranger = await signInFrom('2001:db8:1:ffff::2', email);
  expect(stranger.statusCode).toBe(429);
  expect(Number(stranger.headers['retry-after'])).toBeGreaterThan(60);
});

test('guesses from many networks get few tries each, and only so many in all', async () => {
  const email = newEmail();
  const isLetIn = (ip: string) =>
    countSignIn({ db: server.db, env: {} }, email, ip).then(
      () => true,
      () => false,
    );
  const tries: number[] = [];
  while (tries.at(-1) !== 0) {
    let count = 0;
    while (await isLetIn(`198.51.100.${tries.length}`)) count++;
    tries.push(count);
  }
  expect(tries.slice(0, 5)).toEqual([10, 10, 10, 2, 2]);
  expect(tries.reduce((sum, count) => sum + count)).toBe(ATTEMPT_LIMITS.signIn.max);
});

test.each([
  ['203.0.113.1', '203.0.113.1'],
  ['::ffff:203.0.113.1', '203.0.113.1'],
  ['2001:0DB8:0001:2:3:4:5:6', '2001:db8:1'],
  ['2001:db8::1', '2001:db8:0'],
  ['::1:2:3:4:5:6', '0:0:1'],
  ['fe80::1%eth0', 'fe80:0:0'],
])('%s is on the network %s', (ip, network) => {
  expect(networkOf(ip)).toBe(network);
});

test('only an account that was made an editor is one', async () => {
  const asEditor = (token: string) =>
    requireEditor(server.db, { headers: { authorization: `Bearer ${token}` } });
  const { body } = await server.guest.send('POST', '/auth/accounts', {
    email: newEmail(),
    password: PASSWORD,
    role: 'editor',
  });
  await expect(asEditor(sessionSchema.parse(body).token)).rejects.toMatchObject({ statusCode: 403 });
  const editor = await createAccount(server.db, { email: newEmail(), password: PASSWORD }, 'editor');
  expect(await asEditor((await startSession(server.db, editor)).token)).toEqual(editor);
});

test('without their settings, the provider and password reset are not offered', async () => {
  expect((await server.guest.send('GET', '/auth/options')).body).toEqual({
    passwordReset: false,
    oidc: null,
  });
  expect((await server.guest.send('POST', '/auth/password-reset', { email: newEmail() })).status).toBe(404);
});
