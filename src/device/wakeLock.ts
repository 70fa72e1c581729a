import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { WakeLock } from '@/services/types';

export const wakeLock: WakeLock = {
  acquireLock() {
    // The screen stays on while any tag is active, so a unique tag lets locks overlap.
    const tag = randomUUID();
    void activateKeepAwakeAsync(tag);
    return () => void deactivateKeepAwake(tag);
  },
};
