import type { Language } from '@city-guide/core/text';
import type { HazardKind } from '@city-guide/core/wire';
import { CommandError } from '../errors';
import { HAZARD_NAMES } from './headings';
import { MAX_CELLS, MAX_FILE_BYTES, MAX_ROWS, MAX_UNPACKED_BYTES, MEGABYTE } from './limits';

/** What an import tells its editor, in each language of the back office. */
export type Message = Record<Language, string>;

/** Nothing in the file can be imported. */
export class FileError extends CommandError {
  constructor(readonly said: Message) {
    super(said.en);
  }
}

/** One row cannot be imported. Returned rather than thrown, since a file may have 100,000 of them. */
export class RowProblem {
  constructor(readonly said: Message) {}
}

const LONGEST_QUOTE = 60;
const MOST_HEADINGS_QUOTED = 40;

function quote(value: string): string {
  const line = value.slice(0, LONGEST_QUOTE + 1).replace(/[\p{Cc}\s]+/gu, ' ');
  return value.length > LONGEST_QUOTE ? `${line.slice(0, LONGEST_QUOTE)}…` : line;
}

const count = (value: number): string => value.toLocaleString('en');

export const fileMessages = {
  tooLarge: {
    en: `The file is larger than ${MAX_FILE_BYTES / MEGABYTE} MB. Split it into smaller files.`,
    ja: `ファイルが${MAX_FILE_BYTES / MEGABYTE}MBを超えています。複数のファイルに分けてください。`,
  },
  tooLargeUnpacked: {
    en: `The workbook is larger than ${MAX_UNPACKED_BYTES / MEGABYTE} MB when unpacked. Split it, or save it as CSV.`,
    ja: `ブックの展開後のサイズが${MAX_UNPACKED_BYTES / MEGABYTE}MBを超えています。分割するか、CSVで保存してください。`,
  },
  tooManyRows: {
    en: `The file has more than ${count(MAX_ROWS)} rows. Split it into smaller files.`,
    ja: `ファイルが${count(MAX_ROWS)}行を超えています。複数のファイルに分けてください。`,
  },
  tooManyCells: {
    en: `The table spans more than ${count(MAX_CELLS)} cells. Delete the rows and columns that are not needed.`,
    ja: `表が${count(MAX_CELLS)}セルを超えています。不要な行と列を削除してください。`,
  },
  empty: { en: 'The file is empty.', ja: 'ファイルが空です。' },
  noRows: {
    en: 'The file has no rows of data.',
    ja: 'ファイルにデータの行がありません。',
  },
  notText: {
    en: 'The file is not CSV, XLSX or GeoJSON. Save it in one of these formats, without a password.',
    ja: 'CSV・XLSX・GeoJSONのファイルではありません。パスワードを付けずに、いずれかの形式で保存してください。',
  },
  badWorkbook: {
    en: 'The file cannot be read as an Excel workbook. If it is a ZIP archive, unpack it; otherwise save it again as XLSX or CSV.',
    ja: 'Excelブックとして読み込めません。ZIPファイルの場合は展開し、それ以外はXLSXかCSVで保存し直してください。',
  },
  notGeoJson: {
    en: 'The file is JSON but not GeoJSON: it needs a FeatureCollection with "features".',
    ja: 'GeoJSONではないJSONファイルです。「features」を持つFeatureCollectionが必要です。',
  },
  badJson: (detail: string): Message => ({
    en: `The file is not valid JSON, and may have been cut short: ${quote(detail)}`,
    ja: `JSONとして読み込めません。ファイルが途中で切れていないか確認してください（${quote(detail)}）`,
  }),
  otherEncoding: {
    en: 'The file is not in UTF-8, UTF-16, Shift_JIS or EUC-JP. Save it as "CSV UTF-8" or XLSX.',
    ja: '文字コードがUTF-8・UTF-16・Shift_JIS・EUC-JPのいずれでもありません。「CSV UTF-8」またはXLSXで保存してください。',
  },
  controlCharacter: (line: number): Message => ({
    en: `Line ${line} holds a control character, so the file cannot be read safely as text. Save it as XLSX, or remove the character.`,
    ja: `${line}行目に制御文字があり、テキストとして正しく読み込めません。XLSXで保存するか、その文字を削除してください。`,
  }),
  openQuote: (row: number): Message => ({
    en: `A quotation mark (") in row ${row} is never closed. Close it, or save the file again from a spreadsheet.`,
    ja: `${row}行目の引用符（"）が閉じられていません。修正するか、表計算ソフトで保存し直してください。`,
  }),
  unknownHeadings: (headings: string[]): Message => {
    const found = headings.slice(0, MOST_HEADINGS_QUOTED).map(quote).join(', ');
    return {
      en: `The file needs columns for the name (名称 or name), latitude (緯度 or latitude) and longitude (経度 or longitude). Found: ${found || 'none'}. If those are garbled, save the file as XLSX.`,
      ja: `「名称」「緯度」「経度」（または name・latitude・longitude）の列が必要です。見つかった列：${found || 'なし'}（文字化けしている場合は、XLSXで保存し直してください）`,
    };
  },
  repeatedHeading: (heading: string): Message => ({
    en: `Two columns are headed "${quote(heading)}" and they differ. Rename or delete one.`,
    ja: `「${quote(heading)}」の列が2つあり、内容が異なります。どちらかを削除するか、見出しを変えてください。`,
  }),
  outOfMemory: {
    en: 'The file needs too much memory to read. Split it, or save it as CSV.',
    ja: 'ファイルの読み込みに必要なメモリが足りません。分割するか、CSVで保存してください。',
  },
  nothingUsable: {
    en: 'No row of the file can be imported, so nothing was changed.',
    ja: '取り込める行がないため、何も変更していません。',
  },
};

