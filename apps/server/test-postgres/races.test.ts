import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { saveContent } from '../src/content/store';
import type { Database } from '../src/db/database';
import { savePhoto } from '../src/photos/store';
import { type Client, clientOf, newEmail, PASSWORD, signUp } from '../test/data/client';
import { coupon, favorite, fromNow, group, HOUR, spot, times, use } from '../test/data/records';
import { DATABASES, type Deployment, newDeployment } from './instances';

/** Follows a cursor while the writing goes on, and once more after it. Gives every id that was seen. */
async function follow(
  writing: Promise<unknown>,
  read: (cursor: string, turn: number) => Promise<{ cursor: string; ids: string[] }>,
): Promise<Set<string>> {
  let done = false;
  const finished = writing.finally(() => (done = true));
  const seen = new Set<string>();
  for (let turn = 0, cursor = '', last = false; !last; turn++) {
    last = done;
    const delta = await read(cursor, turn);
    cursor = delta.cursor;
    for (const id of delta.ids) seen.add(id);
  }
  await finished;
  return seen;
}

describe.each(DATABASES)('two instances, started together on a new %s database', (kind) => {
  let deployment: Deployment;
  let db: Database;
  let urls: string[];
  const via = (turn: number, token?: string): Client => clientOf(urls[turn % 2]!, token);

  beforeAll(async () => {
    deployment = await newDeployment(kind);
    urls = (await Promise.all([deployment.start(), deployment.start()])).map((server) => server.url);
    db = await deployment.connect();
  });
  afterAll(async () => {
    await db?.destroy();
    await deployment.close();
  });

  test('migrate it once, and serve one feed', async () => {
    expect(await via(1).content((await via(0).content()).cursor)).toMatchObject({ reset: false });
  });

  test('serve the same photo', async () => {
    const path = await savePhoto(
      db,
      Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="4" height="3"/>'),
    );
    const [first, second] = await Promise.all(
      urls.map(async (url) => Buffer.from(await (await fetch(url + path)).arrayBuffer())),
    );
    expect(first!.toString('latin1', 8, 12)).toBe('WEBP');
    expect(second).toEqual(first);
  });

  test('miss none of 1,000 rows from eight writers', async () => {
    const writers = await Promise.all(times(8, () => deployment.connect()));
    const writing = writers.map(async (writer, w) => {
      for (let row = 0; row < 125; row++)
        await saveContent(writer, { spots: [{ item: spot(`${w}-${row}`) }] });
      await writer.destroy();
    });
    const seen = await follow(Promise.all(writing), async (since, turn) => {
      const { cursor, reset, spots } = await via(turn).content(since);
      expect(reset).toBe(turn === 0);
      return { cursor, ids: spots.map(({ id }) => id) };
    });
    expect(seen.size).toBe(1000);
  });

  test("miss none of a user's records from eight devices", async () => {
    const { token } = await signUp(urls[0]!);
    const writing = times(8, async (device) => {
      for (let row = 0; row < 25; row++) await via(device, token).push({ favorites: [favorite()] });
    });
    const seen = await follow(Promise.all(writing), async (since, turn) => {
      const { cursor, favorites } = await via(turn, token).pull(since);
      return { cursor, ids: favorites.map(({ id }) => id) };
    });
    expect(seen.size).toBe(200);
  });

  test('keep the latest of simultaneous edits', async () => {
    const { token } = await signUp(urls[0]!);
    const { id } = group();
    const edits = times(40, (age) => group({ id, name: `edit ${age}`, updatedAt: fromNow(-age * HOUR) }));
    await Promise.all(edits.map((edit, turn) => via(turn, token).push({ groups: [edit] })));
    expect((await via(0, token).pull()).groups).toEqual([edits[0]]);
  });

  test('accept exactly one of fifty uses of a one-time coupon, by a device or by an account', async () => {
    await saveContent(db, { notices: [{ item: coupon('once') }] });
    const { token } = await signUp(urls[0]!);
    for (const [owner, fields] of [
      [undefined, { deviceId: 'phone' }],
      [token, {}],
    ] as const) {
      const uses = times(50, () => use('once', fields));
      const send = (shift: number) =>
        Promise.all(uses.map((each, turn) => via(turn + shift, owner).redeem(each)));
      const [answers, repeated] = await Promise.all([send(0), send(1)]);
      expect(answers.toSorted()).toEqual(['accepted', ...times(49, () => 'duplicate')]);
      expect(repeated).toEqual(answers);
    }
  });

  test('give an address to one of simultaneous sign-ups', async () => {
    const body = { email: newEmail(), password: PASSWORD };
    const answers = await Promise.all(times(4, (turn) => via(turn).send('POST', '/auth/accounts', body)));
    expect(answers.map(({ status }) => status).toSorted()).toEqual([201, 409, 409, 409]);
  });

  test('both reset their clients after the backup and restore commands', async () => {
    const file = join(deployment.dataDir, 'backup.db');
    const { token } = await signUp(urls[0]!);
    await deployment.command('backup', file);
    await via(0, token).push({ groups: [group()] });
    const [content, library] = [await via(0).content(), await via(1, token).pull()];
    expect((await deployment.command('restore', file)).stdout).toContain('Restored');
    for (const turn of [0, 1]) {
      expect(await via(turn).content(content.cursor)).toMatchObject({ reset: true, spots: content.spots });
      expect(await via(turn, token).pull(library.cursor)).toMatchObject({ reset: true, groups: [] });
    }
  });
});
