import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { type Category, categorySchema, type City, citySchema } from '@city-guide/core/wire';
import * as z from 'zod';

const cityFileSchema = citySchema.partial({ id: true }).extend({
  osm: z.string().min(1),
  spotsFromOsm: z.boolean().default(false),
  seed: z.array(z.object({ file: z.string().min(1), category: categorySchema })).default([]),
  content: z.string().min(1).optional(),
});

/** A city's folder, with every path made absolute. */
export interface CityFolder {
  dir: string;
  city: City;
  osmFile: string;
  spotsFromOsm: boolean;
  seed: { file: string; category: Category }[];
  /** Notices, guides and spots for a new database. */
  contentFile?: string;
}

export async function readCityFolder(dir: string): Promise<CityFolder> {
  const json: unknown = JSON.parse(new TextDecoder().decode(await readFile(resolve(dir, 'city.json'))));
  const { osm, spotsFromOsm, seed, content, id, ...city } = cityFileSchema.parse(json);
  return {
    dir: resolve(dir),
    city: { id: id ?? createHash('sha256').update(city.name.ja).digest('hex').slice(0, 12), ...city },
    osmFile: resolve(dir, osm),
    spotsFromOsm,
    seed: seed.map((item) => ({ ...item, file: resolve(dir, item.file) })),
    contentFile: content && resolve(dir, content),
  };
}
