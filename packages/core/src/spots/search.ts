import type { Category } from '../wire';
import { categoriesCalled } from './categoryWords';
import { type Column, mark, markWordStarts, markWholeFields, toColumn } from './column';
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
    sounds: toColumn(shortenSounds(names.replace(/[^ぁ-ゖー\0]+/g, '\t'))),
    details: toColumn(foldFields(places.map(detailsOf).join(''))),
    members,
  };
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
    // "art" inside "Department" is a poorer match than "Art Hall".
    if (/^[a-z]/.test(spelling)) markWordStarts(index.names, spelling, SCORE.name, SCORE.nearName, scores);
    else mark(index.names, spelling, SCORE.name, scores);
  }
  return scores;
}

function requireBoth(first: Scores, second: Scores): Scores {
  const both = new Uint8Array(first.length);
  for (let at = 0, count = first.length; at < count; at++)
    if (second[at] && first[at]) both[at] = first[at]! + second[at]!;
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
    markWholeFields(index.names, foldFields(words.join(' ')), SCORE.wholeName, scores);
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
