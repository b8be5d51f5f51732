import { type ImportReport, MAX_IMPORT_MEGABYTES, MAX_PHOTO_MEGABYTES } from '@city-guide/core/admin';
import { callAdmin } from './http';

const MEGABYTE = 1024 * 1024;

export async function uploadPhoto(file: File): Promise<string> {
  if (file.size > MAX_PHOTO_MEGABYTES * MEGABYTE) throw new Error('errors.photo_too_large');
  const body = new FormData();
  body.set('file', file);
  return (await callAdmin<{ path: string }>('photos', { body })).path;
}

export interface ImportRequest {
  file: File;
  category: string;
  language: string;
  /** The preview to apply, and the spots to leave published although they left the file. */
  apply?: { digest: string; keep: string[] };
}

export async function sendImport({ file, category, language, apply }: ImportRequest): Promise<ImportReport> {
  if (file.size > MAX_IMPORT_MEGABYTES * MEGABYTE) throw new Error('errors.file_too_large');
  // A browser refuses to read a chosen file once it has been saved again.
  const bytes = await file.arrayBuffer().catch(() => Promise.reject(new Error('errors.file_changed')));
  const body = new FormData();
  if (apply) body.set('keep', apply.keep.join('\n'));
  body.set('file', new Blob([bytes]), file.name);
  return callAdmin('imports', { body, query: { category, language, digest: apply?.digest } });
}
