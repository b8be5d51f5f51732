import { hasEnded } from '@city-guide/core/coupons';
import { MINUTE_MS } from '@city-guide/core/time';
import type { Notice } from '@city-guide/core/wire';
import { readMarks } from '@/stores/noticeStore';
import { useContentList } from './useCityContent';
import { useNow } from './useNow';

export interface NoticeEntry {
  notice: Notice;
  ended: boolean;
  /** A notice that has ended asks for no attention. */
  unread: boolean;
}

/** Newest first, with those that have ended after the rest. */
export function useNotices(): NoticeEntry[] {
  const notices = useContentList('notices');
  const time = useNow(MINUTE_MS);
  const { status, value: marks } = readMarks.useStore();
  const read = new Set(marks.map(({ noticeId }) => noticeId));
  return notices
    .map((notice) => {
      const ended = hasEnded(notice, time);
      return { notice, ended, unread: status === 'ready' && !ended && !read.has(notice.id) };
    })
    .sort(
      (a, b) =>
        Number(a.ended) - Number(b.ended) || Date.parse(b.notice.publishAt) - Date.parse(a.notice.publishAt),
    );
}
