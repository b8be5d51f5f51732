import type { HazardKind } from '@city-guide/core/wire';

// Each list is in order of preference, for files that have several of its headings. They cover the national
// layouts (自治体標準オープンデータセット and the older 推奨データセット), GSI's shelter data, and plain English.
const words = (list: string): string[] => list.trim().split(/\s+/);

const NAMES =
  words(`イベント名 イベント名称 名称 施設・場所名 施設名 施設名称 指定緊急避難場所 指定緊急避難場所名
  避難場所名 避難場所名称 避難所名 避難所名称 避難施設名 店舗名 店舗名称 店名 駐車場名 駐車場名称 観光施設名 スポット名
  観光地名 行事名 地点名称 地点名 施設名称1 公園名 事業所名 名前 タイトル name name_ja title spot_name place_name facility_name event_name
  shop_name store_name shelter_name 避難場所 避難所 施設 place facility`);

const suffixed = (suffixes: string): string[] =>
  NAMES.flatMap((name) => words(suffixes).map((suffix) => name + suffix));

/** As the national layouts write them, after "災害種別_". */
export const HAZARD_NAMES: Record<HazardKind, string> = {
  flood: '洪水',
  landslide: '崖崩れ、土石流及び地滑り',
  storm_surge: '高潮',
  earthquake: '地震',
  tsunami: '津波',
  fire: '大規模な火事',
  inland_flood: '内水氾濫',
  volcano: '火山現象',
};

const HAZARD_SPELLINGS: Record<HazardKind, string> = {
  flood: '河川氾濫 外水氾濫 flood floods flooding disaster1',
  landslide: `がけ崩れ、土石流及び地滑り 崖崩れ、土石流及び地すべり がけ崩れ、土石流及び地すべり
    崖崩れ・土石流・地滑り がけ崩れ・土石流・地すべり 土砂災害 土砂 崖崩れ がけ崩れ 崖崩れ等 がけ崩れ等 landslide landslides
    sediment_disaster disaster2`,
  storm_surge: 'storm_surge high_tide disaster3',
  earthquake: 'earthquake disaster4',
  tsunami: 'tsunami tunami disaster5',
  fire: '大規模火災 大規模な火災 大規模火事 大火 火災 火事 fire large_fire large_scale_fire disaster6',
  inland_flood: '内水はん濫 内水 inland_flood inland_flooding disaster7',
  volcano: '火山 噴火 volcano volcanic volcanic_eruption disaster8',
};

const HAZARD_HEADINGS = Object.fromEntries(
  Object.entries(HAZARD_SPELLINGS).map(([kind, names]) => [
    kind,
    ['災害種別', '', '対応災害', 'hazard', 'disaster', 'for'].flatMap((prefix) =>
      [HAZARD_NAMES[kind as HazardKind], ...words(names)].map((name) => prefix + name),
    ),
  ]),
) as Record<HazardKind, string[]>;

