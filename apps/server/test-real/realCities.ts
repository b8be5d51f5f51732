import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { TravelMode } from '@city-guide/core/wire';

/** Two positions as LAT,LNG, with what OSRM makes of the way between them. */
export interface ReferencePair {
  mode: TravelMode;
  from: string;
  to: string;
  distanceM: number;
  durationSec: number;
}

export const REAL_CITIES = ['ishigaki', 'tokyo'];

export const realCityDir = (name: string): string => join(process.env.REAL_DATA!, 'data', 'cities', name);

export const referencePairs = (name: string): ReferencePair[] =>
  readFileSync(join(process.env.REAL_DATA!, 'cases', `routes-${name}.jsonl`), 'utf8')
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line) as ReferencePair);
