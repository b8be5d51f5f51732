import { GARDEN, SHRINE } from '../map/land';
import type { Town } from '../map/town';
import { onEarth } from '../plane';
import { phone, type Place, spot, type SpotEntry } from './place';

export const events = ({ blocks }: Town): SpotEntry[] => {
  const places: Place[] = [
    {
      id: 'event-market',
      at: blocks.square,
      eventStart: 'today 09:00',
      eventEnd: 'today 20:00',
      names: ['えびす広場マルシェ', 'えびすひろばまるしぇ', 'Ebisu Square Market'],
      about: [
        '島の野菜や焼き菓子、手仕事の品など約30店が並びます。小雨決行。',
        'Some thirty stalls of island vegetables, baking and crafts. Held in light rain.',
      ],
      phone: phone(201),
      photos: ['stalls'],
    },
    {
      id: 'event-fireworks',
      at: blocks.portPark,
      eventStart: 'saturday+1 19:00',
      eventEnd: 'saturday+1 20:30',
      names: ['みなと花火の夕べ', 'みなとはなびのゆうべ', 'Harbour Fireworks'],
      about: [
        '防波堤から約2,000発を打ち上げます。当日は海岸通りが混み合いますので、バスか徒歩でお越しください。',
        'Two thousand fireworks from the breakwater. Kaigan Avenue gets busy, so come by bus or on foot.',
      ],
      phone: phone(202),
      photos: ['fireworks-night', 'harbour-dusk'],
    },
    {
      id: 'event-crafts',
      at: [-40, -560],
      eventStart: 'saturday 10:00',
      eventEnd: 'saturday+1 16:00',
      names: ['蔵町クラフト市', 'くらまちくらふといち', 'Kuramachi Craft Fair'],
      about: [
        'ふだんは入れない蔵を開放し、器や染め物の作り手が集まる2日間です。',
        'For two days, potters and dyers take over storehouses that are usually closed.',
      ],
      photos: ['storehouses'],
    },
    {
      id: 'event-lights',
      at: [GARDEN[0] + 70, GARDEN[1] - 30],
      entrance: onEarth([-869, 522]),
      eventStart: 'today-5 17:30',
      eventEnd: 'today+40 21:00',
      names: ['汐音園 夜のライトアップ', 'しおんえんよるのらいとあっぷ', 'Shion-en by Night'],
      about: [
        '期間中は毎晩、池と木々をやわらかな明かりで照らします。',
        'The pond and trees are softly lit every evening of the season.',
      ],
      hours: '17:30〜21:00',
      photos: ['garden-night'],
    },
    {
      id: 'event-festival',
      at: SHRINE,
      eventStart: 'saturday+21 10:00',
      eventEnd: 'saturday+22 21:00',
      names: ['凪待神社 例大祭', 'なぎまちじんじゃれいたいさい', 'Nagimachi Shrine Festival'],
      about: [
        '船形の神輿が石段を下り、港まで練り歩きます。夜は参道に屋台が並びます。',
        'A boat-shaped portable shrine is carried down the steps to the harbour. Food stalls line the approach at night.',
      ],
      photos: ['stalls-night', 'shrine-dusk'],
    },
    {
      id: 'event-beach-clean',
      at: [900, -880],
      eventStart: 'saturday+14 08:00',
      names: ['星砂の浜 ビーチクリーン', 'ほしずなのはまびーちくりーん', 'Hoshizuna Beach Clean-up'],
      about: [
        '申し込み不要。軍手とごみ袋は受付でお配りします。',
        'No need to sign up. Gloves and bags are provided.',
      ],
      photos: ['beach'],
    },
    {
      id: 'event-ended',
      at: blocks.youngPark,
      eventStart: 'today-9 10:00',
      eventEnd: 'today-8 16:00',
      names: ['若葉公園 古本市', 'わかばこうえんふるほんいち', 'Wakaba Park Book Fair'],
      about: [
        '木陰に一箱ずつ、持ち寄りの古本が並びます。',
        'Second-hand books, a box to a seller, under the trees.',
      ],
      photos: ['books'],
    },
  ];
  return places.map((place) => spot('event', place));
};
