import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import {
  addFavorites,
  favoriteId,
  GROUP_COLORS,
  type Library,
  liveFavorites,
  liveRecords,
  remove,
  saveGroup,
  saveMySpot,
  saveRoute,
} from '@city-guide/core/library';
import { countUnsent } from '@city-guide/core/sync';
import { LIBRARY_KINDS } from '@city-guide/core/wire';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { fullLibrary, mySpotNumbered, uuid } from '../../../../packages/core/src/library/testLibrary';
import { backUp } from '../../src/backup/backUp';
import { restore } from '../../src/backup/restore';
import { type Client, signUp } from './client';
import { type DataServer, startDataServer } from './dataServer';
import { Device, FAULTS, type Version } from './syncDevice';

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;

let server: DataServer;
beforeAll(async () => void (server = await startDataServer()));
afterAll(() => server.close());

async function threeDevices() {
  const account = await signUp(server.url);
  return { account, devices: [new Device(account), new Device(account), new Device(account)] as const };
}

const everyFavorite = (library: Library) => liveFavorites(library).map(({ id }) => id);

/** Each changes one of a few records, so that devices collide. */
const EDITS = {
  heart: (n) => (library, now) => addFavorites(library, [{ kind: 'spot', refId: `s${n}` }], now),
  unheart: (n) => (library, now) =>
    remove(library, { favorites: [favoriteId('spot', `s${n}`)] }, now).library,
  mySpot: (n, name) => (library, now) => saveMySpot(library, { ...mySpotNumbered(n), name }, now),
  group: (n, name) => (library, now) =>
    saveGroup(
      library,
      { id: uuid(n), name, color: GROUP_COLORS.blue, favoriteIds: everyFavorite(library) },
      now,
    ),
  route: (n, name) => (library, now) =>
    saveRoute(library, { id: uuid(n), name, mode: 'walk', stopIds: everyFavorite(library) }, now),
  deleteMySpot: (n) => (library, now) => remove(library, { mySpots: [uuid(n)] }, now).library,
  deleteGroup: (n) => (library, now) => remove(library, { groups: [uuid(n)] }, now).library,
  deleteRoute: (n) => (library, now) => remove(library, { routes: [uuid(n)] }, now).library,
} satisfies Record<string, (n: number, name: string) => (library: Library, now: number) => Library>;

const anEdit = fc.record({
  what: fc.constantFrom(...(Object.keys(EDITS) as (keyof typeof EDITS)[])),
  n: fc.nat(1),
  name: fc.nat(9999).map(String),
});
const aFault = fc.constantFrom('none', 'none', ...FAULTS);
const aStep = fc.record({
  device: fc.constantFrom(0, 1, 2),
  skewMs: fc.option(fc.constantFrom(-DAY, -5 * MINUTE, 5 * MINUTE, 60 * MINUTE, 400 * DAY), { freq: 2 }),
  edits: fc.array(anEdit, { maxLength: 4 }),
  sync: fc.option(fc.record({ push: aFault, pull: aFault, meanwhile: fc.option(anEdit, { freq: 2 }) })),
  /** An old request reaches the server again, this late. */
  replay: fc.option(fc.nat(), { freq: 2 }),
});
type Step = typeof aStep extends fc.Arbitrary<infer Value> ? Value : never;
const someSteps = fc.array(aStep, { minLength: 4, maxLength: 9 });

async function play(account: Client, devices: readonly Device[], steps: Step[]): Promise<void> {
  for (const { skewMs, edits, sync, replay, ...step } of steps) {
    const device = devices[step.device]!;
    const apply = ({ what, n, name }: Step['edits'][number]) => device.edit(EDITS[what](n, name));
    device.skewMs = skewMs ?? device.skewMs;
    edits.forEach(apply);
    const during = sync?.meanwhile ? [sync.meanwhile] : [];
    if (sync) await device.sync({ ...sync, meanwhile: () => during.splice(0).forEach(apply) });
    const old = replay !== null && device.requests[replay % device.requests.length];
    if (old) await account.push(old);
  }
}

/** With the network well again, one round each to send and one to hear must be enough. */
async function expectToConverge(account: Client, devices: readonly Device[]): Promise<Library> {
  for (const device of [...devices, ...devices]) await device.sync();
  const held = await account.pull();
  for (const { library } of devices) {
    expect(countUnsent(library)).toBe(0);
    for (const kind of LIBRARY_KINDS)
      expect(library[kind]).toEqual(Object.fromEntries(held[kind].map((entry) => [entry.id, entry])));
  }
  return devices[0]!.library;
}

const timeOf = ({ updatedAt }: Version['entry']) => Date.parse(updatedAt);

