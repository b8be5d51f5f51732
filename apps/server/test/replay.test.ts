import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { offsetBy, toPosition } from '@city-guide/core/geo';
import { afterAll, expect, test } from 'vitest';
import { CLI } from './serverProcess';

const folder = mkdtempSync(join(tmpdir(), 'replay-'));
afterAll(() => rmSync(folder, { recursive: true }));

const START = { lat: 35, lng: 135 };
const END = offsetBy(START, 0, 200);

/** Two metres a second for 100 seconds, with no speed or heading. */
function trip(id: string, direction: 'north' | 'east') {
  const coordinates = [START, END].map(toPosition);
  const fixes = Array.from({ length: 100 }, (_, second) => {
    const { lat, lng } =
      direction === 'north' ? offsetBy(START, 0, 2 * second + 1) : offsetBy(START, 2 * second, 0);
    return [second, lat, lng, 5, null, null];
  });
  const route = { durationSec: 153.8, distanceM: 200.2, geometry: { type: 'LineString', coordinates } };
  return JSON.stringify({ id, mode: 'walk', destination: END, route, fixes });
}

function replay(text: string | null) {
  const file = join(folder, text === null ? 'missing.jsonl' : 'trips.jsonl');
  if (text !== null) writeFileSync(file, text);
  return spawnSync(process.execPath, [CLI, 'replay', file], { encoding: 'utf8' });
}

test('replay prints a line for each trip, from a file with a byte order mark, CRLF and blank lines', () => {
  const { status, stdout } = replay(`\uFEFF${trip('kept', 'north')}\r\n\r\n${trip('strayed', 'east')}\r\n`);
  expect(status).toBe(0);
  expect(
    stdout
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line)),
  ).toEqual([
    { id: 'kept', offRouteAt: [], arrivedAt: 85 },
    { id: 'strayed', offRouteAt: [expect.any(Number)], arrivedAt: null },
  ]);
});

test.each([
  [`${trip('a', 'north')}\n{"id":`, /^Line 2 of .* is not JSON/],
  [trip('a', 'north').replace('"walk"', '"bike"'), /^Line 1 of .* is not a trip: mode: /],
  [trip('a', 'north').replace('[3,35.', '[3,135.'), /^Line 1 of .* is not a trip: fixes\[3\]\[1\]: /],
  [null, /^Cannot read .*missing\.jsonl \(ENOENT\)/],
])('bad input stops it with one line that says where (%#)', (text, message) => {
  const { status, stderr } = replay(text);
  expect(status).toBe(1);
  expect(stderr).toMatch(message);
  expect(stderr.trim().split('\n')).toHaveLength(1);
});
