import { randomUUID } from 'node:crypto';
import type { ImportReport } from '@city-guide/core/admin';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { accountRoutes } from '../../src/accounts/routes';
import { addEditor, removeEditor } from '../../src/admin/editors';
import { adminRoutes } from '../../src/admin/routes';
import { issueSetupToken } from '../../src/admin/setup';
import { contentRoutes } from '../../src/content/routes';
import { couponRoutes } from '../../src/coupons/routes';
import { MAX_FILE_BYTES } from '../../src/import/limits';
import { clientOf, EMPTY_CITY, signUp } from '../data/client';
import { coupon, spot } from '../data/records';
import { lines } from '../import/files';
import { startTestServer, type TestServer } from '../testServer';
import { EDITOR, type EditorClient, signInEditor } from './editorClient';

let server: TestServer;
let url: string;
let editor: EditorClient;
const setUp = (token: string, credentials = EDITOR) =>
  clientOf(url).send('POST', '/admin/api/setup', { token, ...credentials });
const setUpAnswers: number[] = [];

beforeAll(async () => {
  server = await startTestServer([adminRoutes, accountRoutes, contentRoutes, couponRoutes], {
    cityDir: EMPTY_CITY,
  });
  url = await server.api.listen({ port: 0, host: '127.0.0.1' });
  const [first, second] = [
    await issueSetupToken(server.services.db),
    await issueSetupToken(server.services.db),
  ];
  for (const token of ['made up', first, first, second]) setUpAnswers.push((await setUp(token)).status);
  editor = await signInEditor(url);
});
afterAll(() => server.close());

const feed = () => clientOf(url).content();
const create = async (kind: string, record: object) => (await editor.send('POST', kind, record)).body;
const list = async (path: string) =>
  (await editor.send<{ data: Record<string, unknown>[]; total: number }>('GET', path)).body;

describe('who may edit', () => {
  it('a set-up link works once, and ends the others', () => {
    expect(setUpAnswers).toEqual([410, 204, 410, 410]);
  });

  it('guests get 401 and ordinary accounts 403', async () => {
    const user = await signUp(url);
    for (const call of [
      'GET spots',
      'GET spots.csv',
      'POST notices',
      'PUT spots/a',
      'DELETE spots/a',
      'POST spots/publish',
      'PUT parkingProgram/parking',
      'GET redemptions',
      'POST photos',
      'POST imports',
    ]) {
      const [method = '', path] = call.split(' ');
      const statuses = [clientOf(url), user].map(
        async ({ send }) => (await send(method, `/admin/api/${path}`)).status,
      );
      expect(await Promise.all(statuses), call).toEqual([401, 403]);
    }
  });

  it('whoever signed up with an address before it became an editor is shut out', async () => {
    const squatter = await signUp(url);
    const credentials = { email: squatter.email, password: 'another password' };
    await addEditor(server.services.db, credentials);
    expect((await squatter.send('GET', '/admin/api/spots')).status).toBe(401);
    const owner = await signInEditor(url, credentials);
    expect((await owner.send('GET', 'spots')).status).toBe(200);
    await removeEditor(server.services.db, squatter.email);
    expect((await owner.send('GET', 'spots')).status).toBe(403);
  });
});

