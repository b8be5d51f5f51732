import { CATEGORIES } from '@city-guide/core/wire';
import { Command, Option } from 'commander';
import type { ImportOptions } from '../import/importCommand';
import { withCityOptions } from './cityOptions';

export const importCommand = withCityOptions(new Command('import'))
  .description("add or update a city's spots from a CSV, XLSX or GeoJSON file")
  .argument('<file>', 'the file to import')
  .addOption(
    new Option('--category <category>', 'what its spots are').choices(CATEGORIES).makeOptionMandatory(),
  )
  .option('--dry-run', 'only show what would happen; without --city or --data, only read the file')
  .option('--json', 'print the spots and the skipped rows as JSON')
  .option('--keep-missing', 'leave published the spots that are no longer in the file')
  // Loaded here, so that the other commands start without the file readers.
  .action(async (file: string, options: ImportOptions) =>
    (await import('../import/importCommand')).runImport(file, options),
  );
