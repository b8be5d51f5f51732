import type { Map as MapLibreMap } from 'maplibre-gl';
import { type ReactElement, useEffect, useState } from 'react';
import { createPortal } from 'react-dom';
import { DragHandle } from '../DragHandle';
import type { CityMapProps } from '../types';
import type { MapKit } from './loadMapLibre';

type DraggableMarkerProps = NonNullable<CityMapProps['draggablePin']> & { kit: MapKit; map: MapLibreMap };

export function DraggableMarker({
  kit,
  map,
  position: { lat, lng },
  onMove,
}: DraggableMarkerProps): ReactElement {
  const [marker] = useState(() => {
    const element = document.createElement('div');
    element.ariaHidden = 'true';
    return new kit.library.Marker({ element, anchor: 'bottom', draggable: true }).setLngLat([lng, lat]);
  });
  useEffect(() => {
    marker.addTo(map);
    return () => void marker.remove();
  }, [marker, map]);
  useEffect(() => void marker.setLngLat([lng, lat]), [marker, lat, lng]);
  useEffect(() => {
    const dropped = marker.on('dragend', () =>
      onMove({ lat: marker.getLngLat().lat, lng: marker.getLngLat().lng }),
    );
    return () => dropped.unsubscribe();
  }, [marker, onMove]);
  return createPortal(<DragHandle />, marker.getElement());
}
