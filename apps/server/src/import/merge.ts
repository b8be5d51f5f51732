import { isDeepStrictEqual } from 'node:util';
import { HAZARD_KINDS, type Hazard, type Spot } from '@city-guide/core/wire';
import type { Column } from './headings';
import type { KnownSpot } from './origin';
import type { SpotValues } from './readRow';
import type { FileRows } from './readRows';

/** The fields that a row may leave empty, and the columns that fill each. */
const FIELD_COLUMNS = {
  nameEn: ['nameEn'],
  nameKana: ['nameKana'],
  aliases: ['aliases'],
  description: ['description', 'venue', 'fee', 'feeDetail', 'access', 'remarks'],
  descriptionEn: ['descriptionEn'],
  entrance: ['entranceLat'],
  address: ['address', 'town'],
  hours: ['hours', 'days', 'startTime', 'hoursNote'],
  phone: ['phone'],
  photos: ['photos'],
  eventStart: ['startDate'],
  eventEnd: ['startDate', 'endDate'],
  parkingCapacity: ['parkingCapacity', 'capacity'],
  issuesFreeParking: ['issuesFreeParking'],
  hazards: ['hazardList', ...HAZARD_KINDS],
} satisfies Partial<Record<keyof Spot, Column[]>>;

type OptionalField = keyof typeof FIELD_COLUMNS;
const OPTIONAL_FIELDS = Object.keys(FIELD_COLUMNS) as OptionalField[];
const COMPARED_FIELDS = ['category', 'name', 'lat', 'lng', 'published', ...OPTIONAL_FIELDS] as const;
const BLANK: Partial<Spot> = { description: '', address: '', photos: [], issuesFreeParking: false };
const MOST_PHOTOS = 20;

export const filledFields = (values: SpotValues): string[] =>
  OPTIONAL_FIELDS.filter((field) => values[field] !== undefined);

export function newSpot(values: SpotValues, id: string, updatedAt: string): Spot {
  const spot: Record<string, unknown> = { id, published: true, updatedAt, ...BLANK };
  let field: keyof SpotValues;
  for (field in values) if (values[field] !== undefined) spot[field] = values[field];
  return spot as Spot;
}

const inKindOrder = (hazards: Hazard[]): Hazard[] =>
  hazards.toSorted((a, b) => HAZARD_KINDS.indexOf(a.kind) - HAZARD_KINDS.indexOf(b.kind));

/** Two spellings of one value, such as an instant in two zones, are not a change. */
function comparable(spot: Spot, field: (typeof COMPARED_FIELDS)[number]): unknown {
  if (field === 'hazards')
    return spot.hazards && inKindOrder(spot.hazards).map((h) => h.kind + (h.note ?? ''));
  if (field === 'eventStart' || field === 'eventEnd') return spot[field] && Date.parse(spot[field]);
  const value = spot[field];
  if (typeof value === 'string') return value || undefined;
  return Array.isArray(value) ? value.filter(Boolean).join('\n') || undefined : value;
}

export const changedFields = (before: Spot, after: Spot): string[] =>
  COMPARED_FIELDS.filter(
    (field) =>
      before[field] !== after[field] &&
      !isDeepStrictEqual(comparable(before, field), comparable(after, field)),
  );

/** The spot with a row laid over it. What the file does not carry stays. */
export function mergeRow({ item, origin }: KnownSpot, values: SpotValues, file: FileRows): Spot {
  const { name, lat, lng } = values;
  const hasComeBack = origin?.leftAt === item.updatedAt;
  const spot: Spot = {
    ...item,
    name,
    lat,
    lng,
    published: values.published ?? (item.published || hasComeBack),
  };
  for (const field of OPTIONAL_FIELDS) {
    const isCleared = (): boolean =>
      (file.isExport || (origin?.filled.includes(field) ?? false)) &&
      FIELD_COLUMNS[field].some((column) => file.columns[column] !== undefined);
    if (values[field] !== undefined || isCleared())
      Object.assign(spot, { [field]: values[field] ?? BLANK[field] });
  }
  if (values.hazards) {
    const unmentioned = item.hazards?.filter(({ kind }) => !file.hazardKinds.includes(kind)) ?? [];
    spot.hazards = inKindOrder([...values.hazards, ...unmentioned]);
  }
  if (file.isExport)
    return file.columns.category === undefined ? spot : { ...spot, category: values.category };
  const uploaded = item.photos.filter((photo) => photo.startsWith('/'));
  if (spot.photos !== item.photos)
    spot.photos = [...new Set([...uploaded, ...spot.photos])].slice(0, MOST_PHOTOS);
  return spot;
}
