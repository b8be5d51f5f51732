import { fireEvent, screen } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import { getLastKnownPositionAsync, type LocationObject, watchPositionAsync } from 'expo-location';
import { comeBack, launchApp, moveTo, openLink, restartApp, setAppState, setOnline, tap, wait } from './app';
import { device, toLocationObject } from './device';
import { aSpot, away, CITY, HERE, NOW } from './fixtures';
import { isInView, mapCamera, mapLines, panMap } from './map';
import { Refusal } from './standIn/calls';
import { server } from './standIn/server';

const CASTLE = aSpot('Castle', away(1240));
const TO_CASTLE = 'directions?spotId=Castle';

const routeCalls = () => server.callsTo('GET /route').map(({ params }) => params);
const tab = (name: string) => screen.getByRole('tab', { name });
const refuse = (mode: string, status: number, code: string) =>
  server.on('GET /route', (call, usual) => {
    if (call.params.mode === mode) throw new Refusal(status, code);
    return usual(call);
  });

beforeEach(() => server.publish({ spots: [CASTLE] }));

test('acceptance 2: with location denied, Route explains why, links to Settings and asks for no route', async () => {
  device.locationPermission = 'denied';
  await launchApp('spots/Castle');
  await tap('Route');
  expect(screen.getByText('Allow location to get a route')).toBeOnTheScreen();
  expect(await mapLines()).toEqual([]);
  expect(routeCalls()).toEqual([]);

  await tap('Open Settings');
  expect(openSettings).toHaveBeenCalled();
  device.locationPermission = 'granted';
  await comeBack();
  expect(tab('Walk, 17 min, 1.2 km')).toBeOnTheScreen();
});

test('acceptance 3: Walk and Car each show minutes and km and draw a line, from what Spot Detail fetched', async () => {
  await launchApp('spots/Castle');
  expect(screen.getByText('17 min walk · 3 min drive')).toBeOnTheScreen();
  await tap('Route');
  expect(tab('Walk, 17 min, 1.2 km')).toBeSelected();
  expect(await mapLines()).toMatchObject([{ kind: 'walk' }]);
  expect([await isInView(HERE), await isInView(CASTLE)]).toEqual([true, true]);

  await tap(tab('Car, 3 min, 1.2 km'));
  expect(await mapLines()).toMatchObject([{ kind: 'car' }]);
  expect(routeCalls()).toHaveLength(2);
});

test('Spot Detail never asks for permission, and Route does', async () => {
  device.locationPermission = 'undetermined';
  await launchApp('spots/Castle');
  expect([device.locationPermission, routeCalls()]).toEqual(['undetermined', []]);
  await tap('Route');
  await wait();
  expect(tab('Walk, 17 min, 1.2 km')).toBeOnTheScreen();
});

test('both modes are asked at once, and a timeout at 10 s is retried once', async () => {
  server.delay('GET /route', 60_000);
  await launchApp(TO_CASTLE);
  await wait(9000);
  expect(routeCalls().map(({ mode }) => mode)).toEqual(['walk', 'car']);
  await wait(2000);
  expect(routeCalls()).toHaveLength(4);
  await wait(40_000);
  expect(routeCalls()).toHaveLength(4);
  expect(tab('Walk, Unavailable')).toBeOnTheScreen();

  server.delay('GET /route', 0);
  await tap('Try again');
  expect(tab('Walk, 17 min, 1.2 km')).toBeOnTheScreen();
});

