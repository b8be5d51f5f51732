import type { Category } from '../wire';
import { categoriesCalled } from './categoryWords';
import { foldText, shortenSounds } from './fold';
import type { Order } from './order';
import { isSpot, parkingRole, type Place } from './place';
import { spellingsOf } from './spellings';

/** How well each place matches, by its position in the list; 0 is no match. */
export type Scores = Uint8Array;

const SCORE = { detail: 1, nearName: 2, name: 3, wholeName: 32 };
const MOST_WORDS = 10;
const MOST_QUERY_LENGTH = 100;
const MOST_RECENT = 8;

/** The folded text of every place in one string, so that a scan is a few native calls and not one a place. */
interface Column {
  text: string;
  /** Where each place's part ends. */
  ends: number[];
}

function toColumn(text: string): Column {
  const ends: number[] = [];
  for (let at = text.indexOf('\0'); at >= 0; at = text.indexOf('\0', at + 1)) ends.push(at);
  return { text, ends };
}

/** Japanese is written with or without spaces at will, so only those between Latin words count. */
const foldFields = (text: string): string => foldText(text).replace(/ +(?=[^ -~])|([^ -~]) +/g, '$1');

const namesOf = (place: Place): string =>
  isSpot(place)
    ? `\t${place.name}\t${place.nameKana ?? ''}\t${place.nameEn ?? ''}\t${place.aliases?.join('\t') ?? ''}\t\0`
    : `\t${place.name}\t\0`;

const detailsOf = (place: Place): string =>
  isSpot(place) ? `${place.address}\0` : `${place.addressLabel ?? ''}\t${place.memo}\0`;

interface SearchIndex {
  names: Column;
  sounds: Column;
  details: Column;
  members: Partial<Record<Category, number[]>>;
}

function buildIndex(places: readonly Place[]): SearchIndex {
  const names = foldFields(places.map(namesOf).join(''));
  const members: SearchIndex['members'] = {};
  places.forEach((place, at) => {
    (members[place.category] ??= []).push(at);
    if (parkingRole(place) !== 'issuing_shop') return;
    (members.shop ??= []).push(at);
    (members.issuing_shop ??= []).push(at);
  });
  return {
    names: toColumn(names),
    sounds: toColumn(shortenSounds(names)),
    details: toColumn(foldFields(places.map(detailsOf).join(''))),
    members,
  };
}

const [LETTER_A, LETTER_Z] = [0x61, 0x7a];

/** Raises the score of each place that holds the needle. "art" inside "Department" scores no more than `nearName`. */
function mark({ text, ends }: Column, needle: string, score: number, scores: Scores): void {
  const wantsWordStart = score > SCORE.nearName && /^[a-z]/.test(needle);
  let place = 0;
  for (let at = text.indexOf(needle); at >= 0;) {
    while (ends[place]! < at) place++;
    const before = wantsWordStart ? text.charCodeAt(at - 1) : 0;
    const earned = before >= LETTER_A && before <= LETTER_Z ? SCORE.nearName : score;
    if (scores[place]! < earned) scores[place] = earned;
    at = text.indexOf(needle, earned === score ? ends[place] : at + 1);
  }
}

function scoreWord(index: SearchIndex, word: string): Scores {
  const scores = new Uint8Array(index.names.ends.length);
  const spellings = spellingsOf(word);
  for (const category of categoriesCalled(spellings)) {
    const members = index.members[category] ?? [];
    for (let at = 0; at < members.length; at++) scores[members[at]!] = SCORE.detail;
  }
  for (const sound of spellings.sounds) mark(index.sounds, sound, SCORE.nearName, scores);
  for (const spelling of spellings.exact) {
    mark(index.details, spelling, SCORE.detail, scores);
    mark(index.names, spelling, SCORE.name, scores);
  }
  return scores;
}

function requireBoth(total: Scores, next: Scores): Scores {
  for (let at = 0; at < total.length; at++) total[at] = total[at] && next[at] ? total[at]! + next[at]! : 0;
  return total;
}

function wordsOf(query: string): string[] {
  return foldText(query.slice(0, MOST_QUERY_LENGTH))
    .split(/[\s\0,、]+/)
    .filter(Boolean)
    .slice(0, MOST_WORDS);
}

export interface Search {
  /** Folds the places' text, which the first query otherwise does. */
  prepare: () => void;
  /** Every word must match. Null for a query with no words, which hides nothing. */
  score: (query: string) => Scores | null;
}

export function createSearch(places: readonly Place[]): Search {
  let built: SearchIndex | undefined;
  const prepare = (): SearchIndex => (built ??= buildIndex(places));
  const score = (query: string): Scores | null => {
    const words = wordsOf(query);
    if (words.length === 0) return null;
    const index = prepare();
    const scores = words.map((word) => scoreWord(index, word)).reduce(requireBoth);
    mark(index.names, `\t${foldFields(words.join(' '))}\t`, SCORE.wholeName, scores);
    return scores;
  };
  return { prepare, score };
}

/** The matching places, the best matches first, and equal ones as `order` has them. */
export function listPlaces(places: readonly Place[], order: Order, scores: Scores | null): Place[] {
  if (!scores) return order.map((at) => places[at]!);
  const byScore: Place[][] = [];
  for (let step = 0, count = order.length; step < count; step++) {
    const at = order[step]!;
    const score = scores[at];
    if (score) (byScore[score] ??= []).push(places[at]!);
  }
  return ([] as Place[]).concat(...byScore.filter(Boolean).reverse());
}

/** The list with the query at its head, once however it was spelt. */
export function withRecentSearch(recent: readonly string[], query: string): string[] {
  const key = wordsOf(query).join(' ');
  if (key === '') return [...recent];
  const others = recent.filter((earlier) => wordsOf(earlier).join(' ') !== key);
  return [query.trim().slice(0, MOST_QUERY_LENGTH), ...others].slice(0, MOST_RECENT);
}
