import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { builtOnce } from '../../src/city/builtOnce';
import type { CityFolder } from '../../src/city/cityFolder';

function setUp() {
  const dataDir = mkdtempSync(join(tmpdir(), 'city-guide-'));
  onTestFinished(() => rmSync(dataDir, { recursive: true }));
  const folder = { osmFile: join(dataDir, 'extract'), city: { bounds: [0, 0, 1, 1] } } as CityFolder;
  writeFileSync(folder.osmFile, 'first');
  const write = vi.fn((dir: string) => writeFile(join(dir, 'result'), 'whole'));
  const build = (work: (dir: string) => Promise<void> = write, name = 'part') =>
    builtOnce({ folder, dataDir, say: () => {} }, { name, version: 1, progress: '' }, work);
  return { dataDir, folder, write, build, folders: () => readdirSync(join(dataDir, 'built')).sort() };
}

test('builds again only when the extract changes, and clears away older and half-built folders', async () => {
  const { dataDir, folder, write, build, folders } = setUp();
  const other = await build(write, 'part-two');
  expect(await build()).toBe(await build());
  expect(write).toHaveBeenCalledTimes(2);

  mkdirSync(join(dataDir, 'built', 'part-partial-killed'));
  writeFileSync(folder.osmFile, 'second');
  const newer = await build();
  expect(write).toHaveBeenCalledTimes(3);
  expect(folders()).toEqual([basename(newer), basename(other)]);
});

test('a failed build leaves nothing', async () => {
  const { write, build, folders } = setUp();
  await expect(build((dir) => write(dir).then(() => Promise.reject(new Error('Disk full'))))).rejects.toThrow(
    'Disk full',
  );
  expect(folders()).toEqual([]);
});

test('a build that another overtakes uses the result of the other', async () => {
  const { write, build, folders } = setUp();
  const dir = await build(async (scratch) => {
    await build();
    await write(scratch);
  });
  expect(readFileSync(join(dir, 'result'), 'utf8')).toBe('whole');
  expect(folders()).toEqual([basename(dir)]);
});
