import { resolve } from 'node:path';
import { Command } from 'commander';
import { type CityOptions, IF_ANOTHER, withCityOptions } from './cityOptions';
import { runDatabaseTask } from './databaseTask';

export const restoreCommand = withCityOptions(new Command('restore'))
  .description("replace a city's database with a backup; the server may keep running")
  .argument('<file>', 'a file that the backup command wrote')
  .action(async (file: string, options: CityOptions) => {
    const { restore } = await import('../backup/restore');
    await runDatabaseTask('restore', options, async (database, name) => {
      const kept = await restore(database, resolve(file));
      console.log(`Restored ${resolve(file)} into ${name}. Phones will sync afresh.`);
      console.log(kept ? `What it replaced is kept in ${kept}` : `That database was new. ${IF_ANOTHER}`);
    });
  });
