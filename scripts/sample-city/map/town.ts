import {
  area,
  gap,
  heading,
  inside,
  type Line,
  middle,
  nearest,
  type Point,
  rectangle,
  segments,
  shrunk,
} from '../plane';
import { randomFor } from '../random';
import { addressAt, districtAt, DISTRICTS } from './districts';
import { type Marker, named, type Shape, type Tags } from './feature';
import { OPEN_LAND, RIVER_COURSE, SHORES } from './land';
import { BLOCK_USES, type BlockUse, LANDMARK_BUILDINGS, LANDMARK_POINTS, RAIL_LINE } from './landmarks';
import { layLots, type Lot } from './lots';
import { type Edge, enclosures } from './network';
import { ARCADE_CENTRE, layStreets } from './streets';
import { type Restriction, streetWays } from './ways';

const PARTNER_CAR_PARKS = 60;

export interface Town {
  shapes: Shape[];
  markers: Marker[];
  restriction: Restriction;
  streets: Edge[];
  buildings: Lot[];
  carParks: Lot[];
  /** The middle of each school, small park and public building. */
  blocks: Record<BlockUse, Point>;
}

function blockShapes(outline: Line, tags: Tags): Shape[] {
  const centre = middle(outline);
  const grounds = { line: shrunk(outline, centre, 7), tags };
  if (tags.leisure) return [grounds];
  const [from, to] = segments(outline).reduce((a, b) => (gap(...b) > gap(...a) ? b : a));
  const size = Math.sqrt(area(outline));
  return [
    grounds,
    { line: rectangle(centre, heading(from, to), size * 0.5, size * 0.3), tags: { building: 'public' } },
  ];
}

/** Car parks ring the old downtown, off the arcade and never side by side. */
function chooseCarParks(lots: readonly Lot[]): Lot[] {
  const chosen: Lot[] = [];
  for (const lot of randomFor('car parks').shuffled(lots)) {
    const suits =
      gap(lot.at, [ARCADE_CENTRE[0] - 80, ARCADE_CENTRE[1] - 150]) < 560 && area(lot.outline) > 240;
    const isApart = chosen.every(({ at }) => gap(at, lot.at) > 80);
    if (suits && isApart && lot.road.tags.highway !== 'pedestrian') chosen.push(lot);
  }
  return chosen.slice(0, PARTNER_CAR_PARKS);
}

function buildingShape({ at, outline }: Lot, index: number): Shape {
  const { neighbourhood, block, house } = addressAt(at);
  const address = {
    'addr:neighbourhood': neighbourhood,
    'addr:block_number': `${block}`,
    'addr:housenumber': `${house}`,
  };
  // As on real maps, only some buildings carry their address.
  const hasAddress = districtAt(at).character === 'old' || index % 4 === 0;
  return { line: outline, tags: { building: 'yes', ...(hasAddress && address) } };
}

export function buildTown(): Town {
  const streets = layStreets();
  const { ways, junctions, restriction } = streetWays(streets);
  const roomy = enclosures(streets).filter(
    (ring) => area(ring) > 4200 && area(ring) < 16_000 && inside(middle(ring), ring),
  );
  const uses = Object.entries(BLOCK_USES).map(([use, { at, tags }]) => ({
    use,
    tags,
    outline: nearest(at, roomy, middle),
  }));
  const reserved = [...OPEN_LAND.map(({ line }) => line), ...uses.map(({ outline }) => outline)];
  const lots = layLots(
    streets,
    reserved,
    LANDMARK_BUILDINGS.map(({ line }) => line),
  );
  const carParks = chooseCarParks(lots);
  const buildings = lots.filter((lot) => !carParks.includes(lot));
  return {
    shapes: [
      ...SHORES,
      ...OPEN_LAND,
      RIVER_COURSE,
      RAIL_LINE,
      ...ways,
      ...uses.flatMap(({ outline, tags }) => blockShapes(outline, tags)),
      ...LANDMARK_BUILDINGS,
      ...carParks.map(({ outline }) => ({ line: outline, tags: { amenity: 'parking' } })),
      ...buildings.map(buildingShape),
    ],
    markers: [
      ...junctions,
      ...LANDMARK_POINTS,
      ...DISTRICTS.map(({ at, ja, en }) => ({ at, tags: { place: 'neighbourhood', ...named(ja, en) } })),
    ],
    restriction,
    streets,
    buildings,
    carParks,
    blocks: Object.fromEntries(uses.map(({ use, outline }) => [use, middle(outline)])) as Town['blocks'],
  };
}
