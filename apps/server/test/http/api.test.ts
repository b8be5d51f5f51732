import { gunzipSync } from 'node:zlib';
import { expect, onTestFinished, test, vi } from 'vitest';
import type { Routes } from '../../src/http/api';
import { EMPTY_CITY } from '../data/client';
import { startTestServer } from '../testServer';

let gate = Promise.resolve();
const entered = vi.fn();

const probes: Routes = (api) => {
  api.get('/plain', () => ({}));
  api.get<{ Params: { size: string } }>('/text/:size', ({ params }) => ({ text: 'あ'.repeat(+params.size) }));
  api.get('/strict', { config: { rateLimit: { max: 1, timeWindow: '1 minute' } } }, () => ({}));
  api.get('/slow', async () => (entered(), await gate, {}));
  api.post('/echo', (request) => request.body);
  api.get('/throws/:id', (request) => {
    throw new Error(`Bad row\n    at ${request.url}`);
  });
  api.get('/twice', async (_request, reply) => {
    await reply.send({});
    void reply.send({});
  });
  api.get('/away', () => {
    throw Object.assign(new Error('connect ECONNREFUSED db.internal'), { code: 'ECONNREFUSED' });
  });
};

async function start(env = {}) {
  const log: string[] = [];
  const server = await startTestServer([probes], { cityDir: EMPTY_CITY, env, say: (line) => log.push(line) });
  onTestFinished(server.close);
  const status = async (url: string, more = {}) => (await server.api.inject({ url, ...more })).statusCode;
  return { ...server, log, status };
}

test('every refusal is in the error format, and none quotes the cause of a failure', async () => {
  const { api } = await start();
  const post = (payload: string, type = 'application/json') => ({
    method: 'POST' as const,
    url: '/echo',
    payload,
    headers: { 'content-type': type },
  });
  for (const [request, status, code] of [
    ['/nothing', 404, 'not_found'],
    ['/throws/%E0%A4', 400, 'bad_request'],
    [post('{"cut":'), 400, 'bad_request'],
    [post(JSON.stringify('a'.repeat(1 << 20))), 413, 'too_large'],
    [post('<a/>', 'text/xml'), 415, 'unsupported_type'],
    ['/throws/1', 500, 'internal'],
    ['/away', 503, 'database_unavailable'],
  ] as const) {
    const response = await api.inject(request);
    expect([response.statusCode, response.json()]).toEqual([
      status,
      { error: { code, message: expect.any(String) } },
    ]);
    expect(response.body).not.toMatch(/Bad row|db\.internal/);
  }
});

test('logs hold no positions, tokens, passwords or ids', async () => {
  const { api, log } = await start({ LOG_LEVEL: 'info' });
  const headers = { authorization: 'Bearer SECRET-TOKEN' };
  for (const path of ['/plain', '/nothing/SECRET', '/throws/SECRET', '/throws/%E0SECRET', '/twice', '/away'])
    await api.inject({ url: `${path}?from=33.51234,138.01234`, headers });
  await api.inject({ method: 'POST', url: '/echo', headers, payload: { password: 'SECRET' } });
  await api.inject({
    method: 'POST',
    url: '/echo',
    headers: { 'content-type': 'application/json' },
    payload: '{"password":SECRET',
  });

  expect(log.join('\n')).not.toMatch(/SECRET|33\.51234|138\.01234/);
  const lines = log.filter((line) => line.startsWith('{')).map((line) => JSON.parse(line));
  expect(lines).toContainEqual(
    expect.objectContaining({ req: { method: 'GET', route: '/plain' }, status: 200 }),
  );
  expect(lines.find(({ msg }) => msg === 'Request failed').err.stack).toContain('api.test.ts');
  expect(lines.some(({ err }) => err?.code === 'FST_ERR_REP_ALREADY_SENT')).toBe(true);
});

test('an outage is logged with its cause, in a line now and then', async () => {
  const { status, log } = await start();
  vi.setSystemTime(Date.now());
  onTestFinished(() => void vi.useRealTimers());
  for (let request = 0; request < 20; request++) await status('/away');
  vi.setSystemTime(Date.now() + 60_000);
  await status('/away');
  const refusal = { code: 'database_unavailable', cause: 'ECONNREFUSED' };
  expect(log.filter((line) => line.startsWith('{')).map((line) => JSON.parse(line))).toMatchObject([
    { ...refusal, count: 1 },
    { ...refusal, count: 20 },
  ]);
});

