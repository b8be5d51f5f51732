import { toHiragana, toRomaji } from 'wanakana';
import { shortenSounds } from './fold';

/** The ways in which one folded word of a query may be written in a place's text. */
export interface Spellings {
  /** The word itself, and the same in kana or romaji. */
  exact: string[];
  /** Kana without long vowels, to look for in text shortened alike. Romaji may stop in mid-syllable. */
  sounds: string[];
}

const ROMAJI = /^[a-z]+$/;
const KANA = /^[ぁ-ゖー]+$/;
const ENDINGS = ['a', 'i', 'u', 'e', 'o', 'hi'];
/** The consonants of a syllable that is still being typed. */
const UNFINISHED = /(?:([kstpgdfc])(?=\1)|n|m(?=[bp])|t(?=c))?(?:[sc]h|ts|[kgnhbpmr]y|[^aiueo])$/;
const unique = (words: string[]): string[] => [...new Set(words)];

/** "shimbashi" is しんばし, and "honya" may be ほんや. */
function inKana(romaji: string): string[] {
  const plain = romaji.replace(/m(?=[bpm])/g, 'n');
  return unique([plain, plain.replace(/([aiueo])ny/g, "$1n'y")])
    .map((spelling) => toHiragana(spelling))
    .filter((kana) => KANA.test(kana));
}

/** Kana that begin any word which the romaji may become. One kana says too little, so each next one is tried. */
function beginnings(word: string): string[] {
  const tail = UNFINISHED.exec(word)?.[0];
  if (!tail || tail === word) return [];
  const stems = inKana(word.slice(0, -tail.length)).map(shortenSounds);
  const [stem] = stems;
  if (stem?.length !== 1) return stems;
  const unseen = tail.length > 1 ? [] : [stem + (tail === 'm' ? 'ん' : 'っ')];
  return [...unseen, ...ENDINGS.flatMap((ending) => inKana(word + ending))];
}

function ofRomaji(word: string): Spellings {
  const whole = inKana(word);
  // One kana is in most readings, so it ranks below the letters themselves.
  if (whole[0]?.length === 1) return { exact: [word], sounds: whole };
  const sounds = unique([...whole, ...beginnings(word)].map(shortenSounds));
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
