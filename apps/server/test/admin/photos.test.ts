import type { Spot } from '@city-guide/core/wire';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { accountRoutes } from '../../src/accounts/routes';
import { addEditor } from '../../src/admin/editors';
import { adminRoutes } from '../../src/admin/routes';
import { applyImport, previewImport } from '../../src/import/importFile';
import { deleteUnusedPhotos, UNSAVED_UPLOAD_MS } from '../../src/photos/lifetime';
import { photoRoutes } from '../../src/photos/routes';
import { EMPTY_CITY } from '../data/client';
import { coupon, spot } from '../data/records';
import { lines } from '../import/files';
import { startTestServer, type TestServer } from '../testServer';
import { EDITOR, type EditorClient, signInEditor } from './editorClient';

type Saved = Spot & { revision: number };

let server: TestServer;
let url: string;
let editor: EditorClient;

beforeAll(async () => {
  server = await startTestServer([adminRoutes, accountRoutes, photoRoutes], { cityDir: EMPTY_CITY });
  url = await server.api.listen({ port: 0, host: '127.0.0.1' });
  await addEditor(server.services.db, EDITOR);
  editor = await signInEditor(url);
});
afterAll(() => server.close());

const picture = (width: number, height = 1) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });
const upload = async (bytes: Buffer) =>
  ((await (await editor.upload('photos', bytes)).json()) as { path: string }).path;
let pictures = 0;
const uploadNew = async () => upload(await picture(++pictures).png().toBuffer());
const isServed = async (path: string) => (await fetch(url + path)).ok;
const create = async (photos: string[], published = true) =>
  (await editor.send<Saved>('POST', 'spots', spot('new', { photos, published }))).body;
const setPhotos = (saved: Saved, photos: string[]) =>
  editor.send<Saved>('PUT', `spots/${saved.id}`, { ...saved, photos });
const sweepLater = () => deleteUnusedPhotos(server.services.db, Date.now() + UNSAVED_UPLOAD_MS);

it('a photo is turned upright, made smaller and stripped of metadata', async () => {
  const photo = await picture(3200, 1600)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '33/1 30/1 0/1' } })
    .jpeg()
    .toBuffer();
  const served = await sharp(await (await fetch(url + (await upload(photo)))).arrayBuffer()).metadata();
  expect(served).toMatchObject({ format: 'webp', width: 800, height: 1600 });
  expect(served.exif).toBeUndefined();
});

it('a photo must be a picture', async () => {
  expect((await editor.upload('photos', 'not a picture')).status).toBe(422);
  expect((await fetch(`${url}/photos/none.webp`)).status).toBe(404);
});

it('a photo goes at once with the last item that uses it, be that a draft or a text', async () => {
  const photo = await uploadNew();
  const [shop, draft] = [await create([photo]), await create([photo], false)];
  const text = { ...coupon('new'), body: `![](${photo})`, published: true };
  const notice = (await editor.send('POST', 'notices', text)).body;
  await setPhotos(shop, []);
  await editor.send('PUT', `notices/${notice.id}`, { ...notice, body: `![](${url}${photo})` });
  await editor.send('DELETE', `spots/${draft.id}?revision=${draft.revision}`);
  await sweepLater();
  expect(await isServed(photo)).toBe(true);

  const wrong = await uploadNew();
  await setPhotos(await create([wrong]), []);
  expect(await isServed(wrong)).toBe(false);
});

it("a deleted spot's photos go with it", async () => {
  const { id, revision, photos } = await create([await uploadNew()]);
  await editor.send('DELETE', `spots/${id}?revision=${revision}`);
  expect(await isServed(photos[0]!)).toBe(false);
});

it('an upload waits for its form while others save, but not for ever', async () => {
  const waiting = await uploadNew();
  await setPhotos(await create([await uploadNew()]), []);
  expect(await isServed(waiting)).toBe(true);
  await sweepLater();
  expect(await isServed(waiting)).toBe(false);
  expect(await editor.send('POST', 'spots', spot('new', { photos: [waiting] }))).toMatchObject({
    status: 422,
    body: { error: { code: 'photo_gone', message: expect.stringContaining(waiting) } },
  });
});

it('no saved spot names a deleted photo, whichever of two editors is first', async () => {
  for (let round = 0; round < 10; round++) {
    const photo = await uploadNew();
    const [holder, taker] = [await create([photo]), await create([])];
    const saves = [() => setPhotos(holder, []), () => setPhotos(taker, [photo])];
    await Promise.all((round % 2 ? saves : saves.toReversed()).map((save) => save()));
    const { photos } = (await editor.send<Saved>('GET', `spots/${taker.id}`)).body;
    expect(photos.includes(photo)).toBe(await isServed(photo));
  }
});

it('an edited export deletes the photos that it drops, and leaves out those that are gone', async () => {
  const { id, photos } = await create([await uploadNew()]);
  const load = async (cell: string) => {
    const file = lines('spot_id,published,名称,緯度,経度,画像', `${id},1,店,33.5,138,${cell}`);
    const options = { category: 'shop', fileName: 'spots.csv' } as const;
    const plan = await previewImport(server.services.db, Buffer.from(file), options);
    await applyImport(server.services.db, plan);
    return plan.file.warnings;
  };
  await load('');
  expect(await isServed(photos[0]!)).toBe(false);
  expect(await load(photos[0]!)).toHaveLength(1);
  expect((await editor.send<Saved>('GET', `spots/${id}`)).body.photos).toEqual([]);
});
