import { requestAccountDeletion, revokeToken } from '@/api/auth';
import { reportError } from '@/utils/reportError';
import { endSession, useSession } from './sessionStore';
import { forgetOwner, syncNow } from './syncStore';

/** What has not gone up by then waits on the device for the account's return. */
const LAST_SYNC_MS = 5000;

/** It works offline too: the token then leaves the device unrevoked, and expires on the server. */
export async function signOut(): Promise<void> {
  await Promise.race([syncNow(), new Promise((resolve) => setTimeout(resolve, LAST_SYNC_MS))]);
  const { token } = useSession.getState();
  await endSession();
  if (token) revokeToken(token).catch(() => undefined);
}

/** Nothing leaves the device until the server has confirmed. */
export async function deleteAccount(ownerId: string): Promise<void> {
  await requestAccountDeletion();
  await endSession();
  await forgetOwner(ownerId).catch(reportError);
}
