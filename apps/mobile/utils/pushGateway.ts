export interface PushMessage {
  noticeId: string;
  title: string;
  body: string;
}

export type NoticeListener = (noticeId: string) => void;

/** How notices are pushed to this device. Each `on…` returns the way to stop listening. */
export interface PushGateway {
  /** Asks for permission and starts delivery. False when the user refuses. */
  register: () => Promise<boolean>;
  unregister: () => Promise<void>;
  /** A notification arrived while the app was running. */
  onReceive: (listener: NoticeListener) => () => void;
  /** One was tapped. Each tap is told once, that which started the app included. */
  onOpen: (listener: NoticeListener) => () => void;
}

/** The device's own notifications. */
export interface Notifier extends Pick<PushGateway, 'onReceive'> {
  isAllowed: () => Promise<boolean>;
  ask: () => Promise<boolean>;
  /** Replaces one of the same key. */
  show: (key: string, message: PushMessage, delayMs?: number) => Promise<void>;
  cancel: (key: string) => Promise<void>;
  /** The system may tell of one tap several times, with the same `tapId`. */
  onTap: (listener: (noticeId: string, tapId: string) => void) => () => void;
}
