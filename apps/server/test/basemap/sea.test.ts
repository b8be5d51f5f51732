import type { Bounds, Position } from '@city-guide/core/geo';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { contains, type Ring } from '../../src/basemap/rings';
import { boxRing, seaPolygons } from '../../src/basemap/sea';

const BOUNDS: Bounds = [0, 0, 1, 1];
const line = (text: string): Position[] => text.split(' ').map((at) => at.split(',').map(Number) as Position);

function seaOf(...coastlines: Position[][]): (lng: number, lat: number) => boolean {
  const polygons = seaPolygons(coastlines, BOUNDS);
  const covers = (rings: Ring[], at: Position) => rings.filter((ring) => contains(ring, at)).length === 1;
  return (lng, lat) => polygons.some((rings) => covers(rings, [lng, lat]));
}

describe('the sea', () => {
  it('is absent from an inland city', () => {
    expect(seaPolygons([], BOUNDS)).toEqual([]);
  });

  it('surrounds an island, beyond the bounds too', () => {
    const isSea = seaOf(boxRing([0.4, 0.4, 0.6, 0.6]));
    expect([isSea(0.5, 0.5), isSea(0.1, 0.1), isSea(2, 2)]).toEqual([false, true, true]);
  });

  it('lies to the right of a coast that the bounds cut, whichever way it runs', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 359 }), fc.constantFrom(0.3, 0.5, 2), (degrees, reach) => {
        const [east, north] = [Math.sin((degrees * Math.PI) / 180), Math.cos((degrees * Math.PI) / 180)];
        const at = (ahead: number, right: number): Position => [
          0.5 + ahead * east + right * north,
          0.5 + ahead * north - right * east,
        ];
        const isSea = seaOf([at(-reach, 0.1), at(0, 0.05), at(reach, 0.1)]);
        expect([0.3, 1.2, -0.1, -1.2].map((right) => isSea(...at(0.01, right)))).toEqual([
          true,
          true,
          false,
          false,
        ]);
      }),
      { seed: 1 },
    );
  });

  it('fills a strait between two coasts, around an island in it', () => {
    const isSea = seaOf(line('-1,0.7 2,0.7'), line('2,0.3 -1,0.3'), boxRing([0.4, 0.4, 0.6, 0.6]));
    expect([isSea(0.2, 0.5), isSea(0.5, 0.5), isSea(0.5, 0.9), isSea(0.5, 0.1)]).toEqual([
      true,
      false,
      false,
      false,
    ]);
  });

  it('lies on both sides of an isthmus', () => {
    const isSea = seaOf(line('2,0.7 -1,0.7'), line('-1,0.3 2,0.3'));
    expect([isSea(0.5, 0.9), isSea(0.5, 0.5), isSea(0.5, 0.1)]).toEqual([true, false, true]);
  });

  it('closes an island that the bounds cut, and does not stretch it to the horizon', () => {
    const isSea = seaOf(line('-0.1,0.45 0.1,0.45 0.1,0.55 -0.1,0.55'));
    expect([isSea(0.05, 0.5), isSea(0.5, 0.5), isSea(-1, 0.5)]).toEqual([false, true, true]);
  });
});
