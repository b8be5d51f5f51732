import type { ReactElement } from 'react';
import { mapboxToken } from './mapbox/access';
import { MapboxSurface } from './mapbox/MapboxSurface';
import { MapFrame } from './MapFrame';
import type { CityMapProps } from './types';

export function CityMap(props: CityMapProps): ReactElement {
  return <MapFrame {...props} Surface={mapboxToken() ? MapboxSurface : null} />;
}