describe('editing', () => {
  it.each([
    ['spots', spot('new')],
    ['notices', coupon('new')],
    ['transportGuides', { mode: 'brt', title: 'BRT', howTo: '', stops: [] }],
    [
      'trialPrograms',
      { title: '川辺', body: '', zoneSpotIds: [], startDate: '2030-04-01', endDate: '2030-05-01' },
    ],
  ] as const)('%s reach the app only while published', async (kind, record) => {
    const { id } = await create(kind, { ...record, published: false });
    const isInFeed = async () => (await feed())[kind].some((item) => item.id === id);
    expect(await isInFeed()).toBe(false);
    for (const published of [true, false]) {
      await editor.send('POST', `${kind}/publish`, { ids: [id], published });
      expect(await isInFeed()).toBe(published);
    }
  });

  it("refuses to save or delete over someone else's newer edit", async () => {
    const opened = await create('spots', spot('new'));
    const path = `spots/${opened.id}`;
    const theirs = await editor.send('PUT', path, { ...opened, name: 'theirs' });
    expect((await editor.send('PUT', path, { ...opened, name: 'mine' })).status).toBe(409);
    expect((await editor.send('DELETE', `${path}?revision=${opened.revision}`)).status).toBe(409);
    expect((await editor.send('GET', path)).body).toMatchObject({ name: 'theirs' });
    expect((await editor.send('DELETE', `${path}?revision=${theirs.body.revision}`)).status).toBe(204);
    expect((await editor.send('PUT', path, theirs.body)).status).toBe(409);
  });

  it('keeps one parking programme', async () => {
    const rule = {
      ...(await editor.send('GET', 'parkingProgram/parking')).body,
      freeMinutes: 45,
      rule: '買い物で',
    };
    expect((await editor.send('PUT', 'parkingProgram/parking', rule)).status).toBe(200);
    expect((await editor.send('PUT', 'parkingProgram/parking', rule)).status).toBe(409);
    expect((await feed()).parkingProgram).toEqual({ freeMinutes: 45, rule: '買い物で' });
  });

  it.each([
    ['spots', spot('a', { lat: 35.6 }), 422],
    ['spots', spot('a', { name: ' ' }), 400],
    ['spots', spot('a', { photos: ['javascript:1'] }), 400],
    ['notices', coupon('a', { couponCode: undefined }), 400],
    ['notices', coupon('a', { expireAt: '2000-01-01T00:00:00Z' }), 400],
  ])('refuses bad %s (%#)', async (kind, record, status) => {
    expect((await editor.send('POST', kind, { ...record, published: true })).status).toBe(status);
  });

  it('searches in any kana or width, filters, pages and exports', async () => {
    const made = [];
    for (const name of ['ラーメン一', 'らーめん三', 'ﾗｰﾒﾝ二'])
      made.push(await create('spots', spot('new', { name, category: 'townwalk' })));
    const search = `q=${encodeURIComponent('らーメン')}&category=townwalk&sort=name&order=ASC`;
    expect(await list(`spots?${search}&perPage=2&page=2`)).toMatchObject({
      total: 3,
      data: [{ name: 'ﾗｰﾒﾝ二' }],
    });
    await editor.send('DELETE', `spots/${made[0]!.id}?revision=${made[0]!.revision}`);
    await editor.send('POST', 'spots/publish', { ids: [made[1]!.id], published: false });
    expect(await list(`spots?${search}&published=true`)).toMatchObject({ total: 1 });
    expect((await (await editor.call(`spots.csv?${search}`)).text()).trim().split('\r\n')).toHaveLength(3);
  });

  it('keeps a list in order as its items are renamed, added and deleted', async () => {
    const names = async () =>
      (await list('spots?category=parking&sort=name&order=ASC')).data.map(({ name }) => name);
    const add = (name: string) => create('spots', spot('new', { name, category: 'parking' }));
    const [a, b] = [await add('a'), await add('b'), await add('d')];
    expect(await names()).toEqual(['a', 'b', 'd']);
    await editor.send('PUT', `spots/${a.id}`, { ...a, name: 'e' });
    await editor.send('DELETE', `spots/${b.id}?revision=${b.revision}`);
    await add('c');
    expect(await names()).toEqual(['c', 'd', 'e']);
  });

  it("shows a coupon's uses and duplicates", async () => {
    const { id } = await create('notices', { ...coupon('new'), published: true });
    for (const deviceId of ['phone-one', 'phone-one', 'phone-two'])
      await clientOf(url).redeem({
        id: randomUUID(),
        noticeId: id,
        deviceId,
        redeemedAt: new Date().toISOString(),
      });
    expect((await editor.send('GET', `notices/${id}`)).body).toMatchObject({
      redemptions: { accepted: 2, duplicate: 1 },
    });
    const uses = await list(`redemptions?noticeId=${id}`);
    expect(uses.total).toBe(3);
    expect(JSON.stringify(uses)).not.toContain('phone-one');
  });
});

describe('importing', () => {
  const PATH = 'imports?category=shelter&language=ja';
  const shelters = async () => (await feed()).spots.filter(({ category }) => category === 'shelter');
  const preview = async (file: string) => (await (await editor.upload(PATH, file)).json()) as ImportReport;

  it('previews, then applies only what was previewed', async () => {
    const file = lines('名称,緯度,経度', '北小,33.51,138', '南小,33.49,138', '遠い所,35,139');
    const report = await preview(file);
    expect(report).toMatchObject({
      added: [{ row: 2 }, { row: 3 }],
      skipped: [{ row: 4, reason: expect.stringContaining('範囲外') }],
    });
    expect(await shelters()).toEqual([]);
    expect((await editor.upload(`${PATH}&digest=${report.digest}`, file)).status).toBe(200);
    expect(await shelters()).toHaveLength(2);
    expect((await editor.upload(`${PATH}&digest=${report.digest}`, file)).status).toBe(409);
  });

  it('refuses a bad or huge file in words', async () => {
    expect(await (await editor.upload(PATH, 'a,b\n1,2')).json()).toMatchObject({
      error: { message: expect.stringContaining('見つかった列：a, b') },
    });
    expect((await editor.upload(PATH, new Uint8Array(MAX_FILE_BYTES + 1))).status).toBe(413);
  });
});
