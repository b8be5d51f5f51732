import type { Spot } from '@city-guide/core/wire';
import { act, screen } from '@testing-library/react-native';
import { clearContentCache, useContent } from '@/stores/contentStore';
import type { BundledContent } from '@/utils/bundledContent';
import { reportError } from '@/utils/reportError';
import { comeBack, launchApp, openTab, restartApp, setOnline, tap, wait } from './app';
import { pickChip, rowNames } from './browse';
import { device } from './device';
import { aSpot, away, CITY, NOW } from './fixtures';
import { layOutMap, mapPinIds, sendMapEvent } from './map';
import { server } from './standIn/server';

jest.mock('@/utils/reportError');

let mockBundle: BundledContent | null = null;
jest.mock('@/utils/bundledContent', () => ({
  get bundledContent() {
    return mockBundle;
  },
}));

const SCHOOL = aSpot('School', { ...away(100), category: 'shelter' });
const OFFLINE_BAR = 'Offline – showing data from May 15, 2030, 12:00';

beforeEach(() => {
  mockBundle = null;
  server.publish({ spots: [SCHOOL, aSpot('Castle')] });
});

async function restartOffline(path = 'map') {
  device.online = false;
  await restartApp(path);
}

function failWrites(matching: RegExp) {
  device.beforeStorage = (operation, key) => {
    if (operation === 'write' && matching.test(key)) throw new Error('No space left on device');
  };
}

test('acceptance 9: in airplane mode after one sync, shelters are listed under the offline bar', async () => {
  await launchApp();
  await restartOffline();
  await pickChip('Shelters');
  expect(rowNames()).toEqual(['School']);
  expect(screen.getByText(OFFLINE_BAR)).toBeOnTheScreen();
});

test('fault 11: a cold start offline has pins and rows, and the rows outlast a map that fails', async () => {
  await launchApp();
  await restartOffline();
  await layOutMap({ styleLoads: false });
  expect((await mapPinIds()).sort()).toEqual(['Castle', 'School']);
  await sendMapEvent('MapLoadingError');
  await sendMapEvent('MapLoadingError');
  expect(screen.queryByTestId('city-map')).toBeNull();
  expect(screen.queryByRole('button', { name: /^(Zoom in|Current location)$/ })).toBeNull();
  await pickChip('Sightseeing');
  expect(rowNames()).toEqual(['Castle']);
});

test('a first launch offline shows the build’s shelters with their date, then everything on connecting', async () => {
  mockBundle = { city: CITY, spots: [SCHOOL], syncedAt: NOW - 48 * 3_600_000 };
  device.online = false;
  await launchApp('map');
  expect(rowNames()).toEqual(['School']);
  expect(screen.getByText('Offline – showing data from May 13, 2030, 12:00')).toBeOnTheScreen();
  await setOnline(true);
  expect(rowNames()).toEqual(['School', 'Castle']);
});

test('with only the shelters on the device, another category is not called empty', async () => {
  mockBundle = { city: CITY, spots: [SCHOOL], syncedAt: NOW };
  device.online = false;
  await launchApp('map?category=sightseeing');
  expect(screen.getByText('The guide could not be loaded')).toBeOnTheScreen();
});

test('after an update of the app its copy still shows, and what it had skipped is fetched', async () => {
  server.publish({ spots: [aSpot('Garden', away(900))] });
  await launchApp();
  const stored = JSON.parse(device.files.get('cache/content/test.json')!);
  stored.content.spots = stored.content.spots.filter(({ id }: Spot) => id !== 'Garden');
  device.files.set('cache/content/test.json', JSON.stringify({ ...stored, readBy: '0.0.1' }));
  await restartOffline();
  expect(rowNames()).toEqual(['School', 'Castle']);
  await setOnline(true);
  await restartOffline();
  expect(rowNames()).toEqual(['School', 'Castle', 'Garden']);
});

test('a first launch with nothing to show says so, and can try again', async () => {
  server.fail('GET /content');
  await launchApp('map');
  expect(screen.getByText('The guide could not be loaded')).toBeOnTheScreen();
  server.recover('GET /content');
  await tap('Try again');
  expect(rowNames()).toEqual(['School', 'Castle']);
});

