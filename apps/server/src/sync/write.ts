import { supersedes } from '@city-guide/core/sync';
import {
  HARD_CAP_FACTOR,
  LIBRARY_KINDS,
  LIBRARY_LIMITS,
  type LibraryKind,
  type SyncOutcome,
  type SyncRequest,
} from '@city-guide/core/wire';
import { notSignedIn } from '../accounts/guards';
import { lockUserData } from '../accounts/users';
import { type Database, toFlag } from '../db/schema';
import { inBatches } from '../db/transactions';
import { type Checked, checkRecord, refusal, type SyncRecord, type Verdict } from './check';

/** Records and tombstones of one kind together. Tombstones are kept for good, so they need a bound too. */
const MOST_IDS_OF_A_KIND = 50_000;

/** Each my spot has a favorite, so the two share a limit. */
export const hardCap = (kind: LibraryKind): number =>
  LIBRARY_LIMITS[kind === 'mySpots' ? 'favorites' : kind] * HARD_CAP_FACTOR;

/** One user's records of one kind, inside the transaction that holds that user's lock. */
interface Shelf {
  trx: Database;
  owner_id: string;
  kind: LibraryKind;
  counter: number;
}

const selectFrom = ({ trx, owner_id, kind }: Shelf) =>
  trx.selectFrom('library').where('owner_id', '=', owner_id).where('kind', '=', kind);

async function readHeld(shelf: Shelf, ids: string[]): Promise<Map<string, SyncRecord>> {
  const held = new Map<string, SyncRecord>();
  await inBatches(ids, async (batch) => {
    const rows = await selectFrom(shelf).select(['id', 'data']).where('id', 'in', batch).execute();
    for (const row of rows) held.set(row.id, JSON.parse(row.data) as SyncRecord);
  });
  return held;
}

function countHeld(shelf: Shelf): Promise<{ ids: number; live: number }> {
  return selectFrom(shelf)
    .select(({ fn }) => [
      fn.countAll<number>().as('ids'),
      fn.countAll<number>().filterWhere('deleted', '=', 0).as('live'),
    ])
    .executeTakeFirstOrThrow();
}

function store({ trx, ...place }: Shelf, records: SyncRecord[]): Promise<void> {
  return inBatches(records, (batch) =>
    trx
      .insertInto('library')
      .values(
        batch.map((record) => ({
          ...place,
          id: record.id,
          deleted: toFlag(record.deleted),
          data: JSON.stringify(record),
        })),
      )
      .onConflict((conflict) =>
        conflict.columns(['owner_id', 'kind', 'id']).doUpdateSet((eb) => ({
          data: eb.ref('excluded.data'),
          deleted: eb.ref('excluded.deleted'),
          counter: eb.ref('excluded.counter'),
        })),
      )
      .execute(),
  );
}

const isLive = (record: SyncRecord | undefined): boolean => record !== undefined && !record.deleted;

async function merge(shelf: Shelf, records: SyncRecord[]): Promise<Map<SyncRecord, Verdict>> {
  const held = await readHeld(
    shelf,
    records.map((record) => record.id),
  );
  const count = await countHeld(shelf);
  const cap = hardCap(shelf.kind);
  const changed = new Map<string, SyncRecord>();

  function decide(record: SyncRecord): Verdict {
    const before = held.get(record.id);
    if (before && !supersedes(record, before))
      return { status: JSON.stringify(record) === JSON.stringify(before) ? 'accepted' : 'superseded' };
    const growth = Number(isLive(record)) - Number(isLive(before));
    if (growth > 0 && count.live >= cap)
      return refusal('over_limit', `An account holds at most ${cap} ${shelf.kind}.`);
    if (!before && count.ids >= MOST_IDS_OF_A_KIND)
      return refusal(
        'over_limit',
        `An account holds at most ${MOST_IDS_OF_A_KIND} ${shelf.kind}, deleted ones included.`,
      );
    count.live += growth;
    count.ids += before ? 0 : 1;
    held.set(record.id, record);
    changed.set(record.id, record);
    return { status: 'accepted' };
  }

  // Deletions go first, so that they make room under the cap.
  const inOrder = records.toSorted((a, b) => Number(isLive(a)) - Number(isLive(b)));
  const verdicts = new Map(inOrder.map((record) => [record, decide(record)]));
  await store(shelf, [...changed.values()]);
  return verdicts;
}

async function writeKind(shelf: Shelf, checked: Checked[]): Promise<SyncOutcome[]> {
  if (checked.length === 0) return [];
  const verdicts = await merge(
    shelf,
    checked.flatMap((each) => ('record' in each ? each.record : [])),
  );
  return checked.map((each) => ({
    kind: shelf.kind,
    id: each.id,
    ...('record' in each ? verdicts.get(each.record)! : each.refusal),
  }));
}

/** Merges a device's records into the account in one transaction, and says what became of each. */
export async function writeRecords(
  db: Database,
  userId: string,
  request: SyncRequest,
): Promise<SyncOutcome[]> {
  const checked = new Map(LIBRARY_KINDS.map((kind) => [kind, [] as Checked[]]));
  for (const [kind, list] of checked) {
    await inBatches(request[kind] ?? [], async (batch) =>
      list.push(...batch.map((input) => checkRecord(kind, input, Date.now()))),
    );
  }
  return db.transaction().execute(async (trx) => {
    const counter = await lockUserData(trx, userId);
    if (counter === undefined) throw notSignedIn();
    const outcomes: SyncOutcome[][] = [];
    for (const [kind, list] of checked)
      outcomes.push(await writeKind({ trx, owner_id: userId, kind, counter }, list));
    return outcomes.flat();
  });
}
