import type { ReactElement } from 'react';
import { MapFrame } from './MapFrame';
import { MapLibreSurface } from './maplibre/MapLibreSurface';
import type { CityMapProps } from './types';

export function CityMap(props: CityMapProps): ReactElement {
  return <MapFrame {...props} Surface={MapLibreSurface} />;
}
