import { CsvError, type Options, parse } from 'csv-parse/sync';
import { MAX_CELLS, MAX_ROWS, MAX_TITLE_ROWS } from '../limits';
import { FileError, fileMessages } from '../messages';
import { findHeadingRow, isFilled, type Table, toTable, unknownHeadings } from './table';

const DELIMITERS = [',', '\t', ';', '|'];
const HEAD_CHARACTERS = 64 * 1024;

const LENIENT: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
};

/** The delimiter is whichever one splits a row into the headings that are needed. */
function findLayout(text: string): { delimiter: string; headingRow: number } {
  const head = text.slice(0, HEAD_CHARACTERS);
  const grids = DELIMITERS.map((delimiter) =>
    parse(head, { ...LENIENT, delimiter, to: MAX_TITLE_ROWS + 1, skip_records_with_error: true }),
  );
  for (const [index, delimiter] of DELIMITERS.entries()) {
    const headingRow = findHeadingRow(grids[index] ?? []);
    if (headingRow >= 0) return { delimiter, headingRow };
  }
  throw unknownHeadings(grids);
}

export function readCsv(text: string): Table {
  const { delimiter, headingRow } = findLayout(text);
  let [rows, cells] = [0, 0];
  const withinLimits = (record: string[]): string[] => {
    cells += record.length;
    if (cells > MAX_CELLS) throw new FileError(fileMessages.tooManyCells);
    if (!record.some(isFilled)) return [];
    if (++rows > MAX_ROWS + MAX_TITLE_ROWS) throw new FileError(fileMessages.tooManyRows);
    return record;
  };
  try {
    return toTable(parse(text, { ...LENIENT, delimiter, on_record: withinLimits }), headingRow);
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new FileError(fileMessages.openQuote(Number(error.records) + 1));
  }
}
