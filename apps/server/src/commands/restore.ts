import { resolve } from 'node:path';
import { Command } from 'commander';
import { type CityOptions, withCityOptions } from './cityOptions';
import { runDatabaseTask } from './databaseTask';

export const restoreCommand = withCityOptions(new Command('restore'))
  .description("replace a city's database with a backup; the server may keep running")
  .argument('<file>', 'a file that the backup command wrote')
  .action(async (file: string, options: CityOptions) => {
    const { restore } = await import('../backup/restore');
    const kept = await runDatabaseTask('restore', options, (database) => restore(database, resolve(file)));
    console.log(`Restored ${resolve(file)}. Phones will sync afresh.`);
    if (kept) console.log(`What it replaced is kept in ${kept}`);
  });
