import { access, constants, mkdir } from 'node:fs/promises';
import { CommandError, reasonOf } from '../errors';

export async function prepareDataDir(dir: string): Promise<void> {
  try {
    // It holds password hashes and people's own places.
    await mkdir(dir, { recursive: true, mode: 0o700 });
    await access(dir, constants.W_OK);
  } catch (error) {
    throw new CommandError(
      `Cannot write to ${dir} (${reasonOf(error)}). Give --data a folder that you may write to.`,
    );
  }
}
