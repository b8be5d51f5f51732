// The process that prepareCity starts. Its one message, if any, is why it gave up.
import { builtTiles } from '../basemap/buildTiles';
import { CommandError } from '../errors';
import { builtPlaces } from '../geocoding/builtPlaces';
import { openEngine } from '../routing/openEngine';
import { openServices } from '../services';

const [cityDir, dataDir] = process.argv.slice(2) as [string, string];
process.on('disconnect', () => process.exit(1));

try {
  const services = await openServices({
    cityDir,
    dataDir,
    env: process.env,
    say: (line) => console.error(line),
  });
  const graph = services.env.VALHALLA_URL ? undefined : openEngine(services);
  // All are waited for, so that no half-built folder or running program is left behind by another's failure.
  const results = await Promise.allSettled([builtPlaces(services), builtTiles(services), graph]);
  await services.db.destroy();
  for (const result of results) if (result.status === 'rejected') throw result.reason;
  process.exit(0);
} catch (error) {
  if (!(error instanceof CommandError)) throw error;
  process.send?.(error.message, () => process.exit(1));
}
