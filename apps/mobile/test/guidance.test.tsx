import { distanceM, toLatLng } from '@city-guide/core/geo';
import { addFavorites, favoriteId, saveRoute, spotAsFavorite } from '@city-guide/core/library';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { speak } from 'expo-speech';
import * as stage from '@/components/route/RouteStage';
import { changeLibrary } from '@/stores/libraryStore';
import { navigationRef } from '@/utils/navigation';
import { launchApp, moveTo, openLink, restartApp, setOnline, tap, wait } from './app';
import { device } from './device';
import { aSpot, away, CITY } from './fixtures';
import { isInView, mapCamera, mapLines, panMap, userMarker } from './map';
import { server } from './standIn/server';
import { go, routeByStreets } from './trip';

const CASTLE = aSpot('Castle', away(200, 150));
const TO_CASTLE = 'directions?spotId=Castle';

const spoken = () => jest.mocked(speak).mock.calls.map(([words]) => words);
const banner = () => within(screen.getByTestId('turn-banner'));
const walkRequests = () => server.callsTo('GET /route').filter(({ params }) => params.mode === 'walk');
const lineStart = async () => (await mapLines())[0]!.coordinates[0];

async function setOff(start = 'Start') {
  await launchApp(TO_CASTLE);
  await mapCamera();
  await tap(start);
}

beforeEach(() => {
  server.publish({ spots: [CASTLE] });
  routeByStreets();
});

test('a trip shows, says and taps out each turn once, and its arrival leads back to the spot', async () => {
  await setOff();
  expect(activateKeepAwakeAsync).toHaveBeenCalled();
  for (const text of ['200 m', 'Turn right', 'Castle Street'])
    expect(banner().getByText(text)).toBeOnTheScreen();
  expect(screen.getByText('5 min')).toBeOnTheScreen();
  expect(screen.getByText('350 m · arrive 12:05')).toBeOnTheScreen();

  await tap('Steps');
  expect(screen.getByText('Castle Street · Go 150 m')).toBeOnTheScreen();
  await tap('Close');

  jest.mocked(impactAsync).mockClear();
  await go([0, 0], [200, 0]);
  expect(impactAsync).toHaveBeenCalledTimes(2);
  await go([200, 0], [200, 50]);
  expect((await mapLines()).map(({ kind }) => kind)).toEqual(['walk', 'covered']);
  expect((await userMarker())?.heading).toBeCloseTo(90);
  expect((await mapCamera()).bearing).toBeCloseTo(90);
  await tap('Steps');
  expect(within(screen.getByTestId('picker')).queryByText('Turn right')).toBeNull();
  await tap('Close');

  await go([200, 50], [200, 150]);
  expect(spoken()).toEqual([
    'Head north.',
    'Continue for 200 meters.',
    'In 100 meters, turn right onto Castle Street.',
    'Turn right onto Castle Street.',
    'In 100 meters, arrive at your destination.',
    'You have arrived at Castle.',
  ]);
  await tap('Back to spot details');
  expect(screen.getByRole('button', { name: 'Route' })).toBeOnTheScreen();
  expect(deactivateKeepAwake).toHaveBeenCalled();
  await restartApp();
  expect(screen.queryByTestId('turn-banner')).toBeNull();
});

test('it speaks Japanese, and stays muted after a restart', async () => {
  device.language = 'ja';
  await setOff('案内開始');
  await go([0, 0], [110, 0], 5);
  expect(spoken()[0]).toBe('駅前通りを北へ進みます。');
  expect(spoken().at(-1)).toMatch(/^\d+メートル先、右に曲がります。城下通りに入ります。$/);
  await tap('音声をオフにする');
  jest.mocked(speak).mockClear();
  await restartApp();
  await go([110, 0], [200, 0], 5);
  expect(screen.getByRole('button', { name: '音声をオンにする' })).toBeOnTheScreen();
  expect(spoken()).toEqual([]);
});

test('the camera lets go when the user pans and resumes on Recenter, and no fix redraws the screen', async () => {
  await setOff();
  await panMap(away(500));
  const panned = await mapCamera();
  const redraws = jest.spyOn(stage, 'RouteStage');
  await go([0, 0], [20, 0]);
  expect(redraws).not.toHaveBeenCalled();
  redraws.mockRestore();
  expect(await mapCamera()).toEqual(panned);
  await tap('Recenter');
  await go([20, 0], [30, 0]);
  expect(distanceM((await mapCamera()).center, away(30))).toBeLessThan(3);
});

