import {
  closed,
  curve,
  type Line,
  mix,
  oval,
  parallel,
  type Point,
  points,
  rectangle,
  shrunk,
} from '../plane';
import { named, type Shape } from './feature';

const rocky = (line: Line): Line =>
  curve(
    parallel(curve(line, 2), (i) => 13 * Math.sin(i * 1.9) * Math.sin(i * 0.7)),
    1,
  );

const WEST_SHORE = rocky(
  points(
    '-1640,560 -1850,330 -1770,60 -1790,-300 -1560,-640 -1540,-960 -1380,-1310 -1180,-1240 -1130,-1000 -980,-890',
  ),
);
const QUAYS =
  points(`-900,-880 -760,-880 -760,-1010 -705,-1010 -705,-880 -560,-880 -560,-1050 -430,-1050 -430,-890 -250,-890
  -250,-985 -215,-985 -215,-890 40,-900 40,-1120 -300,-1190 -297,-1206 58,-1135 62,-960 280,-960 430,-975`);
const BEACH = curve(points('520,-1010 680,-1040 860,-930 1150,-850 1400,-700 1560,-640'));
const NORTH_SHORE = rocky(
  points(`1620,-670 1860,-700 1880,-430 1720,-170 1770,200 1560,520 1500,900 1180,1080 1000,1400 620,1370
  300,1580 -100,1520 -330,1360 -720,1470 -1080,1270 -1230,960 -1520,830 -1610,640`),
);

/** Anticlockwise, so that the land is on its left. */
export const COAST = closed([...WEST_SHORE, ...QUAYS, ...BEACH, ...NORTH_SHORE]);
const ISLETS = [oval([1250, -1180], 85, 50, 0.12), oval([1400, -1110], 28, 22, 0.12)];

export const RIVER = curve(
  points('130,1150 30,950 140,690 400,480 420,200 260,-50 210,-330 340,-600 330,-810 356,-975'),
);
/** A line beside the river, `inlandM` from the water's edge. Side 1 is the east bank. */
export const bank = (side: 1 | -1, inlandM: number): Point[] =>
  parallel(RIVER, (i) => side * (10 + (26 * i) / RIVER.length + inlandM));
export const riverAndBanks = (inlandM: number, end?: number): Line =>
  closed([...bank(1, inlandM).slice(0, end), ...bank(-1, inlandM).slice(0, end).reverse()]);

export const RAILWAY = curve(points('-1480,300 -1000,310 -700,300 -200,300 100,330 450,330 900,240 1440,40'));
export const CASTLE: Point = [-930, -170];
export const GREAT_LAWN: Point = [925, 555];
export const GARDEN: Point = [-880, 620];
export const SHRINE: Point = [-480, 1150];

const outline = (corners: string, rounds = 2): Line => {
  const ring = closed(points(corners));
  const start = mix(ring[0]!, ring[1]!);
  return curve([start, ...ring.slice(1), start], rounds);
};
const CASTLE_EDGE = outline(
  '-745,-335 -738,-130 -760,10 -960,22 -1120,-20 -1128,-200 -1095,-350 -900,-362',
  1,
);
export const LAWN_EDGE = outline('1150,330 1200,520 1170,740 960,812 700,800 665,560 700,345 930,305');

/** Each has a road around it and no streets within. */
export const GROUNDS: Shape[] = [
  { line: CASTLE_EDGE, tags: { leisure: 'park', ...named('城山公園', 'Shiroyama Park') } },
  { line: LAWN_EDGE, tags: { leisure: 'park', ...named('風の丘公園', 'Kazenooka Park') } },
  {
    line: rectangle(GARDEN, 0.12, 250, 190),
    tags: { leisure: 'park', ...named('汐音園', 'Shion-en Garden') },
  },
];

const WOODS = [
  `-1560,600 -1330,740 -1100,870 -800,1000 -400,1010 -30,970 10,1130 -10,1250 150,1290 300,1230 220,1100 130,980 600,960 1080,880 1440,620 1530,580 1470,880
    1160,1055 985,1375 615,1340 295,1555 -90,1495 -330,1330 -715,1445 -1060,1250 -1210,940 -1500,810`,
  '-1530,-620 -1515,-960 -1400,-1200 -1200,-1170 -1160,-980 -1030,-850 -1350,-770',
  '1560,-520 1680,-620 1820,-630 1820,-440 1690,-260',
].map((corners) => outline(corners));

const water = (line: Line, kind: string, name = {}): Shape => ({
  line,
  tags: { natural: 'water', water: kind, ...name },
});
const moatSide = (insetM: number) => shrunk(CASTLE_EDGE, CASTLE, insetM).slice(2, -4);

export const SHORES: Shape[] = [COAST, ...ISLETS].map((line) => ({ line, tags: { natural: 'coastline' } }));

/** Ground that nothing is built on. */
export const OPEN_LAND: Shape[] = [
  ...GROUNDS,
  ...[
    ...WOODS,
    oval([800, 690], 75, 55, 0.12),
    oval([1070, 430], 55, 60, 0.12),
    oval([1250, -1180], 66, 36, 0.12),
  ].map((line) => ({ line, tags: { natural: 'wood' } })),
  {
    line: riverAndBanks(40, -1),
    tags: { leisure: 'park', ...named('月見川緑地', 'Tsukimi Riverside Green') },
  },
  {
    line: closed([
      ...BEACH,
      ...parallel(BEACH, (i) => 4 + 52 * Math.sin((Math.PI * i) / BEACH.length)).reverse(),
    ]),
    tags: { natural: 'beach', ...named('星砂の浜', 'Hoshizuna Beach') },
  },
  water(riverAndBanks(0), 'river'),
  water(oval([145, 1190], 115, 70, 0.1), 'lake', named('鏡池', 'Kagami Pond')),
  water(closed([...moatSide(14), ...moatSide(36).reverse()]), 'moat'),
  water(oval([-895, 630], 58, 32, 0.14), 'pond'),
  water(oval([1030, 660], 70, 40, 0.12), 'pond'),
];

export const RIVER_COURSE: Shape = {
  line: RIVER,
  tags: { waterway: 'river', ...named('月見川', 'Tsukimi River') },
};
