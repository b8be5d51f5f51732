import { toIso } from '@city-guide/core/time';
import type { Category, Spot } from '@city-guide/core/wire';
import type { ContentEntry } from '../content/store';
import { foldName, idMaker } from './identity';
import { matchRows } from './match';
import { changedFields, filledFields, mergeRow, newSpot } from './merge';
import { rowMessages } from './messages';
import { type KnownSpot, type Origin, sourceOf } from './origin';
import type { FileRows, RowRemark, SpotRow } from './readRows';

export interface PlannedRow {
  row: number;
  spot: Spot;
  /** The spot as it is now, unless it is new. */
  before?: Spot;
  /** The fields of an existing spot that change. */
  fields: string[];
}

export interface ImportPlan {
  file: FileRows;
  rows: PlannedRow[];
  /** The rows that could not be read, and those that would undo a newer edit. */
  skipped: RowRemark[];
  /** Published spots that an earlier edition of the file had and this one lacks. */
  left: Spot[];
  /** What to save. Each entry is refused if its spot has been saved since the plan was made. */
  entries: ContentEntry<Spot>[];
}

export interface PlanOptions {
  category: Category;
  fileName: string;
  /** Which of the spots that left the file stay published. */
  keep?: 'all' | readonly string[];
}

const originOf = ({ key, print, values }: SpotRow, earlier?: Origin): Origin => ({
  key,
  print,
  filled: [...new Set([...(earlier?.filled ?? []), ...filledFields(values)])],
});

const isOutdated = ({ savedMs }: SpotRow, spot: Spot): boolean =>
  savedMs !== undefined && savedMs < Date.parse(spot.updatedAt);

/** A spot whose row was skipped is still in the file: a typing slip must not unpublish a shelter. */
function skippedRowFinder({ skipped, columns }: FileRows): (spot: KnownSpot) => boolean {
  const names = new Set(skipped.map(({ name }) => foldName(name)));
  const keys = new Set(
    skipped.filter(({ name }) => !name || columns.key !== undefined).map(({ key }) => key),
  );
  return ({ item, origin }) => names.has(foldName(item.name)) || (!!origin?.key && keys.has(origin.key));
}

/** Works out what importing the rows would do to the known spots. It writes nothing. */
export function planImport(file: FileRows, known: KnownSpot[], options: PlanOptions): ImportPlan {
  const now = toIso(Date.now());
  const source = sourceOf(options.category, options.fileName);
  const { pairs, replaced, unmatched } = matchRows(file, known, options.category, source);
  const givenIds = file.rows.flatMap(({ values }) => values.id ?? []);
  const makeId = idMaker(new Set([...known.map(({ item }) => item.id), ...givenIds]));
  const plan: ImportPlan = { file, rows: [], skipped: [...file.skipped], left: [], entries: [] };

  /** With an origin, the spot becomes this file's. */
  const save = (item: Spot, before?: KnownSpot, origin?: Origin): void => {
    const sourceKey = origin && JSON.stringify(origin);
    const isOriginNew = origin && (before?.source !== source || JSON.stringify(before.origin) !== sourceKey);
    if (item !== before?.item || isOriginNew)
      plan.entries.push({ item, ifRevision: before?.revision ?? 0, source: origin && source, sourceKey });
  };

  for (const row of file.rows) {
    const { values } = row;
    const before = pairs.get(row);
    const merged = before
      ? mergeRow(before, values, file)
      : newSpot(values, values.id ?? makeId(values.category, row.print), now);
    const fields = before ? changedFields(before.item, merged) : [];
    if (before && fields.length > 0 && isOutdated(row, before.item)) {
      plan.skipped.push({ row: row.row, name: values.name, key: row.key, said: rowMessages.outdated });
      continue;
    }
    const spot = before && fields.length === 0 ? before.item : Object.assign(merged, { updatedAt: now });
    const isThisFiles = !values.id && !file.isExport && replaced.has(before?.source ?? source);
    save(spot, before, isThisFiles ? originOf(row, before?.origin) : undefined);
    plan.rows.push({ row: row.row, spot, before: before?.item, fields });
  }

  plan.skipped.sort((a, b) => a.row - b.row);

  const wasSkipped = skippedRowFinder(file);
  const kept = new Set(options.keep === 'all' ? unmatched.map(({ item }) => item.id) : options.keep);
  for (const before of unmatched) {
    const { item, origin } = before;
    const hasLeft = item.published && !wasSkipped(before);
    if (hasLeft) plan.left.push(item);
    if (hasLeft && !kept.has(item.id))
      save({ ...item, published: false, updatedAt: now }, before, origin && { ...origin, leftAt: now });
    else save(item, before, origin);
  }
  return plan;
}
