/** The places whose text holds the needle, by position. */
export type Column = (needle: string) => readonly number[];

/** Enough for the spellings of the last few keystrokes. */
const MOST_REMEMBERED = 24;
/** Above this share of the places, one scan of the whole text is quicker than a look at each. */
const MOST_TO_RECHECK = 0.2;
const BLOCK_BITS = 4;

/** Scans all places with a native call for each match, rather than for each place. */
function scanner(text: string, parts: string[]): Column {
  const ends: number[] = [];
  /** The place in which each block of the text begins, which leaves a step or two to the owner of a match. */
  const blocks = new Uint32Array((text.length >> BLOCK_BITS) + 1);
  for (let place = 0, block = 0, end = -1; place < parts.length; place++) {
    ends.push((end += parts[place]!.length + 1));
    while (block << BLOCK_BITS <= end) blocks[block++] = place;
  }
  return (needle) => {
    const found: number[] = [];
    for (let at = text.indexOf(needle), count = 0; at >= 0;) {
      let place = blocks[at >> BLOCK_BITS]!;
      while (ends[place]! < at) place++;
      found[count++] = place;
      at = text.indexOf(needle, ends[place]);
    }
    return found;
  };
}

/**
 * One kind of folded text for every place, each part ended by NUL. Typing makes a needle longer, and whatever
 * holds the longer one held the shorter, so most keystrokes look only at the places that the last one found.
 */
export function toColumn(text: string): Column {
  const parts = text.split('\0').slice(0, -1);
  const scan = scanner(text, parts);
  const recent: { needle: string; found: readonly number[] }[] = [];
  return (needle) => {
    let among: readonly number[] | undefined;
    for (const earlier of recent) {
      if (earlier.needle === needle) return earlier.found;
      const fewer = earlier.found.length <= (among?.length ?? parts.length * MOST_TO_RECHECK);
      if (fewer && needle.includes(earlier.needle)) among = earlier.found;
    }
    const found = among ? among.filter((place) => parts[place]!.includes(needle)) : scan(needle);
    if (recent.push({ needle, found }) > MOST_REMEMBERED) recent.shift();
    return found;
  };
}