test('a wrong turn is rerouted past the cache, backing off and keeping the old route meanwhile', async () => {
  await setOff();
  const oldStart = await lineStart();
  await go([0, 0], [30, 0]);
  server.fail('GET /route', 503);
  await go([30, 0], [30, -25]);
  expect(spoken().at(-1)).toBe('You have left the route.');
  expect(screen.getByText(/No new route yet/)).toBeOnTheScreen();
  expect(await lineStart()).toEqual(oldStart);

  await wait(61_000);
  // The plan, then tries after 0, 2, 6, 14, 30 and 60 seconds.
  expect(walkRequests()).toHaveLength(7);
  server.recover('GET /route');
  await setOnline(false);
  await setOnline(true);
  expect(await lineStart()).not.toEqual(oldStart);
  expect(banner().getByText('Turn right')).toBeOnTheScreen();
});

test('Android’s zeros for an unknown speed and heading do not hold a moving car in place', async () => {
  await launchApp(`${TO_CASTLE}&mode=car`);
  await tap('Start');
  for (let north = 12; north <= 120; north += 12) {
    await wait(950);
    await moveTo({ ...away(north), speedMps: 0, headingDeg: 0 });
  }
  expect(banner().getByText('80 m')).toBeOnTheScreen();
});

test('the last step says which side the destination is on', async () => {
  routeByStreets(() => away(190, 150));
  await setOff();
  await go([0, 0], [190, 0], 8);
  await go([190, 0], [190, 20], 8);
  expect(banner().getByText('Your destination is on the left')).toBeOnTheScreen();
});

test('a route that comes after the traveller is back on the old one is dropped', async () => {
  await setOff();
  const oldStart = await lineStart();
  await go([0, 0], [30, 0]);
  server.delay('GET /route', 9000);
  await go([30, 0], [30, -25]);
  expect(banner().getByText('Finding a new route…')).toBeOnTheScreen();
  await go([30, -25], [55, 0], 6);
  await wait(9000);
  expect(spoken()).toContainEqual(expect.stringContaining('You are back on the route.'));
  expect(await lineStart()).toEqual(oldStart);
});

test('after a restart with no network the trip goes on, and a poor or lost signal shows', async () => {
  await setOff();
  await go([0, 0], [120, 0]);
  jest.mocked(speak).mockClear();
  device.online = false;
  await restartApp();
  expect(banner().getByText('80 m')).toBeOnTheScreen();
  expect(spoken()).toEqual([]);

  await moveTo({ ...away(120), accuracyM: 200 });
  expect(screen.getByText('Your location is imprecise')).toBeOnTheScreen();
  await wait(10_000);
  expect(screen.getByText(/Location signal lost/)).toBeOnTheScreen();
  expect((await userMarker())?.stale).toBe(true);
  await go([120, 0], [130, 0]);
  expect((await userMarker())?.stale).toBe(false);
});

test('where the road ends short of the pin, it says what remains', async () => {
  server.publish({ spots: [{ ...CASTLE, ...away(260, 50) }] });
  routeByStreets(() => away(60, 50));
  await setOff();
  await go([0, 0], [60, 0], 5);
  await go([60, 0], [60, 50], 5);
  expect(screen.getByText('End of route')).toBeOnTheScreen();
  expect(screen.getByText('Castle is 200 m to the north')).toBeOnTheScreen();
  expect(await isInView(away(260, 50))).toBe(true);
  expect(screen.getByRole('button', { name: 'Back to spot details' })).toBeOnTheScreen();
});

