import { type Bounds, boundsOf, type LatLng, METRES_PER_DEGREE, RADIANS_PER_DEGREE } from '../geo';

/** `center` is the middle of the whole map, covered or not. */
export interface Camera {
  center: LatLng;
  zoom: number;
  bearing: number;
}

/** The map's size, and how much of its top and bottom is covered by bars and sheets. In points. */
export interface Viewport {
  width: number;
  height: number;
  top: number;
  bottom: number;
  /** The width of a column of buttons, which fitted points keep clear of. */
  right?: number;
}

export const ZOOMS = { min: 8, clustersBelow: 13, start: 15, closestFit: 16.5, max: 19 } as const;

const WORLD_POINTS = 512;
/** Room for a pin and its name at the edge of a fitted view. */
const FIT_MARGIN = 44;
/** However much is covered, the camera frames at least this height. */
const MIN_OPEN_HEIGHT = 120;

const clampZoom = (zoom: number): number => Math.min(ZOOMS.max, Math.max(ZOOMS.min, zoom));

/** Web Mercator, from 0 to 1, with y growing southward. */
export function toWorld({ lat, lng }: LatLng): [x: number, y: number] {
  return [lng / 360 + 0.5, 0.5 - Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI)];
}

function fromWorld(x: number, y: number): LatLng {
  return { lng: (x - 0.5) * 360, lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE };
}

export function pointsPerMetre(lat: number, zoom: number): number {
  return (WORLD_POINTS * 2 ** zoom) / (360 * METRES_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE));
}

/** The place that shows some points to the right of and below the camera's centre. */
function placeAt({ center, zoom, bearing }: Camera, right: number, down: number): LatLng {
  const [x, y] = toWorld(center);
  const scale = WORLD_POINTS * 2 ** zoom;
  const [sin, cos] = [Math.sin(bearing * RADIANS_PER_DEGREE), Math.cos(bearing * RADIANS_PER_DEGREE)];
  return fromWorld(x + (right * cos - down * sin) / scale, y + (right * sin + down * cos) / scale);
}

/** The uncovered part: its height, and how far its middle lies below the map's. */
function openPart({ height, top, bottom }: Viewport): { height: number; down: number } {
  const open = Math.min(height, Math.max(MIN_OPEN_HEIGHT, height - top - bottom));
  return { height: open, down: Math.min(top, height - open) + open / 2 - height / 2 };
}

/** The camera that shows `target.center` in the middle of what is not covered. */
export function cameraOn(target: Camera, viewport: Viewport): Camera {
  const camera = { ...target, zoom: clampZoom(target.zoom) };
  return { ...camera, center: placeAt(camera, 0, -openPart(viewport).down) };
}

/** North up, and as close as shows every point. Null when there are none. */
export function cameraAround(points: readonly LatLng[], viewport: Viewport): Camera | null {
  const bounds = boundsOf(points);
  if (!bounds) return null;
  const [left, bottom] = toWorld({ lng: bounds[0], lat: bounds[1] });
  const [right, top] = toWorld({ lng: bounds[2], lat: bounds[3] });
  const zoomFor = (room: number, span: number): number =>
    Math.log2(Math.max(room - 2 * FIT_MARGIN, room / 2) / (span * WORLD_POINTS));
  const buttons = Math.max(0, (viewport.right ?? 0) - FIT_MARGIN / 2);
  const zoom = Math.min(
    ZOOMS.closestFit,
    zoomFor(viewport.width - buttons, right - left),
    zoomFor(openPart(viewport).height, bottom - top),
  );
  const x = (left + right + buttons / (WORLD_POINTS * 2 ** clampZoom(zoom))) / 2;
  return cameraOn({ center: fromWorld(x, (top + bottom) / 2), zoom, bearing: 0 }, viewport);
}

/** Shows the `needed` points, and as many of the `wanted` as it can before pins would gather into clusters. */
export function cameraOnPins(
  needed: readonly LatLng[],
  wanted: readonly LatLng[],
  viewport: Viewport,
): Camera | null {
  for (let count = wanted.length; count > 0; count--) {
    const camera = cameraAround([...needed, ...wanted.slice(0, count)], viewport)!;
    if (camera.zoom >= ZOOMS.clustersBelow) return camera;
  }
  return cameraAround(needed, viewport);
}

/** What the camera shows where the map is not covered. */
export function viewOf(camera: Camera, viewport: Viewport): { center: LatLng; zoom: number; bounds: Bounds } {
  const { height, down } = openPart(viewport);
  const corners = [-1, 1].flatMap((side) =>
    [-1, 1].map((end) => placeAt(camera, (side * viewport.width) / 2, down + (end * height) / 2)),
  );
  return { center: placeAt(camera, 0, down), zoom: camera.zoom, bounds: boundsOf(corners) as Bounds };
}
