import { EMPTY_LIBRARY, type Entry, type Library } from '@city-guide/core/library';
import { type Batch, syncRound, type SyncStorage } from '@city-guide/core/sync';
import { LIBRARY_KINDS, type LibraryKind, syncAnswerSchema, type SyncOutcome } from '@city-guide/core/wire';
import type { Client } from './client';

export const FAULTS = ['none', 'request lost', 'answer lost', 'sent twice'] as const;
export type Fault = (typeof FAULTS)[number];

export interface Conditions {
  push?: Fault;
  pull?: Fault;
  /** Runs while each answer is on its way. */
  meanwhile?: () => void;
}

export interface Version {
  kind: LibraryKind;
  entry: Entry;
}

class Lost extends Error {}

const versionsIn = (batch: Batch): Version[] =>
  LIBRARY_KINDS.flatMap((kind) => batch[kind].map((entry) => ({ kind, entry })));

/** A phone that runs the app's own sync round, over a network that fails on request. */
export class Device {
  library: Library = EMPTY_LIBRARY;
  /** How wrong its clock is. As in the app, an answer from the server corrects it. */
  skewMs = 0;
  readonly requests: Batch[] = [];
  readonly outcomes: (Version & Pick<SyncOutcome, 'status' | 'reason'>)[] = [];

  private readonly storage: SyncStorage = {
    update: async (change) => (this.library = change(this.library)),
    keepRedemptions: async () => {},
  };

  constructor(private readonly account: Client) {}

  edit(change: (library: Library, now: number) => Library): void {
    this.library = change(this.library, Date.now() + this.skewMs);
  }

  async sync({ push = 'none', pull = 'none', meanwhile }: Conditions = {}): Promise<void> {
    const across = async <Answer>(fault: Fault, send: () => Promise<Answer>): Promise<Answer> => {
      if (fault === 'request lost') throw new Lost();
      if (fault === 'sent twice') await send();
      const answer = await send();
      meanwhile?.();
      if (fault === 'answer lost') throw new Lost();
      this.skewMs = 0;
      return answer;
    };
    try {
      await syncRound(
        {
          push: (batch) => across(push, () => this.put(batch)),
          pull: (cursor) => across(pull, () => this.account.pull(cursor ?? '')),
        },
        this.storage,
      );
    } catch (error) {
      if (!(error instanceof Lost)) throw error;
    }
  }

  private async put(batch: Batch) {
    this.requests.push(batch);
    const answer = syncAnswerSchema.parse((await this.account.send('PUT', '/sync', batch)).body);
    this.outcomes.push(...versionsIn(batch).map((sent, index) => ({ ...answer.results[index]!, ...sent })));
    return answer;
  }
}
