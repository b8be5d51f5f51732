import type { ParkingProgram } from '@city-guide/core/wire';
import { districtAt } from '../map/districts';
import type { Town } from '../map/town';
import { area } from '../plane';
import { randomFor } from '../random';
import { type Bilingual, type Names, spot, type SpotEntry } from './place';

export const PARKING_PROGRAM: ParkingProgram = {
  freeMinutes: 30,
  rule: '参加店でお買い物やお食事の際に駐車券をご提示いただくと、30分無料券をお渡しします。出庫のときに精算機へ入れてください。1店につき1枚、当日限り有効です。',
  ruleEn:
    'Show your parking stub when you pay at a participating shop to get a 30-minute free ticket, then put it in the machine as you leave. One ticket per shop, valid that day.',
};

const OPERATORS: Names[] = [
  ['市営*第#駐車場', 'しえい*だい#ちゅうしゃじょう', '* Municipal Car Park #'],
  ['なぎパーク*第#', 'なぎぱーく*だい#', 'Nagi Park * #'],
  ['*第#パーキング', '*だい#ぱーきんぐ', '* Parking #'],
  ['かもめ駐車場 *第#', 'かもめちゅうしゃじょう*だい#', 'Kamome Parking * #'],
];
const KINDS: { about: Bilingual; floors: number; photo: string }[] = [
  { about: ['平面の時間貸し駐車場です。', 'An open-air car park.'], floors: 1, photo: 'parking' },
  {
    about: ['車いす用の区画がある平面駐車場です。', 'An open-air car park with an accessible bay.'],
    floors: 1,
    photo: 'parking-spring',
  },
  {
    about: ['自走式の立体駐車場です。高さ制限は2.1m。', 'A multi-storey car park with 2.1 m headroom.'],
    floors: 4,
    photo: 'garage',
  },
];
const SQUARE_METRES_PER_BAY = 22;

export function carParks(town: Town): SpotEntry[] {
  const counts = new Map<string, number>();
  return town.carParks.map(({ at, outline }, index) => {
    const id = `parking-${index + 1}`;
    const random = randomFor(id);
    const { ja, kana, en } = districtAt(at);
    const [operator, { about, floors, photo }] = [random.pick(OPERATORS), random.pick(KINDS)];
    const number = (counts.get(ja + operator[0]) ?? 0) + 1;
    counts.set(ja + operator[0], number);
    const fee = random.pick([100, 150, 200]);
    return spot('parking', {
      id,
      at,
      names: operator.map((form, i) =>
        form.replace('*', [ja, kana, en][i]!).replace('#', `${number}`),
      ) as Names,
      about: [`${about[0]}料金は30分ごとに${fee}円です。`, `${about[1]} ¥${fee} for each 30 minutes.`],
      hours: floors > 1 ? '7:00〜23:00' : '0:00〜24:00',
      parkingCapacity: floors * Math.round(area(outline) / SQUARE_METRES_PER_BAY),
      photos: [photo],
    });
  });
}
