import type { Services } from '@/services/types';

import { createBackButton } from './backButton';
import { clipboard } from './clipboard';
import { filePicker } from './filePicker';
import { haptics } from './haptics';
import { imageCapture } from './imageCapture';
import { photoLibrary } from './photoLibrary';
import { screenReader } from './screenReader';
import { shareSheet } from './shareSheet';
import { storage } from './storage';
import { wakeLock } from './wakeLock';

/** Returns the browser stand-ins for the device services. */
export function createBrowserServices(): Services {
  return {
    storage,
    clipboard,
    screenReader,
    shareSheet,
    photoLibrary,
    filePicker,
    imageCapture,
    haptics,
    wakeLock,
    backButton: createBackButton(),
    createId: () => crypto.randomUUID(),
  };
}
