import { issuesTickets } from '@city-guide/core/spots';
import { trialSchedule } from '@city-guide/core/trial';
import { CATEGORIES, contentFeedSchema, TRANSPORT_MODES } from '@city-guide/core/wire';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { contentRoutes } from '../../src/content/routes';
import { saveContent } from '../../src/content/store';
import { seedCity } from '../../src/seed/seedCity';
import { startTestServer, type TestServer } from '../testServer';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer([contentRoutes]);
});
afterAll(() => server.close());

const feed = async () => contentFeedSchema.parse((await server.api.inject('/content')).json());

test('a new database has every category, 60 car parks, 150 issuing shops, the guides and a running trial', async () => {
  const { spots, transportGuides, trialPrograms, city, serverTime } = await feed();
  expect(new Set(spots.map(({ category }) => category))).toEqual(new Set(CATEGORIES));
  expect(spots.filter(({ category }) => category === 'parking')).toHaveLength(60);
  expect(spots.filter(issuesTickets)).toHaveLength(150);
  expect(new Set(transportGuides.map(({ mode }) => mode))).toEqual(new Set(TRANSPORT_MODES));
  expect(trialSchedule(trialPrograms, Date.parse(serverTime), city.utcOffset).running).toHaveLength(1);
});

test('a later start adds nothing, and does not bring back what an editor deleted', async () => {
  await saveContent(server.services.db, { deleted: { spots: ['castle'] } });
  const before = await feed();
  await seedCity(server.services);
  const after = await feed();
  expect(after.spots.map(({ id }) => id)).not.toContain('castle');
  expect(after).toEqual({ ...before, serverTime: after.serverTime });
});
