import { act, fireEvent, screen } from '@testing-library/react-native';
import { requestForegroundPermissionsAsync } from 'expo-location';
import { BackHandler, Platform, ScrollView } from 'react-native';
import { comeBack, launchApp, moveTo, openLink, openTab, restartApp, tap, wait } from './app';
import { openRow, pickChip, rowNames, scrollList, search } from './browse';
import { device } from './device';
import { aSpot, away } from './fixtures';
import { isInView, mapCamera, mapPinIds, panMap, pressCluster, pressPin, selectedPinId } from './map';
import { server } from './standIn/server';

const TOWN = [
  aSpot('Castle', { ...away(1500), nameKana: 'しろ' }),
  aSpot('Bakery', { ...away(-120), category: 'shop', nameKana: 'ぱんや' }),
  aSpot('Noodles', { ...away(0, 600), category: 'shop', name: 'ラーメン一番', nameKana: 'らーめんいちばん' }),
  aSpot('Aquarium', { ...away(3000), nameKana: 'すいぞくかん' }),
];
const BY_DISTANCE = ['Bakery', 'Noodles', 'Castle', 'Aquarium'];
const BY_NAME = ['Aquarium', 'Bakery', 'Castle', 'Noodles'];
const locateButton = (name: string) => screen.getByRole('button', { name: `Show ${name} on the map` });

beforeEach(() => server.publish({ spots: TOWN }));

test('acceptance 1: pins and rows appear, nearest first', async () => {
  server.publish({ spots: [aSpot('Draft', { published: false })] });
  await launchApp();
  await openTab('Map');
  expect(rowNames()).toEqual(BY_DISTANCE);
  for (const distance of ['120 m', '600 m', '1.5 km', '3.0 km'])
    expect(screen.getByText(distance)).toBeOnTheScreen();
  expect((await mapPinIds()).sort()).toEqual(BY_NAME);
});

test('without permission the list is by name, until a grant made in Settings is noticed', async () => {
  device.locationPermission = 'denied';
  await launchApp('map');
  expect(rowNames()).toEqual(BY_NAME);
  expect(screen.getByText('Allow location to sort by distance')).toBeOnTheScreen();
  device.locationPermission = 'granted';
  await comeBack();
  expect(rowNames()).toEqual(BY_DISTANCE);
  expect(screen.queryByText('Allow location to sort by distance')).toBeNull();
});

test('in Japanese, the order by name is by reading', async () => {
  Object.assign(device, { locationPermission: 'denied', language: 'ja' });
  await launchApp('map');
  expect(rowNames()).toEqual(['Castle（日本語）', 'Aquarium（日本語）', 'Bakery（日本語）', 'ラーメン一番']);
});

