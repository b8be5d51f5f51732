import { type Point, rectangle } from '../plane';
import { type Marker, named, type Shape, type Tags } from './feature';
import { CASTLE, GREAT_LAWN, RAILWAY, SHRINE } from './land';

export const STATION_SQUARE: Point = [-450, 262];
export const LIGHTHOUSE: Point = [-1305, -1210];
export const FERRY_TERMINAL: Point = [-465, -980];

const station = (at: Point, ja: string, en: string): Marker => ({
  at,
  tags: { railway: 'station', ...named(ja, en) },
});
const building = (at: Point, length: number, depth: number, tags: Tags): Shape => ({
  line: rectangle(at, 0, length, depth),
  tags: { building: 'yes', ...tags },
});

/** A viaduct, so that no street crosses it on the level. */
export const RAIL_LINE: Shape = {
  line: RAILWAY,
  tags: { railway: 'rail', bridge: 'viaduct', layer: '2', ...named('夢凪電鉄', 'Yumenagi Railway') },
};

export const LANDMARK_POINTS: Marker[] = [
  station([-450, 300], '夢凪駅', 'Yumenagi Station'),
  station(RAILWAY[0]!, '夕凪台駅', 'Yunagidai Station'),
  station([640, 292], '風の丘駅', 'Kazenooka Station'),
  station(RAILWAY.at(-1)!, '松原駅', 'Matsubara Station'),
  { at: [-300, -20], tags: { place: 'town', ...named('夢凪市', 'Yumenagi') } },
  { at: [880, 1250], tags: { natural: 'peak', ele: '142', ...named('見晴山', 'Mt. Miharashi') } },
  { at: GREAT_LAWN, tags: { natural: 'tree', ...named('千年楠', 'Thousand-Year Camphor') } },
];

export const LANDMARK_BUILDINGS: Shape[] = [
  building([-450, 300], 150, 40, { building: 'train_station' }),
  building([CASTLE[0] - 4, CASTLE[1]], 28, 24, { historic: 'castle', ...named('夢凪城', 'Yumenagi Castle') }),
  building([SHRINE[0] + 18, SHRINE[1]], 22, 28, {
    amenity: 'place_of_worship',
    religion: 'shinto',
    ...named('凪待神社', 'Nagimachi Shrine'),
  }),
  building(LIGHTHOUSE, 10, 10, { man_made: 'lighthouse', ...named('夕凪岬灯台', 'Cape Yunagi Lighthouse') }),
  building(FERRY_TERMINAL, 36, 80, {
    amenity: 'ferry_terminal',
    ...named('夢凪港フェリーターミナル', 'Yumenagi Ferry Terminal'),
  }),
];

const school = (at: Point, ja: string, en: string): Marker => ({
  at,
  tags: { amenity: 'school', ...named(ja, en) },
});
const park = (at: Point, ja: string, en: string): Marker => ({
  at,
  tags: { leisure: 'park', ...named(ja, en) },
});

/** Each takes up the whole of a roomy block near its point. */
export const BLOCK_USES = {
  westSchool: school([-1420, -230], '西浜小学校', 'Nishihama Elementary School'),
  eastSchool: school([940, -230], '朝日小学校', 'Asahi Elementary School'),
  middleSchool: school([-420, 760], '夢凪中学校', 'Yumenagi Junior High School'),
  highSchool: school([20, 450], '夢凪高等学校', 'Yumenagi High School'),
  cityHall: { at: [-580, -60], tags: { amenity: 'townhall', ...named('夢凪市役所', 'Yumenagi City Hall') } },
  hospital: {
    at: [540, -200],
    tags: { amenity: 'hospital', ...named('夢凪市民病院', 'Yumenagi City Hospital') },
  },
  temple: {
    at: [-980, -600],
    tags: { amenity: 'place_of_worship', religion: 'buddhist', ...named('潮聞寺', 'Chomon-ji Temple') },
  },
  square: park([-60, -290], 'えびす広場', 'Ebisu Square'),
  portPark: park([-620, -680], 'みなと公園', 'Minato Park'),
  pinePark: park([1380, -280], '松原公園', 'Matsubara Park'),
  hillPark: park([-1420, 440], '夕凪台公園', 'Yunagidai Park'),
  youngPark: park([-400, 470], '若葉公園', 'Wakaba Park'),
  netPark: park([560, -640], '網屋公園', 'Amiya Park'),
} satisfies Record<string, Marker>;
export type BlockUse = keyof typeof BLOCK_USES;
