// Reads and drives the real MapLibre map on the screen in front, with the real mouse.
import { type LatLng, type Position, toLatLng } from '@city-guide/core/geo';
import { expect, type Page } from '@playwright/test';
import type { FeatureCollection } from 'geojson';
import type { GeoJSONSource, Map as MapLibreMap } from 'maplibre-gl';

type MapElement = HTMLElement & { map: MapLibreMap };
export interface ScreenPoint {
  x: number;
  y: number;
}

const mapOf = (page: Page) => page.locator('.maplibregl-map').filter({ visible: true }).last();

/** Waits until the map is drawn and still, which it never is while fixes keep arriving. */
export async function waitForMap(page: Page) {
  const isIdle = ({ map }: MapElement) => Boolean(map?.getSource('pins')) && map.loaded() && !map.isMoving();
  await expect.poll(() => mapOf(page).evaluate(isIdle)).toBe(true);
  // Pins and names are placed and faded in over a few more frames.
  await mapOf(page).evaluate(async ({ map }: MapElement) => {
    map.triggerRepaint();
    await map.once('idle');
  });
}

async function features(page: Page, source: string) {
  const read = ({ map }: MapElement, id: string) => map.getSource<GeoJSONSource>(id)?.getData();
  return ((await mapOf(page).evaluate(read, source)) as FeatureCollection | undefined)?.features ?? [];
}

async function points<Properties>(page: Page, source: string) {
  return (await features(page, source)).flatMap(({ geometry, properties }) =>
    geometry.type === 'Point'
      ? [{ ...toLatLng(geometry.coordinates as Position), ...(properties as Properties) }]
      : [],
  );
}

/** Every pin, in view or not. `image` is `pin_<icon>`. These readers do not wait: use them in `expect.poll`. */
export const mapPins = (page: Page) =>
  points<{ id: string; color: string; image?: string; number?: string; label?: string }>(page, 'pins');

export const mapPinIds = async (page: Page) => (await mapPins(page)).map(({ id }) => id);

export const selectedPinId = async (page: Page) => (await points<{ id: string }>(page, 'selection'))[0]?.id;

export async function mapLines(page: Page) {
  return [...(await features(page, 'lines')), ...(await features(page, 'liveLines'))].map(
    ({ geometry, properties }) => ({
      ...(properties as { id: string; kind: string }),
      coordinates: geometry.type === 'LineString' ? geometry.coordinates : [],
    }),
  );
}

/** The properties of what a layer, such as `pin-image`, `cluster`, `line` or `building`, really draws now; a point also has `at`. */
export async function drawn(page: Page, layer: string) {
  const found = await mapOf(page).evaluate(
    ({ map }: MapElement, id) =>
      map.queryRenderedFeatures({ layers: [id] }).map(({ properties, geometry }) => ({
        properties,
        point: geometry.type === 'Point' && geometry.coordinates,
      })),
    layer,
  );
  return found.map(({ properties, point }): typeof properties => ({
    ...properties,
    ...(point && { at: toLatLng(point as Position) }),
  }));
}

/** `center` is the middle of the whole map, covered or not. */
export function mapCamera(page: Page) {
  return mapOf(page).evaluate(({ map }: MapElement) => ({
    center: { lat: map.getCenter().lat, lng: map.getCenter().lng },
    zoom: map.getZoom(),
    bearing: map.getBearing(),
  }));
}

export function screenPoint(page: Page, { lat, lng }: LatLng): Promise<ScreenPoint> {
  return mapOf(page).evaluate(
    (element: MapElement, place) => {
      const [{ x, y }, { left, top }] = [element.map.project(place), element.getBoundingClientRect()];
      return { x: left + x, y: top + y };
    },
    { lat, lng },
  );
}

/** Whether the place is on the screen, with no bar, button or sheet over it. */
export async function isInView(page: Page, place: LatLng) {
  const isMap = ({ x, y }: ScreenPoint) =>
    document.elementFromPoint(x, y)?.closest('.maplibregl-map') != null;
  return page.evaluate(isMap, await screenPoint(page, place));
}

async function drag(page: Page, from: ScreenPoint, by: ScreenPoint) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(from.x + by.x, from.y + by.y, { steps: 4 });
  // A pause before letting go, so that the map does not glide on.
  await page.waitForTimeout(200);
  await page.mouse.up();
}

/** A point that is usually open map: under the search bar and chips, above a half-height sheet. */
async function openPoint(page: Page): Promise<ScreenPoint> {
  await waitForMap(page);
  const box = (await mapOf(page).boundingBox())!;
  return { x: box.x + box.width * 0.4, y: box.y + box.height * 0.36 };
}

/** Drags the map by some points. */
export async function panMap(page: Page, by: ScreenPoint) {
  await drag(page, await openPoint(page), by);
  await waitForMap(page);
}

/** Puts a place at the open point with no gesture, as set-up for a test. */
export async function showOnMap(page: Page, { lat, lng }: LatLng, zoom = 18) {
  await waitForMap(page);
  await mapOf(page).evaluate(
    ({ map, clientWidth, clientHeight }: MapElement, to) =>
      void map.easeTo({ ...to, offset: [clientWidth * -0.1, clientHeight * -0.14], duration: 0 }),
    { center: { lat, lng }, zoom },
  );
  await waitForMap(page);
}

/** Clicks a pin, after bringing it close enough to be told from its neighbours. */
export async function pressPin(page: Page, id: string) {
  await expect.poll(() => mapPinIds(page)).toContain(id);
  const pin = (await mapPins(page)).find((other) => other.id === id)!;
  await showOnMap(page, pin);
  const { x, y } = await screenPoint(page, pin);
  await page.mouse.click(x, y);
}

/** Holds the mouse on a place, or on open map. */
export async function longPressMap(page: Page, place?: LatLng) {
  if (place) await showOnMap(page, place, 16);
  const { x, y } = await openPoint(page);
  await page.mouse.click(x, y, { delay: 900 });
}

export async function dragPinBy(page: Page, by: ScreenPoint) {
  await waitForMap(page);
  const box = (await mapOf(page).getByTestId('draggable-pin').boundingBox())!;
  await drag(page, { x: box.x + box.width / 2, y: box.y + box.height / 3 }, by);
}
