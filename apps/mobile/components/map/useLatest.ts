import { type RefObject, useLayoutEffect, useRef } from 'react';

/** The newest value, for a listener that is handed to a renderer only once. */
export function useLatest<Value>(value: Value): RefObject<Value> {
  const latest = useRef(value);
  useLayoutEffect(() => {
    latest.current = value;
  });
  return latest;
}
