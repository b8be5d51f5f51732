import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { create } from 'zustand';

/** Whether the device has a network. Whether the server answers is for each request to find out. */
export const useConnection = create(() => ({ online: true }));

export function startConnection(): () => void {
  // Its own probe would call a third party's server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) =>
    useConnection.setState({ online: isConnected !== false }),
  );
}

export function onForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener());
  return () => subscription.remove();
}

/** Calls `sync` now, on each return to the foreground, on reconnecting, and every `intervalMs` while in front. */
export function keepInSync(sync: () => unknown, intervalMs: number): () => void {
  const stopForeground = onForeground(sync);
  const stopReconnect = useConnection.subscribe(({ online }, before) => online && !before.online && sync());
  const timer = setInterval(() => AppState.currentState !== 'background' && sync(), intervalMs);
  sync();
  return () => {
    stopForeground();
    stopReconnect();
    clearInterval(timer);
  };
}
