/** Text as a map can draw it: no glyph file has full-width letters, half-width kana or emoji. */
export function mapText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\ud83c-\ud83e][\udc00-\udfff]|\u200d|\ufe0f/g, '')
    .trim();
}

/** About two lines beside a pin, counting a kanji or kana as two letters. */
const NAME_WIDTH = 32;
const FIRST_WIDE_CHARACTER = '\u2e80';

/** A name short enough to stand beside a pin: without a closing remark in brackets, and cut if still long. */
export function pinName(name: string): string {
  const text = mapText(name).replace(/(\S) ?\([^(]*\)$/, '$1');
  let kept = '';
  let width = 0;
  for (const character of text) {
    width += character < FIRST_WIDE_CHARACTER ? 1 : 2;
    if (width > NAME_WIDTH) return `${kept.trimEnd()}…`;
    kept += character;
  }
  return text;
}
