import { type Hazard, HAZARD_KINDS, type HazardKind } from '@city-guide/core/wire';
import { lookUpHeading } from '../headings';
import { rowMessages, RowProblem } from '../messages';
import type { Row } from '../row';

// Look-alikes of ○, × and －, as different keyboards type them. ◎ is GSI's own mark for a designated site.
const YES = /^(1|1\.0+|[○〇◯⚪◎]\uFE0E?|true|yes)$/i;
const NO = /^(|0|0\.0+|[×✕✖✗☓x]|[-‐‑‒–—―−ー─]|false|no)$/i;
const FLOOR =
  /^(校舎|建物)?(全階|屋上|[\d一二三四五六七八九十]{1,2}(階|F)(以上)?)(のみ)?(利用可|使用可|可)?$/i;
const CIRCLE_WITH_NOTE = /^[○〇◯◎]\s*[(（]?(.*?)[)）]?$/s;
const LONGEST_MARK = 300;

/** Undefined for a mark that is neither a yes nor a no. */
export function readYesOrNo(cell: string): boolean | undefined {
  const mark = cell.normalize('NFKC');
  if (YES.test(mark)) return true;
  return NO.test(mark) ? false : undefined;
}

/** How an export writes a designated hazard. */
export const hazardMark = ({ note }: Hazard): string => (note ? `○(${note})` : '○');

function readNote(cell: string, isExport: boolean): string | undefined {
  if (cell.length > LONGEST_MARK) return undefined;
  if (isExport && cell.startsWith('○(') && cell.endsWith(')')) return cell.slice(2, -1);
  const floor = (CIRCLE_WITH_NOTE.exec(cell)?.[1] ?? cell).normalize('NFKC').replace(/\s/g, '');
  return FLOOR.test(floor) ? floor : undefined;
}

const isHazardKind = (column?: string): column is HazardKind => HAZARD_KINDS.includes(column as HazardKind);

/** One cell that names the hazards, such as "洪水、地震". */
function readHazardList(row: Row): Hazard[] | RowProblem {
  const names = row
    .text('hazardList')
    .replace(/(崖|がけ)崩れ[、・,]土石流(及び|[、・,])地(滑|すべ)り/, '土砂災害')
    .split(/[、,，;；・/／|\n]|(?<![a-z])\s/i)
    .filter((name) => name.trim());
  const kinds = names.map((name) => lookUpHeading(name)?.column);
  const unknown = names.find((_, index) => !isHazardKind(kinds[index]));
  if (unknown) return new RowProblem(rowMessages.unknownHazard(row.heading('hazardList'), unknown));
  return HAZARD_KINDS.filter((kind) => kinds.includes(kind)).map((kind) => ({ kind }));
}

/** The designated hazards, or undefined when the file does not say. */
export function readHazards(row: Row): Hazard[] | undefined | RowProblem {
  const kinds = HAZARD_KINDS.filter((kind) => row.has(kind));
  if (kinds.length === 0) return row.text('hazardList') ? readHazardList(row) : undefined;
  // An export writes × for every hazard that is not designated, and nothing when they are unknown.
  if (row.isExport && kinds.every((kind) => !row.text(kind))) return undefined;
  const hazards: Hazard[] = [];
  for (const kind of kinds) {
    const cell = row.text(kind);
    const designated = readYesOrNo(cell);
    if (designated === false) continue;
    const note = designated ? undefined : readNote(cell, row.isExport);
    if (!designated && !note) return new RowProblem(rowMessages.unknownMark(row.heading(kind), cell));
    hazards.push(note ? { kind, note } : { kind });
  }
  return hazards;
}
