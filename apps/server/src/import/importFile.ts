import { readFile, stat } from 'node:fs/promises';
import type { Category } from '@city-guide/core/wire';
import { listContent } from '../content/read';
import { saveContent } from '../content/store';
import type { Database } from '../db/database';
import { inTransaction } from '../db/transactions';
import { CommandError } from '../errors';
import { settlePhotos } from '../photos/lifetime';
import { listPhotos } from '../photos/store';
import type { Services } from '../services';
import { MAX_FILE_BYTES } from './limits';
import { FileError, fileMessages } from './messages';
import { toKnownSpot } from './origin';
import { type ImportPlan, planImport, type PlanOptions } from './plan';
import { type ReadOptions, readRows } from './readRows';

export async function readImportFile(path: string): Promise<Buffer> {
  try {
    if ((await stat(path)).size <= MAX_FILE_BYTES) return await readFile(path);
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new CommandError(`Cannot read ${path} (${code}). Give the path of a CSV, XLSX or GeoJSON file.`);
  }
  throw new FileError(fileMessages.tooLarge);
}

/** What importing a file would do. With no database, every spot in it is new. */
export async function previewImport(
  db: Database | undefined,
  bytes: Uint8Array,
  options: ReadOptions & PlanOptions,
): Promise<ImportPlan> {
  const file = await readRows(bytes, { ...options, storedPhotos: db && (await listPhotos(db)) });
  const known = db ? (await listContent(db, 'spots')).map(toKnownSpot) : [];
  return planImport(file, known, options);
}

/** Saves all of a plan or none of it. */
export async function applyImport(db: Database, { rows, entries }: ImportPlan): Promise<void> {
  if (rows.length === 0) throw new FileError(fileMessages.nothingUsable);
  if (entries.length === 0) return;
  // Ids are hashes. In the file's order, each row would land on another page of each index.
  const spots = entries.toSorted((a, b) => (a.item.id < b.item.id ? -1 : 1));
  await inTransaction(db, async (trx) => {
    await saveContent(trx, { spots });
    const photosOf = (side: 'before' | 'spot'): string[] => rows.flatMap((row) => row[side]?.photos ?? []);
    await settlePhotos(trx, photosOf('before'), photosOf('spot'));
  });
}

/** Imports one of a city's `seed` files, and tells the operator of the rows that it had to skip. */
export async function importFile(
  { db, folder, say }: Pick<Services, 'db' | 'folder' | 'say'>,
  path: string,
  category: Category,
): Promise<ImportPlan> {
  try {
    const bytes = await readImportFile(path);
    const plan = await previewImport(db, bytes, { category, city: folder.city, fileName: path });
    const [first, ...others] = plan.skipped;
    if (first) {
      const more =
        others.length > 0 ? ` To see the ${others.length} other skipped rows, import it with --dry-run.` : '';
      say(`${path}: skipped row ${first.row}. ${first.said.en}${more}`);
    }
    for (const note of plan.file.notes) say(`${path}: ${note.en}`);
    await applyImport(db, plan);
    return plan;
  } catch (error) {
    throw error instanceof FileError ? new CommandError(`${path}: ${error.message}`) : error;
  }
}
