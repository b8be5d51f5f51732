import { type Content, sheltersOnly } from '@city-guide/core/content';
import * as z from 'zod';
import { bundledContent } from '@/utils/bundledContent';
import { type FileArea, readFile, writeFile } from '@/utils/files';
import { reportError } from '@/utils/reportError';
import { createPreferences } from './createPreferences';

/** Records were checked when they arrived, so a copy is trusted as long as this version matches. */
const COPY_FORMAT = 1;

export interface DatedContent {
  content: Content;
  syncedAt: number;
}

/** Kept apart from the copies, so that a sync with no changes rewrites no large file. */
const useLastSync = createPreferences(
  'lastSync',
  z.object({ cityId: z.string().catch(''), cursor: z.string().catch(''), syncedAt: z.number().catch(0) }),
);

interface StoredCopy extends DatedContent {
  format: number;
  /** The cursor of the sync that wrote it. */
  writtenAt: string;
}

const fileName = (cityId: string): string => `${encodeURIComponent(cityId)}.json`;

async function readCopy(area: FileArea): Promise<DatedContent | null> {
  const { cityId, cursor, syncedAt } = useLastSync.getState();
  try {
    const stored = JSON.parse((await readFile(area, fileName(cityId))) ?? 'null') as StoredCopy | null;
    if (stored?.format !== COPY_FORMAT) return null;
    return {
      content: stored.content,
      syncedAt: stored.writtenAt === cursor ? Math.max(syncedAt, stored.syncedAt) : stored.syncedAt,
    };
  } catch (error) {
    reportError(error);
    return null;
  }
}

/** The fullest copy on the device: everything, or else the shelters of the last sync or of the build. */
export async function readBestCopy(): Promise<DatedContent | null> {
  const stored = (await readCopy('cache')) ?? (await readCopy('kept'));
  return (
    stored ?? (bundledContent && { content: sheltersOnly(bundledContent), syncedAt: bundledContent.syncedAt })
  );
}

/** The shelters go first and to their own file, which outlasts a full or cleared cache. */
export async function writeCopies({ content, syncedAt }: DatedContent): Promise<void> {
  for (const [area, part] of [
    ['kept', sheltersOnly(content)],
    ['cache', content],
  ] as const) {
    const copy: StoredCopy = { format: COPY_FORMAT, writtenAt: content.cursor, content: part, syncedAt };
    await writeFile(area, fileName(content.city.id), JSON.stringify(copy)).catch(reportError);
  }
}

export function noteSync({ content, syncedAt }: DatedContent): void {
  useLastSync.setState({ cityId: content.city.id, cursor: content.cursor, syncedAt });
}
