import { fork } from 'node:child_process';
import { once } from 'node:events';
import { CommandError } from '../errors';
import type { ServiceOptions } from '../services';
import { builtOnce } from './builtOnce';
import { readCityFolder } from './cityFolder';
import { prepareDataDir } from './dataFolder';

/**
 * Does a first start's work in a process of its own. Reading an extract takes more memory than serving the
 * city does, and a process never gives it back.
 */
export async function prepareCity({ cityDir, dataDir, say }: ServiceOptions): Promise<void> {
  const folder = await readCityFolder(cityDir);
  await prepareDataDir(dataDir);
  const { ja, en } = folder.city.name;
  // This file's built name has a hash of the server's code, so a new release looks at every part again.
  const part = { name: 'prepared', version: 1, inputs: import.meta.url, progress: `Preparing ${en ?? ja}…` };
  await builtOnce({ folder, dataDir, say }, part, async () => {
    const child = fork(new URL('prepareProcess.mjs', import.meta.url), [cityDir, dataDir]);
    let refusal: string | undefined;
    child.on('message', (message) => (refusal = String(message)));
    const [code, signal] = (await once(child, 'close')) as [number | null, string | null];
    if (code !== 0)
      throw new CommandError(
        refusal ??
          `Preparing the city stopped (${signal ?? 'see above'}). Check the free memory and disk space, and start again.`,
      );
  });
}
