import { type Bounds, boundsOf, isWithin, type LatLng } from '../geo';
import { type Camera, viewOf, type Viewport } from './camera';

/** More than fit on a screen, even as dots. A renderer lays out every pin that it is sent, in view or not. */
export const MOST_PINS = 1500;

/** The part of the city whose pins a map holds. */
export interface Reach {
  bounds: Bounds;
  /** The whole zoom level that it was made for. */
  level: number;
}

/** What the map shows and half a screen around it. It stays as it is until the view leaves it. */
export function nextReach(reach: Reach | null, camera: Camera, { width, height }: Viewport): Reach {
  const around = (screens: number): Bounds =>
    viewOf(camera, { width: width * screens, height: height * screens, top: 0, bottom: 0 }).bounds;
  const [west, south, east, north] = around(1);
  const level = Math.floor(camera.zoom);
  const holdsView =
    reach?.level === level &&
    isWithin({ lat: south, lng: west }, reach.bounds) &&
    isWithin({ lat: north, lng: east }, reach.bounds);
  return holdsView ? reach : { bounds: around(2), level };
}

export interface DrawnPin<Pin> {
  pin: Pin;
  /** How many of its neighbours were left out in its favour. */
  more: number;
}

/** About the size of a doorway. */
const SMALLEST_CELL_DEGREES = 1e-5;

/** The side of a grid with at most `MOST_PINS` cells in the box. A power of two, so that a pan keeps the grid. */
function cellSize([west, south, east, north]: Bounds): number {
  const along = (from: number, to: number, size: number): number =>
    Math.floor(to / size) - Math.floor(from / size) + 1;
  let size = 2 ** Math.floor(Math.log2(SMALLEST_CELL_DEGREES));
  while (along(west, east, size) * along(south, north, size) > MOST_PINS) size *= 2;
  return size;
}

/** The pins inside the bounds, in their order. If they are too many, the first in each cell of a grid. */
export function pinsWithin<Pin extends LatLng>(pins: readonly Pin[], bounds: Bounds): DrawnPin<Pin>[] {
  const inside = pins.filter((pin) => isWithin(pin, bounds));
  if (inside.length <= MOST_PINS) return inside.map((pin) => ({ pin, more: 0 }));
  const size = cellSize(boundsOf(inside)!);
  const cells = new Map<number, DrawnPin<Pin>>();
  for (const pin of inside) {
    const cell = Math.floor(pin.lng / size) * MOST_PINS + Math.floor(pin.lat / size);
    const first = cells.get(cell);
    if (first) first.more++;
    else cells.set(cell, { pin, more: 0 });
  }
  return [...cells.values()];
}
