import type { LatLng } from '@city-guide/core/geo';
import { nextOrigin } from '@city-guide/core/spots';
import { useEffect, useRef, useState } from 'react';
import { useBrowse } from '@/stores/browseStore';
import { useLocation } from '@/stores/locationStore';

/** A finger that has just left the list is likely on its way back. */
const LINGER_MS = 3000;

export interface ListActivity {
  onTouch: (down: boolean) => void;
  onScroll: (offset: number) => void;
}

/**
 * The point that the list is sorted from. It follows the user only while the list is at rest: untouched,
 * at its top, with no row selected. A new choice or query sorts afresh.
 */
export function useSteadyOrigin(): [origin: LatLng | null, activity: ListActivity] {
  const [origin, setOrigin] = useState<LatLng | null>(useLocation.getState().position);
  const [touched, setTouched] = useState(false);
  const [scrolled, setScrolled] = useState(false);
  const selected = useBrowse((state) => state.selectedId !== null);
  const linger = useRef<ReturnType<typeof setTimeout>>(undefined);
  const inUse = touched || scrolled || selected;

  useEffect(() => {
    const follow = (held: boolean): void =>
      setOrigin((current) => nextOrigin(current, useLocation.getState().position, held));
    follow(inUse);
    const stopMoves = useLocation.subscribe(() => follow(inUse));
    const stopChoices = useBrowse.subscribe(
      ({ choices, query }, before) => (choices !== before.choices || query !== before.query) && follow(false),
    );
    return () => {
      stopMoves();
      stopChoices();
    };
  }, [inUse]);
  useEffect(() => () => clearTimeout(linger.current), []);

  const onTouch = (down: boolean): void => {
    clearTimeout(linger.current);
    if (down) setTouched(true);
    else linger.current = setTimeout(() => setTouched(false), LINGER_MS);
  };
  return [origin, { onTouch, onScroll: (offset) => setScrolled(offset > 1) }];
}
