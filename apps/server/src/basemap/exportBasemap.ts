import { cp, mkdir, readFile, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { MAP_FONT } from '@city-guide/core/map';
import type { Services } from '../services';
import { builtTiles, gzippedTileFile } from './buildTiles';
import { GLYPHS_DIR } from './glyphs';
import { tilePath, tilesOf } from './tiles';

const FONT_NOTICE = `These glyphs are made from Noto Sans, copyright Google LLC, under the SIL Open Font License 1.1:
https://openfontlicense.org
`;

/**
 * Writes the files that the server has under /map, uncompressed, since a file has no Content-Encoding.
 * Empty glyph ranges go too: a range that fails to load holds back every label of its tile.
 */
export async function exportBasemap(services: Services, outDir: string): Promise<void> {
  const built = await builtTiles(services);
  for (const tile of tilesOf(services.folder.city.bounds)) {
    const file = join(outDir, 'tiles', tilePath(tile));
    await mkdir(dirname(file), { recursive: true });
    await writeFile(file, gunzipSync(await readFile(gzippedTileFile(built, tile))));
  }
  await cp(GLYPHS_DIR, join(outDir, 'glyphs', MAP_FONT), { recursive: true });
  await writeFile(join(outDir, 'glyphs', 'NOTICE.txt'), FONT_NOTICE);
}
