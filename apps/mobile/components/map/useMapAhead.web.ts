import { useEffect } from 'react';
import { loadMapLibre } from './maplibre/loadMapLibre';

/** The screen's own first frames come first. */
const DELAY_MS = 200;

export function useMapAhead(): void {
  useEffect(() => {
    // A failure shows when a map is opened, which tries again.
    const timer = setTimeout(() => void loadMapLibre().catch(() => undefined), DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
}
