import { spawnSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { spotSchema } from '@city-guide/core/wire';
import { afterAll, expect, it } from 'vitest';
import { EMPTY_CITY } from '../data/client';
import { CLI } from '../serverProcess';
import { lines } from './files';

const dir = mkdtempSync(join(tmpdir(), 'city-guide-'));
afterAll(() => rmSync(dir, { recursive: true }));

const IN_CITY = ['--city', EMPTY_CITY, '--data', 'data'];
const run = (args: string[], input = '') =>
  spawnSync(process.execPath, [CLI, ...args], {
    cwd: dir,
    encoding: 'utf8',
    input,
    env: { ...process.env, DATABASE_URL: '' },
  });

function importShops(rows: string[], ...options: string[]) {
  writeFileSync(join(dir, 'shops.csv'), lines('name,lat,lng', ...rows));
  return run(['import', 'shops.csv', '--category', 'shop', ...options]);
}

it('import --dry-run --json needs no city and writes nothing', () => {
  const { spots, skipped } = JSON.parse(
    importShops(['A,51.5,-0.1', 'B,139.7,35.6'], '--dry-run', '--json').stdout,
  );
  expect(spotSchema.array().parse(spots)).toMatchObject([
    { name: 'A', lat: 51.5, lng: -0.1, published: true },
  ]);
  expect(skipped).toEqual([{ row: 3, reason: expect.stringContaining('swapped') }]);
  expect(readdirSync(dir)).toEqual(['shops.csv']);
});

it('import saves, and says what it did', () => {
  expect(importShops(['A,33.5,138', 'B,33.51,138'], ...IN_CITY).stdout).toContain('2 added');
  expect(importShops(['A,33.5,138'], ...IN_CITY, '--dry-run').stdout).toContain('nothing was saved');
  expect(importShops(['A,33.5,138'], ...IN_CITY).stdout).toContain('No longer in the file, unpublished: B');
});

it('import stops with one line for a file that is not there', () => {
  expect(run(['import', 'none.csv', '--category', 'shop'])).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/^Cannot read none.csv.*\n$/),
  });
});

it('editor add takes the password from standard input, and has no default', () => {
  const add = (input: string) => run(['editor', 'add', 'Clerk@example.org', ...IN_CITY], input);
  expect(add('')).toMatchObject({ status: 1, stderr: expect.stringContaining('No password') });
  expect(add('correct horse\n').status).toBe(0);
  expect(run(['editor', 'list', ...IN_CITY]).stdout).toBe('clerk@example.org\n');
});

it.each([
  ['editor', 'list'],
  ['import', 'typed.csv', '--category', 'shop'],
  ['bundle', '--out', 'bundled'],
])('%s names the new database that a mistyped --data makes, once', (...args) => {
  writeFileSync(join(dir, 'typed.csv'), lines('name,lat,lng', 'A,33.5,138'));
  const again = () => run([...args, '--city', EMPTY_CITY, '--data', `dta-${args[0]}`]);
  expect(again()).toMatchObject({
    status: 0,
    stderr: expect.stringContaining(
      `${join(`dta-${args[0]}`, 'city.db')}, which was new. If you meant another`,
    ),
  });
  expect(again()).toMatchObject({ status: 0, stderr: expect.not.stringContaining('was new') });
});
