import type { EditableKind } from '@city-guide/core/admin';
import type { DataProvider, GetListParams, Identifier } from 'react-admin';
import { callAdmin, sendAsEditor } from './http';

/** Events are spots with a menu entry of their own. */
export const kindOf = (resource: string): EditableKind =>
  (resource === 'events' ? 'spots' : resource) as EditableKind;

const pathOf = (resource: string, id: Identifier): string => `${kindOf(resource)}/${encodeURIComponent(id)}`;

function toQuery(resource: string, { filter, sort, pagination }: GetListParams): Record<string, unknown> {
  const category = resource === 'events' ? { category: 'event' } : {};
  return { ...filter, ...category, ...pagination, sort: sort?.field, order: sort?.order };
}

export const dataProvider: DataProvider = {
  getList: (resource, params) => callAdmin(kindOf(resource), { query: toQuery(resource, params) }),
  getManyReference: (resource, { target, id, pagination }) =>
    callAdmin(resource, { query: { [target]: id, ...pagination } }),
  getOne: async (resource, { id }) => ({ data: await callAdmin(pathOf(resource, id)) }),
  getMany: async (resource, { ids }) => ({
    data: await callAdmin(`${kindOf(resource)}/lookup`, { body: { ids } }),
  }),
  create: async (resource, { data }) => ({ data: await callAdmin(kindOf(resource), { body: data }) }),
  update: async (resource, { id, data }) => ({
    data: await callAdmin(pathOf(resource, id), { method: 'PUT', body: data }),
  }),
  async updateMany(resource, { ids, data }) {
    await callAdmin(`${kindOf(resource)}/publish`, { body: { ids, published: data.published } });
    return { data: ids };
  },
  async delete(resource, { id, previousData }) {
    await callAdmin(pathOf(resource, id), { method: 'DELETE', query: { revision: previousData?.revision } });
    return { data: previousData! };
  },
  deleteMany: () => Promise.reject(new Error('Items are deleted one at a time, each against its revision.')),
};

export async function fetchSpotsCsv(resource: string, params: GetListParams): Promise<Blob> {
  return (await sendAsEditor('spots.csv', { query: toQuery(resource, params) })).blob();
}
