import { applyFeed, type Content, sheltersOnly } from '@city-guide/core/content';
import { MINUTE_MS } from '@city-guide/core/time';
import { create } from 'zustand';
import { RequestError } from '@/api/client';
import { fetchContent } from '@/api/content';
import { APP_VERSION } from '@/constants/config';
import { clearCachedFiles } from '@/utils/files';
import { reportError } from '@/utils/reportError';
import { noteServerTime } from './clockStore';
import { keepInSync } from './connectionStore';
import { noteSync, readBestCopy, writeCopies } from './contentCopies';

/** A server that takes longer than this counts as away until it answers. */
const SLOW_MS = 4000;

interface ContentState {
  /** Null until there is a copy. With no `cursor`, it holds only the shelters. */
  content: Content | null;
  syncedAt: number | null;
  /** The version of the app that fetched the copy. Another one fetches it whole again. */
  readBy?: string;
  /** Whether the device lacks the latest changes, as after a failed write. The next sync writes again. */
  unsaved: boolean;
  /** How the latest sync went. */
  server: 'unknown' | 'reached' | 'slow' | 'away';
  restoring: Promise<void> | null;
  syncing: Promise<void> | null;
}

export const useContent = create<ContentState>(() => ({
  content: null,
  syncedAt: null,
  unsaved: false,
  server: 'unknown',
  restoring: null,
  syncing: null,
}));

/** Shows the copy on the device. It never waits on the network. */
function restoreContent(): Promise<void> {
  const restoring =
    useContent.getState().restoring ?? readBestCopy().then((copy) => useContent.setState({ ...copy }));
  useContent.setState({ restoring });
  return restoring;
}

async function fetchChanges(): Promise<void> {
  await restoreContent();
  const slow = setTimeout(() => useContent.setState({ server: 'slow' }), SLOW_MS);
  try {
    const { content: held, readBy } = useContent.getState();
    const base = held?.cursor && readBy === APP_VERSION ? held : null;
    const { feed, skipped } = await fetchContent(base?.cursor);
    clearTimeout(slow);
    if (skipped.length > 0)
      reportError(new Error(`Skipped unreadable content: ${skipped.slice(0, 20).join(', ')}`));
    noteServerTime(feed.serverTime);
    const copy = { content: applyFeed(base, feed), syncedAt: Date.parse(feed.serverTime) };
    useContent.setState({ ...copy, readBy: APP_VERSION, server: 'reached' });
    if (copy.content !== base || useContent.getState().unsaved)
      useContent.setState({ unsaved: !(await writeCopies(copy)) });
    noteSync(copy);
  } catch (error) {
    clearTimeout(slow);
    if (!(error instanceof RequestError)) reportError(error);
    useContent.setState({ server: 'away' });
  }
}

/** Fetches what changed. It never rejects: a failure leaves the last good copy and sets `server`. */
export function syncContent(): Promise<void> {
  const syncing =
    useContent.getState().syncing ?? fetchChanges().finally(() => useContent.setState({ syncing: null }));
  useContent.setState({ syncing });
  return syncing;
}

/** Drops all but the shelters. */
export async function clearContentCache(): Promise<void> {
  await useContent.getState().syncing;
  useContent.setState(({ content }) => ({ content: content && sheltersOnly(content) }));
  await clearCachedFiles();
}

export const startContent = (): (() => void) => keepInSync(syncContent, MINUTE_MS);
