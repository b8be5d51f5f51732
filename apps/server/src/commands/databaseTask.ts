import { readCityFolder } from '../city/cityFolder';
import type { DatabaseOptions } from '../db/database';
import { CommandError, reasonOf } from '../errors';
import { type CityOptions, toServiceOptions } from './cityOptions';

/** Runs a task on a city's database without seeding it. Any failure, such as a full disk, becomes one line. */
export async function runDatabaseTask(
  verb: string,
  options: CityOptions,
  task: (database: DatabaseOptions, name: string) => Promise<void>,
): Promise<void> {
  const { databaseName } = await import('../db/database');
  const { cityDir, dataDir, env } = await toServiceOptions(options);
  const { city } = await readCityFolder(cityDir);
  const database = { dataDir, url: env.DATABASE_URL, city };
  try {
    await task(database, databaseName(database));
  } catch (error) {
    if (error instanceof CommandError) throw error;
    throw new CommandError(
      `The ${verb} failed (${reasonOf(error)}), and nothing was changed. Mend that and run it again.`,
    );
  }
}
