import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import type { City } from '@city-guide/core/wire';
import { isDatabaseAway } from '../db/away';
import { counterOf, type Position, toCursor } from '../db/cursor';
import type { Database } from '../db/schema';
import { readFeed } from './feed';
import { FeedBody } from './feedBody';
import { releaseDueNotices } from './store';

const RELEASE_WAIT_MS = 3000;
const MOST_DELTAS = 64;
const MOST_DELTA_BYTES = 32 * 1024 * 1024;

/** Answers for the feed's current position. Each request checks that position, since other processes write too. */
export class FeedCache {
  readonly #positionQuery;
  #nextPosition?: Promise<Position>;
  #releasing?: Promise<boolean>;
  #cursor = '';
  #bodies = new Map<number | undefined, Promise<FeedBody>>();
  #deltaBytes = 0;

  constructor(
    private readonly db: Database,
    private readonly city: City,
  ) {
    const nextDue = db
      .selectFrom('content')
      .select((eb) => eb.fn.min('due_at').as('due_at'))
      .where('due_at', 'is not', null);
    this.#positionQuery = db
      .selectFrom('feed')
      .select(['epoch', 'counter', nextDue.as('dueAt')])
      .compile();
  }

  async bodySince(cursor: string | undefined): Promise<FeedBody> {
    const position = await this.#position();
    if (toCursor(position) !== this.#cursor) {
      this.#cursor = toCursor(position);
      this.#bodies = new Map();
      this.#deltaBytes = 0;
    }
    const since = counterOf(cursor, position);
    return this.#bodies.get(since) ?? this.#build(position, since);
  }

  /** Requests that arrive in one turn of the event loop share a query, which starts after all of them. */
  #position(): Promise<Position> {
    return (this.#nextPosition ??= nextTurn().then(() => {
      this.#nextPosition = undefined;
      return this.#readPosition();
    }));
  }

  async #readPosition(): Promise<Position> {
    const position = (await this.db.executeQuery(this.#positionQuery)).rows[0]!;
    if (position.dueAt === null || position.dueAt > Date.now()) return position;
    // While an import or a full disk holds up writes, the feed goes out without the notice that has fallen due.
    const released = await Promise.race([
      (this.#releasing ??= this.#release()),
      sleep(RELEASE_WAIT_MS, false, { ref: false }),
    ]);
    return released ? this.#readPosition() : position;
  }

  async #release(): Promise<boolean> {
    try {
      await releaseDueNotices(this.db, Date.now());
      return true;
    } catch (error) {
      if (!isDatabaseAway(error)) throw error;
      return false;
    } finally {
      this.#releasing = undefined;
    }
  }

  async #build(position: Position, since: number | undefined): Promise<FeedBody> {
    const bodies = this.#bodies;
    const building = readFeed(this.db, this.city, position, since).then(FeedBody.from);
    bodies.set(since, building);
    try {
      const body = await building;
      const alwaysKept = since === undefined || since === position.counter;
      if (alwaysKept) return body;
      if (bodies.size > MOST_DELTAS || this.#deltaBytes + body.heldBytes > MOST_DELTA_BYTES)
        bodies.delete(since);
      else this.#deltaBytes += body.heldBytes;
      return body;
    } catch (error) {
      bodies.delete(since);
      throw error;
    }
  }
}
