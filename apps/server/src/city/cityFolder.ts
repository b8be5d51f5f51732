import { createHash } from 'node:crypto';
import { readFile, stat } from 'node:fs/promises';
import { resolve } from 'node:path';
import { isWithin } from '@city-guide/core/geo';
import { type Category, categorySchema, type City, citySchema } from '@city-guide/core/wire';
import * as z from 'zod';
import { CommandError, reasonOf } from '../errors';

const cityFileSchema = citySchema
  .partial({ id: true })
  .extend({
    osm: z.string().min(1),
    driveOn: z.enum(['left', 'right']).default('left'),
    spotsFromOsm: z.boolean().default(false),
    seed: z.array(z.object({ file: z.string().min(1), category: categorySchema })).default([]),
    content: z.string().min(1).optional(),
  })
  // A misspelt key would otherwise pass for one that was left out.
  .strict()
  .refine(({ start, bounds }) => isWithin(start, bounds), {
    path: ['start'],
    error: 'Expected a point inside the bounds',
  });

/** A city's folder, with every path made absolute. */
export interface CityFolder {
  dir: string;
  city: City;
  osmFile: string;
  driveOn: 'left' | 'right';
  spotsFromOsm: boolean;
  seed: { file: string; category: Category }[];
  /** Notices, guides and spots for a new database. */
  contentFile?: string;
}

export async function readCityFolder(dir: string): Promise<CityFolder> {
  const file = resolve(dir, 'city.json');
  const parsed = cityFileSchema.safeParse(await readJson(file));
  if (!parsed.success) {
    const { path, message } = parsed.error.issues[0]!;
    throw new CommandError(`Correct ${path.length > 0 ? `"${path.join('.')}" in ` : ''}${file}. ${message}.`);
  }
  const { osm, driveOn, spotsFromOsm, seed, content, id, ...city } = parsed.data;
  const folder = {
    dir: resolve(dir),
    city: { id: id ?? createHash('sha256').update(city.name.ja).digest('hex').slice(0, 12), ...city },
    osmFile: resolve(dir, osm),
    driveOn,
    spotsFromOsm,
    seed: seed.map((item) => ({ ...item, file: resolve(dir, item.file) })),
    contentFile: content && resolve(dir, content),
  };
  for (const named of [folder.osmFile, folder.contentFile, ...folder.seed.map((item) => item.file)]) {
    if (named && !(await isFile(named)))
      throw new CommandError(`${file} names ${named}, which is not there. Add the file or correct the name.`);
  }
  return folder;
}

const isFile = (path: string): Promise<boolean> =>
  stat(path).then(
    (entry) => entry.isFile(),
    () => false,
  );

async function readJson(file: string): Promise<unknown> {
  const bytes = await readFile(file).catch((error: unknown) => {
    throw new CommandError(
      `Cannot read ${file} (${reasonOf(error)}). Give --city a folder with a city.json.`,
    );
  });
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch (error) {
    throw new CommandError(
      error instanceof SyntaxError
        ? `${file} is not valid JSON (${reasonOf(error)}). Correct it there.`
        : `${file} is not UTF-8 text. Save it again as UTF-8.`,
    );
  }
}
