import { distanceM } from '@city-guide/core/geo';
import { MOST_PINS } from '@city-guide/core/map';
import type { City } from '@city-guide/core/wire';
import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { NativeModules } from 'react-native';
import { CityMap } from '@/components/map/CityMap';
import type { CityMapProps, MapCamera, MapPin } from '@/components/map/types';
import { i18n } from '@/languages';
import { useConnection } from '@/stores/connectionStore';
import { syncContent, useContent } from '@/stores/contentStore';
import { useLocation } from '@/stores/locationStore';
import { tap } from './app';
import { away, CITY, HERE } from './fixtures';
import * as map from './map';

let mockBundle: { city: City; spots: []; syncedAt: number } | null = null;
jest.mock('@/utils/bundledContent', () => ({
  get bundledContent() {
    return mockBundle;
  },
}));

const PINS: MapPin[] = [
  { id: 'car park', icon: 'parking', label: 'Ｐ１', ...away(300) },
  { id: 'shop', icon: 'issuing_shop', ...away(-900, 400) },
  { id: 'upstairs', icon: 'shop', color: '#123456', ...away(-900, 400) },
];

async function show(props: CityMapProps = {}, city = CITY) {
  await i18n.changeLanguage('en');
  await syncContent();
  useContent.setState(({ content }) => ({ content: content && { ...content, city } }));
  const ref = createRef<MapCamera>();
  render(<CityMap ref={ref} pins={PINS} {...props} />);
  return ref.current!;
}

beforeEach(() => {
  mockBundle = null;
});

test('telemetry is off, and the map opens on the start', async () => {
  await show();
  expect(distanceM((await map.mapCamera()).center, CITY.start)).toBeLessThan(1);
  expect(NativeModules.RNMBXModule.setTelemetryEnabled).toHaveBeenCalledWith(false);
  expect(screen.getByText('© Test data')).toBeOnTheScreen();
});

test('pins are drawn by kind, and a tap reports all that share a point', async () => {
  const onPinPress = jest.fn();
  await show({ onPinPress, selectedPinId: 'shop' });
  expect(await map.mapPins()).toMatchObject([
    { image: 'pin_parking', label: 'P1' },
    { image: 'pin_issuing_shop' },
    { glyph: 'glyph_shop', color: '#123456' },
  ]);
  expect(await map.selectedPinId()).toBe('shop');
  await map.pressPin('upstairs');
  expect(onPinPress).toHaveBeenCalledWith(['upstairs', 'shop']);
});

test('a fit asked for before the map has loaded frames the pins above the sheet', async () => {
  const camera = await show({ insets: { top: 100, bottom: 400 } });
  act(() => camera.fit(PINS));
  for (const pin of PINS) expect(await map.isInView(pin)).toBe(true);
  act(() => camera.moveTo(away(5000), { zoom: 17 }));
  expect(await map.isInView(away(5000))).toBe(true);
  expect(await map.isInView(HERE)).toBe(false);
});

test('a pan is reported, and a tap on a cluster zooms in from there', async () => {
  const [onUserMove, onSettle] = [jest.fn(), jest.fn()];
  await show({ clustered: true, onUserMove, onSettle });
  await map.panMap(away(2000), 11);
  await map.settleMap();
  expect(onUserMove).toHaveBeenCalledTimes(1);
  expect(onSettle.mock.calls).toEqual([[expect.objectContaining({ zoom: 11 })]]);
  await map.pressCluster(HERE);
  expect((await map.mapCamera()).zoom).toBe(13);
});

test('of many pins the map is sent those near its view, and clusters still count them all', async () => {
  const pins = Array.from({ length: 6000 }, (_, n): MapPin => {
    return { id: `${n}`, icon: 'shop', ...away(Math.floor(n / 60) * 50, (n % 60) * 50) };
  });
  const camera = await show({ pins, clustered: true, selectedPinId: '5999' });
  expect(await map.mapPinIds()).toContain('0');
  expect(await map.mapPinIds()).not.toContain('5999');
  expect(await map.selectedPinId()).toBe('5999');
  act(() => camera.moveTo(pins[5999]!, { zoom: 17 }));
  expect(await map.mapPinIds()).toEqual(expect.arrayContaining(['5998', '5999']));

  await map.panMap(pins[3000]!, 11);
  const sent = await map.mapPins();
  expect(sent.length).toBeLessThanOrEqual(MOST_PINS);
  expect(sent.reduce((sum, { more = 0 }) => sum + 1 + more, 0)).toBe(pins.length);
});

test('a long press and a dragged pin give their positions', async () => {
  const [onLongPress, onMove] = [jest.fn(), jest.fn()];
  await show({ onLongPress, draggablePin: { position: HERE, onMove } });
  await map.longPressMap(away(10));
  await map.dragPinTo(away(20));
  expect([onLongPress.mock.calls, onMove.mock.calls]).toEqual([[[away(10)]], [[away(20)]]]);
});

test("the user's dot follows each fix, and the pins are not sent again", async () => {
  await show();
  await map.layOutMap();
  const stringify = jest.spyOn(JSON, 'stringify');
  const position = { ...away(40), time: 0, accuracyM: 10, speedMps: 1, headingDeg: 90 };
  act(() => useLocation.setState({ position }));
  expect(stringify.mock.results.map(({ value }) => value).join()).not.toContain('pin_parking');
  stringify.mockRestore();
  expect(await map.userMarker()).toMatchObject({ ...away(40), heading: 90 });
});

test("fault 11: the bundled tiles take the place of Mapbox's offline", async () => {
  mockBundle = { city: CITY, spots: [], syncedAt: 0 };
  await show();
  expect(await map.mapStyle()).toMatch(/^mapbox:/);
  act(() => useConnection.setState({ online: false }));
  expect(await map.mapStyle()).toContain('asset://basemap/tiles/{z}/{x}/{y}.pbf');
  expect(await map.mapPinIds()).toHaveLength(3);
});

test("the sample city draws its own tiles, and never another city's bundle", async () => {
  mockBundle = { city: { ...CITY, id: 'other' }, spots: [], syncedAt: 0 };
  await show({}, { ...CITY, sample: true });
  expect(await map.mapStyle()).toMatch(/http:[^"]+\/map\/tiles/);
});

test('when neither style loads, a notice offers another try; a missing tile is no failure', async () => {
  await show();
  await map.layOutMap({ styleLoads: false });
  await map.sendMapEvent('MapLoadingError');
  expect(await map.mapStyle()).toContain('/map/tiles');
  await map.sendMapEvent('MapLoadingError');
  await tap('Reload the map');
  await map.layOutMap();
  await map.sendMapEvent('MapLoadingError');
  expect(await map.mapPinIds()).toHaveLength(3);
});

test('with no token, a notice stands in for the map', async () => {
  const env = jest.replaceProperty(process.env, 'EXPO_PUBLIC_MAPBOX_TOKEN', ' ');
  const camera = await show();
  act(() => camera.fit(PINS));
  expect(screen.getByText('This build of the app has no map')).toBeOnTheScreen();
  expect(screen.queryByTestId('city-map')).toBeNull();
  env.restore();
});

test('the credit names the first source, and the others after a tap', async () => {
  await show({}, { ...CITY, attribution: ['© Streets', '© Shelters'] });
  expect(screen.getByText('© Streets')).toBeOnTheScreen();
  await tap(/© Streets/);
  expect(screen.getByText(/© Shelters/)).toBeOnTheScreen();
});
