import type { ScreenReader } from '@/services/types';

/** A browser cannot move the screen reader's cursor without taking the keyboard focus from a field. */
export const screenReader: ScreenReader = {
  moveFocus: () => undefined,
};
