import type { Session } from '@city-guide/core/wire';
import { requestAccountDeletion, revokeToken } from '@/api/auth';
import { reportError } from '@/utils/reportError';
import { prepareLibraryFor } from './earlierAccounts';
import { beginSession, endSession, useSession } from './sessionStore';
import { forgetOwner, syncNow } from './syncStore';

/** What has not gone up by then waits on the device for the account's return. */
const LAST_SYNC_MS = 5000;

/** `password` is empty after a provider's sign-in. A library that cannot be written does not stop it. */
export async function enterAccount(session: Session, password: string): Promise<void> {
  await prepareLibraryFor(session, password).catch(reportError);
  await beginSession(session);
}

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
