import { toPosition } from '@city-guide/core/geo';
import { CITY_SOURCE } from '@city-guide/core/map';
import type { FeatureCollection } from 'geojson';
import type { GeoJSONSource, Map as MapLibreMap } from 'maplibre-gl';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '@/hooks/useCityContent';
import { reportError } from '@/utils/reportError';
import { type OverlayId, OVERLAYS, type SurfaceProps } from '../surface';
import { useLatest } from '../useLatest';
import { createMap, styleOf } from './createMap';
import { DraggableMarker } from './DraggableMarker';
import { listen } from './listen';
import { loadMapLibre, type MapKit } from './loadMapLibre';

const FILL = { position: 'absolute', inset: 0 } as const;

function SourceData({ map, id, shape }: { map: MapLibreMap; id: OverlayId; shape: FeatureCollection }): null {
  useEffect(() => void map.getSource<GeoJSONSource>(id)?.setData(shape), [map, id, shape]);
  return null;
}

export function MapLibreSurface(props: SurfaceProps): ReactElement {
  const { theme, language, clustered, shapes, draggablePin } = props;
  const label = useTranslation().t('map.label');
  const offline = useIsOffline();
  const wasOffline = useRef(offline);
  const latest = useLatest(props);
  const container = useRef<HTMLDivElement>(null);
  const [loaded, setLoaded] = useState<{ kit: MapKit; map: MapLibreMap }>();

  useEffect(() => {
    let map: MapLibreMap | undefined;
    let gone = false;
    const open = async (): Promise<void> => {
      const kit = await loadMapLibre();
      if (gone || !container.current) return;
      const created = createMap(kit, container.current, latest.current);
      map = created;
      listen(created, latest);
      await created.once('style.load');
      setLoaded({ kit, map: created });
      latest.current.onReady(({ center, zoom, bearing }, duration) =>
        created.easeTo({ center: toPosition(center), zoom, bearing, duration }),
      );
    };
    open().catch((error: unknown) => {
      reportError(error);
      latest.current.onFail();
    });
    return () => {
      gone = true;
      map?.remove();
    };
  }, [latest]);

  const map = loaded?.map;
  useEffect(
    () => void map?.setStyle(styleOf(latest.current), { validate: false }),
    [map, latest, theme, language, clustered],
  );
  useEffect(() => map?.getCanvas().setAttribute('aria-label', label), [map, label]);
  // The library does not ask again for a tile that failed.
  useEffect(() => {
    if (wasOffline.current && !offline) map?.refreshTiles(CITY_SOURCE);
    wasOffline.current = offline;
  }, [map, offline]);

  return (
    <div ref={container} style={FILL}>
      {map && OVERLAYS.map(({ id }) => <SourceData key={id} map={map} id={id} shape={shapes[id]} />)}
      {loaded && draggablePin && <DraggableMarker {...loaded} {...draggablePin} />}
    </div>
  );
}
