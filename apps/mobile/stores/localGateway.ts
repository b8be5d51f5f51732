import * as z from 'zod';
import { notifier } from '@/utils/notifications';
import type { PushGateway } from '@/utils/pushGateway';
import { reportError } from '@/utils/reportError';
import { setBackgroundCheck } from './backgroundCheck';
import { createPreferences } from './createPreferences';

/** Stored, because Android may hand the same tap to an app that is started again from its recent apps. */
const useLastTap = createPreferences('lastTap', z.object({ tapId: z.string().catch('') }));

/** Push with no vendor: the app syncs, in front or in the background, and notifies of what is new. */
export const gateway: PushGateway = {
  async register() {
    if (!(await notifier.ask())) return false;
    // Without the background check, notices still arrive while the app is open.
    await setBackgroundCheck(true).catch(reportError);
    return true;
  },
  unregister: () => setBackgroundCheck(false),
  onReceive: notifier.onReceive,
  onOpen: (listener) =>
    notifier.onTap((noticeId, tapId) => {
      if (tapId === useLastTap.getState().tapId) return;
      useLastTap.setState({ tapId });
      listener(noticeId);
    }),
};