test.each([
  ['', 1],
  ['loopback', 0],
])('with TRUST_PROXY=%j, forwarded requests give %i warning', async (TRUST_PROXY, warnings) => {
  const { api, log } = await start({ TRUST_PROXY });
  const url = await api.listen({ port: 0, host: '127.0.0.1' });
  for (const client of ['203.0.113.1', '203.0.113.2'])
    await (await fetch(`${url}/plain`, { headers: { 'x-forwarded-for': client } })).text();
  expect(log.filter((line) => line.includes('TRUST_PROXY'))).toHaveLength(warnings);
});

test('limits each address, whatever it claims to forward for', async () => {
  const { api, status } = await start({ RATE_LIMIT: '2' });
  expect([await status('/plain'), await status('/plain')]).toEqual([200, 200]);
  const refused = await api.inject({ url: '/plain', headers: { 'x-forwarded-for': '203.0.113.9' } });
  expect([refused.statusCode, refused.json().error.code]).toEqual([429, 'rate_limited']);
  expect(refused.headers['retry-after']).toBeDefined();
  expect(await status('/plain', { remoteAddress: '203.0.113.1' })).toBe(200);
  expect(await status('/health')).toBe(200);
});

test("behind a trusted proxy, a route's own limit counts each client that the proxy saw", async () => {
  const { status } = await start({ RATE_LIMIT: '', TRUST_PROXY: '10.0.0.0/8, loopback' });
  const from = (chain: string) => status('/strict', { headers: { 'x-forwarded-for': chain } });
  expect([await from('203.0.113.1'), await from('203.0.113.2')]).toEqual([200, 200]);
  expect(await from('198.51.100.7, 203.0.113.1, 10.1.1.1')).toBe(429);
});

test("RATE_LIMIT=off lifts a route's own limit too", async () => {
  const { status } = await start({ RATE_LIMIT: 'off' });
  expect([await status('/strict'), await status('/strict')]).toEqual([200, 200]);
});

test('sheds what is over the number of requests at once, and takes requests again afterwards', async () => {
  const { api, status } = await start({ MAX_REQUESTS: '2' });
  let release = () => {};
  gate = new Promise((resolve) => (release = resolve));
  const held = [status('/slow'), status('/slow')];
  await expect.poll(() => entered.mock.calls.length, { timeout: 30_000 }).toBe(2);
  expect((await api.inject('/plain')).json().error.code).toBe('overloaded');
  expect(await status('/health')).toBe(200);
  release();
  expect([...(await Promise.all(held)), await status('/plain')]).toEqual([200, 200, 200]);
});

test('/health is 503 while the database does not answer', async () => {
  const { api, services, status } = await start();
  const away = vi
    .spyOn(services.db.getExecutor(), 'executeQuery')
    .mockRejectedValue(new Error('Connection terminated'));
  expect((await api.inject('/health')).json().error.message).toBe('Not answering: database.');
  away.mockRestore();
  await expect.poll(() => status('/health'), { timeout: 30_000 }).toBe(200);
});

test.each([5000, 50_000])('compresses an answer of %i characters for those who accept it', async (size) => {
  const { api } = await start();
  const ask = (accepted: string) =>
    api.inject({ url: `/text/${size}`, headers: { 'accept-encoding': accepted } });
  const [packed, plain] = [await ask('br;q=1.0, gzip;q=0.9'), await ask('identity')];
  expect(packed.headers['content-encoding']).toBe('gzip');
  expect(String(gunzipSync(packed.rawPayload))).toBe(plain.body);
  expect(plain.json().text).toHaveLength(size);
});

test('lets other origins PUT', async () => {
  const { api } = await start();
  const headers = { origin: 'http://localhost:8081', 'access-control-request-method': 'PUT' };
  const preflight = await api.inject({ method: 'OPTIONS', url: '/sync', headers });
  expect(preflight.headers['access-control-allow-methods']).toContain('PUT');
});
