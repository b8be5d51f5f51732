import { type Position, toPosition } from '@city-guide/core/geo';
import { centreOf, featuresOf, type OsmFeature } from '../osm/features';
import type { OsmData, Tags } from '../osm/readOsm';
import { addressOf, englishNameOf, nameOf, romanNameOf } from '../osm/tagText';

export type PlaceKind = 'address' | 'landmark' | 'street' | 'district';

/** Something that a position can be named after: a point, a line, or an area if the line is closed. */
export interface Place {
  kind: PlaceKind;
  ja: string;
  en?: string;
  line: Position[];
}

const DISTRICTS = ['neighbourhood', 'quarter', 'suburb', 'hamlet', 'village'];
const LANDMARK_KEYS = ['amenity', 'shop', 'tourism', 'historic', 'leisure', 'building', 'man_made', 'office'];
const LANDMARKS: Record<string, string[]> = {
  natural: ['peak', 'cape', 'beach', 'water', 'cave_entrance'],
  railway: ['station', 'halt', 'tram_stop'],
  highway: ['bus_stop', 'traffic_signals'],
};
/** These have names, but nobody finds their way by them. */
const MINOR_AMENITIES = [
  'parking',
  'parking_entrance',
  'vending_machine',
  'atm',
  'post_box',
  'charging_station',
];
const NOT_STREETS = [
  'motorway',
  'motorway_link',
  'motorway_junction',
  'proposed',
  'construction',
  'elevator',
];

function namedKindOf(tags: Tags): PlaceKind | undefined {
  if (!nameOf(tags) || MINOR_AMENITIES.includes(tags.amenity ?? '')) return undefined;
  if (DISTRICTS.includes(tags.place ?? '')) return 'district';
  if (LANDMARK_KEYS.some((key) => tags[key])) return 'landmark';
  if (Object.entries(LANDMARKS).some(([key, values]) => values.includes(tags[key] ?? ''))) return 'landmark';
  return tags.highway && !NOT_STREETS.includes(tags.highway) && tags.tunnel !== 'yes' ? 'street' : undefined;
}

function named(feature: OsmFeature): Place[] {
  const { tags, lines } = feature;
  const place = { kind: namedKindOf(tags)!, ja: nameOf(tags)!, en: englishNameOf(tags) ?? romanNameOf(tags) };
  if (place.kind === 'district') return [{ ...place, line: [toPosition(centreOf(feature))] }];
  return lines.map((line) => ({ ...place, line: line.map(toPosition) }));
}

function addressed({ tags, lines }: OsmFeature): Place[] {
  return lines.map((line) => ({ kind: 'address', ja: addressOf(tags)!, line: line.map(toPosition) }));
}

export function placesOf(osm: OsmData): Place[] {
  return [
    ...featuresOf(osm, (tags) => !!namedKindOf(tags)).flatMap(named),
    ...featuresOf(osm, (tags) => !!addressOf(tags)).flatMap(addressed),
  ];
}
