import {
  type Category,
  type City,
  HAZARD_KINDS,
  type HazardKind,
  instantSchema,
} from '@city-guide/core/wire';
import { readTable } from './formats/readTable';
import { isFilled, type Table } from './formats/table';
import { type Columns, findColumns, foldHeading } from './headings';
import { fingerprint } from './identity';
import { FileError, fileMessages, fileNotes, type Message, rowMessages, RowProblem } from './messages';
import { readRow, type SpotValues } from './readRow';
import { Row } from './row';

/** The national layouts give times with no zone. */
const JAPAN_UTC_OFFSET = '+09:00';

export interface ReadOptions {
  category: Category;
  /** Without a city, any position on Earth is taken, and times are Japan's. */
  city?: Pick<City, 'bounds' | 'utcOffset'>;
  /** The uploaded photos that an export may name. Without them, it may name any. */
  storedPhotos?: Set<string>;
}

export interface SpotRow {
  row: number;
  values: SpotValues;
  /** The row's id or number in the city's own list, if it has one. */
  key: string;
  print: string;
  /** In an export, when the spot had last been saved. */
  savedMs?: number;
}

export interface RowRemark {
  row: number;
  name: string;
  key: string;
  said: Message;
}

export interface FileRows {
  rows: SpotRow[];
  skipped: RowRemark[];
  warnings: RowRemark[];
  notes: Message[];
  columns: Columns;
  isExport: boolean;
  /** The hazards that the file has a say on. */
  hazardKinds: readonly HazardKind[];
  /** Headings over data that no field takes. */
  unusedHeadings: string[];
}

/** Two "津波" columns that disagree must not be settled by their order. */
function refuseRepeatedHeadings({ headings, rows }: Table, columns: Columns): void {
  const folded = headings.map(foldHeading);
  for (const column of ['lat', 'lng', ...HAZARD_KINDS] as const) {
    const first = columns[column];
    if (first === undefined) continue;
    const last = folded.lastIndexOf(folded[first] ?? '');
    if (last !== first && rows.some(({ cells }) => cells[first] !== cells[last]))
      throw new FileError(fileMessages.repeatedHeading(headings[first] ?? column));
  }
}

function hazardNotes(found: readonly HazardKind[]): Message[] {
  if (found.length === 0) return [fileNotes.noHazards];
  const missing = HAZARD_KINDS.filter((kind) => !found.includes(kind));
  return missing.length > 0 ? [fileNotes.someHazards(missing)] : [];
}

function describeColumns(table: Table, columns: Columns, category: Category): FileRows {
  const used = new Set(Object.values(columns));
  const marked = HAZARD_KINDS.filter((kind) => columns[kind] !== undefined);
  const hazardKinds = marked.length === 0 && columns.hazardList !== undefined ? HAZARD_KINDS : marked;
  return {
    rows: [],
    skipped: [],
    warnings: [],
    notes: [...table.notes, ...(category === 'shelter' ? hazardNotes(hazardKinds) : [])],
    columns,
    isExport: columns.spotId !== undefined && columns.published !== undefined,
    hazardKinds,
    unusedHeadings: table.headings.filter(
      (heading, index) =>
        !used.has(index) && isFilled(heading) && table.rows.some(({ cells }) => cells[index]),
    ),
  };
}

const readInstant = (text: string): number | undefined =>
  instantSchema.safeParse(text).success ? Date.parse(text) : undefined;

/** Reads every row of a file, with no regard to what the database holds. */
export async function readRows(
  bytes: Uint8Array,
  { category, city, storedPhotos }: ReadOptions,
): Promise<FileRows> {
  const table = await readTable(bytes);
  const { headings } = table;
  const columns = findColumns(headings);
  refuseRepeatedHeadings(table, columns);
  const file = describeColumns(table, columns, category);
  const layout = { headings, columns, isExport: file.isExport };
  const context = {
    category,
    storedPhotos,
    bounds: city?.bounds,
    utcOffset: city?.utcOffset ?? JAPAN_UTC_OFFSET,
  };
  const firstRows = new Map<string, number>();

  for (const { row, cells, problem } of table.rows) {
    const reader = new Row(layout, cells);
    const key = reader.plain('key') || reader.plain('serial');
    const remark = (said: Message): RowRemark => ({ row, name: reader.text('name'), key, said });
    const fault = cells.slice(headings.length).some(isFilled) ? rowMessages.extraCells : problem;
    const values = fault ? new RowProblem(fault) : readRow(reader, context);
    if (values instanceof RowProblem) {
      file.skipped.push(remark(values.said));
      continue;
    }
    const print = fingerprint(values);
    const twin = firstRows.get(values.id ?? print);
    if (twin === undefined) firstRows.set(values.id ?? print, row);
    else if (values.id === undefined) reader.warnings.push(rowMessages.sameAs(twin));
    else {
      file.skipped.push(remark(rowMessages.repeatedId(twin)));
      continue;
    }
    const savedMs = reader.optional('spotUpdated', readInstant);
    file.warnings.push(...reader.warnings.map(remark));
    file.rows.push({ row, values, key, print, savedMs });
  }
  return file;
}
