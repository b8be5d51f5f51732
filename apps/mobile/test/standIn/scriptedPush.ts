import type { NoticeListener, PushGateway } from '@/utils/pushGateway';
import { listen } from '../device';

export interface ScriptedPush {
  afterMs: number;
  event: 'receive' | 'open';
  noticeId: string;
}

/** A gateway that plays a script, timed from `register()`. */
export function scriptedGateway(script: ScriptedPush[]): PushGateway {
  const listeners = { receive: new Set<NoticeListener>(), open: new Set<NoticeListener>() };
  let timers: ReturnType<typeof setTimeout>[] = [];
  return {
    async register() {
      timers = script.map(({ afterMs, event, noticeId }) =>
        setTimeout(() => listeners[event].forEach((listener) => listener(noticeId)), afterMs),
      );
      return true;
    },
    unregister: async () => timers.forEach(clearTimeout),
    onReceive: (listener) => listen(listeners.receive, listener).remove,
    onOpen: (listener) => listen(listeners.open, listener).remove,
  };
}
