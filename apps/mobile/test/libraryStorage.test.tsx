import {
  addFavorites,
  EMPTY_LIBRARY,
  type Library,
  remove,
  type Removed,
  restore,
  saveMySpot,
  saveSharedGroup,
  spotAsFavorite,
} from '@city-guide/core/library';
import { screen, within } from '@testing-library/react-native';
import { changeLibrary, libraryDocument } from '@/stores/libraryStore';
import { useSession } from '@/stores/sessionStore';
import { fullLibrary, mySpotNumbered, uuid } from '../../../packages/core/src/library/testLibrary';
import { launchApp, openTab, restartApp, tap, typeInto } from './app';
import { device } from './device';
import { HERE, NOW } from './fixtures';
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
import { resetStores } from './setup/stores';
import { server } from './standIn/server';

function failAt(operation: 'read' | 'write') {
  device.beforeStorage = (kind, key) => {
    if (kind === operation && key.startsWith(LIBRARY_KEY)) throw new Error('Storage failed');
  };
}
const recover = () => (device.beforeStorage = () => {});

async function afterRestart() {
  resetStores();
  await libraryDocument.load();
  return libraryDocument.useStore.getState();
}

test('interrupting storage at any write leaves the state before or after it', async () => {
  let removed: Removed;
  const changes: ((library: Library) => Library)[] = [
    (library) => saveMySpot(library, mySpotNumbered(1), NOW),
    (library) =>
      ({ removed } = remove(library, { favorites: idsOf('Castle'), mySpots: [uuid(1)] }, NOW)).library,
    (library) => restore(library, removed, NOW),
    (library) =>
      saveSharedGroup(
        library,
        { id: uuid(2), name: 'Copy', color: '#000000' },
        [SPOTS[3]!, { name: 'Bench', category: 'shop', ...HERE }],
        () => uuid(3),
        NOW,
      ),
  ];
  givenFavorites({ group: ['Castle', 'Pier'], route: ['Castle', 'Pier'] });
  for (const change of changes) {
    const before = await afterRestart();
    // What the device holds just before each write is what a crash there would leave.
    const crashes: Map<string, string>[] = [];
    device.beforeStorage = (kind) => void (kind === 'write' && crashes.push(new Map(device.storage)));
    await changeLibrary(change);
    recover();
    const [after, finished] = [libraryDocument.useStore.getState(), device.storage];
    expect(after).not.toEqual(before);
    expect(crashes).not.toEqual([]);
    for (const storage of crashes) {
      device.storage = storage;
      expect([before, after]).toContainEqual(await afterRestart());
    }
    device.storage = finished;
    expect(await afterRestart()).toEqual(after);
  }
});

test('changes made at once, even before the library is read, are all kept, each for its owner', async () => {
  givenFavorites();
  await Promise.all(
    [1, 2, 3].map((n) => changeLibrary((library, now) => saveMySpot(library, mySpotNumbered(n), now))),
  );
  useSession.setState({ ownerId: 'someone' });
  await changeLibrary((library, now) => addFavorites(library, [spotAsFavorite(SPOTS[3]!)], now));
  expect(stored('favorites')).toHaveLength(6);
  expect(Object.keys((await afterRestart()).value['user:someone']!.favorites)).toEqual(idsOf('Shrine'));
});

test('fault 10: a failed read overwrites nothing, and a retry brings everything back', async () => {
  givenFavorites();
  const held = device.storage.get(LIBRARY_KEY);
  failAt('read');
  await launchApp('map');
  await tap('Add Shrine to favorites');
  expectText(/^Not saved, because your favorites could not be read/);
  await openTab('Favorites');
  expectText('Your favorites could not be read');
  expect(device.storage.get(LIBRARY_KEY)).toBe(held);
  recover();
  await tap('Try again');
  expect(screen.getAllByRole('button', { name: /^Actions for/ })).toHaveLength(3);
});

test.each([
  ['cut short', '{"format":1,"value":{"guest":{"favo'],
  ['from a newer app', JSON.stringify({ format: 2, value: { guest: EMPTY_LIBRARY } })],
])('fault 10: a library that is %s is kept, even when the user starts afresh', async (_, text) => {
  device.storage.set(LIBRARY_KEY, text);
  await launchApp('favorites');
  expect(device.storage.get(LIBRARY_KEY)).toBe(text);
  await tap('Start afresh');
  await tap(within(screen.getByTestId('dialog')).getByRole('button', { name: 'Start afresh' }));
  expectText('No favorites yet');
  expect([...device.storage.values()]).toContain(text);
});

test('with storage full the user is told, and the form keeps what was typed', async () => {
  givenFavorites({ group: ['Castle'] });
  await launchApp(`group?id=${GROUP_ID}`);
  failAt('write');
  await typeInto('Name', 'Sunday');
  await tap('Save');
  expectText(/^The change was not saved/);
  expect(stored('groups')).toMatchObject([{ name: 'Day 1' }]);
  recover();
  await tap('Save');
  expect(stored('groups')).toMatchObject([{ name: 'Sunday' }]);
});

test('each limit says what to do', async () => {
  server.publish({ spots: SPOTS });
  storeLibrary(fullLibrary(0));
  await launchApp('spots/Castle');
  await tap('Add Castle to favorites');
  expectText('You can keep up to 200 favorites. Delete some to make room.');
  for (const [path, limit] of [
    ['group', '20 groups'],
    ['my-route', '30 routes'],
  ] as const) {
    await restartApp(path);
    await typeInto('Name', 'One more');
    await tap('Save');
    expectText(`You can keep up to ${limit}. Delete one to make room.`);
  }
});
