import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { bearingDeg, distanceM, isWithin, offsetBy } from '../geo';
import { cameraAround, cameraOn, cameraOnPins, PIN_RADIUS, pointsPerMetre, readTap, viewOf, ZOOMS } from '.';

const HERE = { lat: 35, lng: 135 };
const UNDER_A_SHEET = { width: 390, height: 800, top: 100, bottom: 400 };
const metres = fc.integer({ min: -8000, max: 8000 });
const places = fc.tuple(metres, metres).map(([east, north]) => offsetBy(HERE, east, north));
const viewports = fc.record({
  width: fc.integer({ min: 280, max: 430 }),
  height: fc.integer({ min: 160, max: 900 }),
  top: fc.nat(200),
  bottom: fc.nat(900),
  right: fc.nat(60),
});

describe('the camera', () => {
  it('frames every point in the part that is not covered', () => {
    fc.assert(
      fc.property(fc.array(places, { minLength: 1 }), viewports, (points, viewport) => {
        const { bounds, zoom } = viewOf(cameraAround(points, viewport)!, viewport);
        expect(points.every((point) => isWithin(point, bounds))).toBe(true);
        expect(zoom).toBeLessThanOrEqual(ZOOMS.closestFit);
      }),
      { seed: 1 },
    );
  });

  it.each([0, 90, 225])('puts its target above a sheet when facing %i degrees', (bearing) => {
    const camera = cameraOn({ center: HERE, zoom: 16, bearing }, UNDER_A_SHEET);
    expect(distanceM(camera.center, HERE) * pointsPerMetre(HERE.lat, 16)).toBeCloseTo(150, 0);
    expect(bearingDeg(camera.center, HERE) % 360).toBeCloseTo(bearing, 1);
    expect(distanceM(viewOf(camera, UNDER_A_SHEET).center, HERE)).toBeLessThan(0.01);
  });

  it('keeps points clear of the buttons on the right', () => {
    const east = offsetBy(HERE, 2000, 0);
    const { center, zoom } = cameraAround([HERE, east], { ...UNDER_A_SHEET, right: 60 })!;
    const fromCentre = distanceM({ ...center, lat: east.lat }, east) * pointsPerMetre(east.lat, zoom);
    expect(390 / 2 - fromCentre).toBeGreaterThan(60 + PIN_RADIUS);
  });

  it('gives up wanted points, but no needed one, to keep pins out of clusters', () => {
    const [near, far] = [offsetBy(HERE, 0, 800), offsetBy(HERE, 0, 6000)];
    const around = (...points: (typeof HERE)[]) => cameraAround(points, UNDER_A_SHEET);
    expect(cameraOnPins([HERE], [near, far], UNDER_A_SHEET)).toEqual(around(HERE, near));
    expect(cameraOnPins([HERE, far], [near], UNDER_A_SHEET)).toEqual(around(HERE, far));
  });

  it('has nothing to frame when there are no points', () => {
    expect(cameraAround([], UNDER_A_SHEET)).toBeNull();
  });
});

describe('a tap', () => {
  const pin = (id: string, points: number) => ({ id, ...offsetBy(HERE, points / pointsPerMetre(35, 16), 0) });

  it('gives each pin under the finger once, the nearest first', () => {
    const hits = [pin('aside', 25), pin('above', 5), pin('under', 1), pin('above', 5), pin('twin', 5)];
    expect(readTap(HERE, hits, 16)).toEqual({ on: 'pins', ids: ['under', 'above', 'twin'] });
  });

  it('zooms into a cluster', () => {
    expect(readTap(HERE, [HERE], 12.5)).toEqual({ on: 'cluster', center: HERE, zoom: 14 });
  });
});
