import type { TransportGuide } from '@city-guide/core/wire';
import type { Town } from '../map/town';
import { nearest, onEarth, type Point } from '../plane';

type Stop = [ja: string, en: string, x: number, y: number];
type Guide = Omit<TransportGuide, 'updatedAt' | 'stops'> & { stops: Stop[] };

const GUIDES: Guide[] = [
  {
    id: 'bike',
    mode: 'bike_rental',
    title: 'レンタサイクル「なぎチャリ」',
    titleEn: 'Nagi-Chari Bicycle Rental',
    howTo: `電動アシスト自転車を、市内のどのポートでも借りて返せます。

1. ポートの精算機で、交通系ICカードかクレジットカードを登録します
2. 自転車のパネルにカードをかざして解錠します
3. 空いているラックに戻し、施錠して「返却」を押します

貸出は**7:00〜20:00**、返却は24時間できます。本町アーケードでは押して歩いてください。`,
    howToEn: `Pick up an electric bicycle at any port and return it to any other.

1. Register a transit IC card or credit card at the port's machine
2. Touch the card to the bicycle's panel to unlock it
3. Put it in a free rack, lock it and press Return

Hire from **7:00 to 20:00**, and return at any hour. Please walk your bicycle through Honmachi Arcade.`,
    fares: '最初の30分　150円\n以後30分ごと　100円\n1日パス　1,000円',
    faresEn: 'First 30 minutes: ¥150\nEach further 30 minutes: ¥100\nDay pass: ¥1,000',
    stops: [
      ['夢凪駅前ポート', 'Yumenagi Station Port', -410, 268],
      ['市役所前ポート', 'City Hall Port', -600, 88],
      ['城山公園ポート', 'Shiroyama Park Port', -700, -200],
      ['夢凪港ポート', 'Harbour Port', -500, -790],
      ['柳橋ポート', 'Yanagi Bridge Port', 150, -385],
      ['風の丘公園ポート', 'Kazenooka Park Port', 620, 480],
      ['星砂の浜ポート', 'Hoshizuna Beach Port', 1060, -765],
    ],
  },
  {
    id: 'loop-bus',
    mode: 'loop_bus',
    title: '観光周遊バス「かもめ号」',
    titleEn: 'Kamome Sightseeing Loop Bus',
    howTo: `夢凪駅を起点に、おもな見どころを約45分で一周します。**9:00〜17:00に20分間隔**で運行しています。

1. 後ろのドアから乗ります
2. 降りる停留所が案内されたらボタンを押します
3. 降りるときに、現金かICカードで支払います

1日乗車券は車内でも買えます。全車ノンステップバスです。`,
    howToEn: `A 45-minute loop of the main sights from Yumenagi Station, **every 20 minutes from 9:00 to 17:00**.

1. Board by the rear door
2. Press the button when your stop is announced
3. Pay by cash or IC card as you get off

Day passes are sold on board. Every bus is step-free.`,
    fares: '1回　大人200円／小児100円\n1日乗車券　大人500円／小児250円',
    faresEn: 'Single: adults ¥200, children ¥100\nDay pass: adults ¥500, children ¥250',
    serviceNotice: '道路工事のため、当面の間「凪待神社下」には5分ほど遅れて到着することがあります。',
    serviceNoticeEn:
      'Because of roadworks, buses may reach Nagimachi Shrine about 5 minutes late until further notice.',
    stops: [
      ['夢凪駅', 'Yumenagi Station', -450, 268],
      ['本町アーケード', 'Honmachi Arcade', -452, -150],
      ['夢凪城', 'Yumenagi Castle', -698, -150],
      ['夕凪岬入口', 'Cape Yunagi', -1290, -690],
      ['夢凪港', 'Yumenagi Harbour', -470, -793],
      ['星砂の浜', 'Hoshizuna Beach', 900, -810],
      ['風の丘公園', 'Kazenooka Park', 605, 600],
      ['凪待神社下', 'Nagimachi Shrine', -480, 945],
      ['汐音園', 'Shion-en Garden', -658, 540],
    ],
  },
  {
    id: 'brt',
    mode: 'brt',
    title: 'BRT「しおかぜライン」',
    titleEn: 'Shiokaze Line BRT',
    howTo: `中央通りの専用レーンを走る連節バスです。西浜と松原を約15分で結び、**6:00〜22:00に10分間隔**で運行しています。

1. どのドアからも乗り降りできます
2. 乗るときと降りるときに、ICカードをタッチします
3. 現金の方は、停留所の券売機で乗車券を買ってください`,
    howToEn: `Articulated buses in their own lane on Chuo Avenue link Nishihama and Matsubara in 15 minutes, **every 10 minutes from 6:00 to 22:00**.

1. Use any door
2. Touch your IC card as you get on and off
3. To pay cash, buy a ticket from the machine at the stop`,
    fares: '全区間　大人220円／小児110円\n周遊バスの1日乗車券でも乗れます',
    faresEn: 'Flat fare: adults ¥220, children ¥110\nThe loop bus day pass is also valid',
    stops: [
      ['西浜', 'Nishihama', -1520, -30],
      ['城山北', 'Shiroyama North', -1000, 75],
      ['駅前大通り', 'Ekimae Avenue', -450, 88],
      ['本町', 'Honmachi', -60, 85],
      ['市民病院前', 'City Hospital', 560, 12],
      ['朝日町', 'Asahimachi', 980, -75],
      ['松原', 'Matsubara', 1500, -180],
    ],
  },
];

export function transportGuides({ streets }: Town): Omit<TransportGuide, 'updatedAt'>[] {
  const kerbside = (near: Point) => onEarth(nearest(near, streets, ({ from }) => from).from);
  return GUIDES.map((guide) => ({
    ...guide,
    stops: guide.stops.map(([name, nameEn, x, y]) => ({ name, nameEn, ...kerbside([x, y]) })),
  }));
}
