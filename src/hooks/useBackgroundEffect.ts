import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Calls `onBackground` whenever the app leaves the foreground. */
export function useBackgroundEffect(onBackground: () => unknown): void {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status !== 'active') onBackground();
    });
    return () => subscription.remove();
  }, [onBackground]);
}
