import { toCityIso } from '@city-guide/core/time';
import { HAZARD_KINDS, type HazardKind, type Spot } from '@city-guide/core/wire';
import { stringify } from 'csv-stringify/sync';
import { hazardMark } from './cells/hazards';
import { protectText } from './cells/spreadsheetText';
import { HAZARD_NAMES } from './headings';

type Cell = string | number | undefined;

/** Without it, Excel takes the file for Shift_JIS. */
const BYTE_ORDER_MARK = '\uFEFF';

function hazardCell({ hazards }: Spot, kind: HazardKind): Cell {
  const hazard = hazards?.find((designated) => designated.kind === kind);
  return hazard ? hazardMark(hazard) : hazards && '×';
}

const instantCell = (instant: string | undefined, utcOffset: string): Cell =>
  instant && toCityIso(Date.parse(instant), utcOffset);

const COLUMNS: [heading: string, cell: (spot: Spot, utcOffset: string) => Cell][] = [
  ['spot_id', (spot) => spot.id],
  ['category', (spot) => spot.category],
  ['published', (spot) => Number(spot.published)],
  ['名称', (spot) => spot.name],
  ['名称_カナ', (spot) => spot.nameKana],
  ['名称_英語', (spot) => spot.nameEn],
  ['名称_通称', (spot) => spot.aliases?.join('\n')],
  ['緯度', (spot) => spot.lat],
  ['経度', (spot) => spot.lng],
  ['入口_緯度', (spot) => spot.entrance?.lat],
  ['入口_経度', (spot) => spot.entrance?.lng],
  ['住所', (spot) => spot.address],
  ['電話番号', (spot) => spot.phone],
  ['営業時間', (spot) => spot.hours],
  ['説明', (spot) => spot.description],
  ['説明_英語', (spot) => spot.descriptionEn],
  ['画像', (spot) => spot.photos.join('\n')],
  ['開始日時', (spot, utcOffset) => instantCell(spot.eventStart, utcOffset)],
  ['終了日時', (spot, utcOffset) => instantCell(spot.eventEnd, utcOffset)],
  ['収容台数', (spot) => spot.parkingCapacity],
  ['駐車券発行', (spot) => Number(spot.issuesFreeParking)],
  ...HAZARD_KINDS.map((kind): (typeof COLUMNS)[number] => [
    `災害種別_${HAZARD_NAMES[kind]}`,
    (spot) => hazardCell(spot, kind),
  ]),
  ['spot_updated', (spot, utcOffset) => instantCell(spot.updatedAt, utcOffset)],
];

// Text is always quoted, or a spreadsheet that splits at semicolons could find a formula inside a cell.
const toLines = (rows: Cell[][]): string =>
  stringify(rows, { record_delimiter: 'windows', quoted_match: /[^\d.-]/, cast: { string: protectText } });

/** Spots as CSV that Excel opens, and that imports back unchanged. */
export async function* exportCsv(
  pages: AsyncIterable<Spot[]> | Iterable<Spot[]>,
  utcOffset: string,
): AsyncGenerator<string> {
  yield BYTE_ORDER_MARK + toLines([COLUMNS.map(([heading]) => heading)]);
  for await (const spots of pages)
    yield toLines(spots.map((spot) => COLUMNS.map(([, cell]) => cell(spot, utcOffset))));
}
