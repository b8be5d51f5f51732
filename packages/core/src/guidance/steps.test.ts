import { expect, test } from 'vitest';
import type { RouteStep } from '../wire';
import { toCourse } from './course';
import { cornersOf, endOf, place, routeThrough } from './testTraces';

const WALKWAY = { way: 'walkway' } as const;
const CROSSWALK = { way: 'crosswalk' } as const;

function turnsOf(shape: string, details: Record<number, Partial<RouteStep>> = {}) {
  const route = routeThrough(cornersOf(shape), 'walk', details);
  return toCourse(route, 'walk', endOf(route))
    .steps.slice(1, -1)
    .map(({ maneuver, street, crossing }) =>
      [maneuver, street, crossing && 'crossing'].filter(Boolean).join(' '),
    );
}

test('the zigzag to a crosswalk and back is no step at all', () => {
  expect(
    turnsOf('0,0 0,100 4,100 4,115 0,115 0,300', { 1: WALKWAY, 2: CROSSWALK, 3: WALKWAY, 4: WALKWAY }),
  ).toEqual([]);
});

test('a corner taken over a crosswalk is one turn, onto the street beyond', () => {
  const details = { 1: WALKWAY, 2: CROSSWALK, 3: { street: '本町通り' } };
  expect(turnsOf('0,0 0,100 4,100 4,115 -200,115', details)).toEqual(['left 本町通り crossing']);
});

test('changing to the far side of a street says which way to cross', () => {
  expect(turnsOf('0,0 0,100 25,100 25,300', { 1: CROSSWALK, 2: WALKWAY })).toEqual([
    'right crossing',
    'left',
  ]);
});

test('a jog between unnamed streets, and stairs among footways, are kept', () => {
  expect(turnsOf('0,0 0,100 10,100 10,300')).toEqual(['right', 'left']);
  expect(
    turnsOf('0,0 0,100 0,105 0,115 0,300', { 1: WALKWAY, 2: { maneuver: 'stairs' }, 3: WALKWAY }),
  ).toEqual(['stairs']);
});

test('going straight on is a step only where the street changes', () => {
  const details = { 0: { street: 'A' }, 2: { street: 'A' }, 3: { street: 'B' } };
  expect(turnsOf('0,0 0,100 0,200 0,300 0,400', details)).toEqual(['straight B']);
});

test('a route with no steps, or no length, still departs and arrives', () => {
  const route = { ...routeThrough(cornersOf('0,0 0,0')), steps: [] };
  expect(toCourse(route, 'car', endOf(route)).steps.map(({ maneuver }) => maneuver)).toEqual([
    'depart',
    'arrive',
  ]);
});

test.each([
  ['12,100', 'right'],
  ['-12,100', 'left'],
  ['2,100', undefined],
  ['5,120', undefined],
  ['80,100', undefined],
])('going north to 0,100, a destination at %s is on the side %s', (corner, side) => {
  const { steps } = toCourse(routeThrough(cornersOf('0,0 0,100')), 'walk', place(cornersOf(corner)[0]!));
  expect(steps.at(-1)!.side).toBe(side);
});
