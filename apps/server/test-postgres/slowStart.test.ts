import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished, test, vi } from 'vitest';
import { readCityFolder } from '../src/city/cityFolder';
import { listContent } from '../src/content/read';
import { SAMPLE_CITY_DIR } from '../src/paths';
import { seedCity } from '../src/seed/seedCity';
import { seedContent } from '../src/seed/seedContent';
import { DATABASES, newDeployment } from './instances';

vi.mock('../src/seed/seedContent', { spy: true });

const QUERY_TIMEOUT_MS = 2000;

test.each(DATABASES)(
  'on %s, an instance outwaits another whose seeding takes longer than a query may',
  async (kind) => {
    const deployment = await newDeployment(kind);
    const folder = await readCityFolder(SAMPLE_CITY_DIR);
    // SQLite's wait for a lock is timed by this clock.
    const start = Date.now();
    const clock = vi.spyOn(performance, 'now').mockImplementation(() => (Date.now() - start) * 30);
    const said: string[] = [];
    const boot = async (url: string) => {
      const db = await deployment.connect(url);
      await seedCity({ db, folder, say: (line) => said.push(line) }).finally(() => db.destroy());
    };
    onTestFinished(async () => (clock.mockRestore(), deployment.close()));

    let second: Promise<void> | undefined;
    vi.mocked(seedContent).mockImplementationOnce(async (...args) => {
      second = boot(deployment.url && `${deployment.url}&query_timeout=${QUERY_TIMEOUT_MS}`);
      await Promise.race([second, sleep(1.5 * QUERY_TIMEOUT_MS)]);
      await seedContent(...args);
    });
    await boot(deployment.url);
    await second;

    expect(said.filter((line) => line.startsWith('Filling'))).toHaveLength(1);
    const db = await deployment.connect();
    expect(await listContent(db, 'transportGuides').finally(() => db.destroy())).toHaveLength(3);
  },
);
