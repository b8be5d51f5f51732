import { resolve } from 'node:path';
import { Command } from 'commander';
import { type CityOptions, withCityOptions } from './cityOptions';
import { runDatabaseTask } from './databaseTask';

export const backupCommand = withCityOptions(new Command('backup'))
  .description("write a city's database, photos included, to one file; the server may keep running")
  .argument('<file>', 'the file to create')
  .action(async (file: string, options: CityOptions) => {
    const { backUp } = await import('../backup/backUp');
    await runDatabaseTask('backup', options, async (database, name) => {
      await backUp(database, resolve(file));
      console.log(`Backed up ${name} to ${resolve(file)}`);
    });
  });
