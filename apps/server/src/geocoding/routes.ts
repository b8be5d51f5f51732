import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { LANGUAGES } from '@city-guide/core/text';
import { errorSchema, latSchema, lngSchema, placeLabelSchema } from '@city-guide/core/wire';
import * as z from 'zod';
import { builtOnce } from '../city/builtOnce';
import type { Routes } from '../http/api';
import { decimalParam, requireInCity } from '../http/position';
import { readOsm } from '../osm/readOsm';
import type { Services } from '../services';
import { createLabeller } from './labeller';
import { type Place, placesOf } from './places';

async function loadPlaces(services: Services): Promise<Place[]> {
  const part = { name: 'places', version: 1, progress: 'Indexing addresses and landmarks…' };
  const dir = await builtOnce(services, part, async (outDir) => {
    const places = placesOf(await readOsm(services.folder.osmFile));
    await writeFile(join(outDir, 'places.json'), JSON.stringify(places));
  });
  return JSON.parse(await readFile(join(dir, 'places.json'), 'utf8')) as Place[];
}

export const geocodingRoutes: Routes = async (api, services) => {
  const { city } = services.folder;
  const labelOf = createLabeller(await loadPlaces(services), city);

  api.get(
    '/geocode/reverse',
    {
      schema: {
        summary: 'An address for a position, or what it is near',
        querystring: z.object({
          lat: decimalParam.pipe(latSchema),
          lng: decimalParam.pipe(lngSchema),
          lang: z.enum(LANGUAGES).default('ja'),
        }),
        response: { 200: placeLabelSchema, '4xx': errorSchema },
      },
    },
    ({ query: { lang, ...point } }) => {
      requireInCity(city, point);
      return { label: labelOf(point, lang) };
    },
  );
};
