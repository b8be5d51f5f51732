import { readFile } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import type { City } from '@city-guide/core/wire';
import * as z from 'zod';
import { saveContent } from '../content/store';
import type { Database } from '../db/database';
import { ApiError, CommandError } from '../errors';
import { savePhoto } from '../photos/store';
import { photoFilesOf, replacePhotoFiles } from './contentPhotos';
import { type CityContent, contentSchema } from './contentSchema';

const broken = (file: string, cause: string) =>
  new CommandError(`${file}: ${cause.replace(/\s+/g, ' ')}. Correct it and start again.`);

const readBytes = (file: string) =>
  readFile(file).catch(({ code }: NodeJS.ErrnoException) => {
    throw new CommandError(`Cannot read ${file} (${code}). Put the file there, or correct its path.`);
  });

async function readContent(file: string, city: City): Promise<CityContent> {
  const text = new TextDecoder().decode(await readBytes(file));
  if (text.includes('\uFFFD')) throw broken(file, 'it is not saved as UTF-8');
  try {
    return contentSchema(city, Date.now()).parse(JSON.parse(text));
  } catch (error) {
    if (error instanceof SyntaxError) throw broken(file, `it is not valid JSON (${error.message})`);
    if (!(error instanceof z.ZodError)) throw error;
    const { path, message } = error.issues[0]!;
    throw broken(file, path.length > 0 ? `${z.core.toDotPath(path)}: ${message}` : message);
  }
}

async function storePhoto(db: Database, file: string): Promise<string> {
  try {
    return await savePhoto(db, await readBytes(file));
  } catch (error) {
    throw error instanceof ApiError ? new CommandError(`${file}: ${error.message}`) : error;
  }
}

const entries = <Item>(items: Item[]) => items.map((item) => ({ item }));

/** Saves a city's `content` file and the pictures that it names. */
export async function seedContent(db: Database, file: string, city: City): Promise<void> {
  const written = await readContent(file, city);
  const stored = new Map<string, string>();
  for (const path of photoFilesOf(written))
    stored.set(path, await storePhoto(db, resolve(dirname(file), path)));
  const content = replacePhotoFiles(written, (path) => stored.get(path)!);
  await saveContent(db, {
    spots: entries(content.spots),
    notices: entries(content.notices),
    transportGuides: entries(content.transportGuides),
    trialPrograms: entries(content.trialPrograms),
    parkingProgram: content.parkingProgram && { item: content.parkingProgram },
  });
}
