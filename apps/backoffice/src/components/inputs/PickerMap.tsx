import { isWithin, type LatLng, toPosition } from '@city-guide/core/geo';
import { basemapStyle, basemapUrls } from '@city-guide/core/map';
import type { City } from '@city-guide/core/wire';
import { Alert, Box, useTheme } from '@mui/material';
import { Map as MapLibre, Marker, NavigationControl, type StyleSpecification } from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslate } from 'react-admin';
import { useLanguage } from '../../hooks/useCity';
import { ACCENT } from '../../theme';

interface Props {
  city: City;
  lat?: number | null;
  lng?: number | null;
  onPick: (position: LatLng) => void;
}

const ZOOM = { placed: 16, unplaced: 14 };
/** Six decimal places are about ten centimetres. */
const rounded = (degrees: number): number => Number(degrees.toFixed(6));

export default function PickerMap({ city, lat, lng, onPick }: Props): ReactElement {
  const [language, theme, translate] = [useLanguage(), useTheme().palette.mode, useTranslate()];
  const container = useRef<HTMLDivElement>(null);
  const [view, setView] = useState<{ map: MapLibre; marker: Marker } | 'failed'>();
  const isPlaced = lat != null && lng != null && isWithin({ lat, lng }, city.bounds);
  const pick = useEffectEvent((at: LatLng) => onPick({ lat: rounded(at.lat), lng: rounded(at.lng) }));
  const createMap = useEffectEvent(
    () =>
      new MapLibre({
        container: container.current!,
        style: basemapStyle({
          theme,
          language,
          city,
          ...basemapUrls(`${location.origin}/map`),
        }) as StyleSpecification,
        center: toPosition(isPlaced ? { lat, lng } : city.start),
        zoom: isPlaced ? ZOOM.placed : ZOOM.unplaced,
        cooperativeGestures: true,
        dragRotate: false,
        locale: {
          'Map.Title': translate('map.title'),
          'NavigationControl.ZoomIn': translate('map.zoomIn'),
          'NavigationControl.ZoomOut': translate('map.zoomOut'),
          'CooperativeGesturesHandler.WindowsHelpText': translate('map.wheel', { key: 'Ctrl' }),
          'CooperativeGesturesHandler.MacHelpText': translate('map.wheel', { key: '⌘' }),
          'CooperativeGesturesHandler.MobileHelpText': translate('map.fingers'),
        },
      }),
  );

  useEffect(() => {
    try {
      const map = createMap().addControl(new NavigationControl({ showCompass: false }));
      const marker = new Marker({ color: ACCENT.pin, draggable: true });
      map.on('click', ({ lngLat }) => pick(lngLat));
      marker.on('dragend', () => pick(marker.getLngLat()));
      setView({ map, marker });
      return () => map.remove();
    } catch {
      // Office computers often have WebGL turned off.
      setView('failed');
    }
  }, [language, theme]);

  useEffect(() => {
    if (typeof view !== 'object') return;
    if (!isPlaced) return void view.marker.remove();
    view.marker.setLngLat([lng, lat]).addTo(view.map);
    if (!view.map.getBounds().contains([lng, lat])) view.map.jumpTo({ center: [lng, lat] });
  }, [view, isPlaced, lat, lng]);

  return (
    <>
      {view === 'failed' && <Alert severity="info">{translate('map.unavailable')}</Alert>}
      <Box
        ref={container}
        hidden={view === 'failed'}
        sx={{ height: 340, borderRadius: 1, border: 1, borderColor: 'divider', zIndex: 0 }}
      />
    </>
  );
}
