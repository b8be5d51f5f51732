// Excel runs a cell that starts with one of these as a formula. A leading space or apostrophe would be lost.
const FORMULA_OR_TRIMMED = /^[=+\-@＝＋－＠'\s]/;
// It turns "0312345678" into a number, and "1-2-3" into a date.
const NUMBER_OR_DATE =
  /^(?!\d{2,4}-\d{2,4}-\d{4}$)([\d０-９(.$¥￥][\d０-９\s.,:/()%e+\-－年月日時分]*|true|false)$/i;

/** Marks text that a spreadsheet would run or convert with an apostrophe, as spreadsheets do themselves. */
export const protectText = (text: string): string =>
  FORMULA_OR_TRIMMED.test(text) || NUMBER_OR_DATE.test(text) ? `'${text}` : text;

export const unprotectText = (cell: string): string => (cell.startsWith("'") ? cell.slice(1) : cell);