test('park and walk shows both legs and the rule, and carries on by foot with no network', async () => {
  const carParks = [
    aSpot('Near', { category: 'parking', ...away(200, 170) }),
    aSpot('Handy', { category: 'parking', ...away(200, 20) }),
  ];
  server.publish({
    spots: [{ ...CASTLE, issuesFreeParking: true }, ...carParks],
    parkingProgram: { freeMinutes: 45, rule: '規則', ruleEn: 'Shop here and park free for 45 minutes.' },
  });
  server.on('GET /route/parking', () => ({ index: 1 }));
  await launchApp(`${TO_CASTLE}&mode=car`);
  await wait();
  expect(screen.getByText('Drive 3 min (220 m) to Handy')).toBeOnTheScreen();
  expect(screen.getByText('Walk 2 min (130 m) to the shop')).toBeOnTheScreen();
  expect(screen.getByText(/park free for 45 minutes/)).toBeOnTheScreen();
  expect((await mapLines()).map(({ kind }) => kind)).toEqual(['car', 'walk']);
  const choose = async (chosen: boolean) => {
    fireEvent(screen.getByRole('switch', { name: 'Park and walk' }), 'valueChange', chosen);
    await wait();
  };
  await choose(false);
  expect((await mapLines()).map(({ kind }) => kind)).toEqual(['car']);
  await choose(true);

  await tap('Start');
  await setOnline(false);
  await go([0, 0], [200, 0], 8);
  expect(screen.getByRole('button', { name: 'Continue on foot' })).toBeOnTheScreen();
  await go([200, 0], [200, 150]);
  expect(spoken().filter((words) => words.includes('arrived'))).toEqual([
    'You have arrived at Handy.',
    'You have arrived at Castle.',
  ]);
});

describe('a my route', () => {
  const id = '00000000-0000-4000-8000-000000000001';
  const stops = [aSpot('Gate', away(80, 10)), aSpot('Pond', away(160, 20)), aSpot('Tower', away(240, 30))];

  beforeEach(async () => {
    server.publish({ spots: stops });
    await launchApp();
    const draft = {
      id,
      name: 'Day 1',
      mode: 'walk' as const,
      stopIds: stops.map((stop) => favoriteId('spot', stop.id)),
    };
    await act(() =>
      changeLibrary((library, now) =>
        saveRoute(addFavorites(library, stops.map(spotAsFavorite), now), draft, now),
      ),
    );
  });

  test('is guided leg after leg, through a restart with no network', async () => {
    await openLink(`directions?myRouteId=${id}&start=true`);
    await wait();
    expect(screen.getByText('1/3 Gate')).toBeOnTheScreen();
    await go([0, 0], [80, 0], 5);
    device.online = false;
    await restartApp();
    await tap('Next: Pond');
    await go([80, 0], [160, 10], 5);
    await tap('Next: Tower');
    expect(screen.getByText('3/3 Tower')).toBeOnTheScreen();
    await go([160, 10], [240, 20], 5);
    expect(spoken().filter((words) => words.includes('arrived'))).toEqual(
      stops.map((stop) => `You have arrived at ${stop.id}.`),
    );
  });

  test('ended halfway, starts again at the stop that was next', async () => {
    await openLink(`directions?myRouteId=${id}&start=true`);
    await wait();
    await go([0, 0], [80, 0], 5);
    await tap('Next: Pond');
    await tap('End');
    await tap('Start');
    expect(screen.getByText('2/3 Pond')).toBeOnTheScreen();
  });

  test('shows a leg from its stop, and guides it from where the user is', async () => {
    await openLink(`directions?myRouteId=${id}&leg=1`);
    await wait();
    expect(screen.getByText('From Pond')).toBeOnTheScreen();
    await tap('Start');
    await go([0, 0], [10, 0]);
    expect(distanceM(toLatLng((await lineStart())!), away(0))).toBeLessThan(10);
  });
});

test('going back asks before it ends a trip', async () => {
  await setOff();
  await act(async () => navigationRef.goBack());
  await tap('Keep going');
  expect(banner().getByText('Turn right')).toBeOnTheScreen();
  await act(async () => navigationRef.goBack());
  await tap(screen.getAllByRole('button', { name: 'End' }).at(-1)!);
  await restartApp();
  expect(screen.queryByTestId('turn-banner')).toBeNull();
});

test('in the sample city, a simulated trip takes a wrong turn, is rerouted and arrives', async () => {
  server.publish({ city: { ...CITY, sample: true } });
  device.position = { lat: 36, lng: 139 };
  await launchApp(TO_CASTLE);
  await tap('Plan from Test Station');
  await tap('Simulate trip');
  await wait(5000);
  await tap('Take a wrong turn');
  await wait(150_000);
  expect(spoken()).toContain('You have left the route.');
  expect(screen.getByText('You have arrived')).toBeOnTheScreen();
});