function expectKeptOrOvertaken(library: Library, { kind, entry }: Version): void {
  const last = library[kind][entry.id]!;
  expect(timeOf(last)).toBeGreaterThanOrEqual(timeOf(entry));
  if (entry.deleted && timeOf(last) === timeOf(entry)) expect(last.deleted).toBe(true);
}

test('fault 8: three devices converge through lost and repeated requests, wrong clocks and a restore', async () => {
  const seen = new Set<string>();
  const property = fc.asyncProperty(someSteps, someSteps, someSteps, async (early, lost, late) => {
    const { account, devices } = await threeDevices();
    const outcomes = () => devices.flatMap((device) => device.outcomes);
    const backup = join(server.database.dataDir, `${randomUUID()}.db`);
    await play(account, devices, early);
    await backUp(server.database, backup);
    await play(account, devices, lost);
    await restore(server.database, backup);
    await play(account, devices, late);

    const library = await expectToConverge(account, devices);
    for (const outcome of outcomes()) {
      seen.add(outcome.reason ?? outcome.status);
      if (outcome.status === 'accepted') expectKeptOrOvertaken(library, outcome);
    }
  });
  await fc.assert(property, { seed: 20300515, numRuns: 12, endOnFailure: true });
  expect(seen).toEqual(new Set(['accepted', 'superseded', 'future_stamp']));
}, 120_000);

test('fault 9: what was deleted stays deleted when a stale device comes back, even after a restore', async () => {
  const { account, devices } = await threeDevices();
  const [phone, stale] = devices;
  const backup = join(server.database.dataDir, 'stale.db');
  phone.skewMs = -DAY;
  phone.edit(EDITS.heart(1));
  phone.edit(EDITS.group(1, 'Day 1'));
  await expectToConverge(account, devices);
  await backUp(server.database, backup);
  stale.skewMs = -MINUTE;
  stale.edit(EDITS.group(1, 'Renamed before the deletion'));
  phone.edit(EDITS.unheart(1));
  phone.edit(EDITS.deleteGroup(1));
  await phone.sync();

  for (const restored of [false, true]) {
    if (restored) await restore(server.database, backup);
    await stale.sync();
    const library = await expectToConverge(account, devices);
    expect([...liveFavorites(library), ...liveRecords(library, 'groups')]).toEqual([]);
  }
});

test('an edit made while its earlier version is on the way is not cleared with it', async () => {
  const { account, devices } = await threeDevices();
  const [phone] = devices;
  await phone.sync();
  phone.edit(EDITS.group(1, 'First'));
  await phone.sync({ pull: 'request lost', meanwhile: () => phone.edit(EDITS.group(1, 'Second')) });
  expect(liveRecords(await expectToConverge(account, devices), 'groups')).toMatchObject([{ name: 'Second' }]);
});

test('an edit from a clock a year ahead still replaces a version that is a little ahead', async () => {
  const { account, devices } = await threeDevices();
  const [phone] = devices;
  for (const [skewMs, name] of [
    [5 * MINUTE, 'First'],
    [400 * DAY, 'Second'],
  ] as const) {
    phone.skewMs = skewMs;
    phone.edit(EDITS.group(1, name));
    await phone.sync();
  }
  const [group] = liveRecords(await expectToConverge(account, devices), 'groups');
  expect(group!.name).toBe('Second');
  expect(timeOf(group!)).toBeLessThan(Date.now() + 10 * MINUTE);
});

test.each(['none', 'answer lost'] as const)(
  'an edit from a clock a year ahead replaces a version that a restore has lost (fault: %s)',
  async (push) => {
    const { account, devices } = await threeDevices();
    const [phone, tablet] = devices;
    const backup = join(server.database.dataDir, `${randomUUID()}.db`);
    await expectToConverge(account, devices);
    await backUp(server.database, backup);
    phone.skewMs = 5 * MINUTE;
    phone.edit(EDITS.group(1, 'First'));
    await phone.sync({ push });
    await tablet.sync();
    phone.skewMs = 400 * DAY;
    for (const name of ['Second', 'Third']) phone.edit(EDITS.group(1, name));
    await restore(server.database, backup);
    expect(liveRecords(await expectToConverge(account, devices), 'groups')).toMatchObject([
      { name: 'Third' },
    ]);
  },
);

test('a full library goes up in one request, and is not sent back by those who receive it', async () => {
  const { account, devices } = await threeDevices();
  const full = fullLibrary(100);
  const madeAt = new Date(Date.now() - DAY).toISOString();
  devices[0].library = JSON.parse(JSON.stringify(full).replaceAll(/2030-05-15T[\d:.]+Z/g, madeAt)) as Library;
  expect(liveFavorites(await expectToConverge(account, devices))).toHaveLength(200);
  expect(devices.map(({ requests }) => requests.length)).toEqual([1, 0, 0]);
});
