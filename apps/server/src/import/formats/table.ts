import { findColumns, hasNeededColumns, lookUpHeading } from '../headings';
import { MAX_TITLE_ROWS } from '../limits';
import { FileError, fileMessages, type Message } from '../messages';

export interface TableRow {
  /** The row's number in a spreadsheet, or the feature's place in a GeoJSON file, from 1. */
  row: number;
  cells: string[];
  /** Why the format's reader already knows that the row is of no use. */
  problem?: Message;
}

/** What every format is read into. */
export interface Table {
  headings: string[];
  rows: TableRow[];
  notes: Message[];
}

export const isFilled = (cell: string): boolean => cell.trim() !== '';

const countKnown = (cells: string[]): number => Object.keys(findColumns(cells)).length;

/** The index of the heading row, below any titles, or -1. */
export const findHeadingRow = (grid: string[][]): number =>
  grid.slice(0, MAX_TITLE_ROWS + 1).findIndex((cells) => hasNeededColumns(findColumns(cells)));

/** Refuses a file, quoting the row that looks most like its headings. */
export function unknownHeadings(grids: string[][][]): FileError {
  const rows = grids.flatMap((grid) => grid.slice(0, MAX_TITLE_ROWS + 1)).map((row) => row.filter(isFilled));
  const score = (cells: string[]): number => (cells.length > 1 ? 1 + countKnown(cells) : cells.length / 2);
  const likeliest = rows.reduce((best, cells) => (score(cells) > score(best) ? cells : best), []);
  return new FileError(likeliest.length > 0 ? fileMessages.unknownHeadings(likeliest) : fileMessages.empty);
}

/** Shelter lists often merge "災害種別" over a second row of headings, which has no position in it. */
function isSecondHeadingRow(headings: string[], cells: string[]): boolean {
  const { lat, position } = findColumns(headings);
  return !/\p{Nd}/u.test(cells[lat ?? position ?? 0] ?? '') && countKnown(cells) >= 2;
}

function joinHeadings(upper: string[], lower: string[]): string[] {
  return Array.from({ length: Math.max(upper.length, lower.length) }, (_, index) => {
    const [top = '', bottom = ''] = [upper[index], lower[index]];
    const isGroup = (lookUpHeading(top)?.column ?? 'hazardList') === 'hazardList';
    return isGroup && isFilled(bottom) ? bottom : top;
  });
}

/** Takes the rows that are not empty, from the headings on. */
export function toTable(filledRows: TableRow[]): Table {
  const [upper = [], lower = []] = filledRows.slice(0, 2).map(({ cells }) => cells);
  const hasTwo = isSecondHeadingRow(upper, lower);
  const repeatsHeadings = (cells: string[]): boolean => cells.every((cell, index) => cell === upper[index]);
  return {
    headings: hasTwo ? joinHeadings(upper, lower) : upper,
    rows: filledRows.slice(hasTwo ? 2 : 1).filter(({ cells }) => !repeatsHeadings(cells)),
    notes: [],
  };
}
