import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import type { LatLng } from '../geo';
import type { Route, TravelMode } from '../wire';
import { toCourse, USUAL_SPEED_MPS } from './course';
import {
  advance,
  bookmarkOf,
  changeCourse,
  type Guidance,
  type GuidanceEvent,
  startGuidance,
} from './engine';
import type { Fix } from './fix';
import { beelineTo, progressOf } from './progress';
import { PHONES, scoreTrips } from './testScore';
import {
  type Corner,
  cornersOf,
  endOf,
  place,
  routeThrough,
  seeded,
  townCorners,
  traceThrough,
} from './testTraces';

const WALKING = { speedMps: 1.3 };
const SEEDS = [1, 2, 3, 4, 5, 6, 7, 8];
const ELL = cornersOf('0,0 0,200 200,200');

const startOn = (route: Route, mode: TravelMode = 'walk', to: LatLng = endOf(route)) =>
  startGuidance(toCourse(route, mode, to));

function run(start: Guidance, fixes: Fix[]) {
  const [states, events] = [[start], [] as GuidanceEvent[]];
  for (const fix of fixes) {
    const outcome = advance(states.at(-1)!, fix);
    states.push(outcome.state);
    events.push(...outcome.events);
  }
  return {
    last: states.at(-1)!,
    states,
    news: events.map(({ type }) => type).filter((type) => type !== 'cue'),
    cues: events.flatMap((event) => (event.type === 'cue' ? [event.cue] : [])),
  };
}

describe.each(['open sky', 'no speed or heading'] as const)('with %s', (name) => {
  const phone = { ...PHONES[name], driftM: 4 };
  const walk = (path: Corner[], seed: number, journey = {}) =>
    traceThrough(path, { ...WALKING, ...journey }, phone, seeded(seed));

  test.each(SEEDS)(
    'fault 1: a start 80 m from any road says "head to the route", and never reroutes (%i)',
    (seed) => {
      const { news } = run(
        startOn(routeThrough(ELL)),
        walk([[-80, 0], ...ELL], seed, { pause: { atM: 0, seconds: 120 } }),
      );
      expect(news).toEqual(['headToRoute', 'arrived']);
    },
  );

  test.each(SEEDS)('fault 2: standing five minutes with jitter is no reason to reroute (%i)', (seed) => {
    const fixes = traceThrough(
      ELL,
      { ...WALKING, pause: { atM: 100, seconds: 300 } },
      { ...phone, driftM: 10, echoesPerMinute: 1 },
      seeded(seed),
    );
    expect(run(startOn(routeThrough(ELL)), fixes).news).not.toContain('offRoute');
  });

  test.each(SEEDS)('fault 3: walking 15 m past a turn and coming back keeps the route (%i)', (seed) => {
    const { news } = run(startOn(routeThrough(ELL)), walk(cornersOf('0,0 0,215 0,200 200,200'), seed));
    expect(news.filter((type) => type !== 'headToRoute')).toEqual(['arrived']);
  });

  describe.each([
    ['out and back', '0,0 0,300 0,100 150,100'],
    ['out and back to the start', '0,0 0,300 0,0'],
    ['a figure of eight', '0,0 0,300 150,300 150,150 -150,150 -150,0 -60,0'],
  ])('fault 4: on %s', (_, shape) => {
    test.each(SEEDS)('the steps stay in order (%i)', (seed) => {
      const route = routeThrough(cornersOf(shape));
      const { states, news } = run(startOn(route), walk(cornersOf(shape), seed));
      const steps = states.map(({ nextStep }) => nextStep).filter((step, at, all) => step !== all[at - 1]);
      expect(steps).toEqual(route.steps.slice(1).map(({ index }) => index));
      expect(news.filter((type) => type !== 'headToRoute')).toEqual(['arrived']);
      expect(states.findIndex(({ ending }) => ending) * WALKING.speedMps).toBeGreaterThan(
        route.distanceM - 50,
      );
    });
  });

  test('fault 5: with the pin 200 m inside a park, guidance ends and gives what remains', () => {
    const { news, last } = run(startOn(routeThrough(ELL), 'walk', place([200, 400])), walk(ELL, 1));
    const { distanceM, bearingDeg } = beelineTo(last, 'destination')!;
    expect(news).toEqual(['routeEnded']);
    expect(Math.abs(distanceM - 200)).toBeLessThan(15);
    expect(Math.min(bearingDeg, 360 - bearingDeg)).toBeLessThan(5);
    const onward = walk([...ELL, [200, 400]], 1);
    expect(run(startOn(routeThrough(ELL), 'walk', place([200, 400])), onward).news).toEqual([
      'routeEnded',
      'arrived',
    ]);
  });

  test('fault 6: a last step under 5 m gives exactly one arrival', () => {
    const path: Corner[] = [...ELL, [200, 203]];
    expect(run(startOn(routeThrough(path)), walk([...path, [200, 260], [200, 203]], 1)).news).toEqual([
      'arrived',
    ]);
  });

  test.each([
    ['2 km beyond the end', [2200, 200]],
    ['on the destination', [200, 200]],
  ] as [string, Corner][])('fault 7: one fix %s is no arrival, first or later', (_, corner) => {
    for (const at of [0, 60]) {
      const fixes = walk(ELL, 1)
        .slice(0, 120)
        .map((fix, index) => (index === at ? { ...fix, ...place(corner) } : fix));
      const { news, last } = run(startOn(routeThrough(ELL)), fixes);
      expect(news).toEqual([]);
      expect(last.nextStep).toBe(1);
    }
  });
});

