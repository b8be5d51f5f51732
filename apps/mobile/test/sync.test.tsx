import {
  addFavorites,
  EMPTY_LIBRARY,
  type Library,
  libraryOf,
  liveRecords,
  remove,
  saveGroup,
  spotAsFavorite,
} from '@city-guide/core/library';
import type { Batch } from '@city-guide/core/sync';
import type { SyncAnswer } from '@city-guide/core/wire';
import { act, renderHook, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { changeLibrary, libraryDocument } from '@/stores/libraryStore';
import { beginSession, endSession, useSession } from '@/stores/sessionStore';
import { forgetOwner, syncNow, useSyncStatus } from '@/stores/syncStore';
import { fullLibrary, mySpotNumbered, uuid } from '../../../packages/core/src/library/testLibrary';
import { comeBack, launchApp, restartApp, setOnline, tap, typeInto, wait } from './app';
import { device } from './device';
import { aNotice, inHours, NOW } from './fixtures';
import {
  expectText,
  givenFavorites,
  GROUP_ID,
  idsOf,
  LIBRARY_KEY,
  SPOTS,
  stored,
  storeLibrary,
} from './library';
import { type Call, Refusal } from './standIn/calls';
import { freshRedemptions, redemptions } from './standIn/redemptions';
import { server } from './standIn/server';
import { loseSyncedData, syncCalls, syncedAccount, syncedRecords, writeRecords } from './standIn/sync';

let revoked: Set<string | undefined>;

beforeEach(() => {
  revoked = new Set();
  const userIdOf = ({ token }: Call) => {
    if (!token || revoked.has(token)) throw new Refusal(401, 'unauthorized');
    return token.split('/')[0]!;
  };
  for (const [endpoint, handler] of Object.entries(syncCalls(userIdOf))) server.on(endpoint, handler);
});

async function settle(work: () => Promise<unknown>) {
  await act(async () => void (await work()));
  await wait(1000);
}

const signIn = (id: string, token = `${id}/1`) =>
  settle(() => beginSession({ token, user: { id, email: `${id}@example.org`, role: 'user' } }));

const aGroup = (n: number, name: string) => ({ id: uuid(n), name, color: '#000000', favoriteIds: [] });
const nameGroup = (n: number, name: string) =>
  settle(() => changeLibrary((library, now) => saveGroup(library, aGroup(n, name), now)));

const onDevice = (ownerId: string): Library => libraryOf(libraryDocument.useStore.getState().value, ownerId);
const liveOnServer = (userId: string, kind: keyof Batch) =>
  syncedRecords(userId, kind).filter(({ deleted }) => !deleted);

/** It takes the place of the app in `screen`, so read it last. */
const status = () => renderHook(useSyncStatus).result.current;

test("at sign-in the guest's records join the account's, and no old deletion on either side removes one", async () => {
  givenFavorites({ group: ['Castle', 'Pier'] });
  const { favorites } = addFavorites(EMPTY_LIBRARY, [spotAsFavorite(SPOTS[3]!)], NOW - 5000);
  const deletedLater = { id: idsOf('Castle')[0]!, updatedAt: inHours(0), deleted: true as const };
  writeRecords('aki', { favorites: [...Object.values(favorites), deletedLater] });
  await launchApp('favorites');
  await settle(() =>
    changeLibrary((library, now) => {
      const hearted = addFavorites(library, [spotAsFavorite(SPOTS[3]!)], now);
      return remove(hearted, { favorites: idsOf('Shrine') }, now).library;
    }),
  );
  expect(server.callsTo('PUT /sync')).toEqual([]);

  await signIn('aki');
  for (const name of ['Castle', 'Garden', 'Pier', 'Shrine']) expectText(name);
  expect(liveOnServer('aki', 'favorites')).toHaveLength(4);
  expect(liveOnServer('aki', 'groups')).toMatchObject([{ favoriteIds: idsOf('Castle', 'Pier') }]);
  expect(stored('favorites')).toEqual([]);
  expect([server.callsTo('PUT /sync').length, server.callsTo('GET /sync').length]).toEqual([1, 1]);
  expect(status()).toMatchObject({ pending: 0, failed: false, lastSyncAt: expect.any(Number) });
});

test('a merge may pass the limits', async () => {
  storeLibrary(fullLibrary(0));
  writeRecords('aki', { groups: [{ ...aGroup(1, 'Older'), updatedAt: inHours(-1) }] });
  await launchApp();
  await signIn('aki');
  expect(liveRecords(onDevice('aki'), 'groups')).toHaveLength(21);
  expect(liveOnServer('aki', 'groups')).toHaveLength(21);
});

test('on Android, a merge to the hard cap with years of deletions fits, and goes on saving', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const updatedAt = inHours(-1);
  const numbers = (length: number) => Array.from({ length }, (_, n) => n);
  const mySpots = numbers(1000).map((n) => ({ ...mySpotNumbered(n), createdAt: updatedAt, updatedAt }));
  const favorites = mySpots.map(({ id }) => ({
    id,
    kind: 'myspot' as const,
    refId: id,
    createdAt: updatedAt,
    updatedAt,
  }));
  const favoriteIds = favorites.slice(0, 200).map(({ id }) => id);
  const groups = numbers(100).map((n) => ({ ...aGroup(n, 'Day'), favoriteIds, updatedAt }));
  const deletions = numbers(20_000).map((n) => ({ id: uuid(5000 + n), updatedAt, deleted: true as const }));
  writeRecords('aki', { mySpots, groups, favorites: [...favorites, ...deletions] });
  try {
    await launchApp();
    await signIn('aki');
    await nameGroup(1, 'Renamed');
    await restartApp();
  } finally {
    platform.restore();
  }
  expect(liveRecords(onDevice('aki'), 'mySpots')).toHaveLength(1000);
  expect(onDevice('aki').groups[uuid(1)]).toMatchObject({ name: 'Renamed' });
});

