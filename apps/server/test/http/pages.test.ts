import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { afterAll, beforeAll, expect, test } from 'vitest';
import type { Api } from '../../src/http/api';
import { createApi } from '../../src/http/createApi';
import { servePages } from '../../src/http/pages';

const dist = mkdtempSync(join(tmpdir(), 'city-guide-'));
const SCRIPT = '//'.repeat(2000);
const BUILT_COPY = gzipSync(SCRIPT, { level: 1 });
const FILES = {
  'web/index.html': 'preview',
  'web/.built': 'stamp',
  'web/_expo/static/js/web/index-0a1b.js': SCRIPT,
  'web/_expo/static/js/web/index-0a1b.js.gz': BUILT_COPY,
  'admin/index.html': 'office',
  'admin/assets/index-0a1b.js': '//',
  'server/cli.mjs': 'server',
};
let api: Api;

beforeAll(async () => {
  for (const [path, text] of Object.entries(FILES)) {
    mkdirSync(dirname(join(dist, path)), { recursive: true });
    writeFileSync(join(dist, path), text);
  }
  api = await createApi({ env: {}, say: () => {} });
  await servePages(api, dist);
});
afterAll(async () => {
  await api.close();
  rmSync(dist, { recursive: true });
});

test.each([
  ['/', 'preview'],
  ['/spots/osm-n1', 'preview'],
  ['/notices/v1.2?from=push', 'preview'],
  ['/administration', 'preview'],
  ['/admin', 'office'],
  ['/admin/', 'office'],
  ['/admin/spots/1', 'office'],
])('opening %s gives the %s', async (url, page) => {
  const { body, headers } = await api.inject({ url, headers: { accept: 'text/html,*/*' } });
  expect([body, headers['cache-control']]).toEqual([page, 'no-cache']);
  expect(headers['content-security-policy']).toContain("worker-src 'self' blob:");
  expect(headers['content-security-policy']).not.toContain('upgrade-insecure-requests');
});

test.each(['/nothing', '/admin/api/nothing', '/assets/gone.js', '/.built', '/%2e%2e/server/cli.mjs'])(
  'asking for %s gives a JSON 404',
  async (url) => {
    const response = await api.inject({ url, headers: { accept: '*/*' } });
    expect([response.statusCode, response.json().error.code]).toEqual([404, 'not_found']);
    expect(response.headers['cache-control'] ?? '').not.toContain('immutable');
  },
);

test('files named by their content are compressed and kept for good', async () => {
  const { headers } = await api.inject({
    url: '/_expo/static/js/web/index-0a1b.js',
    headers: { 'accept-encoding': 'br' },
  });
  expect(headers).toMatchObject({
    'content-encoding': 'br',
    'cache-control': expect.stringContaining('immutable'),
  });
  expect((await api.inject('/admin/assets/index-0a1b.js')).headers['cache-control']).toContain('immutable');
});

test("a browser gets the build's compressed copy, and a client that asks for none the file itself", async () => {
  const url = '/_expo/static/js/web/index-0a1b.js';
  const { rawPayload, headers } = await api.inject({
    url,
    headers: { 'accept-encoding': 'gzip, deflate, br, zstd' },
  });
  expect(rawPayload).toEqual(BUILT_COPY);
  expect(headers).toMatchObject({
    'content-encoding': 'gzip',
    'content-type': expect.stringContaining('javascript'),
    vary: 'accept-encoding',
  });
  expect((await api.inject(url)).body).toBe(SCRIPT);
});

test('pages that are not built stop the start', async () => {
  await expect(servePages(api, join(dist, 'none'))).rejects.toThrow(/npm run build.*--api-only/);
});
