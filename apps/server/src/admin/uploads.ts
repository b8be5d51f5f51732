import { LANGUAGES } from '@city-guide/core/text';
import { categorySchema } from '@city-guide/core/wire';
import multipart from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import pLimit from 'p-limit';
import * as z from 'zod';
import { ApiError } from '../errors';
import type { Routes } from '../http/api';
import { importElsewhere } from '../import/importElsewhere';
import { MAX_FILE_BYTES, MEGABYTE } from '../import/limits';
import { fileMessages } from '../import/messages';
import { uploadPhoto } from '../photos/lifetime';
import { MAX_PHOTO_BYTES } from '../photos/store';

/** Room beside the file for the ids of the spots to keep. */
const FIELD_BYTES = 4 * MEGABYTE;

const importQuerySchema = z.object({
  category: categorySchema,
  language: z.enum(LANGUAGES).default('en'),
  digest: z.string().max(100).optional(),
});

interface Upload {
  bytes: Buffer;
  fileName: string;
  /** The text of the field that came before the file, if any. */
  field: string;
}

async function receive(request: FastifyRequest, maxBytes: number, tooLarge: string): Promise<Upload> {
  const refusal = new ApiError(413, 'too_large', tooLarge);
  if (Number(request.headers['content-length']) > maxBytes + FIELD_BYTES) throw refusal;
  const limits = { fileSize: maxBytes, fieldSize: FIELD_BYTES, files: 1, fields: 1 };
  let field = '';
  for await (const part of request.parts({ limits })) {
    if (part.type === 'field') field = String(part.value);
    else {
      const bytes = await part.toBuffer();
      if (part.file.truncated) throw refusal;
      return { bytes, fileName: (part.filename ?? '').replaceAll('\0', ''), field };
    }
  }
  throw new ApiError(400, 'bad_request', 'The request has no file.');
}

export const uploadRoutes: Routes = async (api, { db, dataDir, env, folder }) => {
  await api.register(multipart, { throwFileSizeLimit: false });

  api.post('/photos', async (request, reply) => {
    const tooLarge = `The photo is larger than ${MAX_PHOTO_BYTES / MEGABYTE} MB.`;
    const { bytes } = await receive(request, MAX_PHOTO_BYTES, tooLarge);
    return reply.code(201).send({ path: await uploadPhoto(db, bytes) });
  });

  // One import at a time, since each may take hundreds of megabytes.
  const inTurn = pLimit(1);
  const database = { dataDir, url: env.DATABASE_URL, city: folder.city };

  api.post('/imports', { schema: { querystring: importQuerySchema } }, async (request, reply) => {
    const { query } = request;
    const { bytes, fileName, field } = await receive(
      request,
      MAX_FILE_BYTES,
      fileMessages.tooLarge[query.language],
    );
    const job = { ...query, bytes, fileName, database, keep: field.split(/\r?\n/) };
    return reply.type('application/json').send(await inTurn(importElsewhere, job));
  });
};
