import { openURL } from 'expo-linking';
import { create } from 'zustand';
import { APP_SCHEME, IS_PREVIEW } from '@/constants/config';
import { navigationRef } from '@/utils/navigation';
import { notifier } from '@/utils/notifications';
import { reportError } from '@/utils/reportError';
import { announceNewNotices, forgetKnownNotices, startAnnouncing } from './announcer';
import { onForeground } from './connectionStore';
import { syncContent, useContent } from './contentStore';
import { gateway } from './localGateway';
import { startReminders } from './reminderStore';
import { useSettings } from './settingsStore';

interface PushState {
  /** The user wants notifications, and the system does not allow them. */
  blocked: boolean;
  /** The notice of a tap that came before the screens did. */
  waitingId: string | null;
}

export const usePush = create<PushState>(() => ({ blocked: false, waitingId: null }));

export async function optIn(): Promise<void> {
  const allowed = await gateway.register();
  usePush.setState({ blocked: !allowed });
  if (!allowed) return;
  await forgetKnownNotices();
  useSettings.setState({ notifications: true });
  // The baseline comes from a fresh sync, since the copy at hand may be days old.
  await syncContent();
  await announceNewNotices();
}

export async function optOut(): Promise<void> {
  useSettings.setState({ notifications: false });
  usePush.setState({ blocked: false });
  await gateway.unregister().catch(reportError);
}

async function checkPermission(): Promise<void> {
  const { notifications } = useSettings.getState();
  if (!notifications && !usePush.getState().blocked) return;
  const allowed = await notifier.isAllowed();
  // Someone who was sent to the device's settings has already turned the switch on once.
  if (allowed && !notifications) await optIn();
  else usePush.setState({ blocked: !allowed });
}

/** Opens the notice of the latest tap, if the screens are there. Navigation calls it again once they are. */
export function openTappedNotice(): void {
  const id = usePush.getState().waitingId;
  if (id === null || !navigationRef.isReady()) return;
  usePush.setState({ waitingId: null });
  const navigate = (): void => navigationRef.navigate('NoticeDetail', { id });
  // In a browser, following a link would load the page again.
  if (IS_PREVIEW) navigate();
  else openURL(`${APP_SCHEME}://notices/${encodeURIComponent(id)}`).catch(navigate);
}

function fetchIfMissing(noticeId: string): void {
  if (!useContent.getState().content?.notices.some(({ id }) => id === noticeId)) void syncContent();
}

export function startPush(): () => void {
  const check = (): void => void checkPermission().catch(reportError);
  check();
  const stops = [
    onForeground(check),
    startAnnouncing(),
    startReminders(),
    gateway.onReceive(fetchIfMissing),
    gateway.onOpen((waitingId) => {
      usePush.setState({ waitingId });
      openTappedNotice();
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
