const KATAKANA_TO_HIRAGANA = 0x60;

function toHiragana(katakana: string): string {
  let hiragana = '';
  for (let at = 0; at < katakana.length; at++)
    hiragana += String.fromCharCode(katakana.charCodeAt(at) - KATAKANA_TO_HIRAGANA);
  return hiragana;
}

/**
 * Text with the differences that a searcher does not mean taken out: width, case, accents, katakana
 * against hiragana, and joining marks. NUL and tab pass through, so many texts can be folded in one call.
 */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'’.・]|[-‐-―−](?!\d)/g, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(/[‐-―−]/g, '-')
    .replace(/[ァ-ヶ]+/g, toHiragana);
}

const LONG_VOWEL =
  /([あかがさざただなはばぱまやゃらわ])あ+|([いきぎしじちにひびぴみり])い+|([うくぐすずつぬふぶぷむゆゅる])う+|([えけげせぜてでねへべぺめれ])え+|([おこごそぞとどのほぼぽもよょろ])[うお]+/g;

/** Folded kana as romaji usually spells it, with no long vowels: らーめん is "ramen" and とうきょう "tokyo". */
export function shortenSounds(folded: string): string {
  return folded
    .replace(/ー/g, '')
    .replace(/づ/g, 'ず')
    .replace(/ぢ/g, 'じ')
    .replace(LONG_VOWEL, '$1$2$3$4$5');
}
