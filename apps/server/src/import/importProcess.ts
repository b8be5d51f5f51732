// The entry of the process that does one import for the server. See importElsewhere.ts.
import { type Database, openDatabase } from '../db/database';
import { ApiError } from '../errors';
import type { ImportJob, ImportOutcome } from './importElsewhere';
import { applyImport, previewImport } from './importFile';
import { FileError } from './messages';
import { toReport } from './report';

async function runOn(
  db: Database,
  { bytes, database, language, digest, ...options }: ImportJob,
): Promise<string> {
  const plan = await previewImport(db, bytes, { ...options, city: database.city });
  const report = toReport(plan, language);
  if (digest !== undefined) {
    if (digest !== report.digest)
      throw new ApiError(409, 'conflict', 'Spots have changed since the preview. Preview the file again.');
    await applyImport(db, plan);
  }
  return JSON.stringify(report);
}

async function run(job: ImportJob): Promise<ImportOutcome> {
  const db = await openDatabase(job.database);
  try {
    return { reportJson: await runOn(db, job) };
  } catch (error) {
    const refusal =
      error instanceof FileError ? new ApiError(422, 'bad_file', error.said[job.language]) : error;
    if (!(refusal instanceof ApiError)) throw error;
    return { refusal: [refusal.statusCode, refusal.code, refusal.message] };
  } finally {
    await db.destroy();
  }
}

process.once('message', async (job: ImportJob) => {
  const outcome = await run(job).catch((error: Error): ImportOutcome => ({ failure: error.name }));
  process.send?.(outcome, () => process.disconnect());
});
