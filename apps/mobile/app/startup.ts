import { startConnection } from '@/stores/connectionStore';
import { startContent } from '@/stores/contentStore';
import { loadPreferences } from '@/stores/createPreferences';
import { startLibrary } from '@/stores/libraryStore';
import { startLocation } from '@/stores/locationStore';
import { startNotices } from '@/stores/noticeStore';
import { startPush } from '@/stores/pushStore';
import { startRedemptions } from '@/stores/redemptionStore';
import { loadSession } from '@/stores/sessionStore';
import { applyLanguage } from '@/stores/settingsStore';
import { startSync } from '@/stores/syncStore';
import { startTrip } from '@/stores/tripStore';

/** What must be known before anything is shown or sent: the language, the theme and whose data it is. */
export async function prepare(): Promise<void> {
  await Promise.all([loadPreferences(), loadSession()]);
  applyLanguage();
}

const SERVICES = [
  startConnection,
  startContent,
  startLocation,
  startLibrary,
  startNotices,
  startRedemptions,
  startSync,
  startTrip,
  startPush,
];

/** Starts what runs for as long as the app does, and returns the way to stop it. */
export function startServices(): () => void {
  const stops = SERVICES.map((start) => start());
  return () => stops.forEach((stop) => stop());
}
