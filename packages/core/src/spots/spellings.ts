import { toHiragana, toRomaji } from 'wanakana';
import { shortenSounds } from './fold';

/** The ways in which one folded word of a query may be written in a place's text. */
export interface Spellings {
  /** The word itself, and the same in kana or romaji. */
  exact: string[];
  /** Kana without long vowels, to look for in text shortened alike. Unfinished romaji is finished each way. */
  sounds: string[];
}

const ROMAJI = /^[a-z]+$/;
const KANA = /^[ぁ-ゖー]+$/;
const ENDINGS = ['a', 'i', 'u', 'e', 'o', 'hi'];
const UNFINISHED = /[^aiueo]$/;
const unique = (words: string[]): string[] => [...new Set(words)];

/** "shimbashi" is しんばし, and "honya" may be ほんや. */
function inKana(romaji: string): string[] {
  const plain = romaji.replace(/m(?=[bpm])/g, 'n');
  return unique([plain, plain.replace(/([aiueo])ny/g, "$1n'y")])
    .map((spelling) => toHiragana(spelling))
    .filter((kana) => KANA.test(kana));
}

function ofRomaji(word: string): Spellings {
  const whole = inKana(word);
  const finished = UNFINISHED.test(word) ? ENDINGS.flatMap((ending) => inKana(word + ending)) : [];
  const sounds = unique([...whole, ...finished].map(shortenSounds));
  return { exact: [word, ...whole], sounds: sounds.filter((sound) => sound.length >= 2) };
}

/** Short words are left alone: without its long vowel ビール is ビル, and "su" is inside many English words. */
function ofKana(word: string): Spellings {
  const sound = shortenSounds(word);
  const romaji = toRomaji(sound);
  return { exact: romaji.length >= 4 ? [word, romaji] : [word], sounds: sound.length >= 3 ? [sound] : [] };
}

export function spellingsOf(word: string): Spellings {
  if (ROMAJI.test(word)) return ofRomaji(word);
  return KANA.test(word) ? ofKana(word) : { exact: [word], sounds: [] };
}
