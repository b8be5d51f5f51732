import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, readFile, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Services } from '../services';

interface Part {
  name: string;
  /** Raise it when the build's output changes. */
  version: number;
  /** Anything else that the output depends on. */
  inputs?: unknown;
  progress: string;
}

/**
 * The folder that holds something built from the city's extract, such as the routing graph. `build` runs
 * only when the extract, the bounds or the part has changed, and its folder appears whole or not at all.
 */
export async function builtOnce(
  { folder, dataDir, say }: Pick<Services, 'folder' | 'dataDir' | 'say'>,
  part: Part,
  build: (outDir: string) => Promise<void>,
): Promise<string> {
  const hash = createHash('sha256')
    .update(await readFile(folder.osmFile))
    .update(JSON.stringify([folder.city.bounds, part.version, part.inputs]));
  const parent = join(dataDir, 'built');
  const dir = join(parent, `${part.name}-${hash.digest('hex').slice(0, 16)}`);
  if (!existsSync(dir)) {
    say(part.progress);
    await mkdir(parent, { recursive: true });
    const scratch = await mkdtemp(join(parent, `${part.name}-partial-`));
    try {
      await build(scratch);
      await rename(scratch, dir);
    } catch (error) {
      await remove(scratch);
      // Another process may have finished the same build first, and swept this one away.
      if (!existsSync(dir)) throw error;
    }
  }
  const ofThisPart = new RegExp(`^${part.name}-(partial-\\w+|[0-9a-f]{16})$`);
  const others = (await readdir(parent)).filter(
    (name) => ofThisPart.test(name) && join(parent, name) !== dir,
  );
  await Promise.all(others.map((name) => remove(join(parent, name))));
  return dir;
}

/** What cannot go now, because another process is still writing to it, goes at the next start. */
const remove = (dir: string): Promise<void> =>
  rm(dir, { recursive: true, force: true }).catch(() => undefined);
