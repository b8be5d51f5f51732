import type { Category } from '@city-guide/core/wire';
import { previewImport } from '../../src/import/importFile';
import { toReport } from '../../src/import/report';

export const CITY = {
  bounds: [137.9, 33.4, 138.1, 33.6] as [number, number, number, number],
  utcOffset: '+09:00',
};

export const lines = (...rows: string[]): string => `${rows.join('\n')}\n`;

/** Reads a file with no database. The spots come without their time stamps, so that two readings compare. */
export async function read(content: string | Uint8Array, category: Category = 'shop') {
  const plan = await previewImport(undefined, Buffer.from(content), {
    category,
    city: CITY,
    fileName: 'a.csv',
  });
  return { ...toReport(plan, 'en'), spots: plan.rows.map(({ spot: { updatedAt, ...spot } }) => spot) };
}
