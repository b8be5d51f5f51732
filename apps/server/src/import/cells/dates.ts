import { DAY_MS, HOUR_MS, MINUTE_MS, offsetMs, SECOND_MS } from '@city-guide/core/time';

/** A date as written: its midnight as if in UTC, and its time of day and zone if it has them. */
export interface WrittenDate {
  dayMs: number;
  timeMs?: number;
  offsetMs?: number;
}

type Parts = [year: number, month: number, day: number];

const LONGEST_DATE = 60;
const YEAR_BEFORE_ERA: Record<string, number> = { 令和: 2018, r: 2018, 平成: 1988, h: 1988 };
const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const EXCEL_DAY_ZERO_MS = Date.UTC(1899, 11, 30);
const WEEKDAY = /\([^()]*\)|[月火水木金土日]曜日?|\b(mon|tue|wed|thu|fri|sat|sun)[a-z]*\b[.,]?/g;
const CLOCK =
  /^(午前|午後)? ?(\d{1,2})(?:[:時](?:(\d{1,2}|半)分?)?(?::(\d{2}(?:\.\d+)?))?|(?= ?[ap]m)) ?([ap]m)?(?:から|まで|~)?$/;

const monthNumber = (name = ''): number => MONTHS.indexOf(name.slice(0, 3)) + 1;

/** 3/4/2030 is March in one country and April in another, so it is read only when one order is impossible. */
function eitherOrder(first: number, second: number, year: number): Parts | undefined {
  if (first > 12 || first === second) return [year, second, first];
  return second > 12 ? [year, first, second] : undefined;
}

const SPELLINGS: [RegExp, (match: string[]) => Parts | undefined][] = [
  [
    /^(\d{4}) ?[-/.年] ?(\d{1,2}) ?[-/.月] ?(\d{1,2})(?!\d)日?/,
    ([y, m, d]) => [Number(y), Number(m), Number(d)],
  ],
  [/^(\d{4})(\d{2})(\d{2})(?!\d)/, ([y, m, d]) => [Number(y), Number(m), Number(d)]],
  [
    /^(令和|平成|r|h) ?(\d{1,2}|元)[-/.年] ?(\d{1,2})[-/.月] ?(\d{1,2})(?!\d)日?/,
    ([era = '', y, m, d]) => [
      Number(YEAR_BEFORE_ERA[era]) + (y === '元' ? 1 : Number(y)),
      Number(m),
      Number(d),
    ],
  ],
  [/^(\d{1,2})[-/.](\d{1,2})[-/.](\d{4})/, ([a, b, y]) => eitherOrder(Number(a), Number(b), Number(y))],
  [
    /^(\d{1,2})(?:st|nd|rd|th)?[- ]([a-z]+)[-., ]+(\d{4})/,
    ([d, m, y]) => [Number(y), monthNumber(m), Number(d)],
  ],
  [/^([a-z]+)\.? (\d{1,2})(?:st|nd|rd|th)?,? (\d{4})/, ([m, d, y]) => [Number(y), monthNumber(m), Number(d)]],
];

const fold = (cell: string): string => cell.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').trim();
const dayFractionMs = (days: number): number => Math.round(((days % 1) * DAY_MS) / MINUTE_MS) * MINUTE_MS;

/** Milliseconds since midnight, from "9:30", "9時半", "午後1時", "1:30 PM" or Excel's 0.5. Late hours such as 25:00 count. */
export function readTime(cell: string): number | undefined {
  if (cell.length > LONGEST_DATE) return undefined;
  const text = fold(cell);
  if (/^0\.\d+$/.test(text)) return dayFractionMs(Number(text));
  const [, prefix, hour, minute = '0', second = '0', suffix] = CLOCK.exec(text) ?? [];
  const half = prefix ?? suffix;
  const isAfternoon = half === '午後' || half === 'pm';
  const hours = half ? (Number(hour) % 12) + (isAfternoon ? 12 : 0) : Number(hour);
  const minutes = minute === '半' ? 30 : Number(minute);
  if (!(hours < 30 && minutes < 60 && Number(second) < 60)) return undefined;
  return hours * HOUR_MS + minutes * MINUTE_MS + Math.round(Number(second) * SECOND_MS);
}

function withTime([year, month, day]: Parts, rest: string): WrittenDate | undefined {
  const dayMs = Date.UTC(year, month - 1, day);
  if (year < 1900 || year > 2999 || new Date(dayMs).getUTCMonth() !== month - 1) return undefined;
  if (!rest) return { dayMs };
  const [, clock = '', zone] =
    /^[t,]? ?(.*?) ?(z|[+]\d{2}:?\d{2}|(?<=:\d\d:[\d.]+)-\d{2}:?\d{2})?$/.exec(rest) ?? [];
  const timeMs = readTime(clock);
  if (timeMs === undefined) return undefined;
  if (!zone) return { dayMs, timeMs };
  return { dayMs, timeMs, offsetMs: zone === 'z' ? 0 : offsetMs(`${zone.slice(0, 3)}:${zone.slice(-2)}`) };
}

/** Undefined when the cell is not a date, or could be more than one. */
export function readDate(cell: string): WrittenDate | undefined {
  if (cell.length > LONGEST_DATE) return undefined;
  const text = fold(cell).replace(WEEKDAY, '').trim();
  if (/^[3-7]\d{4}(\.\d+)?$/.test(text)) {
    const days = Number(text);
    return { dayMs: EXCEL_DAY_ZERO_MS + Math.floor(days) * DAY_MS, timeMs: dayFractionMs(days) || undefined };
  }
  for (const [pattern, toParts] of SPELLINGS) {
    const match = pattern.exec(text);
    const parts = match && toParts(match.slice(1));
    if (parts) return withTime(parts, text.slice(match[0].length).trim());
  }
  return undefined;
}
