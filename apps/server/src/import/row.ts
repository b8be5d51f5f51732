import { unprotectText } from './cells/spreadsheetText';
import type { Column, Columns } from './headings';
import { type Message, rowMessages } from './messages';

interface Layout {
  headings: string[];
  columns: Columns;
  /** The file came from our own export, so its text is taken exactly as it stands. */
  isExport: boolean;
}

const INVISIBLE = /[^\P{Cc}\n\t]|[\u200B\uFEFF]/gu;

/** ASCII, kana, common kanji and hazard marks: most cells hold nothing else, and normalizing leaves these alone. */
const PLAIN = /^[ -~、。〜○×ぁ-ゖァ-ー一-鿿]*$/;

function tidy(cell: string): string {
  if (PLAIN.test(cell)) return cell.trim();
  return cell.replace(/\r\n?/g, '\n').replace(INVISIBLE, '').trim().normalize();
}

/** One row's cells, by what their columns mean. */
export class Row {
  readonly warnings: Message[] = [];

  constructor(
    private readonly layout: Layout,
    private readonly cells: string[],
  ) {}

  get isExport(): boolean {
    return this.layout.isExport;
  }

  has(column: Column): boolean {
    return this.layout.columns[column] !== undefined;
  }

  heading(column: Column): string {
    return this.layout.headings[this.layout.columns[column] ?? -1] ?? column;
  }

  text(column: Column): string {
    const index = this.layout.columns[column];
    const cell = index === undefined ? undefined : this.cells[index];
    if (!cell) return '';
    return this.isExport ? unprotectText(cell) : tidy(cell);
  }

  /** With full-width digits and half-width kana in their usual forms. */
  plain(column: Column): string {
    const text = this.text(column);
    return this.isExport || PLAIN.test(text) ? text : text.normalize('NFKC');
  }

  /** Reads a value that the spot can do without. The editor is told of one that cannot be read. */
  optional<T>(column: Column, read: (text: string) => T | undefined): T | undefined {
    const text = this.text(column).normalize('NFKC');
    if (!text || text === '-') return undefined;
    const value = read(text);
    if (value === undefined) this.warnings.push(rowMessages.leftOut(this.heading(column), text));
    return value;
  }
}
