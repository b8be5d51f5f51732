import * as z from 'zod';

export const MOST_IDS = 500;

export const pageSchema = z.object({
  page: z.coerce.number().int().min(1).max(1_000_000).default(1),
  perPage: z.coerce.number().int().min(1).max(MOST_IDS).default(25),
});

export function pageOf({ page, perPage }: z.infer<typeof pageSchema>): { offset: number; limit: number } {
  return { offset: (page - 1) * perPage, limit: perPage };
}
