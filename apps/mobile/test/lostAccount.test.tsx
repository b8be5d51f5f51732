// A restore has lost the account, and its address is registered again.
import { screen } from '@testing-library/react-native';
import { libraryDocument } from '@/stores/libraryStore';
import { useSession } from '@/stores/sessionStore';
import { comeBack, launchApp, openLink, restartApp, tap, typeInto, wait } from './app';
import { device } from './device';
import { aNotice } from './fixtures';
import { expectText, givenFavorites, LIBRARY_KEY } from './library';
import { loseAccounts, PASSWORD } from './standIn/accounts';
import { server } from './standIn/server';
import { syncedRecords } from './standIn/sync';

const EMAIL = 'hana@example.com';
const OFFER = /^Bring over earlier favorites/;

async function register(email = EMAIL, password = PASSWORD) {
  await openLink('sign-in');
  await tap('Sign up', 'tab');
  await typeInto('Email', email);
  await typeInto('Password', password);
  await tap('Create account');
  await wait(1000);
}

async function signOut() {
  await openLink('settings');
  await tap('Sign out');
  await tap('Sign out now');
}

const favoritesOnServer = () => syncedRecords(useSession.getState().ownerId!, 'favorites');

beforeEach(async () => {
  givenFavorites();
  server.publish({ notices: [aNotice('Coffee', { type: 'coupon', oneTimeUse: true })] });
  await launchApp('notices/Coffee');
  await tap('Use coupon');
  await tap('Use now');
  await register();
  loseAccounts();
  await comeBack();
});

test('with the same password, the library and the used coupons come back, even after signing out', async () => {
  await signOut();
  await restartApp();
  await register();
  const { ownerId, token } = useSession.getState();
  expect(favoritesOnServer()).toHaveLength(3);
  expect(server.callsTo('POST /redemptions').at(-1)).toMatchObject({ token, body: { noticeId: 'Coffee' } });
  expect(Object.keys(libraryDocument.useStore.getState().value)).toEqual([`user:${ownerId}`]);
});

test('another address gets nothing, even with the same password', async () => {
  await register('ben@example.com');
  await openLink('settings');
  expect(favoritesOnServer()).toEqual([]);
  expect(screen.queryByText(OFFER)).toBeNull();
});

test('a hidden library goes to the same address only with its earlier password', async () => {
  await signOut();
  await register(EMAIL, 'another password');
  await restartApp('settings');
  await tap(OFFER);
  await typeInto('Earlier password', 'another password');
  await tap('Bring over');
  expectText(/^That is not the password/);
  expect(favoritesOnServer()).toEqual([]);
  await typeInto('Earlier password', PASSWORD);
  await tap('Bring over');
  expect(favoritesOnServer()).toHaveLength(3);
  expect(screen.queryByText(OFFER)).toBeNull();
});

test.each([
  ['Bring over', 3],
  ['Leave them', 0],
])('with a new password, a library that is still on show is asked about: %s', async (answer, count) => {
  await register(EMAIL, 'another password');
  await tap(answer);
  expect(favoritesOnServer()).toHaveLength(count);
  expect(device.storage.get(LIBRARY_KEY)).toContain('Castle');
});

test('so is one that was stored with no holder', async () => {
  device.storage.set(LIBRARY_KEY, device.storage.get(LIBRARY_KEY)!.replace('"holder"', '"unknown"'));
  await restartApp();
  await register();
  await tap('Bring over');
  expect(favoritesOnServer()).toHaveLength(3);
});
