import { useNotices } from './useNotices';

export function useUnreadCount(): number {
  return useNotices().filter(({ unread }) => unread).length;
}
