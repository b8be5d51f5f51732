import { MOST_PINS, type Reach } from '@city-guide/core/map';
import { useEffect, useMemo, useState } from 'react';
import { useLocation } from '@/stores/locationStore';
import { lineShapes, pinShapes, selectionShapes, userShapes } from './shapes';
import type { Shapes } from './surface';
import type { CityMapProps, LiveValue, MapLine, UserMarker } from './types';

const NONE: never[] = [];
const NO_LINES: LiveValue<readonly MapLine[]> = { get: () => NONE, subscribe: () => () => undefined };
const STORED_POSITION: LiveValue<UserMarker | null> = {
  get: () => useLocation.getState().position,
  subscribe: useLocation.subscribe,
};

/** Unlike with useSyncExternalStore, `get` may build a new value at each call. */
function useLive<Value>(live: LiveValue<Value>): Value {
  const [value, setValue] = useState(live.get);
  useEffect(() => {
    const read = (): void => setValue(live.get());
    read();
    return live.subscribe(read);
  }, [live]);
  return value;
}

/** Each source keeps its identity until its own data changes, so a fix does not send the pins again. */
export function useShapes(props: CityMapProps, liveReach: LiveValue<Reach>): Shapes {
  const { pins = NONE, lines = NONE, selectedPinId, clustered = false } = props;
  const reach = useLive(liveReach);
  // A few pins go whole, so that a pan never sends them again.
  const limit = pins.length > MOST_PINS ? reach : null;
  const user = useLive(props.user ?? STORED_POSITION);
  const liveLines = useLive(props.liveLines ?? NO_LINES);
  const userShape = useMemo(() => userShapes(user), [user]);
  return {
    accuracy: userShape,
    lines: useMemo(() => lineShapes(lines), [lines]),
    liveLines: useMemo(() => lineShapes(liveLines), [liveLines]),
    pins: useMemo(() => pinShapes(pins, limit, clustered), [pins, limit, clustered]),
    selection: useMemo(() => selectionShapes(pins, selectedPinId), [pins, selectedPinId]),
    user: userShape,
  };
}
