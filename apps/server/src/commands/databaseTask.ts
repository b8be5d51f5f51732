import { readCityFolder } from '../city/cityFolder';
import type { DatabaseOptions } from '../db/database';
import { CommandError, reasonOf } from '../errors';
import { type CityOptions, toServiceOptions } from './cityOptions';

/** Runs a task on a city's database without seeding it. Any failure, such as a full disk, becomes one line. */
export async function runDatabaseTask<T>(
  name: string,
  options: CityOptions,
  task: (database: DatabaseOptions) => Promise<T>,
): Promise<T> {
  const { cityDir, dataDir, env } = await toServiceOptions(options);
  const { city } = await readCityFolder(cityDir);
  try {
    return await task({ dataDir, url: env.DATABASE_URL, city });
  } catch (error) {
    if (error instanceof CommandError) throw error;
    throw new CommandError(
      `The ${name} failed (${reasonOf(error)}), and nothing was changed. Mend that and run it again.`,
    );
  }
}