test('changes made offline outlast a restart, and meet those of another device on reconnecting', async () => {
  server.publish({ spots: SPOTS });
  await launchApp('spots/Castle');
  await signIn('aki');
  await setOnline(false);
  await tap('Add Castle to favorites');
  await nameGroup(1, 'Earlier');
  writeRecords('aki', { groups: [{ ...aGroup(1, 'Later'), updatedAt: new Date().toISOString() }] });
  await restartApp();
  expect(liveOnServer('aki', 'favorites')).toEqual([]);

  await setOnline(true);
  expect(liveOnServer('aki', 'favorites')).toMatchObject([{ refId: 'Castle' }]);
  expect(liveRecords(onDevice('aki'), 'groups')).toMatchObject([{ name: 'Later' }]);
  expect(status().pending).toBe(0);
});

test('a failed round is tried again by itself', async () => {
  await launchApp();
  await signIn('aki');
  server.fail('PUT /sync');
  await nameGroup(1, 'Sunday');
  expect(onDevice('aki').unsent.groups).toHaveLength(1);
  server.recover('PUT /sync');
  await wait(60_000);
  expect(liveOnServer('aki', 'groups')).toMatchObject([{ name: 'Sunday' }]);
});

test('after a 401 the data stays usable, and goes up when the same account signs in again', async () => {
  givenFavorites();
  await launchApp('favorites');
  await signIn('aki');
  revoked.add('aki/1');
  await nameGroup(1, 'Sunday');
  expect(useSession.getState().token).toBeNull();
  await restartApp('favorites');
  expectText('Castle');
  await nameGroup(2, 'Monday');
  expect(liveOnServer('aki', 'groups')).toEqual([]);

  await signIn('aki', 'aki/2');
  expect(liveOnServer('aki', 'groups')).toMatchObject([{ name: 'Sunday' }, { name: 'Monday' }]);
});

