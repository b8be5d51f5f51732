import { hasExpired } from '@city-guide/core/coupons';
import { MINUTE_MS } from '@city-guide/core/time';
import type { Notice } from '@city-guide/core/wire';
import { readMarks } from '@/stores/noticeStore';
import { useContentList } from './useCityContent';
import { useNow } from './useNow';

export interface NoticeEntry {
  notice: Notice;
  expired: boolean;
  /** An expired notice asks for no attention. */
  unread: boolean;
}

/** Newest first, with the expired ones after the rest. */
export function useNotices(): NoticeEntry[] {
  const notices = useContentList('notices');
  const time = useNow(MINUTE_MS);
  const { status, value: marks } = readMarks.useStore();
  const read = new Set(marks.map(({ noticeId }) => noticeId));
  return notices
    .map((notice) => {
      const expired = hasExpired(notice, time);
      return { notice, expired, unread: status === 'ready' && !expired && !read.has(notice.id) };
    })
    .sort(
      (a, b) =>
        Number(a.expired) - Number(b.expired) ||
        Date.parse(b.notice.publishAt) - Date.parse(a.notice.publishAt),
    );
}
