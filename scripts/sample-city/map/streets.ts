import { RADIANS_PER_DEGREE } from '@city-guide/core/geo';
import {
  box,
  crossing,
  gap,
  inside,
  type Line,
  middle,
  mix,
  moved,
  type Point,
  range,
  segments,
} from '../plane';
import { type Random, randomFor } from '../random';
import { type Character, type District, districtAt } from './districts';
import { named, type Road, type Tags } from './feature';
import { GROUNDS, RAILWAY, RIVER, riverAndBanks } from './land';
import { connect, type Edge, enclosures, trimmed } from './network';
import { BYWAYS, MAIN_ROADS } from './roads';

/** Metres between streets each way, how far they sway, and the share of stretches left out. */
const PATTERNS: Record<Character, { spacing: [number, number]; sway: number; gaps: number }> = {
  old: { spacing: [52, 84], sway: 5, gaps: 0 },
  centre: { spacing: [66, 96], sway: 2, gaps: 0.03 },
  homes: { spacing: [62, 112], sway: 13, gaps: 0.06 },
};
const STRETCH_M = 45;

const OLD_LANES =
  `呉服:Gofuku 紺屋:Konya 魚屋:Uoya 鍛冶屋:Kajiya 油屋:Aburaya 塩屋:Shioya 桶屋:Okeya 畳屋:Tatamiya 茶屋:Chaya
  米屋:Komeya 材木:Zaimoku 船宿:Funayado 白壁:Shirakabe 提灯:Chochin えびす:Ebisu 弁天:Benten 大黒:Daikoku 稲荷:Inari 椿:Tsubaki
  千鳥:Chidori かもめ:Kamome 石畳:Ishidatami 井戸端:Idobata 格子:Koshi 蔵前:Kuramae 帆柱:Hobashira 糸屋:Itoya 傘屋:Kasaya`
    .split(/\s+/)
    .map((pair) => pair.split(':'))
    .map(([ja, en]) => named(`${ja}小路`, `${en} Lane`));

export const ARCADE_CENTRE: Point = [-150, -150];
const ARCADE: Tags = { highway: 'pedestrian', covered: 'yes', ...named('本町アーケード', 'Honmachi Arcade') };

/** The parts of a line that lie within the ring. */
function clip(line: Line, ring: Line): Line[] {
  const sides = segments(ring);
  const parts: Point[][] = [];
  for (const stretch of segments(line)) {
    const cuts = sides.map((side) => crossing(stretch, side)).filter((at) => at !== null);
    cuts.sort((a, b) => gap(stretch[0], a) - gap(stretch[0], b));
    for (const [from, to] of segments([stretch[0], ...cuts, stretch[1]])) {
      if (!inside(mix(from, to), ring)) continue;
      if (parts.at(-1)?.at(-1) === from) parts.at(-1)!.push(to);
      else parts.push([from, to]);
    }
  }
  return parts;
}

/** One family of roughly parallel streets across a quarter, leaving out those that hug its edge. */
function streetsAcross(quarter: Line, district: District, family: 0 | 1, random: Random): Line[] {
  const { spacing, sway } = PATTERNS[district.character];
  const angle = (district.grain + family * 90) * RADIANS_PER_DEGREE;
  const reach = gap(box(quarter).low, box(quarter).high) / 2;
  const [centre, phase] = [middle(quarter), random.between(0, 6)];
  const lines: Line[] = [];
  for (let left = -reach; left < reach; left += spacing[family] * random.between(0.8, 1.25)) {
    const line = range(Math.ceil((2 * reach) / STRETCH_M) + 1).map((i) =>
      moved(centre, angle, i * STRETCH_M - reach, left + sway * Math.sin(i * 0.42 + phase + left / 170)),
    );
    lines.push(...clip(line, quarter));
  }
  const hasRoom = ([from, to]: [Point, Point]) =>
    [24, -24].every((left) => inside(moved(mix(from, to), angle, 0, left), quarter));
  return lines.filter((line) => segments(line).filter(hasRoom).length > 0.6 * (line.length - 1));
}

function localStreets(quarter: Line, laneNames: Tags[]): Road[] {
  const district = districtAt(middle(quarter));
  const random = randomFor(`streets ${middle(quarter).map(Math.round)}`);
  const families = ([0, 1] as const).map((family) => streetsAcross(quarter, district, family, random));
  if (district.character !== 'old')
    return families.flat().map((line) => ({ line, tags: { highway: 'residential' } }));
  const arcade = inside(ARCADE_CENTRE, quarter) && families[0]![families[0]!.length >> 1];
  return families.flatMap((lines) =>
    lines.map((line, i) => {
      if (line === arcade) return { line, tags: ARCADE };
      const tags = {
        highway: 'residential',
        maxspeed: '20',
        ...(i % 3 < 2 && { oneway: 'yes' }),
        ...laneNames.shift(),
      };
      return { line: i % 3 === 1 ? line.toReversed() : line, tags };
    }),
  );
}

const RIVER_BED = riverAndBanks(8);
export const isOverRiver = ({ from, to }: Edge): boolean =>
  [from, mix(from, to), to].some((at) => inside(at, RIVER_BED));
const isPassable = (edge: Edge) => edge.road.bridge !== undefined || !isOverRiver(edge);

/** Every road and path of the town, joined up. */
export function layStreets(): Edge[] {
  const corridors = [...RIVER, ...RAILWAY, ...segments(RAILWAY).map(([a, b]) => mix(a, b))];
  const quarters = enclosures(trimmed(connect(MAIN_ROADS).filter(isPassable))).filter(
    (quarter) => !corridors.some((at) => inside(at, quarter)),
  );
  const laneNames = [...OLD_LANES];
  const local = new Set(quarters.flatMap((quarter) => localStreets(quarter, laneNames)));
  const random = randomFor('gaps');
  const isBuilt = ({ from, to, road }: Edge) =>
    !local.has(road) ||
    !(
      GROUNDS.some(({ line }) => inside(mix(from, to), line)) ||
      (!road.tags.maxspeed &&
        road.tags !== ARCADE &&
        random.chance((PATTERNS[districtAt(from).character].gaps * gap(from, to)) / STRETCH_M))
    );
  return trimmed(
    connect([...MAIN_ROADS, ...BYWAYS, ...local])
      .filter(isPassable)
      .filter(isBuilt),
  );
}
