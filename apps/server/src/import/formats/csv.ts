import { CsvError, type Options, parse } from 'csv-parse/sync';
import { MAX_CELLS, MAX_ROWS, MAX_TITLE_ROWS } from '../limits';
import { FileError, fileMessages } from '../messages';
import { findHeadingRow, isFilled, type Table, type TableRow, toTable, unknownHeadings } from './table';

const DELIMITERS = [',', '\t', ';', '|'];
const HEAD_BYTES = 64 * 1024;

const LENIENT: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
};

interface Layout {
  delimiter: string;
  titleRows: number;
  titleBytes: number;
}

/** The delimiter is whichever one splits a row into the headings that are needed. */
function findLayout(utf8: Buffer): Layout {
  const grids: string[][][] = [];
  for (const delimiter of DELIMITERS) {
    const starts = [0];
    const grid = parse(utf8.subarray(0, HEAD_BYTES), {
      ...LENIENT,
      delimiter,
      to: MAX_TITLE_ROWS + 1,
      skip_records_with_error: true,
      on_record: (record, { bytes }) => (starts.push(bytes), record),
    });
    const titleRows = findHeadingRow(grid);
    if (titleRows >= 0) return { delimiter, titleRows, titleBytes: starts[titleRows] ?? 0 };
    grids.push(grid);
  }
  throw unknownHeadings(grids);
}

export function readCsv(text: string): Table {
  const utf8 = Buffer.from(text);
  const { delimiter, titleRows, titleBytes } = findLayout(utf8);
  const rows: TableRow[] = [];
  let cellCount = 0;
  const keep: Options['on_record'] = (cells, { records, empty_lines, invalid_field_length }) => {
    if ((cellCount += cells.length) > MAX_CELLS) throw new FileError(fileMessages.tooManyCells);
    if (Math.max(rows.length, invalid_field_length) > MAX_ROWS + 1)
      throw new FileError(fileMessages.tooManyRows);
    if (cells.some(isFilled)) rows.push({ row: titleRows + records + empty_lines, cells });
    return null;
  };
  try {
    // The parser is many times slower on rows of another length than its first, so that must not be a title.
    parse(utf8.subarray(titleBytes), { ...LENIENT, delimiter, skip_empty_lines: true, on_record: keep });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new FileError(
      fileMessages.openQuote(titleRows + Number(error.records) + Number(error.empty_lines) + 1),
    );
  }
  return toTable(rows);
}
