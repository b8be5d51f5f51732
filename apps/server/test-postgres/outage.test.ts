import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { sql } from 'kysely';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { isDatabaseAway } from '../src/db/away';
import { readMeta, writeMeta } from '../src/db/meta';
import { clientOf, signUp } from '../test/data/client';
import { group, use } from '../test/data/records';
import { type Deployment, newDeployment } from './instances';

/** Stands between the server and the test's PostgreSQL, so that the test can take the database away. */
async function startRelay(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = new Set<Socket>();
  let stalled = false;
  const relay = createServer((near) => {
    const far = connect(target);
    for (const socket of [near, far]) sockets.add(socket.on('error', () => socket.destroy()));
    near.pipe(far).pipe(near);
    if (stalled) near.pause();
  });
  const open = (port: number) => once(relay.listen(port, '127.0.0.1'), 'listening');
  await open(0);
  const { port } = relay.address() as AddressInfo;
  url.host = `127.0.0.1:${port}`;
  return {
    url: url.href,
    reopen: () => open(port),
    /** As a network that carries nothing for a while, and then delivers it all. */
    stall(isStalled: boolean) {
      stalled = isStalled;
      for (const socket of sockets) socket[stalled ? 'pause' : 'resume']();
    },
    async cut() {
      const closed = new Promise((resolve) => relay.close(resolve));
      for (const socket of sockets) socket.destroy();
      await closed;
    },
  };
}

let deployment: Deployment;
let relay: Awaited<ReturnType<typeof startRelay>>;
let me: Awaited<ReturnType<typeof signUp>>;
beforeAll(async () => {
  deployment = await newDeployment('PostgreSQL');
  relay = await startRelay(deployment.url);
  me = await signUp((await deployment.start({ DATABASE_URL: relay.url })).url);
});
afterAll(async () => {
  await relay.cut();
  await deployment.close();
});

async function statuses(): Promise<number[]> {
  const answers = await Promise.all([
    me.send('GET', '/content'),
    me.send('GET', '/sync'),
    me.send('PUT', '/sync', { groups: [group()] }),
    me.send('POST', '/redemptions', use('any')),
    me.send('POST', '/auth/session', { email: me.email, password: 'wrong' }),
  ]);
  return answers.map(({ status }) => status);
}

test('while the database is away the API answers 503, and it recovers by itself', async () => {
  expect(await statuses()).toEqual([200, 200, 200, 200, 401]);
  await relay.cut();
  expect(await statuses()).toEqual([503, 503, 503, 503, 503]);
  await expect(deployment.start({ DATABASE_URL: relay.url })).rejects.toThrow(/Check DATABASE_URL/);
  await relay.reopen();
  expect(await statuses()).toEqual([200, 200, 200, 200, 401]);
});

test('a write whose connection PostgreSQL ends gets 503, and works when sent again', async () => {
  const db = await deployment.connect();
  const records = { groups: [group()] };
  await db.transaction().execute(async (trx) => {
    await trx.selectFrom('users').select('id').forUpdate().execute();
    const blocked = me.send('PUT', '/sync', records);
    const endBlocked = sql`select pg_terminate_backend(pid) from pg_locks
      where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))`;
    await expect.poll(async () => (await endBlocked.execute(trx)).rows.length, { timeout: 20_000 }).toBe(1);
    expect((await blocked).status).toBe(503);
  });
  await db.destroy();
  expect(await me.push(records)).toMatchObject([{ status: 'accepted' }]);
});

test('a write that follows a stall of the network is really committed', async () => {
  const [db, witness] = [
    await deployment.connect(`${relay.url}&query_timeout=2000`),
    await deployment.connect(),
  ];
  onTestFinished(async () => void (await Promise.all([db.destroy(), witness.destroy()])));
  relay.stall(true);
  // Its "begin" arrives after it has been given up.
  await expect(db.transaction().execute(async () => {})).rejects.toSatisfy(isDatabaseAway);
  relay.stall(false);
  await writeMeta(db, 'after', 'kept');
  expect(await readMeta(witness, 'after')).toBe('kept');

  const cutShort = db.transaction().execute(async (trx) => {
    await writeMeta(trx, 'after', 'half done');
    relay.stall(true);
    await readMeta(trx, 'after');
  });
  await expect(cutShort).rejects.toSatisfy(isDatabaseAway);
  relay.stall(false);
  expect(await readMeta(db, 'after')).toBe('kept');
});

test('SIGTERM ends a server whose database has stopped answering', async () => {
  const server = await deployment.start({ DATABASE_URL: `${relay.url}&query_timeout=600000` });
  await clientOf(server.url).content();
  relay.stall(true);
  expect((await fetch(`${server.url}/health`)).status).toBe(503);
  await server.stop();
  relay.stall(false);
});
