import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readFile, rename } from 'node:fs/promises';
import { join } from 'node:path';
import type { Services } from '../services';

/**
 * The folder that holds something built from the city's extract, such as the routing graph. `build` runs
 * only when the extract, the bounds or `version` has changed, and its folder appears whole or not at all.
 */
export async function builtOnce(
  { folder, dataDir, say }: Pick<Services, 'folder' | 'dataDir' | 'say'>,
  part: { name: string; version: number; progress: string },
  build: (outDir: string) => Promise<void>,
): Promise<string> {
  const hash = createHash('sha256')
    .update(await readFile(folder.osmFile))
    .update(JSON.stringify([folder.city.bounds, part.version]));
  const parent = join(dataDir, 'built');
  const dir = join(parent, `${part.name}-${hash.digest('hex').slice(0, 16)}`);
  if (existsSync(dir)) return dir;
  say(part.progress);
  await mkdir(parent, { recursive: true });
  const scratch = await mkdtemp(join(parent, `${part.name}-partial-`));
  await build(scratch);
  await rename(scratch, dir);
  return dir;
}
