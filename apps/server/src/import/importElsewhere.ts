import { fork } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import type { Language } from '@city-guide/core/text';
import type { DatabaseOptions } from '../db/database';
import { ApiError } from '../errors';
import { fileMessages } from './messages';
import type { PlanOptions } from './plan';

export interface ImportJob extends PlanOptions {
  bytes: Uint8Array;
  database: DatabaseOptions;
  language: Language;
  /** Applies the preview that had this digest. Without it, nothing is saved. */
  digest?: string;
}

export type ImportOutcome =
  { reportJson: string } | { refusal: ConstructorParameters<typeof ApiError> } | { failure: string };

const HEAP_MEGABYTES = 1024;
const IS_SOURCE = import.meta.url.endsWith('.ts');
const ENTRY = fileURLToPath(new URL(`importProcess.${IS_SOURCE ? 'ts' : 'mjs'}`, import.meta.url));

/**
 * Runs an import in a process of its own, so that the API keeps answering, the memory is given back, and no
 * file can bring the server down. Gives an `ImportReport` as JSON.
 */
export function importElsewhere(job: ImportJob): Promise<string> {
  const child = fork(ENTRY, {
    execArgv: [`--max-old-space-size=${HEAP_MEGABYTES}`, ...(IS_SOURCE ? ['--import', 'tsx'] : [])],
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
  });
  return new Promise((resolve, reject) => {
    child.on('error', reject);
    child.once('message', (outcome: ImportOutcome) => {
      if ('reportJson' in outcome) resolve(outcome.reportJson);
      else if ('refusal' in outcome) reject(new ApiError(...outcome.refusal));
      else reject(new Error(`The import failed with ${outcome.failure}`));
    });
    child.once('close', (code, signal) => {
      if (signal === 'SIGABRT') reject(new ApiError(422, 'bad_file', fileMessages.outOfMemory[job.language]));
      else reject(new Error(`The import process ended with ${signal ?? code}`));
    });
    child.send(job);
  });
}