test('a refused record stays on the device, holds up no other, and is not sent in a loop', async () => {
  server.on('PUT /sync', (call, usual) => {
    const body = call.body as Batch;
    const groups = body.groups.filter(({ id }) => id !== uuid(1));
    const answer = usual({ ...call, body: { ...body, groups } }) as SyncAnswer;
    answer.results.push({ kind: 'groups', id: uuid(1), status: 'refused', reason: 'invalid' });
    return answer;
  });
  await launchApp();
  await signIn('aki');
  await nameGroup(1, 'Refused');
  await nameGroup(2, 'Taken');
  await wait(10_000);
  expect(server.callsTo('PUT /sync')).toHaveLength(2);
  await restartApp();
  expect(liveOnServer('aki', 'groups')).toMatchObject([{ name: 'Taken' }]);
  expect(liveRecords(onDevice('aki'), 'groups')).toMatchObject([{ name: 'Refused' }, { name: 'Taken' }]);
  expect(status()).toMatchObject({ pending: 1, refused: 1 });
});

test.each([
  ['signing out', () => settle(endSession)],
  ['a 401', () => (revoked.add('aki/1'), comeBack())],
])("after %s, a second account on the phone gets none of the first's records", async (_, leave) => {
  givenFavorites();
  await launchApp('favorites');
  await signIn('aki');
  server.fail('PUT /sync', 'unreachable');
  await nameGroup(1, 'Unsent');
  server.recover('PUT /sync');
  await leave();

  await signIn('ben');
  expectText('No favorites yet');
  expect([...syncedRecords('ben', 'favorites'), ...syncedRecords('ben', 'groups')]).toEqual([]);

  await settle(endSession);
  await signIn('aki', 'aki/2');
  expectText('Castle');
  expect(liveOnServer('aki', 'groups')).toMatchObject([{ name: 'Unsent' }]);
});

test("an open form follows the guest's group into the account, and closes to the next account", async () => {
  givenFavorites({ group: ['Castle'] });
  await launchApp(`group?id=${GROUP_ID}`);
  await typeInto('Name', 'Private plans');
  await signIn('aki');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Private plans');
  await signIn('ben');
  expectText('Not found');
  expect(screen.queryByLabelText('Name')).toBeNull();
});

test('an answer that arrives after its account was deleted is kept for nobody', async () => {
  givenFavorites();
  await launchApp('favorites');
  await signIn('aki');
  writeRecords('aki', { groups: [{ ...aGroup(1, 'Late'), updatedAt: inHours(0) }] });
  server.delay('GET /sync', 5000);
  await settle(async () => void syncNow());
  await settle(() => endSession().then(() => forgetOwner('aki')));
  await signIn('ben');
  await wait(10_000);
  expect(screen.queryByText('Castle')).toBeNull();
  expect(Object.keys(libraryDocument.useStore.getState().value)).toEqual(['user:ben']);
  expect(device.storage.get(LIBRARY_KEY)).not.toMatch(/Late|Castle/);
});

const COUPON = aNotice('Coffee', { type: 'coupon', oneTimeUse: true });

test('a server that has lost its data gets the records and redemptions back', async () => {
  givenFavorites();
  server.publish({ notices: [COUPON] });
  await launchApp('notices/Coffee');
  await signIn('aki');
  await tap('Use coupon');
  await tap('Use now');
  loseSyncedData();
  freshRedemptions();
  await comeBack();
  expect(liveOnServer('aki', 'favorites')).toHaveLength(3);
  expect([...redemptions.values()]).toMatchObject([{ noticeId: 'Coffee', token: 'aki/1' }]);
});

test('a coupon used on another device is blocked here, even if storing that fails at first', async () => {
  server.publish({ notices: [COUPON] });
  const use = { id: uuid(9), noticeId: 'Coffee', deviceId: 'tablet', redeemedAt: inHours(-1) };
  syncedAccount('aki').redemptions.push({ ...use, status: 'accepted' });
  writeRecords('aki', { groups: [{ ...aGroup(1, 'Sunday'), updatedAt: inHours(-1) }] });
  device.beforeStorage = (operation, key) => {
    if (operation === 'write' && key === 'user:redemptions') throw new Error('Storage failed');
  };
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  await launchApp('notices/Coffee');
  await signIn('aki');
  warn.mockRestore();
  expect(onDevice('aki')).toMatchObject({ cursor: null, groups: { [uuid(1)]: { name: 'Sunday' } } });

  device.beforeStorage = () => {};
  await comeBack();
  expectText('Already used');
});
