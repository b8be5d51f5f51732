import type { Category } from '../wire';
import { foldText, shortenSounds } from './fold';
import type { Spellings } from './spellings';

/** What people call each category, in either language. */
export const CATEGORY_WORDS: Record<Category, string> = {
  event: 'イベント 催し もよおし events',
  shop: 'お店 店 店舗 おみせ みせ 買い物 かいもの ショップ shops shopping stores',
  sightseeing: '観光 観光地 観光スポット かんこう 名所 めいしょ sightseeing sights tourist attractions',
  townwalk: 'まち歩き 街歩き 町歩き まちあるき 散歩 さんぽ town walks',
  shelter: '避難場所 避難所 ひなんばしょ ひなんじょ 防災 ぼうさい evacuation shelters',
  parking: '駐車場 ちゅうしゃじょう パーキング parking car parks',
  issuing_shop: '駐車券発行店 発行店 ちゅうしゃけん はっこうてん tickets',
  trial_zone: '堤防社会実験 社会実験 ていぼう しゃかいじっけん embankment trial',
};

const FOLDED = Object.entries(CATEGORY_WORDS).map(([category, words]) => {
  const text = foldText(` ${words}`);
  return { category: category as Category, text, sounds: shortenSounds(text) };
});

/** The categories that have a word beginning with the one typed. */
export function categoriesCalled({ exact, sounds }: Spellings): Category[] {
  return FOLDED.filter(
    (words) =>
      exact.some((word) => words.text.includes(` ${word}`)) ||
      sounds.some((sound) => words.sounds.includes(` ${sound}`)),
  ).map(({ category }) => category);
}
