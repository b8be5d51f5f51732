import type { LatLng } from '@city-guide/core/geo';
import {
  type Camera,
  cameraAround,
  cameraOn,
  cameraOnPins,
  nextReach,
  type Reach,
  viewOf,
  type Viewport,
  ZOOMS,
} from '@city-guide/core/map';
import { createStore } from 'zustand';
import type { MoveCamera } from './surface';
import type { LiveValue, MapCamera, MapView } from './types';

const MOVE_MS = 450;

type Aim = (from: Camera, viewport: Viewport) => Camera;

interface CameraControl extends MapCamera {
  setViewport: (viewport: Viewport) => void;
  /** With null, the renderer has gone, and moves wait for the next. */
  attach: (move: MoveCamera | null) => void;
  /** Notes where the renderer came to rest, and says whether that is somewhere new. */
  rest: (camera: Camera) => boolean;
  camera: () => Camera;
  view: () => MapView;
  /** Where pins are needed. It is ahead of a move that the app makes, and catches up when a gesture ends. */
  reach: LiveValue<Reach>;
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
  const reach = createStore(() => nextReach(null, camera, viewport));

  const setCamera = (next: Camera): void => {
    camera = next;
    reach.setState(nextReach(reach.getState(), camera, viewport), true);
  };
  const aimAt = (aim: Aim, durationMs = MOVE_MS): void => {
    setCamera(aim(camera, viewport));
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
    fit: (points, wanted = []) => {
      if (points.length > 0) aimAt((from, size) => cameraOnPins(points, wanted, size) ?? from);
    },
    zoomBy: (levels) => moveTo(viewOf(camera, viewport).center, { zoom: camera.zoom + levels }),
    setViewport: (next) => {
      viewport = next;
      setCamera(waiting ? waiting(camera, viewport) : camera);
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
      setCamera(at);
      restedAt = JSON.stringify(at);
      return restedAt !== before;
    },
    camera: () => camera,
    view: () => viewOf(camera, viewport),
    reach: { get: reach.getState, subscribe: reach.subscribe },
  };
}
