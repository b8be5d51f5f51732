import { access, constants, mkdir } from 'node:fs/promises';
import { type CityFolder, readCityFolder } from './city/cityFolder';
import { type Database, openDatabase } from './db/database';
import { CommandError, reasonOf } from './errors';
import { seedCity } from './seed/seedCity';

/** What every part of the server is handed. */
export interface Services {
  folder: CityFolder;
  dataDir: string;
  db: Database;
  /** Each part reads and checks its own settings from here. */
  env: NodeJS.ProcessEnv;
  /** Tells the operator one line. */
  say: (line: string) => void;
}

export interface ServiceOptions extends Pick<Services, 'env' | 'say'> {
  cityDir: string;
  dataDir: string;
}

export async function openServices({ cityDir, dataDir, env, say }: ServiceOptions): Promise<Services> {
  const folder = await readCityFolder(cityDir);
  await prepareDataDir(dataDir);
  const db = await openDatabase({ dataDir, url: env.DATABASE_URL, city: folder.city });
  const services = { folder, dataDir, db, env, say };
  await seedCity(services);
  return services;
}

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
