import { DAY_MS } from '@city-guide/core/time';
import { i18n } from '@/languages';
import { newId } from './newId';
import type { NoticeListener, Notifier, PushMessage } from './pushGateway';
import { showToast } from './toast';

/** A longer timer overflows and fires at once. Reminders are set again each time the page loads. */
const LONGEST_DELAY_MS = 24 * DAY_MS;

const receivers = new Set<NoticeListener>();
const openers = new Set<NoticeListener>();
const timers = new Map<string, ReturnType<typeof setTimeout>>();

function listen(listeners: Set<NoticeListener>, listener: NoticeListener): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

function present({ noticeId, title, body }: PushMessage): void {
  const onPress = (): void => openers.forEach((open) => open(noticeId));
  showToast(`${title}\n${body}`, { tone: 'info', action: { label: i18n.t('settings.push.open'), onPress } });
  receivers.forEach((receive) => receive(noticeId));
}

/** In the preview a notification is a toast with an action, which needs no permission. */
export const notifier: Notifier = {
  isAllowed: async () => true,
  ask: async () => true,
  async show(key, message, delayMs = 0) {
    clearTimeout(timers.get(key));
    if (delayMs <= LONGEST_DELAY_MS)
      timers.set(
        key,
        setTimeout(() => present(message), delayMs),
      );
  },
  cancel: async (key) => clearTimeout(timers.get(key)),
  onReceive: (listener) => listen(receivers, listener),
  onTap: (listener) => listen(openers, (noticeId) => listener(noticeId, newId())),
};
