import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { Command } from 'commander';
import { CommandError } from '../errors';
import { PACKAGE_ROOT } from '../paths';
import { type CityOptions, withCityOptions } from './cityOptions';

const APP_DIR = join(PACKAGE_ROOT, 'apps', 'mobile');

export const bundleCommand = withCityOptions(new Command('bundle'))
  .description("write what a phone build carries: the city's tiles, glyphs and shelters")
  .option('--out <dir>', 'where to write it (default: apps/mobile/.city)')
  .action(async ({ out, ...options }: CityOptions & { out?: string }) => {
    if (!out && !existsSync(APP_DIR))
      throw new CommandError("The app's source is not here. Give --out its apps/mobile/.city folder.");
    const outDir = resolve(out ?? join(APP_DIR, '.city'));
    const { openCity } = await import('./openCity');
    const { writeBundle } = await import('../basemap/writeBundle');
    const services = await openCity(options);
    const shelters = await writeBundle(services, outDir).finally(() => services.db.destroy());
    console.log(`Wrote the map of ${services.folder.city.name.ja} and ${shelters} shelters to ${outDir}`);
  });