test.each([
  [500, 'internal', /could not be loaded/],
  [422, 'no_route', /no usable road near/],
  [422, 'outside_area', /outside the area/],
])(
  'a mode refused with %i %s is Unavailable, with no line, while the other shows',
  async (status, code, sentence) => {
    refuse('car', status, code);
    await launchApp(TO_CASTLE);
    expect(tab('Walk, 17 min, 1.2 km')).toBeOnTheScreen();
    await tap(tab('Car, Unavailable'));
    expect(screen.getByText(sentence)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Start' })).toBeNull();
    expect(await mapLines()).toEqual([]);
  },
);

test('a route is reused within 50 m and 10 minutes, also after a restart', async () => {
  await launchApp(TO_CASTLE);
  device.position = away(0, 49);
  await wait(9 * 60_000);
  await restartApp(TO_CASTLE);
  expect(tab('Walk, 17 min, 1.2 km')).toBeOnTheScreen();
  expect(routeCalls()).toHaveLength(2);

  await wait(60_000);
  await restartApp(TO_CASTLE);
  expect(routeCalls()).toHaveLength(4);

  await moveTo(away(400));
  expect(tab('Walk, 12 min, 840 m')).toBeOnTheScreen();
});

test('offline it needs a connection, gives a shelter’s direction, and loads when the network is back', async () => {
  server.publish({ spots: [aSpot('School', { category: 'shelter', ...away(300, 300) })] });
  await launchApp();
  await setOnline(false);
  await openLink('directions?spotId=School');
  expect(tab('Walk, Needs connection')).toBeOnTheScreen();
  expect(screen.getByText('424 m northeast in a straight line')).toBeOnTheScreen();
  expect(screen.getByText(/not a route/)).toBeOnTheScreen();
  expect(await mapLines()).toEqual([]);

  await setOnline(true);
  expect(tab('Walk, 6 min, 424 m')).toBeOnTheScreen();
  expect(screen.queryByText(/not a route/)).toBeNull();
});

test('Recenter follows the user until they pan, and the banner appears within 30 m of the entrance', async () => {
  server.publish({ spots: [{ ...CASTLE, entrance: away(1000) }] });
  await launchApp(TO_CASTLE);
  expect(tab('Walk, 14 min, 1.0 km')).toBeOnTheScreen();
  await mapCamera();
  await tap('Recenter');
  await moveTo(away(40));
  expect((await mapCamera()).center.lat).toBeCloseTo(away(40).lat, 5);
  await panMap(away(600));
  await moveTo(away(969));
  expect((await mapCamera()).center.lat).toBeCloseTo(away(600).lat, 5);
  expect(screen.queryByText('You have arrived')).toBeNull();

  await moveTo({ ...away(1000), accuracyM: 1500 });
  expect(screen.queryByText('You have arrived')).toBeNull();

  await moveTo(away(971));
  expect(screen.getByText('You have arrived')).toBeOnTheScreen();
  await tap('Back to spot details');
  expect(screen.getByRole('button', { name: 'Route' })).toBeOnTheScreen();
});

test('fault 15: when the position never answers, Route offers a retry', async () => {
  device.position = null;
  await launchApp(TO_CASTLE);
  expect(screen.getByText('Finding your location…')).toBeOnTheScreen();
  await wait(10_000);
  device.position = HERE;
  await tap('Try again');
  await wait();
  expect(tab('Walk, 17 min, 1.2 km')).toBeOnTheScreen();
});

test('a position that the system remembers from yesterday is no place to start from', async () => {
  const remembered = { ...toLocationObject(away(900)), timestamp: NOW - 86_400_000 };
  jest.mocked(getLastKnownPositionAsync).mockResolvedValueOnce(remembered as LocationObject);
  device.position = null;
  await launchApp(TO_CASTLE);
  expect(routeCalls()).toEqual([]);
  await moveTo(HERE);
  expect(tab('Walk, 17 min, 1.2 km')).toBeOnTheScreen();
});

test('nor is the position from before an hour in the background', async () => {
  await launchApp();
  await setAppState('background');
  jest.setSystemTime(NOW + 3_600_000);
  device.position = null;
  await setAppState('active');
  await openLink(TO_CASTLE);
  expect(routeCalls()).toEqual([]);
  await moveTo(away(240));
  expect(tab('Walk, 14 min, 1.0 km')).toBeOnTheScreen();
});

test('Android offers to switch location on when the user retries, and not at each return to the app', async () => {
  const offers = () =>
    jest
      .mocked(watchPositionAsync)
      .mock.calls.filter(([options]) => options.mayShowUserSettingsDialog !== false);
  device.position = null;
  await launchApp(TO_CASTLE);
  await wait(10_000);
  expect(offers()).toHaveLength(0);
  await tap('Try again');
  await comeBack();
  expect(offers()).toHaveLength(1);
});

test('someone outside the city can plan from its start, but not set off', async () => {
  device.position = { lat: 36, lng: 139 };
  await launchApp(TO_CASTLE);
  expect(routeCalls()).toEqual([]);
  await tap(`Plan from ${CITY.start.name.en}`);
  expect(tab('Walk, 17 min, 1.2 km')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Start' })).toBeNull();
});

test('step-free walking is asked for, and remembered', async () => {
  await launchApp(TO_CASTLE);
  fireEvent(screen.getByRole('switch', { name: 'Step-free' }), 'valueChange', true);
  await wait();
  expect(routeCalls().slice(2)).toMatchObject([{ mode: 'walk', stepFree: true }]);
  await restartApp(TO_CASTLE);
  expect(screen.getByRole('switch', { name: 'Step-free' })).toBeChecked();
});

test.each(['spotId=gone', 'lat=north&lng=135', 'lat=95&lng=135', 'myRouteId=none'])(
  'a link with %s leads nowhere, and says so',
  async (query) => {
    await launchApp(`directions?${query}`);
    expect(screen.getByText('No route to this place')).toBeOnTheScreen();
    expect(routeCalls()).toEqual([]);
  },
);
