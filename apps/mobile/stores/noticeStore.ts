import { toIso } from '@city-guide/core/time';
import * as z from 'zod';
import { hideInReports } from '@/utils/scrubReport';
import { now } from './clockStore';
import { useContent } from './contentStore';
import { createDocument } from './createDocument';

export const readMarks = createDocument(
  'noticeReads',
  z.array(z.object({ noticeId: z.string(), readAt: z.string() })),
  [],
);

export async function markRead(noticeIds: string[]): Promise<void> {
  await readMarks.update((marks) => {
    const read = new Set(marks.map(({ noticeId }) => noticeId));
    const added = noticeIds
      .filter((id) => !read.has(id))
      .map((noticeId) => ({ noticeId, readAt: toIso(now()) }));
    return added.length > 0 ? [...marks, ...added] : marks;
  });
}

const couponCodes = (): string[] =>
  useContent.getState().content?.notices.flatMap(({ couponCode }) => couponCode || []) ?? [];

export function startNotices(): () => void {
  void readMarks.load();
  return hideInReports(couponCodes);
}