describe.each(['walk', 'car'] as const)('simulated trips by %s', (mode) => {
  const median = (values: number[]) => values[values.length >> 1]!;

  test.each(['open sky', 'between towers', 'biased speed and heading', 'a tunnel'] as const)(
    '%s: wrong turns are noticed early',
    (name) => {
      const { noticedAfterM } = scoreTrips(mode, PHONES[name], 20);
      expect(median(noticedAfterM)).toBeLessThanOrEqual({ walk: 30, car: 40 }[mode]);
    },
  );

  test.each([
    ['no speed or heading', { walk: 65, car: 50 }],
    ['dropped fixes', { walk: 35, car: 48 }],
    ['irregular gaps', { walk: 45, car: 130 }],
  ] as const)('%s: wrong turns are noticed within a block or so', (name, mostM) => {
    expect(median(scoreTrips(mode, PHONES[name], 20).noticedAfterM)).toBeLessThanOrEqual(mostM[mode]);
  });

  test.each(Object.entries(PHONES))('%s: late rather than false', (_, phone) => {
    const { km, falseAlarms, wrongArrivals, noticedAfterM } = scoreTrips(mode, phone, 45);
    expect((100 * falseAlarms) / km).toBeLessThanOrEqual({ walk: 2, car: 1 }[mode]);
    expect(wrongArrivals).toBe(0);
    expect(noticedAfterM.at(-1)).toBeLessThan(Infinity);
  });

  test('turning back along the route is leaving it', () => {
    const fixes = traceThrough(cornersOf('0,0 0,180 0,20'), { speedMps: USUAL_SPEED_MPS[mode] });
    expect(run(startOn(routeThrough(ELL, mode), mode), fixes).news).toEqual(['offRoute']);
  });
});

test('a way of one’s own rejoins the route further on, and skips the steps between', () => {
  const route = routeThrough(cornersOf('0,0 0,400 400,400 400,0 700,0'));
  const { news, cues } = run(startOn(route), traceThrough(cornersOf('0,0 0,50 350,50 450,0 700,0'), WALKING));
  expect(news).toEqual(['offRoute', 'backOnRoute', 'arrived']);
  expect(cues.filter(({ stage, step }) => stage === 'now' && step.maneuver === 'right')).toEqual([]);
});

test('walking away from a route that was never reached is leaving it', () => {
  expect(run(startOn(routeThrough(ELL)), traceThrough(cornersOf('-80,0 -200,0'), WALKING)).news).toEqual([
    'headToRoute',
    'offRoute',
  ]);
});

test('someone who boards a bus is still followed', () => {
  const path = cornersOf('0,0 0,3000');
  const { news } = run(
    startOn(routeThrough(path)),
    traceThrough(path, { speedMps: 20 }, { velocity: false }),
  );
  expect(news).toEqual(['arrived']);
});

test('a car with few fixes and no speed or heading is not taken to be standing', () => {
  const fixes = traceThrough(cornersOf('0,0 0,200 0,1500'), { speedMps: 12 }, { velocity: false });
  const few = fixes.filter(({ timeSec }) => timeSec % 4 === 0 && timeSec < 45);
  expect(run(startOn(routeThrough(ELL, 'car'), 'car'), few).news).toEqual(['offRoute']);
});

test('an echo onto the destination that begins in a gap is no arrival', () => {
  const path = cornersOf('0,0 0,1000');
  const fixes = traceThrough(path, { speedMps: 8 }, { velocity: false })
    .filter(({ timeSec }) => timeSec <= 107 || timeSec >= 113)
    .map((fix) =>
      fix.timeSec >= 113 && fix.timeSec < 116 ? { ...fix, ...place([0, 8 * fix.timeSec + 70]) } : fix,
    );
  const { states, news } = run(startOn(routeThrough(path, 'car'), 'car'), fixes);
  expect(news).toEqual(['arrived']);
  expect(8 * states.find(({ ending }) => ending)!.estimate!.timeSec).toBeGreaterThan(960);
});

