import { mkdtemp, rm } from 'node:fs/promises';
import { join } from 'node:path';

/** Lends a private folder inside `parent`, and removes it afterwards. */
export async function withScratchDir<T>(parent: string, work: (dir: string) => Promise<T>): Promise<T> {
  const dir = await mkdtemp(join(parent, '.city-guide-'));
  try {
    return await work(dir);
  } finally {
    await rm(dir, { recursive: true, force: true });
  }
}
