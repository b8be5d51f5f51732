import type { Session } from '@city-guide/core/wire';
import * as z from 'zod';
import { create } from 'zustand';
import { setCredentials } from '@/api/client';
import { onStoredByOtherTab } from '@/utils/otherTabs';
import { reportError } from '@/utils/reportError';
import { deleteSecret, readSecret, writeSecret } from '@/utils/secrets';
import { NotSavedError } from './createDocument';

/** One value, so that a token is never stored beside another account's id. */
const KEY = 'session';

const stateSchema = z.object({
  /** Whose data the app shows: an account's id, or null for the guest. It outlasts a 401. */
  ownerId: z.string().nullable(),
  /** Null for the guest, and after a 401. */
  token: z.string().nullable(),
  email: z.string().nullable(),
});
type SessionState = z.infer<typeof stateSchema>;

const GUEST: SessionState = { ownerId: null, token: null, email: null };

export const useSession = create<SessionState>(() => GUEST);

/** Stores first, so that the next launch shows the same owner's data as this one. */
async function switchTo(state: SessionState): Promise<void> {
  try {
    await (state.ownerId === null ? deleteSecret(KEY) : writeSecret(KEY, JSON.stringify(state)));
  } catch (cause) {
    throw new NotSavedError('The session could not be written', { cause });
  }
  useSession.setState(state);
}

export const beginSession = ({ token, user }: Session): Promise<void> =>
  switchTo({ ownerId: user.id, token, email: user.email });

export const endSession = (): Promise<void> => switchTo(GUEST);

/** A refusal may come late, when its token has already been replaced. */
function dropToken(refused: string): void {
  if (useSession.getState().token !== refused) return;
  useSession.setState({ token: null });
  writeSecret(KEY, JSON.stringify(useSession.getState())).catch(reportError);
}

export async function loadSession(): Promise<void> {
  setCredentials({ token: () => useSession.getState().token, onRefused: dropToken });
  try {
    const stored = await readSecret(KEY);
    useSession.setState(stored ? stateSchema.parse(JSON.parse(stored)) : GUEST);
  } catch {
    // A parser's own message could quote the token.
    reportError(new Error('The session could not be read'));
  }
}

onStoredByOtherTab(`secret:${KEY}`, loadSession);
