// Excel runs a cell that starts with one of these as a formula. A leading apostrophe or outer spaces would be lost.
const FORMULA_OR_TRIMMED = /^[=+\-@＝＋－＠'\s]|\s$/;
// It turns "0312345678" into a number, and "1-2-3" into a date.
const NUMBER_OR_DATE =
  /^(?!\d{2,4}-\d{2,4}-\d{4}$)([\d０-９(.$¥￥][\d０-９\s.,:/()%e+\-－年月日時分]*|true|false)$/i;

/** With one of these in it, a file's encoding cannot be told. An export writes Unicode's picture of each instead. */
// eslint-disable-next-line no-control-regex
export const UNREADABLE_CONTROL = /[\0-\x07\x1b]/g;
const CONTROL_PICTURE = /[\u2401-\u2407\u241b]/g;
const PICTURE_OFFSET = 0x2400;

const shiftedBy = (offset: number) => (character: string) =>
  String.fromCharCode(character.charCodeAt(0) + offset);

/** Marks text that a spreadsheet would run or convert with an apostrophe, as spreadsheets do themselves. */
export function protectText(text: string): string {
  const mark = FORMULA_OR_TRIMMED.test(text) || NUMBER_OR_DATE.test(text) ? "'" : '';
  return mark + text.replace(UNREADABLE_CONTROL, shiftedBy(PICTURE_OFFSET));
}

/** Marked text is taken exactly. Spaces around any other cell are slips of the hand. */
export const unprotectText = (cell: string): string =>
  (cell.startsWith("'") ? cell.slice(1) : cell.trim()).replace(CONTROL_PICTURE, shiftedBy(-PICTURE_OFFSET));
