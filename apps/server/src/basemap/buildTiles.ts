import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { builtOnce } from '../city/builtOnce';
import { readOsm } from '../osm/readOsm';
import type { Services } from '../services';
import { mapFeatures } from './features';
import { type TileAddress, tileCutter, tilePath, tilesOf } from './tiles';

/** Raise the version when the tiles' content changes, so that existing data folders build them again. */
const TILES = { name: 'tiles', version: 1, progress: 'Drawing the map…' };

export const gzippedTileFile = (dir: string, tile: TileAddress): string => join(dir, `${tilePath(tile)}.gz`);

/** The folder of the city's gzipped vector tiles. */
export function builtTiles(services: Pick<Services, 'folder' | 'dataDir' | 'say'>): Promise<string> {
  const { osmFile, city } = services.folder;
  return builtOnce(services, TILES, async (dir) => {
    const cut = tileCutter(mapFeatures(await readOsm(osmFile), city.bounds));
    for (const tile of tilesOf(city.bounds)) {
      const file = gzippedTileFile(dir, tile);
      await mkdir(dirname(file), { recursive: true });
      await writeFile(file, gzipSync(cut(tile)));
    }
  });
}
