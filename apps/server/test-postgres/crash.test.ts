import { test } from 'vitest';
import { saveContent } from '../src/content/store';
import { clientOf, signUp } from '../test/data/client';
import { coupon, favorite, times, use } from '../test/data/records';
import type { ServerProcess } from '../test/serverProcess';
import { DATABASES, newDeployment } from './instances';

const ROUNDS = 30;

/** Four devices write until the server has acknowledged so many writes, and it is killed amid the rest. */
async function writeUntilKilled(server: ServerProcess, token: string, writes: number): Promise<string[]> {
  const client = clientOf(server.url, token);
  const acknowledged: string[] = [];
  let killed: Promise<void> | undefined;
  const write = async (device: number) => {
    const [record, redemption] = [favorite(), use('coupon')];
    if (device % 2) await client.push({ favorites: [record] });
    else await client.redeem(redemption);
    acknowledged.push(device % 2 ? record.id : redemption.id);
    if (acknowledged.length >= writes) killed ??= server.stop('SIGKILL');
  };
  await Promise.all(
    times(4, async (device) => {
      try {
        while (!killed) await write(device);
      } catch (error) {
        if (!killed) throw error;
      }
    }),
  );
  await killed;
  return acknowledged;
}

test.concurrent.for(DATABASES)(
  `${ROUNDS} rounds of kill -9 during writes lose no acknowledged write on %s`,
  { timeout: 600_000 },
  async (kind, { expect, onTestFinished }) => {
    const deployment = await newDeployment(kind);
    onTestFinished(deployment.close);
    const db = await deployment.connect();
    await saveContent(db, { notices: [{ item: coupon('coupon', { oneTimeUse: false }) }] });
    await db.destroy();

    let server = await deployment.start();
    const { token } = await signUp(server.url);
    const acknowledged: string[] = [];
    for (let round = 1; round <= ROUNDS; round++) {
      acknowledged.push(...(await writeUntilKilled(server, token, round)));
      server = await deployment.start();
      const { favorites, redemptions } = await clientOf(server.url, token).pull();
      const held = new Set([...favorites, ...redemptions].map(({ id }) => id));
      expect(acknowledged.filter((id) => !held.has(id))).toEqual([]);
    }
  },
);
