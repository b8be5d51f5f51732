import {
  type CoverKind,
  type LabelKind,
  mapText,
  MAX_TILE_ZOOM,
  type RoadKind,
  type TileLayer,
} from '@city-guide/core/map';
import type { Tags } from '../osm/readOsm';

/** How something is drawn: in which tile layer, from which zoom, and with what for the style to read. */
export interface Drawing {
  layer: TileLayer;
  minZoom: number;
  properties?: Record<string, string | boolean>;
}

/** A kind, the zoom at which it appears, and the tag values that make it. */
type Rule<Kind> = [kind: Kind, minZoom: number, tags: Record<string, string>];

function matcher<Kind>(rules: Rule<Kind>[]): (tags: Tags) => { kind: Kind; minZoom: number } | undefined {
  const tests = rules.flatMap(([kind, minZoom, tags]) =>
    Object.entries(tags).map(([key, values]) => ({ kind, minZoom, key, values: new Set(values.split(' ')) })),
  );
  return (tags) => tests.find(({ key, values }) => values.has(tags[key] ?? ''));
}

const roadOf = matcher<RoadKind>([
  ['motorway', 7, { highway: 'motorway' }],
  ['major', 8, { highway: 'trunk primary' }],
  ['middle', 10, { highway: 'secondary tertiary' }],
  ['minor', 12, { highway: 'residential unclassified living_street road busway' }],
  ['minor', 12, { highway: 'motorway_link trunk_link primary_link secondary_link tertiary_link' }],
  ['service', 13, { highway: 'service track pedestrian' }],
  ['path', 14, { highway: 'footway path cycleway bridleway' }],
  ['steps', 14, { highway: 'steps' }],
]);
const coverOf = matcher<CoverKind>([
  ['wood', 8, { natural: 'wood scrub wetland', landuse: 'forest' }],
  ['park', 10, { leisure: 'park garden pitch playground golf_course', natural: 'grassland' }],
  ['park', 12, { landuse: 'grass recreation_ground village_green cemetery' }],
  ['farm', 10, { landuse: 'farmland meadow orchard vineyard' }],
  ['sand', 10, { natural: 'beach sand' }],
  ['campus', 13, { amenity: 'school university college hospital', aeroway: 'aerodrome' }],
]);
const waterOf = matcher([
  ['water', 8, { natural: 'water', waterway: 'riverbank dock', landuse: 'reservoir basin' }],
]);
const waterwayOf = matcher([
  ['river', 10, { waterway: 'river canal' }],
  ['stream', 13, { waterway: 'stream drain ditch' }],
]);
const structureOf = matcher([
  ['runway', 10, { aeroway: 'runway' }],
  ['pier', 12, { man_made: 'pier breakwater groyne', aeroway: 'taxiway apron' }],
]);
const pavingOf = matcher([['area', 14, { highway: 'pedestrian', railway: 'platform', amenity: 'parking' }]]);
const railOf = matcher([
  ['rail', 9, { railway: 'rail light_rail narrow_gauge monorail tram subway funicular' }],
]);
const labelOf = matcher<LabelKind>([
  ['town', 8, { place: 'city town village island' }],
  ['district', 11, { place: 'suburb quarter hamlet' }],
  ['district', 14, { place: 'neighbourhood islet' }],
  ['station', 12, { railway: 'station halt', aeroway: 'aerodrome' }],
  ['terminal', 14, { amenity: 'ferry_terminal bus_station' }],
  ['nature', 11, { natural: 'peak cape beach' }],
  ['water', 14, { natural: 'water bay' }],
  ['park', 14, { leisure: 'park garden' }],
  ['landmark', 14, { amenity: 'townhall school university hospital police post_office library' }],
  ['landmark', 14, { amenity: 'place_of_worship', tourism: 'museum hotel' }],
]);

const isSet = (value: string | undefined): boolean => value !== undefined && value !== 'no';

function namesOf(tags: Tags): Record<string, string> {
  const name = tags['name:ja'] ?? tags.name;
  const nameEn = tags['name:en'] ?? tags['name:ja-Latn'] ?? tags['name:ja_rm'];
  if (!name) return {};
  return { name: mapText(name), ...(nameEn && { nameEn: mapText(nameEn) }) };
}

function levelOf(tags: Tags): string {
  if (isSet(tags.bridge)) return 'bridge';
  return isSet(tags.tunnel) || tags.location === 'underground' ? 'tunnel' : 'ground';
}

export function areaDrawing(tags: Tags): Drawing | undefined {
  if (levelOf(tags) === 'tunnel') return undefined;
  if (isSet(tags.building)) return { layer: 'building', minZoom: MAX_TILE_ZOOM };
  const water = waterOf(tags);
  if (water) return { layer: 'water', minZoom: water.minZoom };
  const cover = coverOf(tags);
  if (cover) return { layer: 'cover', minZoom: cover.minZoom, properties: { kind: cover.kind } };
  // A street that runs in a loop is not a square.
  const isLoop = tags.highway !== undefined && tags.area !== 'yes' && tags.type !== 'multipolygon';
  const structure = isLoop ? undefined : (structureOf(tags) ?? pavingOf(tags));
  return structure && { layer: 'structure', minZoom: structure.minZoom, properties: { kind: 'area' } };
}

export function lineDrawing(tags: Tags): Drawing | undefined {
  const level = levelOf(tags);
  const road = roadOf(tags);
  if (road) {
    const isOneWay = ['yes', '-1'].includes(tags.oneway ?? '') || tags.junction === 'roundabout';
    const properties = { kind: road.kind, level, ...namesOf(tags), ...(isOneWay && { oneWay: true }) };
    return { layer: 'road', minZoom: road.minZoom, properties };
  }
  if (level === 'tunnel') return undefined;
  const rail = railOf(tags);
  if (rail) return { layer: 'rail', minZoom: tags.service ? MAX_TILE_ZOOM : rail.minZoom };
  const waterway = waterwayOf(tags);
  const found = waterway ?? structureOf(tags);
  if (!found) return undefined;
  const properties = { kind: found.kind, ...namesOf(tags) };
  return { layer: waterway ? 'waterway' : 'structure', minZoom: found.minZoom, properties };
}

export function labelDrawing(tags: Tags): Drawing | undefined {
  const names = namesOf(tags);
  const label = names.name ? labelOf(tags) : undefined;
  return label && { layer: 'label', minZoom: label.minZoom, properties: { kind: label.kind, ...names } };
}
