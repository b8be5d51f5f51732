import { CASTLE, GARDEN, GREAT_LAWN, SHRINE } from '../map/land';
import { FERRY_TERMINAL, LIGHTHOUSE } from '../map/landmarks';
import { ARCADE_CENTRE } from '../map/streets';
import type { Town } from '../map/town';
import { onEarth } from '../plane';
import { phone, type Place, spot, type SpotEntry } from './place';

export const sights = ({ blocks }: Town): SpotEntry[] => {
  const places: Place[] = [
    {
      id: 'castle',
      at: CASTLE,
      names: ['夢凪城', 'ゆめなぎじょう', 'Yumenagi Castle'],
      aliases: ['白帆城', 'お城'],
      about: [
        '港を見下ろす城山に建つ三層の天守。白い壁が船の帆に見えたことから「白帆城」とも呼ばれます。最上階からは島をぐるりと見渡せます。\n\n大手の石段は128段。ベビーカーや車いすの方は「ゆるやか坂」をご利用ください。',
        'A three-storey keep on the hill above the harbour, nicknamed White Sail Castle for the way its walls look from the sea. The top floor has views of the whole island.\n\nThe Ote Stone Steps number 128. With a pushchair or wheelchair, take the Gentle Slope.',
      ],
      hours: '9:00〜17:00（入場は16:30まで）',
      phone: phone(101),
      photos: ['castle', 'castle-dusk', 'castle-spring'],
    },
    {
      id: 'shrine',
      at: SHRINE,
      names: ['凪待神社', 'なぎまちじんじゃ', 'Nagimachi Shrine'],
      aliases: ['なぎまちさん'],
      about: [
        '船乗りが海の凪ぐのを待って祈ったと伝わる古社。杉木立の石段を上ると、朱の鳥居の向こうに港が見えます。車では宮の坂から境内まで上れます。',
        'Sailors once prayed here while they waited for calm seas. Climb the steps through the cedars for a view of the harbour through the red gate, or drive up Miyanosaka.',
      ],
      hours: '6:00〜18:00',
      phone: phone(102),
      photos: ['shrine', 'shrine-dusk'],
    },
    {
      id: 'lighthouse',
      at: LIGHTHOUSE,
      names: ['夕凪岬灯台', 'ゆうなぎみさきとうだい', 'Cape Yunagi Lighthouse'],
      about: [
        '島の南西端に立つ白い灯台。水平線に沈む夕日の名所で、日没の30分前からが見ごろです。',
        'A white lighthouse on the south-western tip of the island. Come half an hour before sunset to watch the sun sink into the sea.',
      ],
      hours: '9:30〜16:00',
      photos: ['lighthouse-dusk', 'lighthouse', 'lighthouse-night'],
    },
    {
      id: 'garden',
      at: GARDEN,
      entrance: onEarth([-869, 522]),
      names: ['汐音園', 'しおんえん', 'Shion-en Garden'],
      aliases: ['日本庭園'],
      about: [
        '藩主の別邸跡に残る回遊式庭園。池のほとりの茶室で、抹茶と季節の菓子を楽しめます。入口は南門のみです。',
        "A strolling garden on the site of the lord's villa, with matcha and seasonal sweets in the pondside teahouse. Enter by the south gate.",
      ],
      hours: '9:00〜17:00（月曜休園）',
      phone: phone(104),
      photos: ['garden', 'garden-spring'],
    },
    {
      id: 'camphor',
      at: GREAT_LAWN,
      names: ['風の丘の千年楠', 'かぜのおかのせんねんぐす', 'Thousand-Year Camphor'],
      aliases: ['大楠'],
      about: [
        '風の丘公園の大芝生に一本だけ立つ、幹回り12メートルの大楠。園路からは芝生の上を200メートルほど歩きます。',
        'A lone camphor, 12 metres around, in the middle of the great lawn of Kazenooka Park. It is about 200 metres over the grass from the nearest path.',
      ],
      photos: ['camphor'],
    },
    {
      id: 'arcade',
      at: ARCADE_CENTRE,
      names: ['本町アーケード', 'ほんまちあーけーど', 'Honmachi Arcade'],
      aliases: ['本町商店街'],
      about: [
        '駅前大通りから月見川まで続く、屋根のある商店街。老舗と新しい店が軒を連ね、雨の日も食べ歩きを楽しめます。',
        'A covered shopping street from Ekimae Avenue to the river, where old family shops stand beside new ones. Good for snacking on a rainy day.',
      ],
      photos: ['street', 'street-night'],
    },
    {
      id: 'storehouses',
      at: [-120, -610],
      names: ['蔵町の白壁通り', 'くらまちのしらかべどおり', 'Kuramachi Storehouses'],
      about: [
        '廻船問屋の土蔵が並ぶ一角。なまこ壁の蔵は、いまは工房や喫茶店として使われています。',
        "A row of shipping merchants' white storehouses, now home to workshops and coffee houses.",
      ],
      photos: ['storehouses', 'storehouses-dusk'],
    },
    {
      id: 'beach',
      at: [1080, -845],
      names: ['星砂の浜', 'ほしずなのはま', 'Hoshizuna Beach'],
      aliases: ['海水浴場'],
      about: [
        '弓なりに1キロ続く遠浅の砂浜。沖には夫婦島が浮かび、朝日がよく見えます。',
        'A kilometre of gently shelving sand, facing two islets and the sunrise.',
      ],
      photos: ['beach', 'beach-dusk'],
    },
    {
      id: 'harbour',
      at: FERRY_TERMINAL,
      names: ['夢凪港', 'ゆめなぎこう', 'Yumenagi Harbour'],
      aliases: ['フェリーターミナル'],
      about: [
        '島の玄関口。ターミナルの屋上デッキから、フェリーや漁船の出入りを間近に眺められます。',
        "The island's front door. Watch ferries and fishing boats come and go from the terminal's roof deck.",
      ],
      hours: '6:30〜20:00',
      phone: phone(109),
      photos: ['harbour', 'harbour-dusk'],
    },
    {
      id: 'moon-bridge',
      at: [240, -175],
      names: ['月見橋', 'つきみばし', 'Tsukimi Footbridge'],
      about: [
        '月見川に架かる歩行者専用の太鼓橋。満月の夜には、川面に映る月を見に人が集まります。',
        'An arched footbridge where people gather at full moon to see its reflection in the river.',
      ],
      photos: ['bridge', 'bridge-night'],
    },
    {
      id: 'temple',
      at: blocks.temple,
      names: ['潮聞寺', 'ちょうもんじ', 'Chomon-ji Temple'],
      about: [
        '五重塔が目印の禅寺。日曜の朝には、だれでも参加できる坐禅会が開かれます。',
        'A Zen temple with a five-storey pagoda. Anyone may join the meditation on Sunday mornings.',
      ],
      hours: '8:00〜17:00',
      phone: phone(111),
      photos: ['pagoda'],
    },
    {
      id: 'lookout',
      at: [865, 1238],
      names: ['見晴山展望台', 'みはらしやまてんぼうだい', 'Mt. Miharashi Lookout'],
      about: [
        '標高142メートル、島でいちばん高い場所。城と港、まちの夜景を一望できます。',
        'At 142 metres, the highest point of the island, overlooking the castle, the harbour and the lights of the town.',
      ],
      photos: ['camphor-night', 'harbour-dusk'],
    },
    {
      id: 'museum',
      at: [-560, -250],
      names: [
        '夢凪市立 海と船とくらしの歴史民俗資料館',
        'ゆめなぎしりつうみとふねとくらしのれきしみんぞくしりょうかん',
        'Yumenagi Municipal Museum of the Sea, Ships and Island Life',
      ],
      aliases: ['海の資料館'],
      about: [
        '実物大の和船や古い海図で、港町の400年をたどります。',
        'Four centuries of the port, told through old charts and a full-size wooden ship.',
      ],
      hours: '9:30〜17:00（火曜休館）',
      phone: phone(113),
    },
    {
      id: 'aquarium-draft',
      at: [-730, -940],
      published: false,
      names: ['夢凪水族館（開館準備中）', 'ゆめなぎすいぞくかん', 'Yumenagi Aquarium (opening soon)'],
      about: ['来春の開館に向けて準備中です。', 'Due to open next spring.'],
    },
  ];
  return places.map((place) => spot('sightseeing', place));
};

