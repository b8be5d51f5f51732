import { type Answers, type Engine, errorForCode, routerUnavailable } from './engine';

/** Short enough for the app to hear of the failure before its own ten seconds are up. */
const TIMEOUT_MS = 8000;

/** A Valhalla service, through its HTTP API. */
export function remoteEngine(address: string): Engine {
  return async (action, request) => {
    const url = new URL(address);
    url.pathname = `${url.pathname.replace(/\/$/, '')}/${action}`;
    const { ok, body } = await post(url, request).catch(() => {
      throw routerUnavailable();
    });
    if (!ok || !(ANSWER_KEYS[action] in body)) throw errorForCode(body.error_code);
    return body as unknown as Answers[typeof action];
  };
}

/** Tells Valhalla's answer from that of something else at its address. */
const ANSWER_KEYS = { route: 'trip', locate: 'length', sources_to_targets: 'sources_to_targets' };

async function post(url: URL, request: object): Promise<{ ok: boolean; body: Record<string, unknown> }> {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(request),
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  return { ok: response.ok, body: Object(await response.json()) as Record<string, unknown> };
}
