import type { ImportReport } from '@city-guide/core/admin';
import type { Category } from '@city-guide/core/wire';
import type { CityOptions } from '../commands/cityOptions';
import { openCity } from '../commands/openCity';
import { ApiError, CommandError } from '../errors';
import { applyImport, previewImport, readImportFile } from './importFile';
import type { ImportPlan } from './plan';
import { toReport } from './report';

export interface ImportOptions extends CityOptions {
  category: Category;
  dryRun?: boolean;
  json?: boolean;
  keepMissing?: boolean;
}

const SPOTS_PER_WRITE = 200;

const oneLine = (text: string): string => text.replace(/\p{Cc}+/gu, ' ');

function describe(report: ImportReport, { dryRun, keepMissing }: ImportOptions): string[] {
  const { added, changed, unchanged, skipped, warnings, left, notes } = report;
  const fate = keepMissing ? 'kept' : 'unpublished';
  return [
    ...(dryRun ? added.map(({ row, name }) => `Row ${row} added: ${name}`) : []),
    ...changed.map(({ row, name, fields }) => `Row ${row} changed: ${name} (${fields.join(', ')})`),
    ...warnings.map(({ row, name, reason }) => `Row ${row} needs a look: ${name}: ${reason}`),
    ...skipped.map(({ row, name, reason }) => `Row ${row} skipped: ${name && `${name}: `}${reason}`),
    ...left.map(({ name }) => `No longer in the file, ${fate}: ${name}`),
    ...notes,
    `${added.length} added, ${changed.length} changed, ${unchanged} unchanged, ${skipped.length} skipped, ${left.length} missing and ${fate}.`,
    ...(dryRun ? ['This was a dry run: nothing was saved.'] : []),
  ].map(oneLine);
}

function print(plan: ImportPlan, options: ImportOptions): void {
  const report = toReport(plan, 'en');
  if (!options.json) return console.log(describe(report, options).join('\n'));
  const { skipped, warnings, left, notes } = report;
  const spots = plan.rows.map(({ spot }) => spot);
  const rows = (remarks: typeof skipped) => remarks.map(({ row, reason }) => ({ row, reason }));
  // The further lists appear only when they have something to say.
  const others = Object.entries({ warnings: rows(warnings), left, notes }).filter(
    ([, list]) => list.length > 0,
  );
  const rest = JSON.stringify({ skipped: rows(skipped), ...Object.fromEntries(others) }).slice(1);
  // In parts, since one string of all the spots could take more memory than the import did.
  process.stdout.write('{"spots":[');
  for (let start = 0; start < spots.length; start += SPOTS_PER_WRITE) {
    const part = JSON.stringify(spots.slice(start, start + SPOTS_PER_WRITE)).slice(1, -1);
    process.stdout.write(start > 0 ? `,${part}` : part);
  }
  console.log(`],${rest}`);
}

export async function runImport(fileName: string, options: ImportOptions): Promise<void> {
  const bytes = await readImportFile(fileName);
  const needsCity = !options.dryRun || options.city !== undefined || options.data !== undefined;
  const services = needsCity ? await openCity(options) : undefined;
  try {
    const plan = await previewImport(services?.db, bytes, {
      fileName,
      category: options.category,
      city: services?.folder.city,
      keep: options.keepMissing ? 'all' : [],
    });
    if (services && !options.dryRun) {
      if (plan.rows.length === 0) print({ ...plan, left: [] }, options);
      await applyImport(services.db, plan);
    }
    print(plan, options);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    throw new CommandError(
      'An editor saved one of these spots meanwhile, so nothing was changed. Run it again.',
    );
  } finally {
    await services?.db.destroy();
  }
}
