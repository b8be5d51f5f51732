import type { Category } from '../wire';
import { categoriesCalled } from './categoryWords';
import { type Column, toColumn } from './column';
import { foldText, shortenSounds } from './fold';
import type { Order } from './order';
import { isSpot, parkingRole, type Place } from './place';
import { spellingsOf } from './spellings';

/** How well each place matches, by its position in the list; 0 is no match. */
export type Scores = Uint8Array;

const SCORE = { detail: 1, nearName: 2, name: 3, wholeName: 32 };
const MOST_WORDS = 10;
const MOST_QUERY_LENGTH = 100;
const MOST_KIND_LENGTH = 40;
const MOST_RECENT = 8;

/** Japanese is written with or without spaces at will, so only those between Latin words count. */
const foldFields = (text: string): string => foldText(text).replace(/ +(?=[^ -~])|([^ -~]) +/g, '$1');

const namesOf = (place: Place): string =>
  isSpot(place)
    ? `\t${place.name}\t${place.nameKana ?? ''}\t${place.nameEn ?? ''}\t${place.aliases?.join('\t') ?? ''}\t\0`
    : `\t${place.name}\t\0`;

/** A description such as "Restaurant (ramen)" names the kind of place. Prose would match too much, and is left out. */
const kindIn = (description = ''): string =>
  description.length <= MOST_KIND_LENGTH && !/[。.!！]/.test(description) ? description : '';

const detailsOf = (place: Place): string =>
  isSpot(place)
    ? `${place.address}\t${kindIn(place.description)}\t${kindIn(place.descriptionEn)}\0`
    : `${place.addressLabel ?? ''}\t${place.memo}\0`;

const isLatin = (text: string): boolean => /^[a-z]/.test(text);
/** Puts a space before every run of Latin letters that begins a field or follows Japanese. */
const withWordStarts = (text: string): string => text.replace(/([^a-z ])(?=[a-z])/g, '$1 ');
const asWord = (word: string): string => withWordStarts(isLatin(word) ? ` ${word}` : word);

interface SearchIndex {
  count: number;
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
    count: places.length,
    names: toColumn(withWordStarts(names)),
    sounds: toColumn(shortenSounds(names.replace(/[^ぁ-ゖー\0]+/g, '\t'))),
    details: toColumn(foldFields(places.map(detailsOf).join(''))),
    members,
  };
}

function mark(places: readonly number[], score: number, scores: Scores): void {
  for (let at = 0, count = places.length; at < count; at++) scores[places[at]!] = score;
}

/** Poorer matches are marked first, so that a better one overwrites them. */
function scoreWord({ count, names, sounds, details, members }: SearchIndex, word: string): Scores {
  const scores = new Uint8Array(count);
  const spellings = spellingsOf(word);
  for (const category of categoriesCalled(spellings)) mark(members[category] ?? [], SCORE.detail, scores);
  for (const spelling of spellings.exact) mark(details(spelling), SCORE.detail, scores);
  for (const sound of spellings.sounds) mark(sounds(sound), SCORE.nearName, scores);
  // "art" inside "Department" is a poorer match than "Art Hall".
  for (const latin of spellings.exact.filter(isLatin))
    mark(names(withWordStarts(latin)), SCORE.nearName, scores);
  for (const spelling of spellings.exact) mark(names(asWord(spelling)), SCORE.name, scores);
  return scores;
}

function requireBoth(first: Scores, second: Scores): Scores {
  const both = new Uint8Array(first.length);
  for (let at = 0, count = first.length; at < count; at++)
    if (first[at] && second[at]) both[at] = first[at]! + second[at]!;
  return both;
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
  /** A keystroke changes one word, so the others' scores are kept. */
  let lastWords = new Map<string, Scores>();
  const prepare = (): SearchIndex => (built ??= buildIndex(places));
  const score = (query: string): Scores | null => {
    const words = wordsOf(query);
    if (words.length === 0) return null;
    const index = prepare();
    lastWords = new Map(words.map((word) => [word, lastWords.get(word) ?? scoreWord(index, word)]));
    const scores = [...lastWords.values()].reduce(requireBoth).slice();
    mark(index.names(`\t${asWord(foldFields(words.join(' ')))}\t`), SCORE.wholeName, scores);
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
