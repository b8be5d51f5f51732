import { type CityFolder, readCityFolder } from './city/cityFolder';
import { prepareDataDir } from './city/dataFolder';
import { type Database, openDatabase } from './db/database';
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

export async function openServices({
  cityDir,
  dataDir,
  env,
  say,
}: ServiceOptions): Promise<Services & { isNew: boolean }> {
  const folder = await readCityFolder(cityDir);
  await prepareDataDir(dataDir);
  const db = await openDatabase({ dataDir, url: env.DATABASE_URL, city: folder.city });
  const services = { folder, dataDir, db, env, say };
  return { ...services, isNew: await seedCity(services) };
}