test('one fix every 20 s is enough to arrive', () => {
  const fixes = traceThrough(ELL, WALKING).filter(({ timeSec }) => timeSec % 20 === 0);
  expect(run(startOn(routeThrough(ELL)), fixes).news).toEqual(['arrived']);
});

test('cues come further ahead at a higher speed, and close turns are joined', () => {
  const path = cornersOf('0,0 0,2000 30,2000 30,2500');
  const cuesAt = (speedMps: number) =>
    run(startOn(routeThrough(path, 'car'), 'car'), traceThrough(path, { speedMps })).cues;
  const turns = (speedMps: number) =>
    cuesAt(speedMps).filter(({ stage, step }) => stage === 'now' && step.maneuver !== 'depart');
  expect(turns(8)).toMatchObject([{ step: { maneuver: 'right' }, then: { maneuver: 'left' } }]);
  expect(turns(16)[0]!.distanceM).toBeGreaterThan(1.7 * turns(8)[0]!.distanceM);
});

test('a bookmark resumes on the same pass of an out-and-back, without repeating a cue', () => {
  const path = cornersOf('0,0 0,400 0,0');
  const fixes = traceThrough(path, WALKING);
  const before = run(startOn(routeThrough(path)), fixes.slice(0, 400)).last;
  const after = run(startGuidance(before.course, bookmarkOf(before)), fixes.slice(410, 420));
  expect(after.cues).toEqual([]);
  expect(progressOf(after.last).leftM).toBeCloseTo(800 - 419 * 1.3, 0);
});

test('a new route is followed at once', () => {
  const { last } = run(startOn(routeThrough(ELL)), traceThrough(cornersOf('0,0 0,100 60,100'), WALKING));
  const route = routeThrough(cornersOf('60,100 200,100 200,200'));
  const { state, events } = changeCourse(last, toCourse(route, 'walk', endOf(route)));
  expect(state.tracking.phase).toBe('following');
  expect(events).toMatchObject([{ cue: { step: { maneuver: 'depart' } } }]);
});

test('someone who starts past the first short step is told which way to set off from there', () => {
  const route = routeThrough(cornersOf('0,0 0,10 400,10'), 'walk', { 1: { street: '本町通り' } });
  const [first] = run(startOn(route), traceThrough(cornersOf('30,10 60,10'), WALKING)).cues;
  expect(first!.step).toMatchObject({
    maneuver: 'depart',
    street: '本町通り',
    headingDeg: expect.closeTo(90),
  });
});

test('a rerouted driver hears the next turn, and a direction only if it is not the way they are going', () => {
  const fixes = traceThrough(cornersOf('0,0 0,100 300,100'), { speedMps: 8 }).slice(0, 21);
  const { last } = run(startOn(routeThrough(ELL, 'car'), 'car'), fixes);
  const firstCue = (shape: string) => {
    const route = routeThrough(cornersOf(shape), 'car');
    return changeCourse(last, toCourse(route, 'car', endOf(route))).events;
  };
  expect(firstCue('60,100 200,100 200,200')).toMatchObject([
    { cue: { stage: 'soon', step: { maneuver: 'left' } } },
  ]);
  expect(firstCue('60,100 60,200 200,200')).toMatchObject([{ cue: { step: { maneuver: 'depart' } } }]);
});

test('whatever the fixes, progress stays on the route, and no cue or arrival comes twice', () => {
  const reading = (max: number) => fc.option(fc.double({ min: 0, max, noNaN: true }));
  const glitch = fc.record({
    at: fc.nat(400),
    east: fc.integer({ min: -3000, max: 3000 }),
    shiftSec: fc.integer({ min: -100, max: 100 }),
    accuracyM: reading(500),
    speedMps: reading(60),
    headingDeg: reading(360),
  });
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 1000 }), fc.array(glitch, { maxLength: 40 }), (seed, glitches) => {
      const path = townCorners(seeded(seed), 450);
      const fixes = traceThrough(path, WALKING, PHONES['between towers'], seeded(seed));
      for (const { at, east, shiftSec, ...readings } of glitches)
        fixes[at % fixes.length] = { timeSec: at + shiftSec, ...place([east, 0]), ...readings };
      const { states, cues, news } = run(startOn(routeThrough(path)), fixes);
      const left = states.map((state) => progressOf(state).leftM);
      expect(left.every((metres) => metres >= 0 && metres <= left[0]!)).toBe(true);
      expect(new Set(cues.map(({ stage, step }) => `${stage} ${step.alongM}`)).size).toBe(cues.length);
      expect(news.filter((type) => type === 'arrived').length).toBeLessThanOrEqual(1);
    }),
    { seed: 1, numRuns: 40 },
  );
});
