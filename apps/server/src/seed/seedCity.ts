import { saveContent } from '../content/store';
import { claimMeta, readMeta } from '../db/meta';
import { inTurn } from '../db/transactions';
import { spotsFromOsm } from '../osm/spotsFromOsm';
import type { Services } from '../services';
import { seedContent } from './seedContent';

const SEEDED = 'seeded';

/**
 * Fills a new database from the city's folder. The mark is set in the same transaction as the content, so a
 * failed start leaves the database new, and a second instance waits for the first and then adds nothing.
 * Says whether the database was new.
 */
export async function seedCity({
  db,
  folder,
  say,
}: Pick<Services, 'db' | 'folder' | 'say'>): Promise<boolean> {
  if (await readMeta(db, SEEDED)) return false;
  // Loaded here, since only a first start needs their libraries.
  const [{ importFile }, { readOsm }] = await Promise.all([
    import('../import/importFile'),
    import('../osm/readOsm'),
  ]);
  const { city, contentFile, osmFile, seed } = folder;
  const osmSpots = folder.spotsFromOsm ? spotsFromOsm(await readOsm(osmFile), city) : [];
  await inTurn(db, 'seed', async (trx) => {
    if (!(await claimMeta(trx, SEEDED, new Date().toISOString()))) return;
    say('Filling the new database…');
    // The extract goes first, so that the content file can rewrite one of its spots by id.
    await saveContent(trx, { spots: osmSpots.map((item) => ({ item })) });
    if (contentFile) await seedContent(trx, contentFile, city);
    for (const { file, category } of seed) await importFile({ db: trx, folder, say }, file, category);
  });
  return true;
}
