import { DAY_MS, HOUR_MS, MINUTE_MS, offsetMs, SECOND_MS, toCityIso } from '@city-guide/core/time';
import type { Spot } from '@city-guide/core/wire';
import { rowMessages, RowProblem } from '../messages';
import type { Row } from '../row';
import { readDate, readTime, type WrittenDate } from './dates';

const END_OF_DAY_MS = DAY_MS - SECOND_MS;

function clockText(cell: string): string {
  const ms = readTime(cell);
  if (ms === undefined) return cell;
  return `${Math.floor(ms / HOUR_MS)}:${String(Math.floor((ms % HOUR_MS) / MINUTE_MS)).padStart(2, '0')}`;
}

/** Opening hours as one text, from however many columns the file spreads them over. */
export function readHours(row: Row): string {
  const [from, to] = [clockText(row.text('startTime')), clockText(row.text('endTime'))];
  const times = row.text('hours') || (from || to ? `${from}〜${to}` : '');
  const closed = row.text('closedDays') && `休み：${row.text('closedDays')}`;
  const usual = [row.text('days'), times].filter(Boolean).join(' ');
  return [usual, closed, row.text('hoursNote')].filter(Boolean).join('\n');
}

function readDateColumn(row: Row, column: 'startDate' | 'endDate'): WrittenDate | undefined | RowProblem {
  const cell = row.plain(column);
  if (!cell || cell === '-') return undefined;
  return readDate(cell) ?? new RowProblem(rowMessages.badDate(row.heading(column), cell));
}

/** Spreadsheets add 00:00 to a date that has no time, so a bare midnight is not taken as one. */
const ownTime = (date?: WrittenDate): number | undefined =>
  date?.offsetMs === undefined ? date?.timeMs || undefined : date.timeMs;

/** An event's start and end. A last day with no time lasts until its midnight. */
export function readEventTimes(
  row: Row,
  utcOffset: string,
): Pick<Spot, 'eventStart' | 'eventEnd'> | RowProblem {
  const [first, last] = [readDateColumn(row, 'startDate'), readDateColumn(row, 'endDate')];
  if (first instanceof RowProblem) return first;
  if (last instanceof RowProblem) return last;
  const at = (date: WrittenDate, timeMs: number): number =>
    date.dayMs + timeMs - (date.offsetMs ?? offsetMs(utcOffset));
  const endTime = ownTime(last) ?? (readTime(row.text('endTime')) || undefined);
  const lastDay = last ?? (endTime === undefined ? undefined : first);
  const start = first && at(first, ownTime(first) ?? readTime(row.text('startTime')) ?? 0);
  let end = lastDay && at(lastDay, endTime ?? END_OF_DAY_MS);
  if (start !== undefined && end !== undefined && end < start) {
    if (lastDay?.dayMs !== first?.dayMs) return new RowProblem(rowMessages.endsBeforeStart);
    end += DAY_MS; // 22:00 to 2:00 ends the next morning.
  }
  return {
    eventStart: start === undefined ? undefined : toCityIso(start, utcOffset),
    eventEnd: end === undefined ? undefined : toCityIso(end, utcOffset),
  };
}
