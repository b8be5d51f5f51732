import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { announceNewNotices } from './announcer';
import { syncContent, useContent } from './contentStore';
import { loadPreferences } from './createPreferences';
import { reviewReminders } from './reminderStore';
import { loadSession } from './sessionStore';
import { applyLanguage, useSettings } from './settingsStore';

const TASK = 'check-notices';
const INTERVAL_MINUTES = 60;

// At module scope, since the system may run it in a process that renders nothing.
defineTask(TASK, async () => {
  await Promise.all([loadPreferences(), loadSession()]);
  if (!useSettings.getState().notifications) return BackgroundTaskResult.Success;
  applyLanguage();
  await syncContent();
  await announceNewNotices();
  await reviewReminders();
  return useContent.getState().server === 'reached'
    ? BackgroundTaskResult.Success
    : BackgroundTaskResult.Failed;
});

export const setBackgroundCheck = (on: boolean): Promise<void> =>
  on ? registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES }) : unregisterTaskAsync(TASK);
