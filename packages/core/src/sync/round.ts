import type { Library } from '../library/state';
import type { SyncAnswer, SyncFeed, SyncOutcome } from '../wire';
import { mergeFeed } from './merge';
import { applyOutcomes, type Batch, batchesToSend } from './queue';

/** `PUT /sync` and `GET /sync`, for one account. */
export interface SyncTransport {
  push: (batch: Batch) => Promise<SyncAnswer>;
  pull: (cursor: string | null) => Promise<SyncFeed>;
}

/** The same account's data on the device. The user may change it at any point of a round. */
export interface SyncStorage {
  /** Applies a change to the latest library, stores it, and gives the result. */
  update: (change: (library: Library) => Library) => Promise<Library>;
  keepRedemptions: (feed: Pick<SyncFeed, 'redemptions' | 'reset'>) => Promise<void>;
}

const latest = (storage: SyncStorage): Promise<Library> => storage.update((library) => library);

async function sendQueue(transport: SyncTransport, storage: SyncStorage): Promise<SyncOutcome[]> {
  const refused: SyncOutcome[][] = [];
  for (const batch of batchesToSend(await latest(storage))) {
    const { results } = await transport.push(batch);
    await storage.update((library) => applyOutcomes(library, batch, results));
    refused.push(results.filter(({ status }) => status === 'refused'));
  }
  return refused.flat();
}

async function keepFeed(storage: SyncStorage, feed: SyncFeed): Promise<void> {
  try {
    await storage.keepRedemptions(feed);
  } catch (error) {
    // The records need not wait, but the cursor must, so that these redemptions come down again.
    await storage.update((library) => ({ ...mergeFeed(library, feed), cursor: library.cursor }));
    throw error;
  }
  await storage.update((library) => mergeFeed(library, feed));
}

/**
 * Sends the queue, merges what others changed, and gives the server's refusals. It may fail at any step, and the
 * next round makes up for it. Run one round at a time.
 */
export async function syncRound(transport: SyncTransport, storage: SyncStorage): Promise<SyncOutcome[]> {
  const refused = await sendQueue(transport, storage);
  const feed = await transport.pull((await latest(storage)).cursor);
  await keepFeed(storage, feed);
  return feed.reset ? sendQueue(transport, storage) : refused;
}
