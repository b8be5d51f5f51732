import { execFile } from 'node:child_process';
import { mkdir, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import type { CityFolder } from '../../city/cityFolder';
import { CommandError } from '../../errors';
import { valhallaConfig } from './config';

export async function buildGraph(folder: CityFolder, outDir: string): Promise<void> {
  const config = join(outDir, 'valhalla.json');
  const country = join(outDir, 'country.osm');
  await mkdir(join(outDir, 'tiles'));
  await writeFile(config, JSON.stringify(valhallaConfig(outDir)));
  await writeFile(country, countryAround(folder));
  await run('valhalla_build_admins', config, country);
  await run('valhalla_build_tiles', config, folder.osmFile);
}

/**
 * Valhalla takes the side of the road and the languages of street names from the country's border, which an
 * extract lacks. It knows Japan by name, and takes a country that it does not know to drive on the right.
 */
function countryAround({ city, driveOn }: CityFolder): string {
  const [west, south, east, north] = city.bounds;
  const corners = [
    [west - 1, south - 1],
    [east + 1, south - 1],
    [east + 1, north + 1],
    [west - 1, north + 1],
  ];
  const tags = {
    type: 'boundary',
    boundary: 'administrative',
    admin_level: '2',
    ...(driveOn === 'left'
      ? { name: 'Japan', 'ISO3166-1': 'JP' }
      : { name: 'Elsewhere', default_language: 'ja;en' }),
  };
  return `<osm version="0.6">
    ${corners.map(([lng, lat], at) => `<node id="${at + 1}" lon="${lng}" lat="${lat}"/>`).join('')}
    <way id="1">${[1, 2, 3, 4, 1].map((id) => `<nd ref="${id}"/>`).join('')}</way>
    <relation id="1">
      <member type="way" ref="1" role="outer"/>
      ${Object.entries(tags)
        .map(([key, value]) => `<tag k="${key}" v="${value}"/>`)
        .join('')}
    </relation>
  </osm>`;
}

/** Runs the program itself, because the package's wrapper reports a crash as success. */
async function run(program: string, config: string, input: string): Promise<void> {
  const packageDir = dirname(createRequire(import.meta.url).resolve('@valhallajs/valhallajs'));
  try {
    await promisify(execFile)(join(packageDir, process.platform, process.arch, program), [
      '--config',
      config,
      input,
    ]);
  } catch (error) {
    const { stderr, signal, code } = error as { stderr?: string; signal?: string; code?: number | string };
    const reason = stderr?.trim().split('\n').at(-1)?.replace('what():', '').trim() || (signal ?? code);
    throw new CommandError(
      `Cannot build the routing graph from ${input} (${reason}). It must be a whole .osm.pbf file with roads, sorted by id; export it again.`,
    );
  }
}
