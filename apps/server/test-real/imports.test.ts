import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { type Category, spotSchema } from '@city-guide/core/wire';
import { describe, expect, it } from 'vitest';
import { exportCsv } from '../src/import/exportCsv';
import { previewImport } from '../src/import/importFile';
import { toKnownSpot } from '../src/import/origin';
import { planImport } from '../src/import/plan';
import { readRows } from '../src/import/readRows';
import { CLI } from '../test/serverProcess';

const root = process.env.REAL_DATA!;
const cases = JSON.parse(readFileSync(join(root, 'cases', 'imports.json'), 'utf8')) as {
  file: string;
  category: Category;
}[];

describe.each(cases)('$file', ({ file, category, ...expected }) => {
  const path = join(root, 'data', 'open-data', file);

  it('gives the reference counts', () => {
    const command = [CLI, 'import', path, '--category', category, '--dry-run', '--json'];
    const result = JSON.parse(
      execFileSync(process.execPath, command, { encoding: 'utf8', maxBuffer: Infinity }),
    );
    const spots = spotSchema.array().parse(result.spots);
    const designated = (hazard: string) =>
      spots.filter(({ hazards }) => hazards?.some(({ kind }) => kind === hazard)).length;
    expect({
      spots: spots.length,
      skipped: result.skipped.length,
      flood: designated('flood'),
      tsunami: designated('tsunami'),
    }).toMatchObject(expected);
    expect(new Set(spots.map(({ id }) => id)).size).toBe(spots.length);
  });

  it('changes nothing when imported again, or exported and imported', async () => {
    const options = { category, fileName: file };
    const first = await previewImport(undefined, readFileSync(path), options);
    const known = first.entries.map((entry) => toKnownSpot({ ...entry, draft: false, revision: 1 }));
    expect(planImport(first.file, known, options).entries).toEqual([]);
    let csv = '';
    for await (const part of exportCsv([known.map(({ item }) => item)], '+09:00')) csv += part;
    const again = planImport(await readRows(Buffer.from(csv), options), known, options);
    expect(again.rows).toHaveLength(known.length);
    expect(again.entries).toEqual([]);
  });
});