export const fileNotes = {
  otherSheets: (read: string, others: string[]): Message => ({
    en: `Only the sheet "${quote(read)}" was read. To import ${quote(others.join(', '))}, save each as a file of its own.`,
    ja: `シート「${quote(read)}」だけを読み込みました。「${quote(others.join('、'))}」は別のファイルに保存して取り込んでください。`,
  }),
  someHazards: (missing: readonly HazardKind[]): Message => ({
    en: `No column was recognised for these hazards: ${missing.join(', ')}. New shelters will not be designated for them. If the file has such a column, give it that heading.`,
    ja: `次の災害の列が見つかりません：${missing.map((kind) => HAZARD_NAMES[kind]).join('／')}。追加される避難場所は、これらの災害について指定なしになります。該当する列がある場合は、見出しをこの名前に直してください。`,
  }),
  noHazards: {
    en: 'The file has no hazard columns, so the app will say that the hazards of new shelters are unknown.',
    ja: '災害種別の列がありません。追加される避難場所は、アプリで「対応する災害は不明」と表示されます。',
  },
};

export const rowMessages = {
  noName: { en: 'The name is empty.', ja: '名称が空欄です。' },
  noPosition: { en: 'The latitude or longitude is missing.', ja: '緯度・経度がありません。' },
  notAPoint: { en: 'The geometry is not a point.', ja: '図形が点（Point）ではありません。' },
  extraCells: {
    en: 'The row has more cells than there are headings. A comma may have split a value.',
    ja: '見出しより多くのセルがあります。値がカンマで分かれていないか確認してください。',
  },
  badPosition: (lat: string, lng: string): Message => ({
    en: `"${quote(lat)}", "${quote(lng)}" is not a latitude and longitude in degrees, such as 35.681, 139.767.`,
    ja: `「${quote(lat)}」「${quote(lng)}」を緯度・経度として読めません。35.681、139.767のように度で入力してください。`,
  }),
  swapped: (lat: number, lng: number): Message => ({
    en: `Latitude ${lat} and longitude ${lng} look swapped.`,
    ja: `緯度（${lat}）と経度（${lng}）が逆になっているようです。`,
  }),
  outside: (lat: number, lng: number): Message => ({
    en: `The position ${lat}, ${lng} is outside the city.`,
    ja: `位置（${lat}, ${lng}）が市の範囲外です。`,
  }),
  unknownMark: (heading: string, mark: string): Message => ({
    en: `The hazard mark "${quote(mark)}" under "${quote(heading)}" is not known. Write ○ or 1 if designated, a floor such as 2階以上, or × if not.`,
    ja: `「${quote(heading)}」の「${quote(mark)}」は判断できません。指定ありは ○ か 1、階の条件は「2階以上」など、指定なしは × にしてください。`,
  }),
  unknownHazard: (heading: string, name: string): Message => ({
    en: `"${quote(name)}" under "${quote(heading)}" is not one of the eight hazards, such as 洪水 or flood.`,
    ja: `「${quote(heading)}」の「${quote(name)}」は、洪水・地震など8つの災害種別のどれか判断できません。`,
  }),
  badDate: (heading: string, value: string): Message => ({
    en: `"${quote(value)}" under "${quote(heading)}" is not a date that can be read for certain. Write it like 2030-04-25.`,
    ja: `「${quote(heading)}」の「${quote(value)}」を日付として確定できません。2030-04-25のように入力してください。`,
  }),
  endsBeforeStart: { en: 'The event ends before it starts.', ja: '終了日が開始日より前です。' },
  badValue: (heading: string): Message => ({
    en: `The value for "${quote(heading)}" is too long or not allowed.`,
    ja: `「${quote(heading)}」の値が長すぎるか、使えない値です。`,
  }),
  leftOut: (heading: string, value: string): Message => ({
    en: `"${quote(value)}" under "${quote(heading)}" cannot be read, and was left out.`,
    ja: `「${quote(heading)}」の「${quote(value)}」は読み取れないため、この値は取り込みません。`,
  }),
  noSuchPhoto: (photo: string): Message => ({
    en: `The photo "${quote(photo)}" is neither on this server nor an https address, and was left out.`,
    ja: `写真「${quote(photo)}」は、削除済みか https のアドレスではないため取り込みません。`,
  }),
  outdated: {
    en: 'The spot has been saved since this file was exported. Export it again, or empty spot_updated to replace the newer version.',
    ja: 'このスポットは、ファイルを書き出したあとに更新されています。書き出し直すか、上書きする場合は spot_updated を空欄にしてください。',
  },
  repeatedId: (row: number): Message => ({
    en: `The spot_id is the same as in row ${row}. Leave it empty for a new spot.`,
    ja: `spot_id が${row}行目と同じです。新しいスポットでは空欄にしてください。`,
  }),
  sameAs: (row: number): Message => ({
    en: `The name and position are the same as in row ${row}. Both rows are imported.`,
    ja: `名称と位置が${row}行目と同じです。どちらの行も取り込みます。`,
  }),
};
