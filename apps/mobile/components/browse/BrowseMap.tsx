import type { LatLng } from '@city-guide/core/geo';
import { inPinOrder, isSpot, parkingRole, placeName } from '@city-guide/core/spots';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useDeferredValue, useMemo, useRef, useState } from 'react';
import { CityMap } from '@/components/map/CityMap';
import type { MapCamera, MapPin, MapView } from '@/components/map/types';
import type { BrowseResults } from '@/hooks/useBrowseResults';
import { useCity } from '@/hooks/useCityContent';
import { useFormat } from '@/hooks/useFormat';
import { clearSelection, noteUserMove, searchArea, selectPin, useBrowse } from '@/stores/browseStore';
import { haptic } from '@/utils/haptics';
import { BUTTONS_WIDTH, MapControls } from './MapControls';
import { useAim } from './useAim';

interface BrowseMapProps {
  results: BrowseResults;
  insets: { top: number; bottom: number };
  /** How much of the map shows between the insets. */
  openHeight: number;
}

export function BrowseMap({ results, insets, openHeight }: BrowseMapProps): ReactElement {
  const navigation = useNavigation();
  const camera = useRef<MapCamera>(null);
  const [view, setView] = useState<MapView>();
  const start = useCity()?.start;
  const selectedId = useBrowse((state) => state.selectedId);
  const pins = usePins(results);
  useAim(camera, results, view);

  const addMySpot = ({ lat, lng }: LatLng): void => navigation.navigate('MySpotEdit', { lat, lng });
  const centre = view?.center ?? start;
  return (
    <CityMap
      ref={camera}
      insets={{ ...insets, right: BUTTONS_WIDTH }}
      pins={pins}
      clustered={!results.groupColor}
      selectedPinId={selectedId}
      onPinPress={(ids) => {
        haptic('tap');
        selectPin(ids);
      }}
      onPress={clearSelection}
      onLongPress={addMySpot}
      onUserMove={noteUserMove}
      onSettle={setView}
      controls={
        <MapControls
          insets={insets}
          openHeight={openHeight}
          onZoom={(levels) => camera.current?.zoomBy(levels)}
          onAdd={() => centre && addMySpot(centre)}
          onSearchArea={() => view && searchArea(view.bounds)}
        />
      }
    />
  );
}

/** Pins trail the list, so that typing never waits for the map. */
function usePins({ pinned, groupColor }: BrowseResults): MapPin[] {
  const { language } = useFormat();
  const parking = useBrowse((state) => state.choices.category === 'parking');
  const places = useDeferredValue(pinned);
  return useMemo(
    () =>
      inPinOrder(places).map((place) => ({
        id: place.id,
        lat: place.lat,
        lng: place.lng,
        icon: (parking && parkingRole(place)) || (isSpot(place) ? place.category : 'myspot'),
        label: placeName(place, language),
        color: groupColor,
      })),
    [places, parking, language, groupColor],
  );
}
