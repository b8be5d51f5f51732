import { findArrivals } from '@city-guide/core/push';
import { inLanguage } from '@city-guide/core/text';
import type { Notice } from '@city-guide/core/wire';
import * as z from 'zod';
import { currentLanguage, i18n } from '@/languages';
import { notifier } from '@/utils/notifications';
import { reportError } from '@/utils/reportError';
import { now } from './clockStore';
import { useContent } from './contentStore';
import { createDocument } from './createDocument';
import { useSettings } from './settingsStore';

const knownNotices = createDocument(
  'knownNotices',
  z
    .object({ cityId: z.string(), ids: z.array(z.string()) })
    .nullable()
    .catch(null),
  null,
);

/** Each announcement waits for the one before, so that a background task can wait for them all. */
let latest: Promise<void> = Promise.resolve();

/** Makes the next complete sync the baseline. */
export async function forgetKnownNotices(): Promise<void> {
  await knownNotices.setAside();
  await knownNotices.update(() => null);
}

async function announce(): Promise<void> {
  const { content, server } = useContent.getState();
  if (!useSettings.getState().notifications || server !== 'reached' || !content?.cursor) return;
  let fresh: Notice[] = [];
  // Stored before anything shows: a crash in between skips a notification, and never repeats one.
  await knownNotices.update((known) => {
    const arrivals = findArrivals(known, content.city.id, content.notices, now());
    fresh = arrivals.fresh;
    return arrivals.known;
  });
  for (const { id, type, title, titleEn } of fresh)
    await notifier.show(`notice:${id}`, {
      noticeId: id,
      title: i18n.t(`settings.push.${type}`),
      body: inLanguage(currentLanguage(), title, titleEn),
    });
}

/** Raises a notification for each synced notice that has had none. It never rejects. */
export function announceNewNotices(): Promise<void> {
  latest = latest.then(announce).catch(reportError);
  return latest;
}

export const startAnnouncing = (): (() => void) =>
  useContent.subscribe(({ syncedAt, server }, before) => {
    if (syncedAt !== before.syncedAt || server !== before.server) void announceNewNotices();
  });
