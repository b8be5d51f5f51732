import { randomUUID } from 'node:crypto';
import type { Notice } from '@city-guide/core/wire';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { saveContent } from '../../src/content/store';
import { REDEMPTIONS_A_MINUTE } from '../../src/coupons/routes';
import { clientOf, signUp } from './client';
import { type DataServer, startDataServer } from './dataServer';
import { coupon, DAY, fromNow, HOUR, times, use } from './records';

let server: DataServer;
beforeAll(async () => {
  server = await startDataServer();
});
afterAll(() => server.close());

async function publish(fields: Partial<Notice> = {}, draft = false): Promise<string> {
  const item = coupon(randomUUID(), fields);
  await saveContent(server.db, { notices: [{ item, draft }] });
  return item.id;
}
const redeem = (request: object) => server.guest.redeem(request);

test('fifty simultaneous uses by one device give one accepted, and each keeps its answer', async () => {
  const id = await publish();
  const uses = times(50, () => use(id, { deviceId: 'phone' }));
  const answers = await Promise.all(uses.map(redeem));
  expect(answers.toSorted()).toEqual(['accepted', ...times(49, () => 'duplicate')]);
  expect(await Promise.all(uses.map(redeem))).toEqual(answers);
  expect(await redeem(use(id))).toBe('accepted');
});

test('one request sent many times at once is one use', async () => {
  const once = use(await publish());
  expect(await Promise.all(times(10, () => redeem(once)))).toEqual(times(10, () => 'accepted'));
});

test('an account gets one use across its devices, and a device one across accounts', async () => {
  const [id, me, other] = [await publish(), await signUp(server.url), await signUp(server.url)];
  const answers = await Promise.all(times(5, (index) => me.redeem(use(id, { deviceId: `d${index}` }))));
  expect(answers.filter((answer) => answer === 'accepted')).toHaveLength(1);
  expect([
    await other.redeem(use(id, { deviceId: 'd0' })),
    await redeem(use(id, { deviceId: 'd4' })),
  ]).toEqual(['duplicate', 'duplicate']);
});

test('a reusable coupon is accepted each time', async () => {
  const id = await publish({ oneTimeUse: false });
  expect(await Promise.all(times(2, () => redeem(use(id, { deviceId: 'phone' }))))).toEqual([
    'accepted',
    'accepted',
  ]);
});

test('the window is judged by when the coupon was used, to the millisecond, however late that is delivered', async () => {
  const id = await publish({
    publishAt: '2025-01-01T00:00:00+09:00',
    couponValidFrom: '2025-02-01T00:00:00+09:00',
    couponValidTo: '2025-02-02T00:00:00+09:00',
  });
  const at = (redeemedAt: string) => redeem(use(id, { redeemedAt }));
  expect(await at('2025-01-31T14:59:59.999Z')).toBe('invalid');
  expect(await at('2025-01-31T07:00:00-08:00')).toBe('accepted');
  expect(await at('2025-02-01T15:00:00Z')).toBe('accepted');
  expect(await at('2025-02-01T15:00:00.001Z')).toBe('invalid');
});

test('unknown notices, news, drafts, scheduled coupons and uses in the future are invalid, and spend nothing', async () => {
  const unusable = [
    'unknown',
    await publish({ type: 'news' }),
    await publish({}, true),
    await publish({ publishAt: fromNow(HOUR) }),
  ];
  for (const id of unusable) expect(await redeem(use(id))).toBe('invalid');
  const id = await publish();
  expect(await redeem(use(id, { deviceId: 'phone', redeemedAt: fromNow(DAY / 2) }))).toBe('invalid');
  expect(await redeem(use(id, { deviceId: 'phone' }))).toBe('accepted');
});

test('a use from a phone that had not heard of a withdrawal counts', async () => {
  const id = await publish();
  await saveContent(server.db, { notices: [{ item: coupon(id), draft: true }] });
  expect(await redeem(use(id))).toBe('accepted');
});

test("a guest's use, sent again with a token, belongs to that account and to no later one", async () => {
  const [id, me, other] = [await publish(), await signUp(server.url), await signUp(server.url)];
  const asGuest = use(id);
  await redeem(asGuest);
  const { cursor } = await me.pull();
  expect(await other.redeem({ ...asGuest, deviceId: 'another phone' })).toBe('invalid');
  expect([await me.redeem(asGuest), await other.redeem(asGuest)]).toEqual(['accepted', 'accepted']);
  expect((await me.pull(cursor)).redemptions).toEqual([{ ...asGuest, status: 'accepted' }]);
  expect((await other.pull()).redemptions).toEqual([]);
  expect(await me.redeem(use(id))).toBe('duplicate');
});

test('a malformed request gets 400, and an ended session 401', async () => {
  expect((await server.guest.send('POST', '/redemptions', use('n', { redeemedAt: 'today' }))).status).toBe(
    400,
  );
  expect((await clientOf(server.url, 'ended').send('POST', '/redemptions', use('n'))).status).toBe(401);
});

test('the endpoint is rate-limited', async () => {
  const limited = await startDataServer({ RATE_LIMIT: '12000' });
  const post = () => limited.api.inject({ method: 'POST', url: '/redemptions', payload: {} });
  for (let sent = 0; sent < REDEMPTIONS_A_MINUTE; sent++) expect((await post()).statusCode).toBe(400);
  expect((await post()).statusCode).toBe(429);
  await limited.close();
});
