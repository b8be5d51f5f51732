import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import {
  contentFeedSchema,
  redemptionAnswerSchema,
  sessionSchema,
  syncAnswerSchema,
  syncFeedSchema,
  type SyncRequest,
} from '@city-guide/core/wire';

/** A city on the sample's streets that seeds nothing. */
export const EMPTY_CITY = join(import.meta.dirname, '..', 'emptyCity');
export const PASSWORD = 'correct horse';

export const newEmail = (): string => `${randomUUID()}@example.org`;

/** Speaks HTTP to a running server, and checks each answer against its wire schema. */
export function clientOf(url: string, token?: string) {
  const send = async (method: string, path: string, body?: unknown) => {
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    return { status: response.status, body: text ? (JSON.parse(text) as unknown) : undefined };
  };
  const succeed = async (method: string, path: string, body?: unknown) => {
    const answer = await send(method, path, body);
    if (answer.status >= 300) throw new Error(`${method} ${path}: ${JSON.stringify(answer)}`);
    return answer.body;
  };
  return {
    send,
    content: async (since = '') => contentFeedSchema.parse(await succeed('GET', `/content?since=${since}`)),
    pull: async (since = '') => syncFeedSchema.parse(await succeed('GET', `/sync?since=${since}`)),
    push: async (records: SyncRequest) =>
      syncAnswerSchema.parse(await succeed('PUT', '/sync', records)).results,
    redeem: async (use: object) =>
      redemptionAnswerSchema.parse(await succeed('POST', '/redemptions', use)).status,
  };
}
export type Client = ReturnType<typeof clientOf>;

/** A new account, and a client that is signed in to it. */
export async function signUp(url: string, email = newEmail()) {
  const { body } = await clientOf(url).send('POST', '/auth/accounts', { email, password: PASSWORD });
  const session = sessionSchema.parse(body);
  return { ...clientOf(url, session.token), ...session, email };
}
