import { clear, createStore, get, set } from 'idb-keyval';
import type { FileArea } from './files';

const AREAS = {
  cache: createStore('city-guide-cache', 'files'),
  kept: createStore('city-guide-kept', 'files'),
};

export const readFile = async (area: FileArea, name: string): Promise<string | null> =>
  (await get<string>(name, AREAS[area])) ?? null;

export const writeFile = (area: FileArea, name: string, text: string): Promise<void> =>
  set(name, text, AREAS[area]);

export const clearCachedFiles = (): Promise<void> => clear(AREAS.cache);