test('a slow server delays nothing, and brings the offline bar until it answers', async () => {
  await launchApp();
  server.publish({ spots: [aSpot('Garden', away(900))] });
  server.delay('GET /content', 20_000);
  await restartApp('map');
  expect(rowNames()).toEqual(['School', 'Castle']);
  await wait(5000);
  expect(screen.getByText(OFFLINE_BAR)).toBeOnTheScreen();
  await wait(15_000);
  expect(rowNames()).toEqual(['School', 'Castle', 'Garden']);
  expect(screen.queryByText(/^Offline/)).toBeNull();
});

test('launch, foreground and reconnect each ask only for changes, and no change writes no file', async () => {
  await launchApp();
  const files = jest.spyOn(device.files, 'set');
  await restartApp();
  await comeBack();
  await setOnline(false);
  await setOnline(true);
  expect(server.callsTo('GET /content').map(({ params }) => params.since)).toEqual([
    undefined,
    '2',
    '2',
    '2',
  ]);
  expect(files).not.toHaveBeenCalled();
});

test('one bad record does not stop a sync', async () => {
  server.publish({ spots: [aSpot('Nowhere', { lat: 123 }), aSpot('Garden', away(900))] });
  await launchApp('map');
  expect(rowNames()).toEqual(['School', 'Castle', 'Garden']);
  expect(reportError).toHaveBeenCalledWith(new Error('Skipped unreadable content: spots/Nowhere'));
});

test('an answer that is cut short leaves the last good content, and the next sync catches up', async () => {
  await launchApp('map');
  server.withdraw('spots', 'Castle');
  let cut = true;
  server.on('GET /content', (call, usual) => (cut ? JSON.stringify(usual(call)).slice(0, 200) : usual(call)));
  await comeBack();
  expect(rowNames()).toEqual(['School', 'Castle']);
  expect(screen.getByText(OFFLINE_BAR)).toBeOnTheScreen();
  cut = false;
  await comeBack();
  expect(rowNames()).toEqual(['School']);
});

test.each([1, 2, 3, 4, 5, 6, 7, 8, 9])('a write that dies at step %i leaves a whole copy', async (steps) => {
  await launchApp('settings');
  server.publish({ spots: [aSpot('Garden', away(900)), aSpot('Harbour', away(950))] });
  let left = steps;
  device.beforeStorage = (operation, key) => {
    if (operation === 'write' && key.includes('/content/') && left-- <= 0) throw new Error('Killed');
  };
  await comeBack();
  device.beforeStorage = () => {};
  await restartOffline('settings');
  const ids = () =>
    useContent
      .getState()
      .content?.spots.map(({ id }) => id)
      .sort()
      .join();
  expect(['Castle,School', 'Castle,Garden,Harbour,School']).toContain(ids());
  await setOnline(true);
  expect(ids()).toBe('Castle,Garden,Harbour,School');
});

test('an unreadable cache falls back to the shelters, and is fetched whole again', async () => {
  await launchApp();
  device.files.set('cache/content/test.json', '{"format":1,"cont');
  await restartOffline();
  expect(rowNames()).toEqual(['School']);
  await setOnline(true);
  expect(rowNames()).toEqual(['School', 'Castle']);
});

test('fault 17: 5,000 spots, far more than AsyncStorage holds, are cached whole', async () => {
  const spot = (_: unknown, n: number): Spot =>
    aSpot(`Spot ${n}`, { ...away(600 + n), description: 'あ'.repeat(450) });
  server.publish({ spots: Array.from({ length: 4998 }, spot) });
  await launchApp('settings');
  await restartOffline();
  expect(screen.getByText('5000 places')).toBeOnTheScreen();
  expect(rowNames().length).toBeLessThan(30);
});

test('fault 17: favorites and the latest shelters survive a full or cleared cache', async () => {
  await launchApp('spots/School');
  await tap(/to favorites$/);
  failWrites(/^cache\/|^preferences:/);
  server.publish({ spots: [aSpot('Hill', { ...away(200), category: 'shelter' })] });
  await wait(1000);
  await comeBack();
  await restartOffline();
  expect(rowNames()).toEqual(['School', 'Hill', 'Castle']);

  device.beforeStorage = () => {};
  await act(clearContentCache);
  await restartOffline();
  expect(rowNames()).toEqual(['School', 'Hill']);
  await openTab('Favorites');
  expect(screen.getByText('School')).toBeOnTheScreen();
});

test('a copy that could not be written is written by the next sync, changed or not', async () => {
  failWrites(/\/content\//);
  await launchApp();
  device.beforeStorage = () => {};
  await comeBack();
  await restartOffline();
  expect(rowNames()).toEqual(['School', 'Castle']);
});
