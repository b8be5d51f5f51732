import * as z from 'zod';
import { ApiError } from '../errors';
import type { Routes } from '../http/api';
import { findPhoto } from './store';

export const photoRoutes: Routes = (api, { db }) => {
  api.get(
    '/photos/:file',
    { schema: { summary: "One of a spot's uploaded photos", params: z.object({ file: z.string() }) } },
    async (request, reply) => {
      const id = /^([0-9a-f]{32})\.webp$/.exec(request.params.file)?.[1];
      const photo = id && (await findPhoto(db, id));
      if (!photo) throw new ApiError(404, 'not_found', 'There is no such photo.');
      return reply
        .type(photo.type)
        .header('cache-control', 'public, max-age=31536000, immutable')
        .header('cross-origin-resource-policy', 'cross-origin')
        .send(photo.bytes);
    },
  );
};
