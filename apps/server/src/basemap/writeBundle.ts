import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { listContent } from '../content/read';
import { CommandError, reasonOf } from '../errors';
import type { Services } from '../services';
import { exportBasemap } from './exportBasemap';

const BASEMAP = 'basemap';
const CONTENT = 'content.json';

async function refuseForeignFolder(outDir: string): Promise<void> {
  if (!existsSync(outDir)) return;
  const names = await readdir(outDir).catch(() => {
    throw new CommandError(`${outDir} is not a folder that can be read. Give --out a new folder.`);
  });
  const own = names.filter((name) => !name.startsWith('.DS_Store')).sort();
  if (own.length > 0 && own.join() !== [BASEMAP, CONTENT].join())
    throw new CommandError(`${outDir} holds files that are not a bundle. Give --out a new or empty folder.`);
}

async function scratchBeside(outDir: string): Promise<string> {
  try {
    await mkdir(dirname(outDir), { recursive: true });
    return await mkdtemp(`${outDir}-partial-`);
  } catch (error) {
    throw new CommandError(`Cannot write to ${outDir} (${reasonOf(error)}). Give --out another folder.`);
  }
}

/** Writes what a phone build carries, in place of any earlier bundle, and returns the number of shelters. */
export async function writeBundle(services: Services, outDir: string): Promise<number> {
  await refuseForeignFolder(outDir);
  const syncedAt = Date.now();
  const shelters = (await listContent(services.db, 'spots'))
    .filter(({ item, draft }) => item.category === 'shelter' && item.published && !draft)
    .map(({ item }) => item);

  const scratch = await scratchBeside(outDir);
  try {
    await exportBasemap(services, join(scratch, BASEMAP));
    await writeFile(
      join(scratch, CONTENT),
      JSON.stringify({ city: services.folder.city, syncedAt, spots: shelters }),
    );
    await rm(outDir, { recursive: true, force: true });
    await rename(scratch, outDir);
  } finally {
    await rm(scratch, { recursive: true, force: true });
  }
  return shelters.length;
}
