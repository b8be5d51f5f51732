import { createHash } from 'node:crypto';
import type { ImportReport } from '@city-guide/core/admin';
import type { Language } from '@city-guide/core/text';
import type { ImportPlan } from './plan';
import type { RowRemark } from './readRows';

function digestOf({ rows, left }: ImportPlan): string {
  const hash = createHash('sha256');
  for (const { row, spot, before, fields } of rows) hash.update(`${row} ${spot.id} ${!before} ${fields}\n`);
  for (const { id } of left) hash.update(`${id}\n`);
  return hash.digest('base64url');
}

export function toReport(plan: ImportPlan, language: Language): ImportReport {
  const { file, rows, left } = plan;
  const worded = ({ row, name, said }: RowRemark) => ({ row, name, reason: said[language] });
  const added = rows.filter(({ before }) => !before);
  const changed = rows.filter(({ fields }) => fields.length > 0);
  return {
    added: added.map(({ row, spot }) => ({ row, name: spot.name })),
    changed: changed.map(({ row, spot, fields }) => ({ row, name: spot.name, fields })),
    unchanged: rows.length - added.length - changed.length,
    skipped: plan.skipped.map(worded),
    warnings: file.warnings.map(worded),
    left: left.map(({ id, name, address }) => ({ id, name, address })),
    notes: file.notes.map((note) => note[language]),
    unusedHeadings: file.unusedHeadings,
    digest: digestOf(plan),
  };
}
