import { closed, curve, type Line, moved, parallel, points, range, shrunk } from '../plane';
import { named, type Road, type Tags } from './feature';
import { bank, CASTLE, GREAT_LAWN, GROUNDS, LAWN_EDGE, RAILWAY } from './land';

const SPEEDS: Tags = { primary: '50', secondary: '40', tertiary: '30' };

function road(highway: string, course: string | Line, name: Tags = {}, more: Partial<Road> = {}): Road {
  const maxspeed = SPEEDS[highway];
  const line = typeof course === 'string' ? curve(points(course)) : course;
  return { line, tags: { highway, ...name, ...(maxspeed && { maxspeed }) }, ...more };
}
const spur = (highway: string, course: string | Line, name?: Tags) =>
  road(highway, course, name, { deadEnd: true });
const over = (ja: string, en: string) => ({ bridge: named(ja, en) });

export const STATION_AVENUE = road(
  'primary',
  '-450,280 -450,90 -455,-400 -480,-830',
  named('駅前大通り', 'Ekimae Avenue'),
);
export const CENTRAL_AVENUE = road(
  'primary',
  '-1680,-70 -1100,80 -450,90 0,85 340,60 900,-60 1660,-210',
  named('中央通り', 'Chuo Avenue'),
  over('夢凪大橋', 'Yumenagi Bridge'),
);

/** These divide the town into quarters. Each is drawn past its last junction and trimmed later. */
export const MAIN_ROADS: Road[] = [
  road(
    'primary',
    '-1650,100 -1620,-300 -1400,-660 -1050,-790 -600,-790 -100,-800 330,-810 700,-860 1080,-760 1420,-560 1640,-250 1580,150',
    named('海岸通り', 'Kaigan Avenue'),
    over('みなと橋', 'Minato Bridge'),
  ),
  road(
    'secondary',
    '1580,150 1420,560 1100,830 600,900 100,920 -400,960 -900,910 -1300,690 -1620,440 -1650,100',
    named('山手通り', 'Yamate Street'),
    over('鏡橋', 'Kagami Bridge'),
  ),
  CENTRAL_AVENUE,
  STATION_AVENUE,
  road(
    'secondary',
    '-1620,-390 -1250,-440 -900,-430 -460,-400 250,-380 800,-430 1200,-400 1560,-470',
    named('柳通り', 'Yanagi Street'),
    over('柳橋', 'Yanagi Bridge'),
  ),
  road('secondary', '-1200,790 -1270,400 -1270,-100 -1190,-790', named('西浜通り', 'Nishihama Street')),
  road('secondary', '-230,990 -180,560 -150,300 -140,60', named('学園通り', 'Gakuen Street')),
  road('secondary', '610,940 600,500 680,100 730,-400 690,-890', named('朝日通り', 'Asahi Street')),
  road('tertiary', '1290,740 1230,400 1190,0 1160,-400 1060,-800', named('松原通り', 'Matsubara Street')),
  road('tertiary', '-640,980 -660,500 -690,90 -700,-400 -760,-830', named('大手通り', 'Ote Street')),
  road(
    'tertiary',
    '-690,610 -400,630 -100,600 170,560 380,640 640,690',
    named('桜通り', 'Sakura Street'),
    over('桜橋', 'Sakura Bridge'),
  ),
  road('tertiary', bank(-1, 48).slice(1), named('川端通り', 'Kawabata Street')),
  road('tertiary', bank(1, 48).slice(1), named('東川端通り', 'Higashi-Kawabata Street')),
  ...[32, -32].map((left) =>
    road('residential', [[-1700, 300 + left], ...parallel(RAILWAY, () => left), [1660, left - 40]]),
  ),
];

const aroundCastle = (turns: number, radius: number) => moved(CASTLE, turns * 2 * Math.PI, radius);
const EMBANKMENT = named('月見川堤防遊歩道', 'Tsukimi Embankment Path');

/** Laid over the quarters: the roads around parks, those out to the coast, and footpaths. */
export const BYWAYS: Road[] = [
  ...GROUNDS.map(({ line }) => road('residential', line)),
  spur(
    'unclassified',
    '-1290,-675 -1350,-820 -1280,-960 -1350,-1080 -1310,-1190',
    named('灯台道', 'Lighthouse Road'),
  ),
  spur(
    'unclassified',
    '-760,905 -790,1060 -660,1090 -700,1220 -520,1240 -480,1190',
    named('宮の坂', 'Miyanosaka'),
  ),
  spur(
    'unclassified',
    '560,885 600,1040 760,1040 700,1170 860,1230',
    named('見晴らし坂', 'Miharashi Hill Road'),
  ),
  spur('unclassified', '-495,-785 -495,-1020', named('フェリー通り', 'Ferry Road')),
  road(
    'unclassified',
    points('-880,-770 -880,-858 -620,-858 -380,-866 130,-880 130,-790'),
    named('岸壁通り', 'Quay Street'),
  ),
  spur('unclassified', '1490,-440 1620,-480 1740,-560'),
  spur('steps', points('-480,944 -480,1120'), named('表参道', 'Shrine Approach')),
  spur('footway', points('-480,1120 -480,1190')),
  ...([1, -1] as const).map((side) => road('footway', bank(side, 20).slice(1), EMBANKMENT)),
  road('footway', points('130,-190 350,-160'), {}, over('月見橋', 'Tsukimi Footbridge')),
  road(
    'footway',
    '720,-835 740,-915 880,-850 1140,-785 1380,-640 1370,-560',
    named('浜の散歩道', 'Beach Walk'),
  ),
  road('footway', shrunk(LAWN_EDGE, GREAT_LAWN, 24)),
  ...LAWN_EDGE.filter((_, i) => i % 6 === 2).map((gate) =>
    road(
      'footway',
      [-4, 28].flatMap((inset) => shrunk([gate], GREAT_LAWN, inset)),
    ),
  ),
  road('footway', curve(closed(points('-875,555 -790,580 -790,690 -900,700 -985,660 -970,565')), 2)),
  road('footway', points('-868,500 -875,555')),
  road('footway', [aroundCastle(0, 200), aroundCastle(0, 130)]),
  road('steps', [aroundCastle(0, 130), aroundCastle(0, 40)], named('大手の石段', 'Ote Stone Steps')),
  spur('footway', [aroundCastle(0, 40), aroundCastle(0, 16)]),
  road(
    'footway',
    range(41).map((i) => aroundCastle(-i / 40, 130 - (90 * i) / 40)),
    named('ゆるやか坂', 'Gentle Slope'),
  ),
];
