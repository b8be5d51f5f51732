import type { Bounds } from '@city-guide/core/geo';
import { type Category, categorySchema, type Spot, spotSchema } from '@city-guide/core/wire';
import * as z from 'zod';
import { readHazards, readYesOrNo } from './cells/hazards';
import { readPosition, splitPosition } from './cells/position';
import { readEventTimes, readHours } from './cells/schedule';
import type { Column } from './headings';
import { rowMessages, RowProblem } from './messages';
import type { Row } from './row';

/** What a row says about a spot. Whatever it leaves empty is undefined. */
export type SpotValues = Pick<Spot, 'category' | 'name' | 'lat' | 'lng'> & Partial<Omit<Spot, 'updatedAt'>>;

interface RowContext {
  category: Category;
  utcOffset: string;
  bounds?: Bounds;
  storedPhotos?: Set<string>;
}

const WEB_PHOTO = /^https:\/\/[^/]+\/./;
const valuesSchema = z.compile(spotSchema.partial());

/** Useful to a visitor, but with no field of their own. */
const LABELLED_DETAILS: [Column, string][] = [
  ['venue', '会場：'],
  ['fee', '料金：'],
  ['feeDetail', '料金の詳細：'],
  ['access', 'アクセス：'],
  ['remarks', ''],
];

function readDescription(row: Row): string {
  const details = LABELLED_DETAILS.map(([column, label]) => row.text(column) && label + row.text(column));
  return [row.text('description'), details.filter(Boolean).join('\n')].filter(Boolean).join('\n\n');
}

function readAddress(row: Row): string {
  const street =
    row.plain('address') ||
    row.plain('prefecture') + row.plain('municipality') + row.plain('town') + row.plain('block');
  const building = row.plain('building');
  return street.includes(building) ? street : `${street} ${building}`.trim();
}

const nonEmpty = <T>(list: T[]): T[] | undefined => (list.length > 0 ? list : undefined);
const lines = (text: string): string[] => text.split(/\r?\n/).filter(Boolean);

/** Paths such as "ATTACH/1.jpg" lead nowhere outside the city's own system, and phones refuse plain http. */
function readPhotos(row: Row, stored?: Set<string>): string[] {
  const text = row.text('photos');
  if (!row.isExport) return text.split(/[\s;|]+/).filter((url) => WEB_PHOTO.test(url));
  return lines(text).filter((photo) => {
    const exists = WEB_PHOTO.test(photo) || (stored?.has(photo) ?? photo.startsWith('/photos/'));
    if (!exists) row.warnings.push(rowMessages.noSuchPhoto(photo));
    return exists;
  });
}

function readCount(text: string): number | undefined {
  const digits = /^約?(\d+|\d{1,3}([, ]\d{3})+)(\.0+)? ?(台|spaces)?$/.exec(text)?.[1];
  return digits === undefined ? undefined : Number(digits.replace(/\D/g, ''));
}

function readDetails(row: Row, { category, bounds, storedPhotos }: RowContext): Partial<SpotValues> {
  const capacityColumn =
    category === 'parking' && !row.has('parkingCapacity') ? 'capacity' : 'parkingCapacity';
  return {
    nameEn: row.text('nameEn') || undefined,
    nameKana: row.plain('nameKana') || undefined,
    aliases: nonEmpty(lines(row.text('aliases'))),
    description: readDescription(row) || undefined,
    descriptionEn: row.text('descriptionEn') || undefined,
    address: readAddress(row) || undefined,
    hours: readHours(row) || undefined,
    phone: row.plain('phone') || undefined,
    photos: nonEmpty(readPhotos(row, storedPhotos)),
    parkingCapacity: row.optional(capacityColumn, readCount),
    issuesFreeParking: row.optional('issuesFreeParking', readYesOrNo),
    published: row.optional('published', readYesOrNo),
    entrance: row.optional('entranceLat', (lat) => {
      const entrance = readPosition(lat, row.text('entranceLng'), bounds);
      return entrance instanceof RowProblem ? undefined : entrance;
    }),
  };
}

export function readRow(row: Row, context: RowContext): SpotValues | RowProblem {
  const name = row.isExport ? row.text('name') : row.text('name').replace(/[\n\t]+/g, ' ');
  if (!name) return new RowProblem(rowMessages.noName);

  const [lat, lng] = row.has('lat')
    ? [row.text('lat'), row.text('lng')]
    : splitPosition(row.text('position'));
  const position = readPosition(lat, lng, context.bounds);
  if (position instanceof RowProblem) return position;

  // Only in an export does "category" hold our categories, and may any spot have dates or hazards.
  const category = categorySchema.safeParse((row.isExport && row.text('category')) || context.category).data;
  if (!category) return new RowProblem(rowMessages.badValue('category'));
  const times = category === 'event' || row.isExport ? readEventTimes(row, context.utcOffset) : {};
  if (times instanceof RowProblem) return times;
  const hazards = category === 'shelter' || row.isExport ? readHazards(row) : undefined;
  if (hazards instanceof RowProblem) return hazards;

  const id = row.text('spotId') || undefined;
  const values = { id, category, name, ...position, ...readDetails(row, context), ...times, hazards };
  const field = valuesSchema.safeParse(values).error?.issues[0]?.path[0];
  return field === undefined ? values : new RowProblem(rowMessages.badValue(row.heading(field as Column)));
}
