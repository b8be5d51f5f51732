import type { SyncTransport } from '@city-guide/core/sync';
import { syncAnswerSchema, syncFeedSchema } from '@city-guide/core/wire';
import { request, type RequestOptions } from './client';

/** A whole library may have to cross a slow link. */
const TIMEOUT_MS = 30_000;

/** Tied to one token, so that a round which outlasts its session never reaches the next account. */
export function syncTransport(token: string, onServerTime: (time: string) => void): SyncTransport {
  async function call<Answer extends { serverTime: string }>(
    parse: (json: unknown) => Answer,
    options: RequestOptions,
  ): Promise<Answer> {
    const answer = await request('/sync', parse, { ...options, token, timeout: TIMEOUT_MS });
    onServerTime(answer.serverTime);
    return answer;
  }
  return {
    push: (batch) => call(syncAnswerSchema.parse, { method: 'PUT', data: batch }),
    pull: (cursor) => call(syncFeedSchema.parse, { params: cursor === null ? {} : { since: cursor } }),
  };
}
