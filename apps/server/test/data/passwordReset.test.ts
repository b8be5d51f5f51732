import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';
import { ATTEMPT_LIMITS } from '../../src/accounts/attempts';
import { createMailer } from '../../src/accounts/mailer';
import { newEmail, PASSWORD, signUp } from './client';
import { type DataServer, startDataServer } from './dataServer';
import { HOUR, times } from './records';

const NEW_PASSWORD = 'battery staple';
const inbox = new EventEmitter();
const recipients: string[] = [];
const smtp = new SMTPServer({
  authOptional: true,
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  onRcptTo({ address }: { address: string }, _session: unknown, done: (error?: Error) => void) {
    recipients.push(address);
    done(address.startsWith('refused') ? new Error(`No mailbox ${address}`) : undefined);
  },
  async onData(stream: Readable, _session: unknown, done: () => void) {
    inbox.emit('mail', await text(stream));
    done();
  },
});
let server: DataServer;
let SMTP_URL: string;

beforeAll(async () => {
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  SMTP_URL = `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`;
  server = await startDataServer({ SMTP_URL, MAIL_FROM: 'guide@example.org', RATE_LIMIT: '12000' });
});
afterEach(() => void vi.useRealTimers());
afterAll(async () => {
  await server.close();
  await new Promise((resolve) => smtp.close(resolve));
});

const ask = (email: string, language = 'en') =>
  server.guest.send('POST', '/auth/password-reset', { email, language });
const reset = async (email: string, code: string) =>
  (await server.guest.send('PUT', '/auth/password', { email, code, password: NEW_PASSWORD })).status;
const signIn = async (email: string, password: string) =>
  (await server.guest.send('POST', '/auth/session', { email, password })).status;

async function mailedCode(email: string, language?: string): Promise<string> {
  const [[mail]] = await Promise.all([once(inbox, 'mail'), ask(email, language)]);
  const body = mail.slice(mail.indexOf('\r\n\r\n'));
  const decoded = /Encoding: base64/.test(mail) ? Buffer.from(body, 'base64').toString() : body;
  return /^\d{8}/m.exec(decoded)![0];
}

test.each(['ja', 'en'])(
  'a code mailed in %s sets a new password once, and ends the old sessions',
  async (language) => {
    expect((await server.guest.send('GET', '/auth/options')).body).toMatchObject({ passwordReset: true });
    const { email, send } = await signUp(server.url);
    const code = await mailedCode(email, language);
    expect(recipients.at(-1)).toBe(email);
    expect((await Promise.all([reset(email, code), reset(email, code)])).toSorted()).toEqual([200, 400]);
    expect((await send('GET', '/auth/session')).status).toBe(401);
    expect([await signIn(email, PASSWORD), await signIn(email, NEW_PASSWORD)]).toEqual([401, 200]);
  },
);

test('an unknown address gets the same answer and no mail', async () => {
  const [stranger, { email }] = [newEmail(), await signUp(server.url)];
  const answer = await ask(stranger);
  const [, known] = await Promise.all([once(inbox, 'mail'), ask(email)]);
  expect(answer).toEqual(known);
  expect(recipients).not.toContain(stranger);
});

test('a code works only for its own account, and not for long', async () => {
  const [mine, theirs] = [await signUp(server.url), await signUp(server.url)];
  const code = await mailedCode(mine.email);
  await mailedCode(theirs.email);
  expect(await reset(theirs.email, code)).toBe(400);
  vi.setSystemTime(Date.now() + HOUR);
  expect(await reset(mine.email, code)).toBe(400);
});

test('guesses at a code and requests for mail are limited', async () => {
  const { email } = await signUp(server.url);
  const code = await mailedCode(email);
  await Promise.all(times(ATTEMPT_LIMITS.resetCode.max, (index) => reset(email, `wrong ${index}`)));
  expect(await reset(email, code)).toBe(429);
  const stranger = newEmail();
  await Promise.all(times(ATTEMPT_LIMITS.resetMail.max, () => ask(stranger)));
  expect((await ask(stranger)).status).toBe(429);
});

test('a mail that fails is told to the operator, without the address', async () => {
  const say = vi.fn();
  const mailer = createMailer({ env: { SMTP_URL, MAIL_FROM: 'guide@example.org' }, say })!;
  mailer.sendLater(async () => ({ to: 'refused@example.org', subject: 'Hello', text: 'Hello' }));
  await mailer.close();
  expect(say.mock.calls).toEqual([['A mail could not be sent (EENVELOPE). Check SMTP_URL and MAIL_FROM.']]);
});
