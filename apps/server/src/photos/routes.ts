import { HOUR_MS } from '@city-guide/core/time';
import * as z from 'zod';
import { ApiError } from '../errors';
import { countedApart, type Routes } from '../http/api';
import { deleteUnusedPhotos } from './lifetime';
import { findPhoto } from './store';

/** A phone keeps a photo for good. A shared cache asks again each hour, since the photo may have been deleted. */
const CACHING = 'public, max-age=31536000, s-maxage=3600, immutable';

export const photoRoutes: Routes = (api, { db }) => {
  const sweeper = setInterval(
    () => deleteUnusedPhotos(db).catch(() => api.log.warn('Unused photos could not be deleted')),
    HOUR_MS,
  ).unref();
  api.addHook('onClose', async () => clearInterval(sweeper));

  api.get(
    '/photos/:file',
    {
      config: countedApart,
      schema: { summary: "One of a spot's uploaded photos", params: z.object({ file: z.string() }) },
    },
    async (request, reply) => {
      const id = /^([0-9a-f]{32})\.webp$/.exec(request.params.file)?.[1];
      const photo = id && (await findPhoto(db, id));
      if (!photo) throw new ApiError(404, 'not_found', 'There is no such photo.');
      return reply
        .type(photo.type)
        .header('cache-control', CACHING)
        .header('cross-origin-resource-policy', 'cross-origin')
        .send(photo.bytes);
    },
  );
};
