import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { DAY_MS, toCityIso, toIso } from '../time';
import type { Notice } from '../wire';
import { findArrivals, type KnownNotices, reminderTime } from '.';

const at = (time: string) => Date.parse(`2030-05-${time}:00+09:00`);
const NOW = at('15T12:00');
const notice = (id: string, fields: Partial<Notice> = {}): Notice => ({
  id,
  type: 'coupon',
  title: id,
  body: '',
  publishAt: toIso(NOW - DAY_MS),
  oneTimeUse: false,
  ...fields,
});

describe('findArrivals', () => {
  it('announces each notice that was not in the first list exactly once', () => {
    const lists = fc.array(fc.subarray([...'abcdef']), { minLength: 1 });
    const property = fc.property(lists, (syncs) => {
      let known: KnownNotices | null = null;
      const announced: string[] = [];
      for (const ids of syncs) {
        const arrivals = findArrivals(
          known,
          'city',
          ids.map((id) => notice(id)),
          NOW,
        );
        known = arrivals.known;
        announced.push(...arrivals.fresh.map(({ id }) => id));
      }
      expect(announced).toEqual([...new Set(syncs.flat())].slice(syncs[0].length));
    });
    fc.assert(property, { seed: 11 });
  });

  it('is silent about another city, and about what has ended', () => {
    const known = { cityId: 'city', ids: [] };
    const past = toIso(NOW - 1);
    const ended = [notice('a', { type: 'news', expireAt: past }), notice('b', { couponValidTo: past })];
    expect(findArrivals(known, 'other', [notice('a')], NOW).fresh).toEqual([]);
    expect(findArrivals(known, 'city', ended, NOW).fresh).toEqual([]);
  });
});

describe('reminderTime', () => {
  it.each([
    ['20T23:59', '20T10:00'],
    ['20T12:00', '20T10:00'],
    ['20T11:00', '19T10:00'],
    ['15T18:00', '15T17:00'],
    ['15T12:30', '15T12:15'],
    ['15T12:10', null],
  ])('for an end at %s is %s', (end, expected) => {
    const coupon = notice('a', { couponValidTo: toCityIso(at(end), '+09:00') });
    expect(reminderTime(coupon, NOW, '+09:00')).toBe(expected && at(expected));
  });

  it('is never before the coupon starts, and there is none without an end', () => {
    const evening = { couponValidFrom: toIso(at('20T17:00')), couponValidTo: toIso(at('20T21:00')) };
    expect(reminderTime(notice('a', evening), NOW, '+09:00')).toBe(at('20T20:00'));
    expect(reminderTime(notice('a'), NOW, '+09:00')).toBeNull();
  });
});
