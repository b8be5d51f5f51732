import { create } from 'zustand';
import { newId } from '@/utils/newId';
import { inTurnWithTabs } from '@/utils/otherTabs';
import { readSecret, writeSecret } from '@/utils/secrets';

const KEY = 'deviceId';

const useLookup = create<{ pending: Promise<string> | null }>(() => ({ pending: null }));

async function readOrCreate(): Promise<string> {
  const stored = await readSecret(KEY);
  if (stored) return stored;
  const id = newId();
  await writeSecret(KEY, id);
  return id;
}

/** A random id, made on first use. Callers at the same moment share one lookup, and so one id. */
export function getDeviceId(): Promise<string> {
  const pending =
    useLookup.getState().pending ??
    inTurnWithTabs(readOrCreate).finally(() => useLookup.setState({ pending: null }));
  useLookup.setState({ pending });
  return pending;
}
