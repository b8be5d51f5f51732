import fc from 'fast-check';
import { expect, test } from 'vitest';
import { type Bounds, isWithin, offsetBy } from '../geo';
import { MOST_PINS, nextReach, pinsWithin, viewOf } from '.';

const HERE = { lat: 35, lng: 135 };
const PHONE = { width: 390, height: 800, top: 0, bottom: 0 };
const CITY: Bounds = [134.9, 34.9, 135.1, 35.1];

const scattered = (count: number, eastM: number, northM: number) =>
  Array.from({ length: count }, (_, n) =>
    offsetBy(HERE, Math.sin(n * 7) * eastM, Math.sin(n * 1.3) * northM),
  );

test('however pins lie, few are drawn, the first among them, and every one in reach is counted once', () => {
  const spread = fc.oneof(fc.constant(0), fc.nat(20_000));
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 4 * MOST_PINS }), spread, spread, (count, eastM, northM) => {
      const pins = scattered(count, eastM, northM);
      const inside = pins.filter((pin) => isWithin(pin, CITY));
      const drawn = pinsWithin(pins, CITY);
      expect(drawn.length).toBeLessThanOrEqual(MOST_PINS);
      expect(drawn[0]?.pin).toBe(inside[0]);
      expect(drawn.reduce((sum, { more }) => sum + 1 + more, 0)).toBe(inside.length);
      if (inside.length <= MOST_PINS) expect(drawn).toHaveLength(inside.length);
    }),
    { seed: 1, numRuns: 40, examples: [[MOST_PINS + 1, 0, 0]] },
  );
});

test('a pin with no neighbours is never left out of a crowd', () => {
  const alone = offsetBy(HERE, 5000, 5000);
  expect(pinsWithin([...scattered(5000, 500, 500), alone], CITY).at(-1)).toEqual({ pin: alone, more: 0 });
});

test('the reach outlasts a small pan, and follows a large one or a zoom', () => {
  const camera = (eastM: number, zoom = 15) => ({ center: offsetBy(HERE, eastM, 0), zoom, bearing: 0 });
  const reach = nextReach(null, camera(0), PHONE);
  expect(nextReach(reach, camera(200, 15.5), PHONE)).toBe(reach);
  expect(nextReach(reach, camera(0, 16), PHONE).level).toBe(16);
  const [, , east] = viewOf(camera(600), PHONE).bounds;
  expect(nextReach(reach, camera(600), PHONE).bounds[2]).toBeGreaterThan(east);
});
