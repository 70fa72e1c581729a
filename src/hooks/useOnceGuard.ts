import { useRef } from 'react';

/** Returns a function that is true only on its first call, so a double tap that leaves the screen acts once. */
export function useOnceGuard(): () => boolean {
  const hasRunRef = useRef(false);
  return () => {
    const isFirstCall = !hasRunRef.current;
    hasRunRef.current = true;
    return isFirstCall;
  };
}
