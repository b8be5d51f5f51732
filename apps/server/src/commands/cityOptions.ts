import { join, resolve } from 'node:path';
import type { Command } from 'commander';
import { readCityFolder } from '../city/cityFolder';
import { SAMPLE_CITY_DIR } from '../paths';
import type { ServiceOptions } from '../services';

export interface CityOptions {
  city?: string;
  data?: string;
}

/** A slip in `--data` makes a second database, which a command would otherwise work on unnoticed. */
export const IF_ANOTHER = 'If you meant another, give the --data and DATABASE_URL that the server runs with.';

export function withCityOptions(command: Command): Command {
  return command
    .option('--city <dir>', 'the city folder (default: the sample city)')
    .option('--data <dir>', "the city's database and built files (default: .data/<city id>)");
}

export async function toServiceOptions({
  city = SAMPLE_CITY_DIR,
  data,
}: CityOptions): Promise<ServiceOptions> {
  const dataDir = resolve(data ?? join('.data', (await readCityFolder(city)).city.id));
  return { cityDir: city, dataDir, env: process.env, say: (line) => console.error(line) };
}
