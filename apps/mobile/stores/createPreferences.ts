import AsyncStorage from '@react-native-async-storage/async-storage';
import type * as z from 'zod';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { reportError } from '@/utils/reportError';

const loaders: (() => Promise<void>)[] = [];

/**
 * A store of small remembered choices: `setState` takes effect at once and is saved behind it.
 * Give each field of the schema a `.catch` default. For what must not be lost, use `createDocument`.
 */
export function createPreferences<Values extends object>(
  name: string,
  schema: z.ZodType<Values>,
): UseBoundStore<StoreApi<Values>> {
  const key = `preferences:${name}`;
  const store = create(() => schema.parse({}));
  const setInMemory = store.setState;
  store.setState = (change: Parameters<typeof setInMemory>[0] | Partial<Values>) => {
    setInMemory(change);
    AsyncStorage.setItem(key, JSON.stringify(store.getState())).catch(reportError);
  };
  loaders.push(async () => {
    const stored = await AsyncStorage.getItem(key);
    if (stored) setInMemory(schema.parse(JSON.parse(stored)));
  });
  return store;
}

export async function loadPreferences(): Promise<void> {
  await Promise.all(loaders.map((load) => load().catch(reportError)));
}
