import { TAP_BOX } from '@city-guide/core/map';
import type { Map as MapLibreMap, MapMouseEvent, MapTouchEvent, PointLike } from 'maplibre-gl';
import type { RefObject } from 'react';
import { toHits } from '../shapes';
import type { SurfaceProps } from '../surface';

const LONG_PRESS_MS = 500;

const placeOf = ({ lngLat: { lat, lng } }: MapMouseEvent | MapTouchEvent) => ({ lat, lng });

function listenForPresses(map: MapLibreMap, props: RefObject<SurfaceProps>): void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let held = false;
  const cancel = (): void => clearTimeout(timer);
  const begin = (event: MapMouseEvent | MapTouchEvent): void => {
    cancel();
    held = false;
    if (event.originalEvent.target !== map.getCanvas()) return;
    timer = setTimeout(() => {
      held = true;
      props.current.onLongPress(placeOf(event));
    }, LONG_PRESS_MS);
  };
  map.on('mousedown', (event) => event.originalEvent.button === 0 && begin(event));
  map.on('touchstart', (event) => (event.points.length === 1 ? begin(event) : cancel()));
  for (const end of ['mouseup', 'mouseout', 'touchend', 'touchcancel', 'dragstart', 'remove'])
    map.on(end, cancel);
  // Otherwise the lifting finger would click whatever the long press has opened.
  map.on(
    'touchend',
    ({ originalEvent }) => held && originalEvent.cancelable && originalEvent.preventDefault(),
  );
  map.on('contextmenu', ({ originalEvent }) => originalEvent.preventDefault());

  map.on('click', (event) => {
    if (held || event.originalEvent.target !== map.getCanvas()) return;
    const { x, y } = event.point;
    const box: [PointLike, PointLike] = [
      [x - TAP_BOX / 2, y - TAP_BOX / 2],
      [x + TAP_BOX / 2, y + TAP_BOX / 2],
    ];
    const pins = map.queryRenderedFeatures(box).filter(({ source }) => source === 'pins');
    props.current.onTap(placeOf(event), toHits(pins));
  });
}

/** Reports what the user does to the map. */
export function listen(map: MapLibreMap, props: RefObject<SurfaceProps>): void {
  listenForPresses(map, props);
  map.on('movestart', ({ originalEvent }) => originalEvent && props.current.onUserMove());
  // A wheel's zoom starts without an original event.
  map.on('wheel', () => props.current.onUserMove());
  // A move also ends when the next one cuts it short, which shows only a moment later.
  map.on('moveend', () =>
    queueMicrotask(() => {
      if (map.isMoving()) return;
      const { lat, lng } = map.getCenter();
      props.current.onRest({ center: { lat, lng }, zoom: map.getZoom(), bearing: map.getBearing() });
    }),
  );
}
