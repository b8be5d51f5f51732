import type { Tags } from './readOsm';

/** The first of the keys that holds some words. Mappers write "-" or "?" for none. */
export function firstOf(tags: Tags, ...keys: string[]): string | undefined {
  return keys.map((key) => tags[key]?.trim()).find((value) => value && /[\p{L}\p{N}]/u.test(value));
}

export const nameOf = (tags: Tags): string | undefined => firstOf(tags, 'name:ja', 'name');
export const englishNameOf = (tags: Tags): string | undefined => firstOf(tags, 'name:en');
export const romanNameOf = (tags: Tags): string | undefined => firstOf(tags, 'name:ja-Latn', 'name:ja_rm');

export const isJapanese = (text: string): boolean => /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]/u.test(text);

/** The address in Japanese order, from large to small, when the tags give one down to a number. */
export function addressOf(tags: Tags): string | undefined {
  const part = (key: string): string => tags[`addr:${key}`]?.trim().normalize('NFKC') ?? '';
  if (part('full')) return part('full');
  const number = [part('block_number'), part('housenumber')].filter(Boolean).join('-');
  // Mappers often put a whole address where its number or its street belongs.
  if (/^\D{3}/.test(number) && isJapanese(number)) return number;
  const district = part('quarter') + part('neighbourhood').replace(/^\d+$/, '$&丁目');
  const area =
    part('province') + part('city') + part('suburb') + (district || part('place') || part('street'));
  if (!/^\D/.test(area)) return undefined;
  if (!number) return /\d(番地?)?$/.test(area) ? area : undefined;
  return /[\w.]$/.test(area) ? `${area} ${number}` : area + number;
}