const HEADINGS = {
  spotId: ['spot_id'],
  spotUpdated: ['spot_updated'],
  key: words('共通ID ID 施設ID 識別子 管理番号 identifier'),
  serial: words('NO 番号 通し番号 連番 #property'),
  name: NAMES,
  nameEn: [...suffixed('英語 英字 英語表記 en english'), ...words('英語名 英語名称 英語表記 english_name')],
  nameKana: [
    ...suffixed('カナ かな フリガナ ふりがな kana'),
    ...words('フリガナ ふりがな よみがな カナ カタカナ 読み kana reading'),
  ],
  aliases: words('名称_通称 通称 別名 愛称 aliases alias'),
  lat: words('緯度 北緯 緯度_世界測地系 世界_10進_Y latitude lat Y座標 Y'),
  lng: words('経度 東経 経度_世界測地系 世界_10進_X longitude lng lon long X座標 X'),
  position: words('緯度経度 座標 位置情報 coordinates lat_lng lat_lon latitude_longitude'),
  entranceLat: words('入口_緯度 entrance_lat entrance_latitude'),
  entranceLng: words('入口_経度 entrance_lng entrance_longitude'),
  address: words(
    '所在地_連結表記 住所 所在地 住所表記 所在地住所 施設所在地 店舗住所 address street_address',
  ),
  prefecture: ['所在地_都道府県'],
  municipality: ['所在地_市区町村'],
  town: ['所在地_町字'],
  block: ['所在地_番地以下'],
  building: words('建物名等(方書) 方書 建物名'),
  phone: words('電話番号 連絡先電話番号 施設電話番号 電話 TEL phone phone_number telephone telephone_number'),
  description: words(
    '説明 概要 内容 紹介文 紹介 説明文 店舗説明 公園紹介文 詳細 description details summary',
  ),
  descriptionEn: words('説明_英語 概要_英語 description_en description_english'),
  venue: words('場所名称 会場 会場名 開催場所 venue'),
  fee: words('料金(基本) 料金 basic_price price fee admission'),
  feeDetail: words('料金(詳細) detail_price'),
  access: words('アクセス方法 アクセス access'),
  remarks: words('備考 remarks note notes'),
  hours: words('営業時間 利用時間 利用可能時間 開館時間 hours opening_hours business_hours'),
  days: words('利用可能曜日 available_date'),
  closedDays: words('定休日 休館日 休業日 closing_day'),
  hoursNote: words('利用可能日時特記事項 利用可能時間特記事項 開始日時特記事項 available_date_note'),
  startDate: words(
    '開始日 開始日時 開催日 開催開始日 開催日時 日付 event_start start_date start starts date',
  ),
  endDate: words('終了日 終了日時 開催終了日 event_end end_date end ends'),
  startTime: words('開始時間 開始時刻 利用開始時間 営業開始時間 start_time opens'),
  endTime: words('終了時間 終了時刻 利用終了時間 営業終了時間 end_time closes'),
  photos: words('画像 画像URL 写真 photos photo image image_url'),
  parkingCapacity: words('収容台数 駐車台数 駐車可能台数 最大駐車台数 台数 parking_capacity spaces'),
  capacity: ['capacity'],
  issuesFreeParking: words('駐車券発行 無料駐車券 issues_free_parking'),
  category: ['category'],
  published: ['published'],
  hazardList: words('災害種別 対応災害 対象災害 対象とする災害 災害の種類 hazards disaster_types'),
  ...HAZARD_HEADINGS,
};

export type Column = keyof typeof HEADINGS;
/** Where each known column is in a row. */
export type Columns = Partial<Record<Column, number>>;

const LONGEST_HEADING = 100;

/** Width, case, spaces and punctuation do not tell headings apart. */
export const foldHeading = (heading: string): string =>
  heading
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');

const KNOWN = new Map<string, { column: Column; rank: number }>(
  (Object.entries(HEADINGS) as [Column, string[]][]).flatMap(([column, headings]) =>
    headings.map((heading, rank) => [foldHeading(heading), { column, rank }] as const),
  ),
);

const UNIT_OR_HINT =
  /\((?:度|10進.*|十進.*|世界測地系|wgs ?84|jgd ?20\d\d|deg.*|°|必須|任意|required|optional|日本語|台|[※*]\d*)\)|[※*]\d*$/gi;

/** The column that a heading stands for. "緯度（世界測地系）" is read as "緯度". */
export function lookUpHeading(heading: string): { column: Column; rank: number } | undefined {
  if (heading.length > LONGEST_HEADING) return undefined;
  return KNOWN.get(foldHeading(heading.normalize('NFKC').replace(UNIT_OR_HINT, '')));
}

export function findColumns(headings: readonly string[]): Columns {
  const columns: Columns = {};
  const ranks: Columns = {};
  headings.forEach((heading, index) => {
    const known = lookUpHeading(heading);
    if (!known || known.rank >= (ranks[known.column] ?? Infinity)) return;
    columns[known.column] = index;
    ranks[known.column] = known.rank;
  });
  return columns;
}

export const hasNeededColumns = ({ name, lat, lng, position }: Columns): boolean =>
  name !== undefined && (position !== undefined || (lat !== undefined && lng !== undefined));
