import { nearest, type Point } from '../plane';

export type Character = 'old' | 'centre' | 'homes';
export interface District {
  ja: string;
  kana: string;
  en: string;
  at: Point;
  /** Which way its long streets run, in degrees anticlockwise from east. */
  grain: number;
  character: Character;
}

const ROWS: [string, string, string, number, number, number, Character][] = [
  ['本町', 'ほんまち', 'Honmachi', -150, -150, 3, 'old'],
  ['蔵町', 'くらまち', 'Kuramachi', -110, -600, 84, 'old'],
  ['駅前町', 'えきまえちょう', 'Ekimaecho', -400, 180, 90, 'centre'],
  ['大手町', 'おおてまち', 'Otemachi', -580, -160, 88, 'centre'],
  ['港町', 'みなとまち', 'Minatomachi', -610, -640, -4, 'centre'],
  ['城山町', 'しろやまちょう', 'Shiroyamacho', -1000, -30, 6, 'homes'],
  ['寺町', 'てらまち', 'Teramachi', -970, -610, 99, 'homes'],
  ['西浜', 'にしはま', 'Nishihama', -1450, -200, 14, 'homes'],
  ['夕凪台', 'ゆうなぎだい', 'Yunagidai', -1420, 440, 35, 'homes'],
  ['汐音町', 'しおんちょう', 'Shioncho', -1020, 500, 7, 'homes'],
  ['宮前町', 'みやまえちょう', 'Miyamaecho', -430, 780, 94, 'homes'],
  ['若葉町', 'わかばちょう', 'Wakabacho', -420, 460, 2, 'homes'],
  ['学園町', 'がくえんちょう', 'Gakuencho', 40, 480, 98, 'homes'],
  ['桜堤', 'さくらづつみ', 'Sakurazutsumi', 400, 760, -32, 'homes'],
  ['風の丘', 'かぜのおか', 'Kazenooka', 1000, 400, -12, 'homes'],
  ['東川端', 'ひがしかわばた', 'Higashi-Kawabata', 520, -170, 80, 'centre'],
  ['朝日町', 'あさひまち', 'Asahimachi', 940, -180, -11, 'homes'],
  ['網屋町', 'あみやまち', 'Amiyamachi', 550, -630, 93, 'homes'],
  ['星砂', 'ほしずな', 'Hoshizuna', 950, -600, 14, 'homes'],
  ['松原', 'まつばら', 'Matsubara', 1390, -100, 72, 'homes'],
];

export const DISTRICTS: District[] = ROWS.map(([ja, kana, en, x, y, grain, character]) => ({
  ja,
  kana,
  en,
  at: [x, y],
  grain,
  character,
}));

export const districtAt = (at: Point): District => nearest(at, DISTRICTS, (district) => district.at);

export interface Address {
  neighbourhood: string;
  block: number;
  house: number;
}

/** Each quadrant of a district is a chome; blocks and houses are numbered across it. */
export function addressAt(at: Point): Address {
  const district = districtAt(at);
  const [east, north] = [at[0] - district.at[0], at[1] - district.at[1]];
  const chome = '一二三四'[(east < 0 ? 0 : 1) + (north < 0 ? 2 : 0)];
  const cell = (size: number, count: number) =>
    1 + (Math.floor(Math.abs(east) / size) % count) + count * (Math.floor(Math.abs(north) / size) % count);
  return { neighbourhood: `${district.ja}${chome}丁目`, block: cell(70, 5), house: cell(14, 5) };
}
