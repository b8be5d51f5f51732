// Plays the native half of the map on the screen in front: the library's own JavaScript runs above it.
// Every helper lays the map out first if need be, so all of them are async.
import { isWithin, type LatLng, type Position, toLatLng, toPosition } from '@city-guide/core/geo';
import { type Camera, cameraOn, viewOf } from '@city-guide/core/map';
import { act, screen } from '@testing-library/react-native';
import type { Feature, LineString, Point } from 'geojson';
import { NativeModules } from 'react-native';
import type { OverlayId } from '@/components/map/surface';
import type { MapLine } from '@/components/map/types';
import { wait } from './app';

type Element = ReturnType<typeof screen.getByTestId>;

const SIZE = { width: 390, height: 760 };
/** Where each native map's camera stands, and how many of the app's commands that takes in. */
const cameras = new WeakMap<object, { camera: Camera; commands: number }>();

const frame = () => screen.getAllByTestId('city-map').at(-1)!;
const natives = (type: string, map = frame()) => map.findAll((node) => node.type === type);
const nativeMap = () => natives('RNMBXMapView')[0]!;
const cameraCommands = (): [unknown, Stop][] => NativeModules.RNMBXCameraModule.updateCameraStop.mock.calls;

async function send(target: Element, handler: string, nativeEvent: object) {
  await act(async () => target.props[handler]({ nativeEvent }));
  await wait();
}

/** Sends one of the library's map events, such as MapLoadingError. */
export const sendMapEvent = (type: string, payload = {}) =>
  send(nativeMap(), 'onMapChange', { type, payload });

/** Gives the map a size, as the phone's layout would, and lets its style load. */
export async function layOutMap({ styleLoads = true } = {}) {
  if (nativeMap()) return;
  await send(frame(), 'onLayout', { layout: SIZE });
  await send(screen.getAllByTestId('mapbox').at(-1)!, 'onLayout', { layout: SIZE });
  if (styleLoads) await sendMapEvent('DidFinishLoadingStyle');
}

async function features<Shape extends Point | LineString>(id: OverlayId): Promise<Feature<Shape>[]> {
  await layOutMap();
  return JSON.parse(natives('RNMBXShapeSource').find(({ props }) => props.id === id)!.props.shape).features;
}

async function points<Properties>(id: OverlayId) {
  return (await features<Point>(id)).map(({ geometry, properties }) => ({
    ...toLatLng(geometry.coordinates as Position),
    ...(properties as Properties),
  }));
}

/** `image` is `pin_<icon>`, unless the pin has a colour or a number of its own. */
export const mapPins = () =>
  points<{ id: string; color: string; more?: number; image?: string; number?: string; label?: string }>(
    'pins',
  );

export const mapPinIds = async () => (await mapPins()).map(({ id }) => id);

export const selectedPinId = async () => (await points<{ id: string }>('selection'))[0]?.id;

export const userMarker = async () => (await points<{ stale: boolean; heading?: number }>('user'))[0];

export async function mapLines() {
  return [...(await features<LineString>('lines')), ...(await features<LineString>('liveLines'))].map(
    ({ geometry, properties }) => ({ ...properties, coordinates: geometry.coordinates }) as MapLine,
  );
}

interface Stop {
  centerCoordinate: string;
  zoom: number;
  heading: number;
}

function nativeCamera(): Camera {
  const native = natives('RNMBXCamera')[0]!;
  const own = cameraCommands().filter(([handle]) => handle === native.parent?.instance._nativeTag);
  const panned = cameras.get(native);
  if (panned?.commands === cameraCommands().length) return panned.camera;
  const stop: Stop = own.at(-1)?.[1] ?? native.props.defaultStop;
  const center = toLatLng(JSON.parse(stop.centerCoordinate).geometry.coordinates);
  return { center, zoom: stop.zoom, bearing: stop.heading };
}

function viewport() {
  let node: Element | null = frame();
  while (node && !node.props.Surface) node = node.parent;
  return { ...SIZE, top: node?.props.insets?.top ?? 0, bottom: node?.props.insets?.bottom ?? 0 };
}

/** What the map shows between its insets: `{center, zoom, bearing, bounds}`. */
export async function mapCamera() {
  await layOutMap();
  return { ...viewOf(nativeCamera(), viewport()), bearing: nativeCamera().bearing };
}

export const isInView = async (place: LatLng) => isWithin(place, (await mapCamera()).bounds);

const mapState = ({ center, zoom, bearing }: Camera, isGestureActive: boolean) => ({
  properties: { center: toPosition(center), zoom, heading: bearing },
  gestures: { isGestureActive },
});

/** Lets the camera come to rest where it was last sent. */
export async function settleMap() {
  await layOutMap();
  await sendMapEvent('MapIdle', mapState(nativeCamera(), false));
}

/** Drags the map until `center` is in the middle of what shows. */
export async function panMap(center: LatLng, zoom?: number) {
  await layOutMap();
  const camera = cameraOn({ ...nativeCamera(), center, zoom: zoom ?? nativeCamera().zoom }, viewport());
  cameras.set(natives('RNMBXCamera')[0]!, { camera, commands: cameraCommands().length });
  await send(nativeMap(), 'onCameraChanged', { payload: mapState(camera, true) });
  await settleMap();
}

const pointAt = (place: LatLng, properties = {}) => ({
  type: 'Feature',
  geometry: { type: 'Point', coordinates: toPosition(place) },
  properties,
});

async function pressFeatures(at: LatLng, hit: object[]) {
  await layOutMap();
  const source = natives('RNMBXShapeSource').find(({ props }) => props.id === 'pins')!;
  const payload = { features: hit, coordinates: { latitude: at.lat, longitude: at.lng } };
  await send(source, 'onMapboxShapeSourcePress', { payload });
}

/** Taps a pin, and with it any others on the same point. */
export async function pressPin(id: string) {
  const pins = await mapPins();
  const pin = pins.find((other) => other.id === id);
  if (!pin) throw new Error(`No pin "${id}" among: ${pins.map((other) => other.id).join(', ')}`);
  const twins = pins.filter((other) => other !== pin && other.lat === pin.lat && other.lng === pin.lng);
  await pressFeatures(
    pin,
    [pin, ...twins].map((hit) => pointAt(hit, { id: hit.id })),
  );
}

export const pressCluster = (at: LatLng) => pressFeatures(at, [pointAt(at, { cluster: true })]);

export async function longPressMap(at: LatLng) {
  await layOutMap();
  await send(nativeMap(), 'onLongPress', { payload: pointAt(at) });
}

export async function dragPinTo(at: LatLng) {
  await layOutMap();
  await send(natives('RNMBXPointAnnotation')[0]!, 'onMapboxPointAnnotationDragEnd', { payload: pointAt(at) });
}

/** Mapbox's style address, or our own style as JSON. */
export async function mapStyle(): Promise<string> {
  await layOutMap();
  return nativeMap().props.styleURL;
}
