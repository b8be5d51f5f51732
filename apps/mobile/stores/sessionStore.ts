// HANDOVER
import { create } from 'zustand';

interface SessionState {
  /** Whose data the app shows: an account's id, or null for the guest. It outlasts a 401. */
  ownerId: string | null;
  /** Null for the guest, and after a 401. */
  token: string | null;
}

export const useSession = create<SessionState>(() => ({ ownerId: null, token: null }));

export async function loadSession(): Promise<void> {}
