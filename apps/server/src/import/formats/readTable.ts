import Encoding from 'encoding-japanese';
import { UNREADABLE_CONTROL } from '../cells/spreadsheetText';
import { MAX_FILE_BYTES, MAX_ROWS } from '../limits';
import { FileError, fileMessages } from '../messages';
import { readCsv } from './csv';
import { readGeoJson } from './geojson';
import type { Table } from './table';
import { readXlsx } from './xlsx';

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04', 'latin1');
/** An .xls file, or a workbook with a password. */
const OLD_OFFICE_SIGNATURE = Buffer.from('d0cf11e0', 'hex');
const HEAD_CHARACTERS = 1024;
const JSON_START = /^\s*(\{|\[\s*\{)|"type"\s*:\s*"FeatureCollection"/;
/** What a Western Excel's quotes and dashes come out as. A byte order mark rules that out. */
const MISREAD_PUNCTUATION = /[\x80-\x9f]/;

function readText(bytes: Uint8Array): Table {
  const decoded = Encoding.convert(bytes, { from: 'AUTO', to: 'UNICODE', type: 'string' });
  const text = decoded.replace(/^\uFEFF+/, '');
  const head = text.slice(0, HEAD_CHARACTERS);
  if (head.startsWith('%PDF')) throw new FileError(fileMessages.notText);
  const control = text.search(UNREADABLE_CONTROL);
  if (control >= 0)
    throw new FileError(fileMessages.controlCharacter(text.slice(0, control).split('\n').length));
  if (text === decoded && MISREAD_PUNCTUATION.test(text)) throw new FileError(fileMessages.otherEncoding);
  return JSON_START.test(head) ? readGeoJson(text) : readCsv(text);
}

/** Reads CSV, XLSX or GeoJSON. The content decides which, since files are often misnamed. */
export async function readTable(bytes: Uint8Array): Promise<Table> {
  if (bytes.length > MAX_FILE_BYTES) throw new FileError(fileMessages.tooLarge);
  if (bytes.length === 0) throw new FileError(fileMessages.empty);
  const signature = bytes.subarray(0, ZIP_SIGNATURE.length);
  if (OLD_OFFICE_SIGNATURE.equals(signature)) throw new FileError(fileMessages.notText);
  const table = ZIP_SIGNATURE.equals(signature) ? await readXlsx(bytes) : readText(bytes);
  if (table.rows.length > MAX_ROWS) throw new FileError(fileMessages.tooManyRows);
  if (table.rows.length === 0) throw new FileError(fileMessages.noRows);
  return table;
}
