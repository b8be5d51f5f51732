import { type LatLng, type Position, toLatLng, toPosition } from '@city-guide/core/geo';
import {
  type CrowdProperties,
  type Hit,
  type Naming,
  pinName,
  type PinProperties,
  pinsWithin,
  pointsPerMetre,
  type Reach,
  type UserProperties,
  ZOOMS,
} from '@city-guide/core/map';
import type { Feature, FeatureCollection } from 'geojson';
import { PIN_LOOKS } from './pinLooks';
import type { MapLine, MapPin, PinIcon, UserMarker } from './types';

const FEW_PINS = 20;
/** These stand close together, and a driver needs to tell which is which before what it is called. */
const NAMINGS: Partial<Record<PinIcon, Naming>> = { parking: 'late', issuing_shop: 'late' };

const collection = (features: Feature[]): FeatureCollection => ({ type: 'FeatureCollection', features });

const point = (at: LatLng, properties: PinProperties | CrowdProperties | UserProperties): Feature => ({
  type: 'Feature',
  geometry: { type: 'Point', coordinates: toPosition(at) },
  properties,
});

function faceOf({ icon, color, number }: MapPin): Pick<PinProperties, 'image' | 'glyph' | 'number'> {
  if (number !== undefined) return { number: String(number) };
  return color ? { glyph: `glyph_${icon}` } : { image: `pin_${icon}` };
}

function pinShape(pin: MapPin, index: number, few = false): Feature {
  return point(pin, {
    id: pin.id,
    color: pin.color ?? PIN_LOOKS[pin.icon].color,
    rank: pin.icon === 'destination' ? -1 : rankOf(index),
    ...faceOf(pin),
    ...(pin.label && { label: pinName(pin.label) }),
    named: few ? 'always' : (NAMINGS[pin.icon] ?? 'usual'),
  });
}

/** Where pins crowd, the earlier ones keep their icons and names. With a `reach`, only those near the view go. */
export function pinShapes(
  pins: readonly MapPin[],
  reach: Reach | null,
  clustered: boolean,
): FeatureCollection {
  if (!reach) return collection(pins.map((pin, index) => pinShape(pin, index, pins.length <= FEW_PINS)));
  const counted = clustered && reach.level < ZOOMS.clustersBelow;
  return collection(
    pinsWithin(pins, reach.bounds).map(({ pin, more }, index) =>
      counted && more > 0 ? point(pin, { more }) : pinShape(pin, index),
    ),
  );
}

export function selectionShapes(pins: readonly MapPin[], id: string | null | undefined): FeatureCollection {
  const selected = id ? pins.find((pin) => pin.id === id) : undefined;
  return collection(selected ? [pinShape(selected, 0)] : []);
}

/** The renderers draw each distinct rank in a pass of its own, so there are only a few. */
const rankOf = (index: number): number => Math.floor(Math.log2(index + 1));

export function lineShapes(lines: readonly MapLine[]): FeatureCollection {
  return collection(
    lines
      .filter(({ coordinates }) => coordinates.length > 1)
      .map(({ id, kind, coordinates }) => ({
        type: 'Feature',
        geometry: { type: 'LineString', coordinates },
        properties: { id, kind },
      })),
  );
}

export function userShapes(user: UserMarker | null): FeatureCollection {
  if (!user) return collection([]);
  const { accuracyM, headingDeg, stale = false } = user;
  const ring = (accuracyM ?? 0) * pointsPerMetre(user.lat, 0);
  return collection([
    point(user, { ring, stale, ...(headingDeg !== null && !stale && { heading: headingDeg }) }),
  ]);
}

/** The pins and clusters among the features that a renderer found at a tap. */
export function toHits(features: readonly Feature[]): Hit[] {
  return features.flatMap(({ geometry, properties }) =>
    geometry.type === 'Point'
      ? [
          {
            ...toLatLng(geometry.coordinates as Position),
            id: properties?.cluster ? undefined : properties?.id,
          },
        ]
      : [],
  );
}
