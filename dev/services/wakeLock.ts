import type { WakeLock } from '@/services/types';

/** No-op: the preview does not keep the developer's display on. */
export const wakeLock: WakeLock = {
  acquireLock: () => () => {},
};
