import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { reportError } from '@/utils/reportError';

/** The version of everything under `user:`. A change of shape raises it and migrates in `read`. */
export const USER_DATA_FORMAT = 1;

/** Android writes a larger value without complaint, but can never read it back. */
const MOST_BYTES = 2_000_000;

/** A UTF-16 unit takes at most three bytes, so most documents need no encoding to tell. */
const isTooLarge = (text: string): boolean =>
  text.length * 3 > MOST_BYTES && new TextEncoder().encode(text).length > MOST_BYTES;

/** The change was not made: storage is full or failing, or what it holds cannot be read. */
export class NotSavedError extends Error {}

export interface DocumentState<Value> {
  status: 'loading' | 'ready' | 'unreadable';
  value: Value;
}

export interface UserDocument<Value> {
  useStore: UseBoundStore<StoreApi<DocumentState<Value>>>;
  /** Reads it, unless that is done already. Call it again to retry an unreadable one. */
  load: () => Promise<void>;
  /** Stores the change, and only then shows it. Changes run one at a time, each on the latest value. */
  update: (change: (value: Value) => Value) => Promise<Value>;
  /** Moves an unreadable document to another key, where it can still be recovered, and starts empty. */
  setAside: () => Promise<void>;
}

/** User data in one AsyncStorage value, so that a write happens whole or not at all. */
export function createDocument<Value>(
  name: string,
  schema: z.ZodType<Value>,
  empty: Value,
): UserDocument<Value> {
  const key = `user:${name}`;
  const envelopeSchema = z.object({ format: z.literal(USER_DATA_FORMAT), value: schema });
  const useStore = create<DocumentState<Value>>(() => ({ status: 'loading', value: empty }));
  let queue: Promise<unknown> = Promise.resolve();

  function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    const result = queue.then(work);
    queue = result.catch(() => undefined);
    return result;
  }

  async function read(): Promise<void> {
    if (useStore.getState().status === 'ready') return;
    try {
      const stored = await AsyncStorage.getItem(key);
      useStore.setState({
        status: 'ready',
        value: stored === null ? empty : envelopeSchema.parse(JSON.parse(stored)).value,
      });
    } catch {
      reportError(new Error(`${key} could not be read`));
      useStore.setState({ status: 'unreadable' });
    }
  }

  async function write(change: (value: Value) => Value): Promise<Value> {
    await read();
    const { status, value: before } = useStore.getState();
    if (status !== 'ready') throw new NotSavedError(`${key} is unreadable`);
    const value = change(before);
    if (value === before) return value;
    const text = JSON.stringify({ format: USER_DATA_FORMAT, value });
    if (isTooLarge(text)) throw new NotSavedError(`${key} would be too large to read back`);
    try {
      await AsyncStorage.setItem(key, text);
    } catch (cause) {
      throw new NotSavedError(`${key} could not be written`, { cause });
    }
    useStore.setState({ value });
    return value;
  }

  async function setAside(): Promise<void> {
    await read();
    if (useStore.getState().status === 'ready') return;
    const stored = await AsyncStorage.getItem(key);
    if (stored !== null) await AsyncStorage.setItem(`${key}:unreadable:${Date.now()}`, stored);
    await AsyncStorage.removeItem(key);
    await read();
  }

  return {
    useStore,
    load: () => inTurn(read),
    update: (change) => inTurn(() => write(change)),
    setAside: () => inTurn(setAside),
  };
}
