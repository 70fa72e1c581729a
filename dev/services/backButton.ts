import type { BackButton } from '@/services/types';

/** Returns a back button that the Escape key presses. */
export function createBackButton(): BackButton {
  const handlers = new Set<() => void>();
  window.addEventListener('keyup', (event) => {
    if (event.key === 'Escape') [...handlers].at(-1)?.();
  });
  return {
    addHandler(handler) {
      handlers.add(handler);
      return () => {
        handlers.delete(handler);
      };
    },
  };
}
