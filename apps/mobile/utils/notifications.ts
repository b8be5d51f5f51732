import * as Notifications from 'expo-notifications';
import { i18n } from '@/languages';
import type { NoticeListener, Notifier } from './pushGateway';

const channelId = 'notices';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // Without it, Android shows no banner while the app is in front.
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

function tell(listener: NoticeListener, { request }: Notifications.Notification): void {
  const noticeId = request.content.data?.noticeId;
  if (typeof noticeId === 'string') listener(noticeId);
}

export const notifier: Notifier = {
  isAllowed: async () => (await Notifications.getPermissionsAsync()).granted,

  async ask() {
    // Android asks only once a channel exists.
    await Notifications.setNotificationChannelAsync(channelId, {
      name: i18n.t('settings.push.label'),
      importance: Notifications.AndroidImportance.DEFAULT,
    });
    return (await Notifications.requestPermissionsAsync()).granted;
  },

  async show(identifier, { noticeId, title, body }, delayMs) {
    await Notifications.scheduleNotificationAsync({
      identifier,
      content: { title, body, data: { noticeId } },
      trigger: delayMs
        ? { type: Notifications.SchedulableTriggerInputTypes.DATE, date: Date.now() + delayMs, channelId }
        : { channelId },
    });
  },

  cancel: (identifier) => Notifications.cancelScheduledNotificationAsync(identifier),

  onReceive(listener) {
    const subscription = Notifications.addNotificationReceivedListener((each) => tell(listener, each));
    return () => subscription.remove();
  },

  onTap(listener) {
    // The tap that starts the app may come as the last response, as an event, or as both.
    const open = ({ notification }: Notifications.NotificationResponse): void => {
      Notifications.clearLastNotificationResponse();
      const tapId = `${notification.request.identifier}@${notification.date}`;
      tell((noticeId) => listener(noticeId, tapId), notification);
    };
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    const atLaunch = Notifications.getLastNotificationResponse();
    if (atLaunch) open(atLaunch);
    return () => subscription.remove();
  },
};
