import type { Hazard, HazardKind } from '@city-guide/core/wire';
import type { Town } from '../map/town';
import type { Point } from '../plane';
import { type Bilingual, type Names, spot, type SpotEntry } from './place';

const INDOORS: Bilingual = [
  '架空の避難場所です。災害時は職員の案内に従って建物に入ってください。',
  'An invented shelter. In an emergency, staff will show you into the building.',
];
const OUTDOORS: Bilingual = [
  '架空の避難場所です。屋外の広場で、一時的に身を守るための場所です。',
  'An invented shelter. This is open ground, for short-term safety.',
];

const safeFrom = (...kinds: HazardKind[]): Hazard[] => kinds.map((kind) => ({ kind }));
const upstairs = (floor: number, ...kinds: HazardKind[]): Hazard[] =>
  kinds.map((kind) => ({ kind, note: `${floor}階以上` }));

export function shelters({ blocks }: Town): SpotEntry[] {
  const rows: [id: string, Point, Names, Bilingual, Hazard[]?][] = [
    [
      'city-hall',
      blocks.cityHall,
      ['夢凪市役所', 'ゆめなぎしやくしょ', 'Yumenagi City Hall'],
      INDOORS,
      [...safeFrom('earthquake', 'inland_flood'), ...upstairs(3, 'tsunami', 'flood')],
    ],
    [
      'west-school',
      blocks.westSchool,
      ['西浜小学校', 'にしはましょうがっこう', 'Nishihama Elementary School'],
      INDOORS,
      [...safeFrom('earthquake', 'flood', 'landslide'), ...upstairs(2, 'storm_surge')],
    ],
    [
      'east-school',
      blocks.eastSchool,
      ['朝日小学校', 'あさひしょうがっこう', 'Asahi Elementary School'],
      INDOORS,
      [...safeFrom('earthquake', 'landslide'), ...upstairs(2, 'flood', 'inland_flood')],
    ],
    [
      'middle-school',
      blocks.middleSchool,
      ['夢凪中学校', 'ゆめなぎちゅうがっこう', 'Yumenagi Junior High School'],
      INDOORS,
      safeFrom('flood', 'storm_surge', 'earthquake', 'tsunami', 'volcano'),
    ],
    [
      'high-school',
      blocks.highSchool,
      ['夢凪高等学校', 'ゆめなぎこうとうがっこう', 'Yumenagi High School'],
      INDOORS,
      safeFrom('landslide', 'storm_surge', 'earthquake', 'tsunami', 'fire'),
    ],
    [
      'castle-park',
      [-890, -130],
      ['城山公園', 'しろやまこうえん', 'Shiroyama Park'],
      OUTDOORS,
      safeFrom('tsunami', 'storm_surge', 'fire'),
    ],
    [
      'hill-park',
      [930, 350],
      ['風の丘公園', 'かぜのおかこうえん', 'Kazenooka Park'],
      OUTDOORS,
      safeFrom('earthquake', 'tsunami', 'fire'),
    ],
    [
      'tower',
      blocks.netPark,
      ['網屋町 津波避難タワー', 'あみやまちつなみひなんたわー', 'Amiyamachi Tsunami Tower'],
      OUTDOORS,
      [{ kind: 'tsunami', note: '最上階デッキ' }],
    ],
    [
      'pine-park',
      blocks.pinePark,
      ['松原公園', 'まつばらこうえん', 'Matsubara Park'],
      OUTDOORS,
      safeFrom('earthquake', 'fire'),
    ],
    ['unknown', [-250, -700], ['蔵町公民館', 'くらまちこうみんかん', 'Kuramachi Community Hall'], INDOORS],
  ];
  return rows.map(([id, at, names, about, hazards]) =>
    spot('shelter', { id: `shelter-${id}`, at, names, about, hazards }),
  );
}
