import { type Bounds, type Position, toPosition } from '@city-guide/core/geo';
import { surroundingsOf } from '@city-guide/core/map';
import type { Geometry } from 'geojson';
import type { OsmData, OsmRelation, Tags } from '../osm/readOsm';
import { areaDrawing, type Drawing, labelDrawing, lineDrawing } from './classify';
import { isClosed, joinWays, nestRings, pointInside, type Ring } from './rings';
import { boxRing, seaPolygons } from './sea';

export interface MapFeature extends Drawing {
  geometry: Geometry;
}

function lineOf(osm: OsmData, refs: number[]): Position[] {
  return refs.flatMap((ref) => osm.nodes.get(ref) ?? []).map(toPosition);
}

/** A ring that the extract's edge has cut open is left out, since any way of closing it would be a guess. */
function polygonsOf(osm: OsmData, { members }: OsmRelation): Ring[][] {
  const rings = (inner: boolean): Ring[] => {
    const ways = members
      .filter(({ type, role }) => type === 'way' && (role === 'inner') === inner)
      .map(({ ref }) => osm.ways.get(ref)?.refs ?? []);
    return joinWays(ways, { directed: false })
      .map((refs) => lineOf(osm, refs))
      .filter(isClosed);
  };
  return nestRings(rings(false), rings(true));
}

function* labelled(tags: Tags, place: () => Position): Generator<MapFeature> {
  const label = labelDrawing(tags);
  if (label) yield { ...label, geometry: { type: 'Point', coordinates: place() } };
}

function* areaFeatures(tags: Tags, polygons: Ring[][]): Generator<MapFeature> {
  const largest = polygons.at(-1);
  if (!largest) return;
  const area = areaDrawing(tags);
  if (area) yield { ...area, geometry: { type: 'MultiPolygon', coordinates: polygons } };
  yield* labelled(tags, () => pointInside(largest));
}

/** Lines that look alike are joined, so that a street's name has room and its dashes run on. */
function* lineFeatures(osm: OsmData): Generator<MapFeature> {
  const alike = new Map<string, { drawing: Drawing; ways: number[][] }>();
  for (const { refs, tags } of osm.ways.values()) {
    const isArea = refs[0] === refs.at(-1) && (tags.area === 'yes' || (!tags.highway && areaDrawing(tags)));
    const drawing = isArea ? undefined : lineDrawing(tags);
    if (!drawing) continue;
    const key = JSON.stringify(drawing);
    const group = alike.get(key) ?? { drawing, ways: [] };
    group.ways.push(tags.oneway === '-1' ? refs.toReversed() : refs);
    alike.set(key, group);
  }
  for (const { drawing, ways } of alike.values())
    for (const refs of joinWays(ways, { directed: drawing.properties?.oneWay === true })) {
      const coordinates = lineOf(osm, refs);
      if (coordinates.length > 1) yield { ...drawing, geometry: { type: 'LineString', coordinates } };
    }
}

function* landAndSea(osm: OsmData, bounds: Bounds): Generator<MapFeature> {
  const ways = [...osm.ways.values()].filter(({ tags }) => tags.natural === 'coastline');
  const coastlines = joinWays(
    ways.map(({ refs }) => refs),
    { directed: true },
  ).map((refs) => lineOf(osm, refs));
  const polygon = (layer: 'land' | 'sea', coordinates: Ring[]): MapFeature => ({
    layer,
    minZoom: 0,
    geometry: { type: 'Polygon', coordinates },
  });
  yield polygon('land', [boxRing(surroundingsOf(bounds))]);
  for (const rings of seaPolygons(coastlines, bounds)) yield polygon('sea', rings);
}

/** Everything in the extract that the map draws. */
export function* mapFeatures(osm: OsmData, bounds: Bounds): Generator<MapFeature> {
  yield* landAndSea(osm, bounds);
  yield* lineFeatures(osm);
  for (const node of osm.nodes.values()) if (node.tags) yield* labelled(node.tags, () => toPosition(node));
  for (const { refs, tags } of osm.ways.values()) {
    const ring = refs[0] === refs.at(-1) ? lineOf(osm, refs) : [];
    if (isClosed(ring)) yield* areaFeatures(tags, [[ring]]);
  }
  for (const relation of osm.relations)
    if (relation.tags.type === 'multipolygon') yield* areaFeatures(relation.tags, polygonsOf(osm, relation));
}
