import { randomBytes } from 'node:crypto';

/** A place in a history of writes. A restore starts a new epoch, because counters then repeat. */
export interface Position {
  epoch: string;
  counter: number;
}

export const newEpoch = (): string => randomBytes(8).toString('hex');

export const toCursor = ({ epoch, counter }: Position): string => `${epoch}.${counter}`;

/** The counter in a cursor, or undefined if this history never gave that cursor out. */
export function counterOf(cursor: string | undefined, current: Position): number | undefined {
  const [, epoch, digits] = /^(.+)\.(\d{1,15})$/.exec(cursor ?? '') ?? [];
  return epoch === current.epoch && Number(digits) <= current.counter ? Number(digits) : undefined;
}