test('permission is asked for only when the user wants what it gives', async () => {
  device.locationPermission = 'undetermined';
  await launchApp('map');
  expect(requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  await tap('Allow');
  expect(rowNames()).toEqual(BY_DISTANCE);
});

test('fault 15: the list shows although the position request never answers', async () => {
  device.position = null;
  await launchApp('map');
  expect(rowNames()).toEqual(BY_NAME);
  expect(screen.getByText(/^Finding your location/)).toBeOnTheScreen();
  await moveTo(away(0));
  expect(rowNames()).toEqual(BY_DISTANCE);
});

test('rows keep their places under a finger and while scrolled, and catch up afterwards', async () => {
  await launchApp('map');
  fireEvent(screen.getByText('Bakery'), 'touchStart');
  await moveTo(away(2900));
  expect(rowNames()).toEqual(BY_DISTANCE);
  expect(screen.getByText('100 m')).toBeOnTheScreen();
  await scrollList(40);
  fireEvent(screen.getByText('Bakery'), 'touchEnd');
  await wait(5000);
  expect(rowNames()).toEqual(BY_DISTANCE);
  await scrollList(0);
  expect(rowNames()).toEqual(['Aquarium', 'Castle', 'Noodles', 'Bakery']);
});

test('fault 13: the last pin highlights its row and scrolls to it', async () => {
  server.publish({ spots: Array.from({ length: 60 }, (_, n) => aSpot(`Stall ${n}`, away(4000 + n * 20))) });
  await launchApp('map');
  expect(screen.queryByText('Stall 59')).toBeNull();
  await pressPin('Stall 59');
  await wait(500);
  const [[{ y }]] = jest.mocked(ScrollView.prototype.scrollTo).mock.calls.slice(-1) as [[{ y: number }]];
  await scrollList(y);
  expect(locateButton('Stall 59')).toBeSelected();
});

test('fault 14: nothing around the rows hides them from a screen reader', async () => {
  await launchApp('map');
  for (const name of BY_DISTANCE) {
    const groups = [];
    for (let node = screen.getByText(name).parent; node; node = node.parent)
      if (typeof node.type === 'string' && node.props.accessible) groups.push(node.props.role);
    expect(groups).toEqual(['button']);
  }
});

test('a row is shown on the map, and a cluster zooms in', async () => {
  await launchApp('map');
  await panMap(away(0), 11);
  await pressCluster(away(1500));
  expect((await mapCamera()).zoom).toBeGreaterThanOrEqual(13);
  await tap(locateButton('Aquarium'));
  expect(await selectedPinId()).toBe('Aquarium');
  expect([await isInView(away(3000)), await isInView(away(0))]).toEqual([true, false]);
});

test('"Current location" follows the user from street level, until the map is moved', async () => {
  await launchApp('map');
  await panMap(away(3000), 11);
  await tap('Current location');
  await moveTo(away(-2000));
  expect([await isInView(away(-2000)), (await mapCamera()).zoom]).toEqual([true, 15]);
  await panMap(away(3000));
  await moveTo(away(-2100));
  expect(await isInView(away(3000))).toBe(true);
});

test('a group that no longer exists is left, and hides nothing', async () => {
  await launchApp('map?groupId=gone');
  expect(rowNames()).toEqual(BY_DISTANCE);
  await pickChip('Sightseeing');
  expect(await isInView(away(1500))).toBe(true);
});

test('pins on the same point can all be reached', async () => {
  server.publish({ spots: [aSpot('Upstairs', away(-120))] });
  await launchApp('map');
  await pressPin('Bakery');
  expect(locateButton('Bakery')).toBeSelected();
  await tap('1 of 2 here · Next');
  expect(locateButton('Upstairs')).toBeSelected();
  await pressPin('Bakery');
  expect(await selectedPinId()).toBe('Bakery');
});

test('"Search this area" narrows the list after a pan, and a pin outside it widens it again', async () => {
  await launchApp('map');
  expect(screen.queryByText('Search this area')).toBeNull();
  await panMap(away(1500), 15);
  await tap('Search this area');
  expect(rowNames()).toEqual(['Castle']);
  await pressPin('Bakery');
  expect(rowNames()).toEqual(BY_DISTANCE);
  expect(locateButton('Bakery')).toBeSelected();
});

test('filters, search and camera survive a visit to a detail', async () => {
  await launchApp('map');
  await pickChip('Shops');
  await search('noo');
  await panMap(away(900), 14);
  const camera = await mapCamera();
  await openRow('Noodles');
  await tap('Back');
  expect(rowNames()).toEqual(['Noodles']);
  expect(screen.getByRole('checkbox', { name: 'Shops' })).toBeChecked();
  expect(await mapCamera()).toEqual(camera);
});

test('fault 20: half width, hiragana, katakana and romaji find the same', async () => {
  await launchApp('map');
  for (const query of ['ﾗｰﾒﾝ', 'らーめん', 'ラーメン', 'RAMEN']) {
    await search(query);
    expect([rowNames(), await mapPinIds()]).toEqual([['Noodles'], ['Noodles']]);
  }
});

test('no results offers to clear the filter that hides them', async () => {
  await launchApp('map?category=shop');
  await search('castle');
  expect(screen.getByText('A filter is hiding 1 place.')).toBeOnTheScreen();
  await tap('Show all categories');
  expect(rowNames()).toEqual(['Castle']);
  await search('zzz');
  await tap('Start over');
  expect(rowNames()).toEqual(BY_DISTANCE);
});

test('recent searches outlast a restart, and can be cleared', async () => {
  await launchApp('map');
  await search('castle');
  fireEvent(screen.getByLabelText('Search spots'), 'submitEditing');
  await restartApp();
  await tap('Find a place');
  await tap('castle');
  expect(rowNames()).toEqual(['Castle']);
  await openLink('map?search=true');
  await tap('Clear history');
  expect(screen.queryByText('Recent searches')).toBeNull();
});

test('a tile on Home counts its spots and opens them afresh each time', async () => {
  await launchApp();
  await tap('Shops, 2 places');
  expect(rowNames()).toEqual(['Bakery', 'Noodles']);
  await search('bak');
  await openTab('Home');
  await openTab('Map');
  expect(rowNames()).toEqual(['Bakery']);
  server.publish({ spots: [aSpot('Florist', { ...away(900), category: 'shop' })] });
  await comeBack();
  await openTab('Home');
  await tap('Shops, 3 places');
  expect(rowNames()).toEqual(['Bakery', 'Noodles', 'Florist']);
});

test("Android's Back lowers a full list to show the map, and only then leaves", async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const handlers = new Set<() => unknown>();
  const listening = jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  });
  const pressBack = async () => {
    await act(async () => [...handlers].reverse().some((handler) => handler()));
    await wait();
  };
  server.publish({ spots: TOWN });
  await launchApp();
  await openTab('Map');
  await tap('Show more of the list');
  await pressBack();
  expect(screen.getByRole('button', { name: 'Show more of the list' })).toBeOnTheScreen();
  await pressBack();
  expect(screen.getByRole('tab', { name: /^Home/ })).toBeSelected();
  listening.mockRestore();
  platform.restore();
});
