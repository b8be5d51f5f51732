import { CONTENT_KINDS, type ContentFeed, type ContentKind } from '@city-guide/core/wire';
import { CITY } from '../fixtures';
import type { Call } from './calls';

interface Change {
  kind: ContentKind;
  id: string;
  /** Absent once withdrawn. */
  item?: unknown;
}

const initial = () => ({
  log: [] as Change[],
  city: CITY,
  parkingProgram: null as ContentFeed['parkingProgram'],
  clockAheadMs: 0,
});
const content = initial();

export const freshContent = () => Object.assign(content, initial());

export function publish({ city, parkingProgram, ...lists }: Partial<ContentFeed>) {
  content.city = city ?? content.city;
  content.parkingProgram = parkingProgram ?? content.parkingProgram;
  for (const kind of CONTENT_KINDS)
    for (const item of lists[kind] ?? []) content.log.push({ kind, id: item.id, item });
}

export const withdraw = (kind: ContentKind, id: string) => void content.log.push({ kind, id });

/** Sets the phone's clock forward or back, while the server's runs on. */
export function shiftPhoneClock(ms: number) {
  content.clockAheadMs -= ms;
  jest.setSystemTime(Date.now() + ms);
}

const serverTime = () => new Date(Date.now() + content.clockAheadMs).toISOString();

function feed({ params }: Call) {
  const changes = content.log.slice(Number(params.since ?? 0));
  const latest = (kind: ContentKind) => [
    ...new Map(
      changes.filter((change) => change.kind === kind).map((change) => [change.id, change]),
    ).values(),
  ];
  const byKind = (pick: (changes: Change[]) => unknown) =>
    Object.fromEntries(CONTENT_KINDS.map((kind) => [kind, pick(latest(kind))]));
  return {
    cursor: String(content.log.length),
    reset: params.since === undefined,
    serverTime: serverTime(),
    city: content.city,
    parkingProgram: content.parkingProgram,
    ...byKind((list) => list.flatMap(({ item }) => item ?? [])),
    removed: byKind((list) => list.filter(({ item }) => !item).map(({ id }) => id)),
  };
}

export const contentCalls = { 'GET /content': feed };
