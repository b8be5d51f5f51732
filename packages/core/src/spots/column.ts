/**
 * The folded text of every place in one string, so that a scan is a few native calls and not one a place.
 * NUL ends a place's part, and tabs surround its fields.
 */
export interface Column {
  text: string;
  /** Where each place's part ends. */
  ends: number[];
  /** The place in which each block of the text begins, which leaves a step or two to the owner of a match. */
  blocks: Uint32Array;
}

const BLOCK_BITS = 4;
const [TAB, LETTER_A, LETTER_Z] = [0x09, 0x61, 0x7a];

export function toColumn(text: string): Column {
  const ends: number[] = [];
  const blocks = new Uint32Array((text.length >> BLOCK_BITS) + 1);
  let block = 0;
  for (let end = text.indexOf('\0'); end >= 0; end = text.indexOf('\0', end + 1)) {
    while (block << BLOCK_BITS <= end) blocks[block++] = ends.length;
    ends.push(end);
  }
  return { text, ends, blocks };
}

function ownerOf({ ends, blocks }: Column, at: number): number {
  let place = blocks[at >> BLOCK_BITS]!;
  while (ends[place]! < at) place++;
  return place;
}

/** Raises the score of each place that holds the needle. */
export function mark(column: Column, needle: string, score: number, scores: Uint8Array): void {
  const { text, ends } = column;
  for (let at = text.indexOf(needle); at >= 0;) {
    const place = ownerOf(column, at);
    if (scores[place]! < score) scores[place] = score;
    at = text.indexOf(needle, ends[place]);
  }
}

/** The same, with a lower score for a needle found only inside Latin words. */
export function markWordStarts(
  column: Column,
  needle: string,
  atStart: number,
  inside: number,
  scores: Uint8Array,
): void {
  const { text, ends } = column;
  for (let at = text.indexOf(needle); at >= 0;) {
    const place = ownerOf(column, at);
    const before = text.charCodeAt(at - 1);
    const score = before >= LETTER_A && before <= LETTER_Z ? inside : atStart;
    if (scores[place]! < score) scores[place] = score;
    at = text.indexOf(needle, score === atStart ? ends[place] : at + 1);
  }
}

/** Sets the score of each place that has the needle as a whole field. */
export function markWholeFields(column: Column, needle: string, score: number, scores: Uint8Array): void {
  const { text } = column;
  const ending = `${needle}\t`;
  for (let at = text.indexOf(ending); at >= 0; at = text.indexOf(ending, at + 1))
    if (text.charCodeAt(at - 1) === TAB) scores[ownerOf(column, at)] = score;
}
