import { isWithin } from '@city-guide/core/geo';
import { ZOOMS } from '@city-guide/core/map';
import { frameParking, frameRows } from '@city-guide/core/spots';
import { useIsFocused } from '@react-navigation/native';
import { type RefObject, useEffect, useRef } from 'react';
import type { MapCamera, MapView } from '@/components/map/types';
import type { BrowseResults } from '@/hooks/useBrowseResults';
import { useCity } from '@/hooks/useCityContent';
import { useBrowse } from '@/stores/browseStore';
import { useLocation } from '@/stores/locationStore';

/** Moves the camera as the store asks, once the screen is in front and there is something to show. */
export function useAim(
  camera: RefObject<MapCamera | null>,
  { rows, pinned, groupColor }: BrowseResults,
  view: MapView | undefined,
): void {
  const focused = useIsFocused();
  const city = useCity();
  const { aim, selectedId, choices, sheet, query } = useBrowse();
  const followed = useLocation(({ position }) => (aim === 'user' ? position : null));
  const zoom = Math.max(view?.zoom ?? 0, ZOOMS.closestFit);

  // Following begins at street level, and from then on leaves the zoom to the user.
  const following = useRef(false);
  const farOut = view !== undefined && view.zoom < ZOOMS.start;
  useEffect(() => {
    if (!followed) following.current = false;
    if (!focused || !followed || !city || !isWithin(followed, city.bounds)) return;
    camera.current?.moveTo(followed, farOut && !following.current ? { zoom: ZOOMS.start } : {});
    following.current = true;
  }, [camera, focused, followed, city, sheet, farOut]);

  useEffect(() => {
    if (!focused || !city || aim === null || aim === 'user') return;
    if (aim === 'results') {
      if (rows.length === 0 || (choices.group && !groupColor)) return;
      const frame = choices.category === 'parking' && !query ? frameParking : frameRows;
      if (choices.group) camera.current?.fit(rows);
      else camera.current?.fit(...frame(rows, useLocation.getState().position, city));
    } else {
      const place = pinned.find(({ id }) => id === selectedId);
      if (!place) return;
      camera.current?.moveTo(place, aim === 'selection' ? { zoom } : {});
    }
    useBrowse.setState({ aim: null, panned: false });
  }, [camera, focused, city, aim, rows, pinned, selectedId, choices, query, groupColor, zoom]);
}
