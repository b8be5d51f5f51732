import { expect, test } from 'vitest';
import { formatDistance, formatDuration, formatInCity } from '.';

test('distance is in metres below 1 km, then in kilometres to one decimal place', () => {
  expect([0, 999.4, 999.6, 1250, 12_340].map(formatDistance)).toEqual([
    '0 m',
    '999 m',
    '1.0 km',
    '1.3 km',
    '12.3 km',
  ]);
});

test('duration is rounded up to the minute', () => {
  expect([1, 60, 61, 3600, 3601].map((seconds) => formatDuration(seconds, 'en'))).toEqual([
    '1 min',
    '1 min',
    '2 min',
    '1 h',
    '1 h 1 min',
  ]);
  expect(formatDuration(3900, 'ja')).toBe('1時間5分');
});

test("an instant is shown by the city's clock", () => {
  expect(formatInCity('2030-05-14T15:05:00Z', 'dateTime', 'ja', '+09:00')).toBe('2030年5月15日 0:05');
  expect(formatInCity('2030-05-14T02:00:00Z', 'dayTime', 'en', '-03:30')).toBe('May 13, 22:30');
});
