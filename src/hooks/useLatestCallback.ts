import { useCallback, useLayoutEffect, useRef } from 'react';

/** Returns a function whose identity never changes, and which calls the `callback` of the last render. */
export function useLatestCallback<Args extends unknown[]>(
  callback: (...args: Args) => void,
): (...args: Args) => void {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...args) => callbackRef.current(...args), []);
}
