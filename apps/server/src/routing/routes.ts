import { isWithin } from '@city-guide/core/geo';
import {
  errorSchema,
  parkingChoiceSchema,
  routeSchema,
  stopOrderSchema,
  travelModeSchema,
} from '@city-guide/core/wire';
import * as z from 'zod';
import { countedApart, type Routes } from '../http/api';
import { decimalParam, positionParam, positionsParam, requireInCity } from '../http/position';
import { openEngine } from './openEngine';
import { bestCarPark } from './parking';
import { findRoute, travelTimes } from './router';
import { quickestOrder } from './stopOrder';
import { noRoute } from './valhalla/engine';

const MOST_STOPS = 10;
const MOST_CAR_PARKS = 200;

const ends = { from: positionParam, to: positionParam };
const stepFree = z.stringbool().optional().describe('true to walk without steps');
const failures = { '4xx': errorSchema, 503: errorSchema };
/** A table of times costs as much as dozens of routes. */
const tableLimit = { rateLimit: { max: 600, timeWindow: '1 minute' } };

export const routingRoutes: Routes = async (api, services) => {
  const { city } = services.folder;
  const { engine, check } = await openEngine(services);
  api.healthChecks.set('router', check);

  api.get(
    '/route',
    {
      config: countedApart,
      // Checking each coordinate of our own answer would take a tenth as long as finding the route.
      serializerCompiler: () => JSON.stringify,
      schema: {
        summary: 'A route on foot or by car, with its steps',
        querystring: z.object({
          ...ends,
          mode: travelModeSchema,
          stepFree,
          heading: decimalParam.pipe(z.number().min(0).max(360)).optional().describe('Degrees from north'),
        }),
        response: { 200: routeSchema, ...failures },
      },
    },
    ({ query }) => {
      requireInCity(city, query.from, query.to);
      return findRoute(engine, query);
    },
  );

  api.get(
    '/route/order',
    {
      config: tableLimit,
      schema: {
        summary: 'The quickest order to visit some stops, beginning at the first',
        querystring: z.object({ stops: positionsParam(2, MOST_STOPS), mode: travelModeSchema, stepFree }),
        response: { 200: stopOrderSchema, ...failures },
      },
    },
    async ({ query: { stops, ...travel } }) => {
      requireInCity(city, ...stops);
      const quickest = quickestOrder(await travelTimes(engine, stops, stops, travel));
      if (quickest.givenDurationSec === Infinity) throw noRoute();
      return quickest;
    },
  );

  api.get(
    '/route/parking',
    {
      config: tableLimit,
      schema: {
        summary: 'The car park with the least drive plus walk',
        querystring: z.object({ ...ends, candidates: positionsParam(1, MOST_CAR_PARKS), stepFree }),
        response: { 200: parkingChoiceSchema, ...failures },
      },
    },
    async ({ query: { candidates, ...trip } }) => {
      requireInCity(city, trip.from, trip.to);
      const inCity = candidates.filter((carPark) => isWithin(carPark, city.bounds));
      return { index: candidates.indexOf(await bestCarPark(engine, trip, inCity)) };
    },
  );
};
