// The system's notifications and background tasks. Like `device`, they outlast `restartApp`.
import { listen } from '../device';

interface Request {
  identifier: string;
  content: { title: string; body: string; data: { noticeId: string } };
  trigger: { date?: number };
}
export interface Delivered {
  request: Request;
  date: number;
}
interface Response {
  notification: Delivered;
}

const freshTray = () => ({
  allowed: false,
  /** What the user answers when asked. */
  answer: true,
  shown: [] as Delivered[],
  scheduled: new Map<string, Request>(),
  lastResponse: null as Response | null,
  registeredTasks: new Set<string>(),
});

export const tray = freshTray();
export const resetTray = () => Object.assign(tray, freshTray());

const receivers = new Set<(notification: Delivered) => void>();
export const responders = new Set<(response: Response) => void>();
export const definedTasks = new Map<string, () => Promise<unknown>>();

export const notifications = {
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: () => {},
  setNotificationChannelAsync: async () => null,
  getPermissionsAsync: async () => ({ granted: tray.allowed }),
  requestPermissionsAsync: async () => ({ granted: (tray.allowed ||= tray.answer) }),
  scheduleNotificationAsync: async (request: Request) => {
    if (request.trigger.date) tray.scheduled.set(request.identifier, request);
    else if (tray.allowed) {
      const notification = { request, date: Date.now() };
      tray.shown.push(notification);
      receivers.forEach((receive) => receive(notification));
    }
    return request.identifier;
  },
  cancelScheduledNotificationAsync: async (identifier: string) => void tray.scheduled.delete(identifier),
  addNotificationReceivedListener: (listener: (each: Delivered) => void) => listen(receivers, listener),
  addNotificationResponseReceivedListener: (listener: (each: Response) => void) =>
    listen(responders, listener),
  getLastNotificationResponse: () => tray.lastResponse,
  clearLastNotificationResponse: () => void (tray.lastResponse = null),
};

export const taskManager = {
  defineTask: (name: string, task: () => Promise<unknown>) => void definedTasks.set(name, task),
};

export const backgroundTask = {
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: async (name: string) => void tray.registeredTasks.add(name),
  unregisterTaskAsync: async (name: string) => void tray.registeredTasks.delete(name),
};
