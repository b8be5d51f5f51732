import { type Content, sheltersOnly, withSheltersOf } from '@city-guide/core/content';
import * as z from 'zod';
import { APP_VERSION } from '@/constants/config';
import { bundledContent } from '@/utils/bundledContent';
import { type FileArea, readFile, writeFile } from '@/utils/files';
import { reportError } from '@/utils/reportError';
import { createPreferences } from './createPreferences';

/** Records were checked when they arrived, so a copy is trusted as long as this version matches. */
const COPY_FORMAT = 1;

/** One name for whichever city was synced last, so that finding it depends on no other storage. */
const SHELTERS_FILE = 'shelters.json';
const cityFile = (cityId: string): string => `${encodeURIComponent(cityId)}.json`;

interface DatedContent {
  content: Content;
  syncedAt: number;
  /** The version of the app that checked it. It left out whatever it did not know, which a later one may need. */
  readBy?: string;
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

async function readCopy(area: FileArea, name: string): Promise<DatedContent | null> {
  const { cursor, syncedAt } = useLastSync.getState();
  try {
    const stored = JSON.parse((await readFile(area, name)) ?? 'null') as StoredCopy | null;
    if (stored?.format !== COPY_FORMAT) return null;
    return {
      content: stored.content,
      readBy: stored.readBy,
      syncedAt: stored.writtenAt === cursor ? Math.max(syncedAt, stored.syncedAt) : stored.syncedAt,
    };
  } catch (error) {
    reportError(error);
    return null;
  }
}

/** The fullest copy on the device: everything, or else the shelters of the last sync or of the build. */
export async function readBestCopy(): Promise<DatedContent | null> {
  const shelters = await readCopy('kept', SHELTERS_FILE);
  const all = await readCopy('cache', cityFile(shelters?.content.city.id ?? useLastSync.getState().cityId));
  // A full disk may have taken the small file and refused the large one.
  if (all && shelters && shelters.syncedAt > all.syncedAt)
    return { ...all, content: withSheltersOf(all.content, shelters.content) };
  return (
    all ??
    shelters ??
    (bundledContent && { content: sheltersOnly(bundledContent), syncedAt: bundledContent.syncedAt })
  );
}

/** The shelters go first and to their own file, which outlasts a full or cleared cache. Says whether both were written. */
export async function writeCopies({ content, syncedAt }: DatedContent): Promise<boolean> {
  const write = async (area: FileArea, name: string, part: Content): Promise<boolean> => {
    const copy: StoredCopy = {
      format: COPY_FORMAT,
      writtenAt: content.cursor,
      content: part,
      syncedAt,
      readBy: APP_VERSION,
    };
    try {
      await writeFile(area, name, JSON.stringify(copy));
      return true;
    } catch (error) {
      reportError(error);
      return false;
    }
  };
  const kept = await write('kept', SHELTERS_FILE, sheltersOnly(content));
  return (await write('cache', cityFile(content.city.id), content)) && kept;
}

export function noteSync({ content, syncedAt }: DatedContent): void {
  useLastSync.setState({ cityId: content.city.id, cursor: content.cursor, syncedAt });
}
