import type { Bilingual, Names } from './place';

export interface Trade {
  /** Each has a * where the shop's own name goes. */
  sign: Names;
  photo: string;
  hours: string;
  about: Bilingual[];
}

const trade = (sign: string, photo: string, hours: string, ...about: string[]): Trade => ({
  sign: sign.split('|') as Names,
  photo,
  hours,
  about: about.map((both) => both.split('|') as Bilingual),
});

export const TRADES: Trade[] = [
  trade(
    '喫茶 *|きっさ*|Kissa *',
    'coffee',
    '8:00〜18:00',
    '厚切りトーストのモーニングが人気の喫茶店。|A coffee house loved for its thick-toast breakfast.',
    'サイフォンでいれる珈琲と、固めのプリンが名物です。|Known for siphon coffee and firm custard pudding.',
  ),
  trade(
    '*珈琲店|*こーひーてん|* Coffee',
    'coffee',
    '9:00〜19:00',
    '店先で毎朝豆を焙煎しています。|Beans are roasted at the door each morning.',
    '古い町家を改装した、中庭のあるカフェ。|A café in an old townhouse with a courtyard.',
  ),
  trade(
    '麺処 *|めんどころ*|* Noodles',
    'noodles',
    '11:00〜21:00',
    'あごだしの澄んだラーメンが看板です。|The speciality is ramen in a clear flying-fish broth.',
    '手打ちうどんと、揚げたての島野菜の天ぷら。|Handmade udon with island vegetable tempura.',
  ),
  trade(
    'そば *|そば*|Soba *',
    'noodles',
    '11:00〜15:00',
    '石臼でひいた二八そば。売り切れ次第終了です。|Stone-milled soba, served until it runs out.',
    '鴨せいろと地酒をゆっくり楽しめます。|Linger over duck soba and local sake.',
  ),
  trade(
    '*寿司|*ずし|* Sushi',
    'sushi',
    '11:30〜21:30',
    '港に揚がった地魚を中心に握ります。|Sushi made mostly from the local catch.',
    'お昼のちらし寿司は数量限定です。|The lunchtime chirashi bowl sells out early.',
  ),
  trade(
    '*鮮魚店|*せんぎょてん|* Fishmonger',
    'fish',
    '8:00〜17:00',
    'お好みの魚をその場で刺身にします。|Choose a fish and have it sliced on the spot.',
    '天日干しの干物は地方発送もできます。|Sun-dried fish, which can be sent home for you.',
  ),
  trade(
    '*食堂|*しょくどう|* Diner',
    'fish',
    '11:00〜20:00',
    '焼き魚定食はごはんのおかわり自由。|Grilled fish sets, with free refills of rice.',
    '三代続く、アジフライが評判の食堂です。|A third-generation diner famous for fried horse mackerel.',
  ),
  trade(
    '菓子舗 *|かしほ*|* Sweets',
    'dango',
    '9:00〜18:00',
    '焼きたての団子を1本から買えます。|Freshly grilled dango, sold by the stick.',
    '季節の上生菓子と、島の塩を使った大福。|Seasonal sweets, and daifuku made with island salt.',
  ),
  trade(
    '*ベーカリー|*べーかりー|* Bakery',
    'bread',
    '7:00〜17:00',
    '塩パンは11時と15時に焼き上がります。|Salt rolls leave the oven at 11:00 and 15:00.',
    '夏みかんの酵母で焼く田舎パンの店。|Country loaves raised with citrus yeast.',
  ),
  trade(
    '*書店|*しょてん|* Books',
    'books',
    '10:00〜20:00',
    '海と旅の本がそろう、まちの本屋です。|A neighbourhood bookshop strong on travel and the sea.',
    '古書と絵本の店。奥に読書席があります。|Second-hand and picture books, with seats at the back.',
  ),
  trade(
    '*酒店|*さけてん|* Sake Shop',
    'sake',
    '10:00〜19:30',
    '島の地酒を3種類飲みくらべできます。|Taste three island sakes side by side.',
    '蔵元直送の生酒と、おつまみの缶詰が並びます。|Fresh sake from the brewery, and tinned snacks to match.',
  ),
  trade(
    '花の*|はなの*|* Flowers',
    'flowers',
    '9:30〜18:30',
    '島で育った季節の花を束ねます。|Bouquets of seasonal, island-grown flowers.',
    '小さな鉢植えと苔玉の専門店です。|Small pot plants and moss balls.',
  ),
  trade(
    '*茶舗|*ちゃほ|* Tea Merchant',
    'tea',
    '9:30〜18:00',
    'ほうじ茶の香りが目印。試飲もできます。|Follow the smell of roasting tea, and try a cup.',
    '量り売りの煎茶と、抹茶ソフトクリーム。|Sencha by weight, and matcha ice cream.',
  ),
  trade(
    'うつわ *|うつわ*|* Ceramics',
    'tea',
    '11:00〜18:00',
    '海の色の釉薬で知られる夢凪焼を扱います。|Yumenagi ware, known for its sea-blue glaze.',
    '若い作り手の器を月替わりで紹介しています。|A different young potter is shown each month.',
  ),
  trade(
    '*洋品店|*ようひんてん|* Outfitters',
    'clothes',
    '10:00〜19:00',
    '藍染めのシャツと帆布のかばんの店。|Indigo shirts and sailcloth bags.',
    '普段着から学生服まで。お直しも承ります。|Everyday clothes and school uniforms, with alterations.',
  ),
];

export const SHOP_NAMES =
  `しおさい:しおさい:Shiosai 灯:あかり:Akari 千鳥:ちどり:Chidori 浜風:はまかぜ:Hamakaze まるや:まるや:Maruya 小春:こはる:Koharu
  波音:なみおと:Namioto 青葉:あおば:Aoba ひなた:ひなた:Hinata 白帆:しらほ:Shiraho つばき:つばき:Tsubaki 三日月:みかづき:Mikazuki
  いかり:いかり:Ikari 松風:まつかぜ:Matsukaze こまち:こまち:Komachi 汐路:しおじ:Shioji やなぎ:やなぎ:Yanagi 福丸:ふくまる:Fukumaru
  あさひ:あさひ:Asahi 海猫:うみねこ:Umineko すずらん:すずらん:Suzuran 入船:いりふね:Irifune さざなみ:さざなみ:Sazanami 若竹:わかたけ:Wakatake
  なぎさ:なぎさ:Nagisa 山吹:やまぶき:Yamabuki くじら:くじら:Kujira 朝霧:あさぎり:Asagiri ほたる:ほたる:Hotaru 大和屋:やまとや:Yamatoya
  こもれび:こもれび:Komorebi 七福:しちふく:Shichifuku みさき:みさき:Misaki 蔵前:くらまえ:Kuramae とまり木:とまりぎ:Tomarigi 銀波:ぎんぱ:Ginpa
  かどや:かどや:Kadoya 春海:はるみ:Harumi あおい:あおい:Aoi 宝来:ほうらい:Horai ふたば:ふたば:Futaba`
    .split(/\s+/)
    .map((forms) => forms.split(':') as Names);

export const SHOP_NOTES: Bilingual[] = [
  ['テイクアウトや配送はご相談ください。', 'Ask about takeaway or delivery.'],
  ['入口に段差はありません。', 'The entrance is step-free.'],
  ['キャッシュレス決済が使えます。', 'Cards and phone payments are accepted.'],
  ['お支払いは現金のみです。', 'Cash only.'],
  ['英語の案内があります。', 'English is spoken.'],
  ['お子さま連れも歓迎です。', 'Children are welcome.'],
  ['看板猫がお迎えします。', 'The shop cat will greet you.'],
];
