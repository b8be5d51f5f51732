import type { Category } from '@city-guide/core/wire';
import type { Tags } from './readOsm';

/** What a place is, in Japanese and English. It stands in for a description, and so can be searched. */
type Words = [ja: string, en: string];

/** Keyed by OSM tag. A key with no value covers the values that are not listed. */
const SHOPS: Record<string, Words> = {
  'amenity=restaurant': ['飲食店', 'Restaurant'],
  'amenity=cafe': ['カフェ', 'Café'],
  'amenity=fast_food': ['ファストフード', 'Fast food'],
  'amenity=food_court': ['フードコート', 'Food court'],
  'amenity=ice_cream': ['アイスクリーム', 'Ice cream'],
  'amenity=pub': ['居酒屋', 'Pub'],
  'amenity=bar': ['バー', 'Bar'],
  'amenity=marketplace': ['市場', 'Market'],
  'amenity=pharmacy': ['薬局', 'Pharmacy'],
  'shop=convenience': ['コンビニ', 'Convenience store'],
  'shop=supermarket': ['スーパー', 'Supermarket'],
  'shop=gift': ['土産店', 'Souvenir shop'],
  'shop=bakery': ['パン屋', 'Bakery'],
  'shop=confectionery': ['菓子店', 'Sweet shop'],
  'shop=alcohol': ['酒店', 'Liquor shop'],
  'shop=seafood': ['鮮魚店', 'Fishmonger'],
  'shop=clothes': ['衣料品店', 'Clothes shop'],
  'shop=books': ['書店', 'Bookshop'],
  'shop=electronics': ['家電店', 'Electronics shop'],
  'shop=scuba_diving': ['ダイビングショップ', 'Dive shop'],
  'shop=mall': ['ショッピングセンター', 'Shopping centre'],
  'shop=department_store': ['百貨店', 'Department store'],
  shop: ['お店', 'Shop'],
};

const SIGHTS: Record<string, Words> = {
  'tourism=museum': ['博物館・美術館', 'Museum'],
  'tourism=gallery': ['ギャラリー', 'Gallery'],
  'tourism=viewpoint': ['展望スポット', 'Viewpoint'],
  'tourism=zoo': ['動物園', 'Zoo'],
  'tourism=aquarium': ['水族館', 'Aquarium'],
  'tourism=theme_park': ['テーマパーク', 'Theme park'],
  'tourism=artwork': ['パブリックアート', 'Public art'],
  'amenity=place_of_worship': ['寺社・教会', 'Place of worship'],
  'amenity=planetarium': ['プラネタリウム', 'Planetarium'],
  'leisure=park': ['公園', 'Park'],
  'leisure=garden': ['庭園', 'Garden'],
  'natural=beach': ['ビーチ', 'Beach'],
  'natural=cave_entrance': ['洞窟', 'Cave'],
  'man_made=lighthouse': ['灯台', 'Lighthouse'],
  'historic=castle': ['城・城跡', 'Castle'],
  'historic=memorial': ['記念碑', 'Memorial'],
  'historic=monument': ['記念碑', 'Monument'],
  historic: ['史跡', 'Historic site'],
  'tourism=attraction': ['観光名所', 'Attraction'],
};

const CUISINES = new Map<string, Words>([
  ['japanese', ['和食', 'Japanese']],
  ['ramen', ['ラーメン', 'ramen']],
  ['sushi', ['寿司', 'sushi']],
  ['soba', ['そば', 'soba']],
  ['udon', ['うどん', 'udon']],
  ['noodle', ['麺類', 'noodles']],
  ['curry', ['カレー', 'curry']],
  ['barbecue', ['焼肉', 'barbecue']],
  ['steak_house', ['ステーキ', 'steak']],
  ['seafood', ['海鮮', 'seafood']],
  ['burger', ['ハンバーガー', 'burgers']],
  ['pizza', ['ピザ', 'pizza']],
  ['italian', ['イタリアン', 'Italian']],
  ['chinese', ['中華', 'Chinese']],
  ['regional', ['郷土料理', 'local dishes']],
]);

export interface SpotKind {
  category: Category;
  ja: string;
  en: string;
}

const RULES = (
  [
    ['shop', SHOPS],
    ['sightseeing', SIGHTS],
  ] as const
).flatMap(([category, table]) =>
  Object.entries(table).map(([tag, [ja, en]]) => {
    const [key, value] = tag.split('=') as [string, string?];
    return { key, value, category, ja, en };
  }),
);

/** What kind of spot the tags describe, if any. */
export function spotKindOf(tags: Tags): SpotKind | undefined {
  const rule = RULES.find(({ key, value }) =>
    value ? tags[key] === value : !['no', 'vacant'].includes(tags[key] ?? 'no'),
  );
  if (!rule) return undefined;
  const cuisines = (tags.cuisine ?? '')
    .split(';')
    .map((cuisine) => CUISINES.get(cuisine.trim()))
    .filter((words) => !!words);
  if (cuisines.length === 0) return rule;
  return {
    category: rule.category,
    ja: `${rule.ja}（${cuisines.map(([ja]) => ja).join('・')}）`,
    en: `${rule.en} (${cuisines.map(([, en]) => en).join(', ')})`,
  };
}
