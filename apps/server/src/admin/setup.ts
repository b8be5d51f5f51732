import type { AddressInfo } from 'node:net';
import { DAY_MS } from '@city-guide/core/time';
import { signUpSchema } from '@city-guide/core/wire';
import * as z from 'zod';
import { hashToken, newToken } from '../accounts/sessions';
import { hasEditor } from '../accounts/users';
import type { Database } from '../db/database';
import { readMeta, writeMeta } from '../db/meta';
import { inTransaction, lock } from '../db/transactions';
import { ApiError } from '../errors';
import type { Routes } from '../http/api';
import { urlOf } from '../http/listen';
import { addEditor } from './editors';

const KEY_PREFIX = 'setup:';
const keyOf = (token: string): string => KEY_PREFIX + hashToken(token);

/** Each instance prints a link of its own. All of them end with the first editor, or after a day. */
export async function issueSetupToken(db: Database): Promise<string> {
  const token = newToken();
  await writeMeta(db, keyOf(token), String(Date.now() + DAY_MS));
  return token;
}

export const setupRoutes: Routes = (api, { db, say }) => {
  api.addHook('onListen', async () => {
    if (await hasEditor(db)) return;
    if (!api.hasRoute({ method: 'GET', url: '/admin' }))
      return say(
        'There is no editor yet. Make one with "city-guide editor add EMAIL" and the same --city and --data.',
      );
    const { address, port } = api.server.address() as AddressInfo;
    // The token follows the #, so that it reaches no proxy's log.
    const link = `${urlOf({ host: address, port })}/admin/#/setup?token=${await issueSetupToken(db)}`;
    say(`Make the first editor with this link, which works once, within a day: ${link}`);
  });

  api.post(
    '/admin/api/setup',
    {
      config: { rateLimit: { max: 20, timeWindow: '1 minute' } },
      schema: { hide: true, body: signUpSchema.extend({ token: z.string().max(200) }) },
    },
    async ({ body: { token, ...credentials } }, reply) => {
      await inTransaction(db, async (trx) => {
        await lock(trx, 'setup');
        const isGood = Number(await readMeta(trx, keyOf(token))) > Date.now() && !(await hasEditor(trx));
        if (!isGood) throw new ApiError(410, 'link_used', 'This set-up link has been used or has expired.');
        await trx.deleteFrom('meta').where('key', 'like', `${KEY_PREFIX}%`).execute();
        await addEditor(trx, credentials);
      });
      return reply.code(204).send();
    },
  );
};
