import type { StopOrder } from '@city-guide/core/wire';

const durationOf = (order: number[], seconds: number[][]): number =>
  order.slice(1).reduce((sum, stop, at) => sum + seconds[order[at]!]![stop]!, 0);

/**
 * The quickest order that begins at the first stop and ends at any, given the seconds between all stops.
 * Valhalla's own search would pin the last stop as well. Of equally quick orders, the given one is kept.
 */
export function quickestOrder(seconds: number[][]): StopOrder {
  const given = seconds.map((_, stop) => stop);
  const givenDurationSec = durationOf(given, seconds);
  let best = { order: given, durationSec: givenDurationSec };
  /** The soonest arrival so far at a stop, for each set of stops visited on the way. */
  const soonest = new Float64Array(given.length << given.length).fill(Infinity);

  function extend(order: number[], visited: number, durationSec: number): void {
    const last = order.at(-1)!;
    const state = visited * given.length + last;
    if (durationSec >= best.durationSec || durationSec >= soonest[state]!) return;
    soonest[state] = durationSec;
    if (order.length === given.length) best = { order, durationSec };
    for (const stop of given) {
      if (!(visited & (1 << stop)))
        extend([...order, stop], visited | (1 << stop), durationSec + seconds[last]![stop]!);
    }
  }

  extend([0], 1, 0);
  return { ...best, givenDurationSec };
}
