import { databaseName } from '../db/database';
import { openServices, type Services } from '../services';
import { type CityOptions, IF_ANOTHER, toServiceOptions } from './cityOptions';

/** Opens a city for a command that runs beside its server, and warns if it had no database until now. */
export async function openCity(options: CityOptions): Promise<Services> {
  const services = await openServices(await toServiceOptions(options));
  const { isNew, dataDir, env, say } = services;
  if (isNew)
    say(`This used ${databaseName({ dataDir, url: env.DATABASE_URL })}, which was new. ${IF_ANOTHER}`);
  return services;
}
