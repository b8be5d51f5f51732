import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { builtOnce } from '../city/builtOnce';
import { readOsm } from '../osm/readOsm';
import type { Services } from '../services';
import { type Place, placesOf } from './places';

const PLACES = { name: 'places', version: 1, progress: 'Indexing addresses and landmarks…' };

export async function builtPlaces(services: Services): Promise<Place[]> {
  const dir = await builtOnce(services, PLACES, async (outDir) => {
    const places = placesOf(await readOsm(services.folder.osmFile));
    await writeFile(join(outDir, 'places.json'), JSON.stringify(places));
  });
  return JSON.parse(await readFile(join(dir, 'places.json'), 'utf8')) as Place[];
}
