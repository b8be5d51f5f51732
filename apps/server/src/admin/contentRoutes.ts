import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { editSchemas } from '@city-guide/core/admin';
import { CONTENT_KINDS, type ContentKind, idSchema, type Spot } from '@city-guide/core/wire';
import * as z from 'zod';
import { findParkingProgram } from '../content/read';
import { PARKING_PROGRAM_ID, saveContent } from '../content/store';
import type { Database } from '../db/database';
import { ApiError } from '../errors';
import type { Api, Routes } from '../http/api';
import { exportCsv } from '../import/exportCsv';
import type { Services } from '../services';
import { Catalogue, searchSchema } from './catalogue';
import { MOST_IDS, pageOf, pageSchema } from './paging';
import {
  type AdminRecord,
  deleteRecord,
  findRecords,
  refuseOutsideCity,
  saveRecord,
  setPublished,
} from './records';
import { countRedemptions } from './redemptions';

const EXPORT_PAGE_ROWS = 500;
const params = z.object({ id: idSchema });
const ids = z.array(idSchema).max(MOST_IDS);

async function* spotPages(db: Database, spotIds: string[]): AsyncGenerator<Spot[]> {
  for (let start = 0; start < spotIds.length; start += EXPORT_PAGE_ROWS, await nextTurn())
    yield await findRecords(db, 'spots', spotIds.slice(start, start + EXPORT_PAGE_ROWS));
}

function serveReads(api: Api, { db, folder }: Services, kind: ContentKind): void {
  const catalogue = new Catalogue(db, kind);
  const read = async (wanted: string[]): Promise<AdminRecord[]> => {
    const records = await findRecords(db, kind, wanted);
    if (kind !== 'notices') return records;
    const countsOf = await countRedemptions(db, wanted);
    return records.map((record) => ({ ...record, redemptions: countsOf(record.id) }));
  };

  const querystring = searchSchema.extend(pageSchema.shape);
  api.get(`/${kind}`, { schema: { querystring } }, async ({ query }) => {
    const found = await catalogue.search(query);
    const { offset, limit } = pageOf(query);
    return { data: await read(found.slice(offset, offset + limit)), total: found.length };
  });

  api.post(`/${kind}/lookup`, { schema: { body: z.object({ ids }) } }, ({ body }) => read(body.ids));

  api.get(`/${kind}/:id`, { schema: { params } }, async (request) => {
    const [record] = await read([request.params.id]);
    if (!record) throw new ApiError(404, 'not_found', 'It does not exist, or has been deleted.');
    return record;
  });

  if (kind !== 'spots') return;
  api.get('/spots.csv', { schema: { querystring: searchSchema } }, async ({ query }, reply) => {
    const csv = exportCsv(spotPages(db, await catalogue.search(query)), folder.city.utcOffset);
    return reply.type('text/csv; charset=utf-8').send(Readable.from(csv, { objectMode: false }));
  });
}

function serveWrites(api: Api, { db, folder }: Services, kind: ContentKind): void {
  const body = editSchemas[kind];

  api.post(`/${kind}`, { schema: { body } }, async (request, reply) => {
    refuseOutsideCity(request.body, folder.city);
    return reply.code(201).send(await saveRecord(db, kind, randomUUID(), { ...request.body, revision: 0 }));
  });

  api.put(`/${kind}/:id`, { schema: { params, body } }, (request) => {
    refuseOutsideCity(request.body, folder.city);
    return saveRecord(db, kind, request.params.id, request.body);
  });

  api.post(
    `/${kind}/publish`,
    { schema: { body: z.object({ ids, published: z.boolean() }) } },
    async (request, reply) => {
      await setPublished(db, kind, request.body.ids, request.body.published);
      return reply.code(204).send();
    },
  );

  const querystring = z.object({ revision: z.coerce.number().int() });
  api.delete(`/${kind}/:id`, { schema: { params, querystring } }, async (request, reply) => {
    await deleteRecord(db, kind, request.params.id, request.query.revision);
    return reply.code(204).send();
  });
}

/** There is one programme. Until it is first saved, it reads as an empty form. */
function serveParkingProgram(api: Api, { db }: Services): void {
  const id = PARKING_PROGRAM_ID;
  api.get(`/parkingProgram/${id}`, async () => {
    const stored = await findParkingProgram(db);
    return { ...stored?.item, id, revision: stored?.revision ?? 0 };
  });
  api.put(`/parkingProgram/${id}`, { schema: { body: editSchemas.parkingProgram } }, async ({ body }) => {
    const { revision: ifRevision, ...item } = body;
    return { ...item, id, revision: await saveContent(db, { parkingProgram: { item, ifRevision } }) };
  });
}

export const contentEditingRoutes: Routes = (api, services) => {
  for (const kind of CONTENT_KINDS) {
    serveReads(api, services, kind);
    serveWrites(api, services, kind);
  }
  serveParkingProgram(api, services);
};
