import { districtAt } from '../map/districts';
import type { Lot } from '../map/lots';
import type { Town } from '../map/town';
import { gap, nearest } from '../plane';
import { randomFor } from '../random';
import { type Names, phone, type Place, spot, type SpotEntry } from './place';
import { SHOP_NAMES, SHOP_NOTES, TRADES } from './trades';

const ISSUING_SHOPS = 150;
const OTHER_SHOPS = 20;

const FEATURED: Place[] = [
  {
    id: 'cafe',
    at: [-420, 150],
    names: ['喫茶みなと', 'きっさみなと', 'Kissa Minato'],
    aliases: ['カフェ', 'コーヒー'],
    about: [
      '駅前で60年続く喫茶店。自家焙煎の夢凪ブレンドと、ふわふわの玉子サンドが名物です。',
      'A coffee house by the station for sixty years, known for its house-roasted blend and fluffy egg sandwiches.',
    ],
    hours: '7:30〜18:00（水曜定休）',
    phone: phone(301),
    photos: ['coffee', 'street'],
  },
  {
    id: 'ramen',
    at: [-330, 200],
    names: ['凪ラーメン', 'なぎらーめん', 'Nagi Ramen'],
    aliases: ['中華そば'],
    about: [
      '鯛のあらでとった塩ラーメンの店。締めには、残ったスープで鯛茶漬けをどうぞ。',
      'Salt ramen in a sea-bream broth. Finish by pouring what is left over rice.',
    ],
    hours: '11:00〜22:00',
    phone: phone(302),
    photos: ['noodles'],
  },
  {
    id: 'sweets',
    at: [-660, -140],
    names: ['御菓子司 月見堂', 'おんかしつかさつきみどう', 'Tsukimido Confectionery'],
    aliases: ['和菓子'],
    about: [
      'お城に菓子を納めてきた老舗。三色の月見だんごは手みやげの定番です。',
      "Once the castle's confectioner. Its three-colour dango is the town's favourite gift.",
    ],
    hours: '9:00〜18:00',
    phone: phone(303),
    photos: ['dango', 'tea'],
  },
  {
    id: 'canteen',
    at: [-600, -835],
    names: ['港の朝市食堂', 'みなとのあさいちしょくどう', 'Market Canteen'],
    aliases: ['海鮮丼'],
    about: [
      '漁協直営の食堂。その朝に揚がった魚を、丼や定食で味わえます。',
      "Run by the fishing co-operative, and serving the morning's catch.",
    ],
    hours: '6:00〜14:00（日曜定休）',
    phone: phone(304),
    photos: ['sushi', 'fish', 'harbour'],
  },
  {
    id: 'twin-books',
    at: [-560, 190],
    names: ['灯台書房', 'とうだいしょぼう', 'Todai Books'],
    about: [
      '駅前ビルの1階。郷土の本と島の地図がそろいます。',
      'Local history and island maps, on the ground floor of the Ekimae Building.',
    ],
    hours: '10:00〜20:00',
    phone: phone(305),
    photos: ['books'],
  },
  {
    id: 'twin-tea',
    at: [-560, 190],
    names: ['茶房 二階', 'さぼうにかい', 'Upstairs Tearoom'],
    about: [
      '駅前ビルの2階。灯台書房で買った本を持ち込めます。',
      'Above Todai Books. Bring up the book that you have just bought.',
    ],
    hours: '11:00〜19:00',
    phone: phone(306),
    photos: ['tea'],
  },
];

/** The trades and the names have no common factor in their counts, so no pairing comes round twice. */
function shopOn({ at }: Lot, index: number, id: string): Place {
  const random = randomFor(id);
  const { sign, photo, hours, about } = TRADES[index % TRADES.length]!;
  const own = SHOP_NAMES[index % SHOP_NAMES.length]!;
  const round = Math.floor(index / TRADES.length);
  const [pitch, note] = [about[round % about.length]!, random.pick(SHOP_NOTES)];
  return {
    id,
    at,
    names: sign.map((form, i) => form.replace('*', own[i]!)) as Names,
    about: [pitch[0] + note[0], `${pitch[1]} ${note[1]}`],
    hours: `${hours}（${random.pick([...'月火水木日'])}曜定休）`,
    phone: phone(1000 + index),
    photos: [random.pick([photo, `${photo}-2`])],
  };
}

export function shops({ buildings }: Town): SpotEntry[] {
  const random = randomFor('shops');
  const featured = FEATURED.map((place) => ({
    ...place,
    at: nearest(place.at, buildings, ({ at }) => at).at,
  }));
  const vacant = random
    .shuffled(buildings)
    .filter(({ at }) => featured.every((place) => gap(place.at, at) > 20));
  const isOld = ({ at }: Lot) => districtAt(at).character === 'old' && at[0] > -440 && at[1] < 80;
  const onArcade = ({ road }: Lot) => road.tags.highway === 'pedestrian';
  const issuing = [
    ...vacant.filter(onArcade).slice(0, 36),
    ...vacant.filter((lot) => isOld(lot) && !onArcade(lot)),
  ];
  const elsewhere = vacant.filter((lot) => !isOld(lot) && /ary$/.test(lot.road.tags.highway!));
  return [
    ...featured.map((place) => spot('shop', place)),
    ...elsewhere
      .slice(0, OTHER_SHOPS)
      .map((lot, i) => spot('shop', shopOn(lot, ISSUING_SHOPS + i, `shop-${i + 1}`))),
    ...issuing
      .slice(0, ISSUING_SHOPS)
      .map((lot, i) =>
        spot('issuing_shop', { ...shopOn(lot, i, `issuing-${i + 1}`), issuesFreeParking: true }),
      ),
  ];
}
