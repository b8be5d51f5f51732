// Stand-ins for what lies beyond Sentry's JavaScript SDK: its service, and its native half on a phone.
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

/** Takes envelopes as Sentry's service does, unless `status` is null: then it never answers. */
export async function startSentryService(status: number | null = 200) {
  const envelopes: string[] = [];
  const service = createServer((request, response) => {
    let body = '';
    request.on('data', (chunk) => (body += chunk));
    request.on('end', () => {
      envelopes.push(body);
      if (status !== null) response.writeHead(status).end('{}');
    });
  });
  await once(service.listen(0, '127.0.0.1'), 'listening');
  const dsn = `http://key@127.0.0.1:${(service.address() as AddressInfo).port}/1`;
  async function stop() {
    service.closeAllConnections();
    await new Promise((resolve) => service.close(resolve));
  }
  return { dsn, envelopes, stop };
}

/** It has seen a route request, as the real one would have if it kept breadcrumbs. */
export const nativeSentry = {
  initNativeSdk: jest.fn(async (_options: object) => true),
  closeNativeSdk: async () => {},
  captureEnvelope: jest.fn(async (_base64: string) => true),
  setTag: jest.fn(),
  disableNativeFramesTracking: () => {},
  setContext: () => {},
  addBreadcrumb: jest.fn(),
  fetchModules: async () => null,
  fetchNativeSdkInfo: async () => null,
  fetchNativeRelease: async () => ({ id: 'org.example.cityguide', version: '1.2.3', build: '4' }),
  fetchNativeDeviceContexts: async () => ({
    user: { id: 'installation' },
    contexts: { device: { model: 'Phone 1' } },
    breadcrumbs: [{ category: 'http', data: { url: 'https://guide.example/route?from=35.01161,135.76812' } }],
  }),
};
