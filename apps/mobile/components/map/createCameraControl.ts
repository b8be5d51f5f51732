import type { LatLng } from '@city-guide/core/geo';
import { type Camera, cameraAround, cameraOn, viewOf, type Viewport, ZOOMS } from '@city-guide/core/map';
import type { MoveCamera } from './surface';
import type { MapCamera, MapView } from './types';

const MOVE_MS = 450;

type Aim = (from: Camera, viewport: Viewport) => Camera;

export interface CameraControl extends MapCamera {
  setViewport: (viewport: Viewport) => void;
  /** With null, the renderer has gone, and moves wait for the next. */
  attach: (move: MoveCamera | null) => void;
  /** Notes where the renderer came to rest, and says whether that is somewhere new. */
  rest: (camera: Camera) => boolean;
  camera: () => Camera;
  view: () => MapView;
}

/** The camera's rules, for either renderer. Until one is attached, it remembers the last aim. */
export function createCameraControl(
  start: LatLng,
  initialFit: readonly LatLng[],
  firstViewport: Viewport,
): CameraControl {
  let viewport = firstViewport;
  let move: MoveCamera | null = null;
  let restedAt = '';
  const atStart = { center: start, zoom: ZOOMS.start, bearing: 0 };
  const opening = (size: Viewport): Camera => cameraAround(initialFit, size) ?? cameraOn(atStart, size);
  let camera = opening(viewport);
  let waiting: Aim | null = (_, size) => opening(size);

  const aimAt = (aim: Aim, durationMs = MOVE_MS): void => {
    camera = aim(camera, viewport);
    if (move) move(camera, durationMs);
    else waiting = aim;
  };
  const moveTo: MapCamera['moveTo'] = (center, { zoom, bearing, durationMs } = {}) =>
    aimAt(
      (from, size) => cameraOn({ center, zoom: zoom ?? from.zoom, bearing: bearing ?? from.bearing }, size),
      durationMs,
    );

  return {
    moveTo,
    fit: (points) => {
      if (points.length > 0) aimAt((from, size) => cameraAround(points, size) ?? from);
    },
    zoomBy: (levels) => moveTo(viewOf(camera, viewport).center, { zoom: camera.zoom + levels }),
    setViewport: (next) => {
      viewport = next;
      if (waiting) camera = waiting(camera, viewport);
    },
    attach: (next) => {
      move = next;
      if (!move) return;
      waiting = null;
      move(camera, 0);
    },
    rest: (at) => {
      if (!move) return false;
      const before = restedAt;
      camera = at;
      restedAt = JSON.stringify(at);
      return restedAt !== before;
    },
    camera: () => camera,
    view: () => viewOf(camera, viewport),
  };
}
