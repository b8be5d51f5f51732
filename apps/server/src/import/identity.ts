import { hash } from 'node:crypto';
import type { Spot } from '@city-guide/core/wire';

export type Place = Pick<Spot, 'name' | 'lat' | 'lng' | 'eventStart'> & { address?: string };

const digest = (text: string): string => hash('sha256', text).slice(0, 16);

export const foldName = (text: string): string => text.normalize('NFKC').toLowerCase().replace(/\s/g, '');

/** To about a metre, so that a spreadsheet's rounding does not move it. */
export const positionKey = ({ lat, lng }: Place): string =>
  `${Math.round(lat * 1e5)},${Math.round(lng * 1e5)}`;

export const startKey = ({ eventStart }: Place): string => (eventStart ? String(Date.parse(eventStart)) : '');

/** The same for two rows that name the same thing at the same place and time. */
export const fingerprint = (place: Place): string =>
  digest(`${foldName(place.name)}|${positionKey(place)}|${startKey(place)}`);

/** Makes ids for new spots. The same row gets the same id in any database where that id is free. */
export function idMaker(taken: Set<string>): (category: string, print: string) => string {
  const repeats = new Map<string, number>();
  return (category, print) => {
    const base = `${category}-${print}`;
    let count = repeats.get(base) ?? 1;
    let id = base;
    while (taken.has(id)) id = `${base}-${++count}`;
    if (count > 1) repeats.set(base, count);
    taken.add(id);
    return id;
  };
}
