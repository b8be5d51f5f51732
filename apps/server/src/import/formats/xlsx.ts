import { SECOND_MS, toIso } from '@city-guide/core/time';
import { Unzip, UnzipInflate } from 'fflate';
import readWorkbook from 'read-excel-file/node';
import { MAX_CELLS, MAX_UNPACKED_BYTES } from '../limits';
import { FileError, fileMessages, fileNotes } from '../messages';
import { findHeadingRow, isFilled, type Table, toTable, unknownHeadings } from './table';

/** DEFLATE expands at most about a thousandfold, so one slice cannot fill the memory. */
const SLICE_BYTES = 16 * 1024;
const FILLED_CELL = /<(?:\w+:)?c r="([A-Z]{1,3})(\d+)"[^<>/]{0,80}>/g;
const LONGEST_CELL_TAG = 120;

const columnNumber = (letters: string): number =>
  [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);

/** The reader pads a sheet out to its last filled cell, so one stray cell far away would cost gigabytes. */
function watchSheetSize(): (xml: Uint8Array) => void {
  let [tail, lastColumn, lastRow] = ['', 'A', 0];
  return (xml) => {
    const text = tail + Buffer.from(xml.buffer, xml.byteOffset, xml.length).toString('latin1');
    for (const [, column = '', row] of text.matchAll(FILLED_CELL)) {
      if (column.length > lastColumn.length || (column.length === lastColumn.length && column > lastColumn))
        lastColumn = column;
      lastRow = Math.max(lastRow, Number(row));
    }
    if (columnNumber(lastColumn) * lastRow > MAX_CELLS) throw new FileError(fileMessages.tooManyCells);
    tail = text.slice(-LONGEST_CELL_TAG);
  };
}

/** Counts the bytes that really come out, since an archive can understate its size. */
function refuseIfHuge(bytes: Uint8Array): void {
  let unpacked = 0;
  const refuseOver = (size: number): void => {
    if (size > MAX_UNPACKED_BYTES) throw new FileError(fileMessages.tooLargeUnpacked);
  };
  const archive = new Unzip((entry) => {
    refuseOver(unpacked + (entry.originalSize ?? 0));
    const watch = watchSheetSize();
    entry.ondata = (error, chunk) => {
      if (error) throw error;
      refuseOver((unpacked += chunk.length));
      watch(chunk);
    };
    entry.start();
  });
  archive.register(UnzipInflate);
  for (let at = 0; at < bytes.length; at += SLICE_BYTES)
    archive.push(bytes.subarray(at, at + SLICE_BYTES), at + SLICE_BYTES >= bytes.length);
}

/** Excel's dates have no zone and arrive as UTC. A time of day alone falls on its day zero, before 1905. */
function cellText(value: unknown): string {
  if (!(value instanceof Date)) return String(value ?? '');
  const [date = '', time = ''] = toIso(Math.round(value.getTime() / SECOND_MS) * SECOND_MS).split('T');
  if (date < '1905') return time.slice(0, 5);
  return time.startsWith('00:00') ? date : `${date} ${time.slice(0, 8)}`;
}

async function readSheets(bytes: Uint8Array): Promise<{ name: string; grid: string[][] }[]> {
  try {
    refuseIfHuge(bytes);
    const sheets = await readWorkbook(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length));
    return sheets.map(({ sheet, data }) => ({ name: sheet, grid: data.map((row) => row.map(cellText)) }));
  } catch (error) {
    throw error instanceof FileError ? error : new FileError(fileMessages.badWorkbook);
  }
}

export async function readXlsx(bytes: Uint8Array): Promise<Table> {
  const sheets = await readSheets(bytes);
  const [sheet, ...others] = sheets.filter(({ grid }) => findHeadingRow(grid) >= 0);
  if (!sheet) throw unknownHeadings(sheets.map(({ grid }) => grid));
  const rows = sheet.grid
    .map((cells, index) => ({ row: index + 1, cells }))
    .slice(findHeadingRow(sheet.grid));
  const table = toTable(rows.filter(({ cells }) => cells.some(isFilled)));
  const otherNames = others.map(({ name }) => name);
  return others.length > 0 ? { ...table, notes: [fileNotes.otherSheets(sheet.name, otherNames)] } : table;
}
