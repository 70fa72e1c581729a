import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { Services } from '@/services/types';

import { backButton } from './backButton';
import { clipboard } from './clipboard';
import { filePicker } from './filePicker';
import { haptics } from './haptics';
import { imageCapture } from './imageCapture';
import { photoLibrary } from './photoLibrary';
import { screenReader } from './screenReader';
import { shareSheet } from './shareSheet';
import { deleteAllTemporaryFiles } from './temporaryFiles';
import { wakeLock } from './wakeLock';

/** Returns the iOS and Android services, after deleting the temporary files of the previous launch. */
export function createDeviceServices(): Services {
  deleteAllTemporaryFiles();
  return {
    storage: AsyncStorage,
    clipboard,
    shareSheet,
    photoLibrary,
    filePicker,
    imageCapture,
    haptics,
    wakeLock,
    backButton,
    screenReader,
    createId: randomUUID,
  };
}
