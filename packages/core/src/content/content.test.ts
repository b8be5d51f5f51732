import fc from 'fast-check';
import { expect, test } from 'vitest';
import { spotNamed } from '../../test/spots';
import type { ContentFeed, Spot } from '../wire';
import { applyFeed, readFeed, sheltersOnly, withSheltersOf } from '.';

const feedOf = (
  spots: Spot[],
  fields: Partial<ContentFeed> = {},
  removedSpots: string[] = [],
): ContentFeed => ({
  cursor: '1',
  reset: false,
  serverTime: '2030-01-01T00:00:00Z',
  city: {
    id: 'town',
    name: { ja: '町' },
    utcOffset: '+09:00',
    bounds: [134, 34, 136, 36],
    start: { lat: 35, lng: 135, name: { ja: '駅' } },
    attribution: [],
  },
  spots,
  notices: [],
  transportGuides: [],
  trialPrograms: [],
  parkingProgram: null,
  removed: { spots: removedSpots, notices: [], transportGuides: [], trialPrograms: [] },
  ...fields,
});
const PROGRAM = { freeMinutes: 30, rule: '' };

test('a bad or unknown record is skipped and named, and the rest are kept', () => {
  const good = spotNamed('good');
  const spots = [{ ...good, id: 'far', lat: 91 }, good, { ...good, id: 'new', category: 'zoo' }, null];
  const { feed, skipped } = readFeed({ ...feedOf([]), spots, parkingProgram: 'soon' });
  expect(feed.spots).toEqual([good]);
  expect(skipped).toEqual(['spots/far', 'spots/new', 'spots/?']);
});

test('what is not a feed is refused whole', () => {
  expect(() => readFeed('<html>Sign in to the Wi-Fi</html>')).toThrow();
  expect(() => readFeed({ ...feedOf([]), cursor: undefined })).toThrow();
});

test('a delta with no changes gives the very same copy', () => {
  const held = applyFeed(null, feedOf([spotNamed('a')], { parkingProgram: PROGRAM }));
  expect(applyFeed(held, feedOf([]))).toBe(held);
});

test('a reset drops all that was held', () => {
  const held = applyFeed(null, feedOf([spotNamed('old')], { parkingProgram: PROGRAM }));
  expect(applyFeed(held, feedOf([spotNamed('new')], { reset: true }))).toMatchObject({
    spots: [{ id: 'new' }],
    parkingProgram: null,
  });
});

test('any run of deltas ends at what the server holds', () => {
  const delta = fc.dictionary(fc.constantFrom('a', 'b', 'c', 'd'), fc.option(fc.string()));
  fc.assert(
    fc.property(fc.array(delta), (deltas) => {
      let copy = applyFeed(null, feedOf([]));
      for (const changes of deltas.map((each) => Object.entries(each))) {
        const spots = changes.flatMap(([id, address]) =>
          address === null ? [] : spotNamed(id, { address }),
        );
        const removed = changes.flatMap(([id, address]) => (address === null ? id : []));
        copy = applyFeed(copy, feedOf(spots, {}, removed));
      }
      const published = Object.entries(Object.assign({}, ...deltas)).filter(
        ([, address]) => address !== null,
      );
      expect(copy.spots.map(({ id, address }) => [id, address]).sort()).toEqual(published.sort());
    }),
    { seed: 1 },
  );
});

test('the shelters alone have no cursor, and later ones replace those of an older copy', () => {
  const shelter = (name: string) => spotNamed(name, { category: 'shelter' });
  const older = applyFeed(null, feedOf([spotNamed('walk'), spotNamed('hall'), shelter('closed')]));
  const later = sheltersOnly(applyFeed(null, feedOf([spotNamed('walk'), shelter('hall')])));
  expect(later).toMatchObject({ cursor: '', spots: [shelter('hall')] });
  expect(withSheltersOf(older, later)).toMatchObject({
    cursor: '1',
    spots: [spotNamed('walk'), shelter('hall')],
  });
});
