import { isWithin, type LatLng } from '@city-guide/core/geo';
import { ZOOMS } from '@city-guide/core/map';
import { inPinOrder, isSpot, parkingRole, placeName, pointsToFrame } from '@city-guide/core/spots';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactElement, useDeferredValue, useEffect, useMemo, useRef, useState } from 'react';
import { CityMap } from '@/components/map/CityMap';
import type { MapCamera, MapInsets, MapPin, MapView } from '@/components/map/types';
import type { BrowseResults } from '@/hooks/useBrowseResults';
import { useCity } from '@/hooks/useCityContent';
import { useFormat } from '@/hooks/useFormat';
import { clearSelection, noteUserMove, searchArea, selectPin, useBrowse } from '@/stores/browseStore';
import { useLocation } from '@/stores/locationStore';
import { haptic } from '@/utils/haptics';
import { MapControls } from './MapControls';

interface BrowseMapProps {
  results: BrowseResults;
  insets: Required<MapInsets>;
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
    <>
      <CityMap
        ref={camera}
        insets={insets}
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
      />
      <MapControls
        insets={insets}
        openHeight={openHeight}
        onZoom={(levels) => camera.current?.zoomBy(levels)}
        onAdd={() => centre && addMySpot(centre)}
        onSearchArea={() => view && searchArea(view.bounds)}
      />
    </>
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

/** Moves the camera as the store asks, once the screen is in front and there is something to show. */
function useAim(
  camera: { current: MapCamera | null },
  { rows, groupColor }: BrowseResults,
  view: MapView | undefined,
): void {
  const focused = useIsFocused();
  const bounds = useCity()?.bounds;
  const { aim, selectedId, choices, sheet } = useBrowse();
  const followed = useLocation(({ position }) => (aim === 'user' ? position : null));
  const zoom = Math.max(view?.zoom ?? 0, ZOOMS.closestFit);

  // Following begins at street level, and from then on leaves the zoom to the user.
  const following = useRef(false);
  const farOut = view !== undefined && view.zoom < ZOOMS.start;
  useEffect(() => {
    if (!followed) following.current = false;
    if (!focused || !followed || !bounds || !isWithin(followed, bounds)) return;
    camera.current?.moveTo(followed, farOut && !following.current ? { zoom: ZOOMS.start } : {});
    following.current = true;
  }, [camera, focused, followed, bounds, sheet, farOut]);

  useEffect(() => {
    if (!focused || !bounds || rows.length === 0) return;
    if (aim === 'results') {
      if (choices.group && !groupColor) return;
      const whole = choices.group ?? choices.category === 'parking';
      camera.current?.fit(whole ? rows : pointsToFrame(rows, useLocation.getState().position, bounds));
    } else if (aim === 'selection') {
      const place = rows.find(({ id }) => id === selectedId);
      if (!place) return;
      camera.current?.moveTo(place, { zoom });
    } else return;
    useBrowse.setState({ aim: null, panned: false });
  }, [camera, focused, bounds, aim, rows, selectedId, choices, groupColor, zoom]);
}
