import type { Haptics } from '@/services/types';

/** No-op: a desktop browser has no haptic hardware. */
export const haptics: Haptics = {
  playFeedback: () => {},
};
