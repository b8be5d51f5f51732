import * as z from 'zod';
import { findColumns } from '../headings';
import { MAX_CELLS, MAX_ROWS } from '../limits';
import { FileError, fileMessages, rowMessages } from '../messages';
import type { Table, TableRow } from './table';

const collectionSchema = z.union([
  z.object({ features: z.array(z.unknown()) }).transform(({ features }) => features),
  z.looseObject({ type: z.literal('Feature') }).transform((feature) => [feature]),
]);

const coordinate = z.union([z.number(), z.string()]);
const position = z.tuple([coordinate, coordinate], z.unknown());
const pointSchema = z.union([position, z.tuple([position]).transform(([only]) => only)]);

interface Feature {
  id?: unknown;
  properties?: Record<string, unknown> | null;
  geometry?: { coordinates?: unknown } | null;
}

const scalarText = (value: unknown): string => (typeof value === 'object' ? '' : String(value ?? ''));

/** A list becomes lines, as in a spreadsheet's cell. */
const cellText = (value: unknown): string =>
  Array.isArray(value) ? value.map(scalarText).join('\n') : scalarText(value);

function readFeatures(text: string): Feature[] {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch (error) {
    throw new FileError(fileMessages.badJson((error as Error).message));
  }
  const features = collectionSchema.safeParse(json).data;
  if (!features) throw new FileError(fileMessages.notGeoJson);
  if (features.length === 0) throw new FileError(fileMessages.noRows);
  if (features.length > MAX_ROWS) throw new FileError(fileMessages.tooManyRows);
  return features.map((feature) => (feature ?? {}) as Feature);
}

export function readGeoJson(text: string): Table {
  const features = readFeatures(text);
  const keys = new Set<string>();
  for (const { properties } of features) {
    if (typeof properties === 'object') for (const key in properties) keys.add(key);
    if (keys.size * features.length > MAX_CELLS) throw new FileError(fileMessages.tooManyCells);
  }
  const headings = [...keys];
  const found = findColumns(headings);
  if (found.name === undefined) throw new FileError(fileMessages.unknownHeadings(headings));
  const lat = found.lat ?? headings.push('latitude') - 1;
  const lng = found.lng ?? headings.push('longitude') - 1;
  const key = found.key ?? (features.some(({ id }) => id != null) ? headings.push('id') - 1 : undefined);

  const rows = features.map(({ id, properties, geometry }, index): TableRow => {
    const cells = headings.map((heading) => cellText(properties?.[heading]));
    if (key !== undefined) cells[key] ||= scalarText(id);
    const point = pointSchema.safeParse(geometry?.coordinates).data;
    if (point) [cells[lng], cells[lat]] = [String(point[0]), String(point[1])];
    return { row: index + 1, cells, problem: geometry && !cells[lat] ? rowMessages.notAPoint : undefined };
  });
  return { headings, rows, notes: [] };
}
