import { createHash } from 'node:crypto';

export interface Random {
  between: (low: number, high: number) => number;
  whole: (low: number, high: number) => number;
  chance: (probability: number) => boolean;
  pick: <T>(items: readonly T[]) => T;
  shuffled: <T>(items: readonly T[]) => T[];
}

/** A repeatable stream. Each part of the town names its own, so that editing one leaves the others alone. */
export function randomFor(name: string): Random {
  let count = 0;
  const next = () => createHash('sha256').update(`${name}:${count++}`).digest().readUInt32BE() / 2 ** 32;
  const between = (low: number, high: number) => low + next() * (high - low);
  const whole = (low: number, high: number) => Math.floor(between(low, high + 1));
  return {
    between,
    whole,
    chance: (probability) => next() < probability,
    pick: (items) => items[whole(0, items.length - 1)]!,
    shuffled: (items) =>
      items
        .map((item) => ({ item, order: next() }))
        .sort((a, b) => a.order - b.order)
        .map(({ item }) => item),
  };
}
