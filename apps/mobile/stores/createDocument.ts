import * as z from 'zod';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { inTurnWithTabs, onStoredByOtherTab, SHARES_STORAGE } from '@/utils/otherTabs';
import { reportError } from '@/utils/reportError';
import { readText, writeText } from './storedText';

/** The version of everything under `user:`. A change of shape raises it and migrates in `read`. */
const USER_DATA_FORMAT = 1;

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
  /** Stores the change, and only then shows it. Changes take turns, across tabs too, each on the latest value. */
  update: (change: (value: Value) => Value) => Promise<Value>;
  /** Moves an unreadable document to another key, where it can still be recovered, and starts empty. */
  setAside: () => Promise<void>;
}

/** User data that is written whole or not at all. */
export function createDocument<Value>(
  name: string,
  schema: z.ZodType<Value>,
  empty: Value,
): UserDocument<Value> {
  const key = `user:${name}`;
  const envelopeSchema = z.object({ format: z.literal(USER_DATA_FORMAT), value: schema });
  const useStore = create<DocumentState<Value>>(() => ({ status: 'loading', value: empty }));
  let queue: Promise<unknown> = Promise.resolve();
  /** The text that the shown value came from, where another tab could replace it. */
  let known: string | null | undefined;

  function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    const result = queue.then(work);
    queue = result.catch(() => undefined);
    return result;
  }

  function show(value: Value, text: string | null): void {
    if (SHARES_STORAGE) known = text;
    useStore.setState({ status: 'ready', value });
  }

  async function read(): Promise<void> {
    const isReady = useStore.getState().status === 'ready';
    if (isReady && !SHARES_STORAGE) return;
    try {
      const text = await readText(key);
      if (isReady && text === known) return;
      show(text === null ? empty : envelopeSchema.parse(JSON.parse(text)).value, text);
    } catch {
      reportError(new Error(`${key} could not be read`));
      useStore.setState({ status: 'unreadable' });
    }
  }

  async function store(value: Value): Promise<void> {
    const text = JSON.stringify({ format: USER_DATA_FORMAT, value });
    try {
      await writeText(key, text);
    } catch (cause) {
      throw new NotSavedError(`${key} could not be written`, { cause });
    }
    show(value, text);
  }

  async function write(change: (value: Value) => Value): Promise<Value> {
    await read();
    const { status, value: before } = useStore.getState();
    if (status !== 'ready') throw new NotSavedError(`${key} is unreadable`);
    const value = change(before);
    if (value !== before) await store(value);
    return value;
  }

  async function setAside(): Promise<void> {
    await read();
    if (useStore.getState().status === 'ready') return;
    const text = await readText(key);
    if (text !== null) await writeText(`${key}:unreadable:${Date.now()}`, text);
    await store(empty);
  }

  const load = (): Promise<void> => inTurn(read);
  onStoredByOtherTab(key, load);

  return {
    useStore,
    load,
    update: (change) => inTurn(() => inTurnWithTabs(() => write(change))),
    setAside: () => inTurn(() => inTurnWithTabs(setAside)),
  };
}
