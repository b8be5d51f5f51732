import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';

/** Keeps the screen on while mounted. A browser may refuse, and then the screen merely dims as usual. */
export function useStayAwake(): void {
  const tag = useId();
  useEffect(() => {
    const activated = activateKeepAwakeAsync(tag).catch(() => undefined);
    return () => void activated.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
  }, [tag]);
}
