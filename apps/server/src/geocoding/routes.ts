import { LANGUAGES } from '@city-guide/core/text';
import { errorSchema, latSchema, lngSchema, placeLabelSchema } from '@city-guide/core/wire';
import * as z from 'zod';
import type { Routes } from '../http/api';
import { decimalParam, requireInCity } from '../http/position';
import { builtPlaces } from './builtPlaces';
import { createLabeller } from './labeller';

export const geocodingRoutes: Routes = async (api, services) => {
  const { city } = services.folder;
  const labelOf = createLabeller(await builtPlaces(services), city);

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
