import { basemapStyle, basemapUrls, MAP_FONT } from '@city-guide/core/map';
import { useMemo, useRef, useState } from 'react';
import { API_URL } from '@/constants/config';
import { useIsOffline } from '@/hooks/useCityContent';
import { bundledContent } from '@/utils/bundledContent';
import type { SurfaceProps } from '../surface';

const HOSTED_STYLES = { light: 'mapbox://styles/mapbox/light-v11', dark: 'mapbox://styles/mapbox/dark-v11' };
const HOSTED_FONT = ['DIN Pro Medium', 'Arial Unicode MS Regular'];
const OWN_FONT = [MAP_FONT];
/** Where plugins/withCityBundle.js puts the tiles and glyphs. */
const BUNDLED_ROOT = 'asset://basemap';

interface MapboxStyle {
  source: { styleURL: string; localizeLabels: { locale: string } } | { styleJSON: string };
  font: string[];
  onLoaded: () => void;
  onError: () => void;
}

/** Mapbox's style online; our own offline, in the sample city, and when Mapbox's will not load. */
export function useMapboxStyle({ city, theme, language, onFail }: SurfaceProps): MapboxStyle {
  const offline = useIsOffline();
  const [hostedFailed, setHostedFailed] = useState(false);
  const loaded = useRef('');
  const bundled = bundledContent?.city.id === city.id;
  const hosted = !city.sample && !hostedFailed && !(offline && bundled);

  const { tilesUrl, glyphsUrl } = basemapUrls(bundled ? BUNDLED_ROOT : `${API_URL}/map`);
  const ownStyle = useMemo(
    () => JSON.stringify(basemapStyle({ theme, language, city, tilesUrl, glyphsUrl })),
    [theme, language, city, tilesUrl, glyphsUrl],
  );
  const style = hosted ? HOSTED_STYLES[theme] : ownStyle;

  return {
    source: hosted ? { styleURL: style, localizeLabels: { locale: language } } : { styleJSON: style },
    font: hosted ? HOSTED_FONT : OWN_FONT,
    onLoaded: () => {
      loaded.current = style;
    },
    // Once a style has loaded, an error is about one tile, and the rest of the map is still of use.
    onError: () => {
      if (loaded.current === style) return;
      if (hosted) setHostedFailed(true);
      else onFail();
    },
  };
}
