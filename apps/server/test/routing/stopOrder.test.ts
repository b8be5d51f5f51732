import fc from 'fast-check';
import { expect, test } from 'vitest';
import { quickestOrder } from '../../src/routing/stopOrder';

const permutations = (items: number[]): number[][] =>
  items.length === 0
    ? [[]]
    : items.flatMap((item) =>
        permutations(items.filter((other) => other !== item)).map((rest) => [item, ...rest]),
      );

const square = (size: number) => {
  const length = { minLength: size, maxLength: size };
  return fc.array(fc.array(fc.nat(900), length), length);
};

test('no order is quicker than the one found', () => {
  fc.assert(
    fc.property(fc.integer({ min: 2, max: 7 }).chain(square), (seconds) => {
      const total = (order: number[]) =>
        order.reduce((sum, stop, at) => (at ? sum + seconds[order[at - 1]!]![stop]! : 0), 0);
      const orders = permutations([...seconds.keys()].slice(1)).map((rest) => [0, ...rest]);
      const { order, durationSec, givenDurationSec } = quickestOrder(seconds);
      expect(orders.map(String)).toContain(String(order));
      expect([durationSec, total(order)]).toEqual(Array(2).fill(Math.min(...orders.map(total))));
      expect(givenDurationSec).toBe(total(orders[0]!));
      if (durationSec === givenDurationSec) expect(order).toEqual(orders[0]);
    }),
    { seed: 5 },
  );
});
