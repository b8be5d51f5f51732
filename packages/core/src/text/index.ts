import { countGraphemes } from 'unicode-segmenter/grapheme';

export const LANGUAGES = ['ja', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Characters as people see them: a flag or a family emoji is one. */
export const countCharacters = (text: string): number => countGraphemes(text);

/** The text for a language. Missing English falls back to Japanese. */
export function inLanguage<T extends string | undefined>(language: Language, ja: T, en?: string): T | string {
  return language === 'en' && en ? en : ja;
}