const WALKS: Place[] = [
  {
    id: 'walk-castle-town',
    at: [-700, -170],
    names: ['城下町めぐりコース', 'じょうかまちめぐりこーす', 'Castle Town Walk'],
    about: [
      '約2.5km・60分。大手門跡を出発し、夢凪城、潮聞寺をめぐって本町アーケードへ。はじめての方におすすめです。',
      'About 2.5 km, 60 minutes. From the old main gate to the castle and Chomon-ji Temple, ending at Honmachi Arcade. A good first walk.',
    ],
    photos: ['castle-spring'],
  },
  {
    id: 'walk-lanes',
    at: [-330, -470],
    names: ['蔵と路地のコース', 'くらとろじのこーす', 'Storehouses and Lanes Walk'],
    about: [
      '約1.5km・40分。職人の名が残る小路をたどり、白壁の蔵を訪ねます。道幅が狭いので車にご注意ください。',
      'About 1.5 km, 40 minutes, through lanes named for old trades. They are narrow, so watch for cars.',
    ],
    photos: ['storehouses-dusk'],
  },
  {
    id: 'walk-river',
    at: [232, 560],
    names: ['月見川 桜堤コース', 'つきみがわさくらづつみこーす', 'Tsukimi Riverside Walk'],
    about: [
      '約1.8km・30分。桜橋から河口まで、段差のない堤防の道を歩きます。',
      'About 1.8 km, 30 minutes. A step-free walk along the embankment from Sakura Bridge to the sea.',
    ],
    photos: ['bridge-spring'],
  },
  {
    id: 'walk-sunset',
    at: [-870, -850],
    names: ['港と夕日のコース', 'みなととゆうひのこーす', 'Harbour and Sunset Walk'],
    about: [
      '約1.2km・25分。漁港の岸壁から夕凪岬へ。帰りは暗くなるので、明かりをお持ちください。',
      'About 1.2 km, 25 minutes, from the fishing quay to Cape Yunagi. Bring a torch for the way back.',
    ],
    photos: ['harbour-dusk'],
  },
];
export const TOWN_WALKS = WALKS.map((place) => spot('townwalk', place));
