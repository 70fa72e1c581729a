import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';

import type { PhotoLibrary } from '@/services/types';

import { deleteTemporaryFile, writeTemporaryFile } from './temporaryFiles';

/** From this Android API level, adding an image to MediaStore needs no permission. */
const SCOPED_STORAGE_API_LEVEL = 30;

/** The ASCII punctuation that prevents Android's MimeTypeMap from reading a file URI's extension. */
const UNSUPPORTED_NAME_CHARACTERS = /[^\w .()\-\u0080-\uffff]/g;

export const photoLibrary: PhotoLibrary = {
  async requestAddPermission() {
    if (Platform.OS === 'android' && Platform.Version >= SCOPED_STORAGE_API_LEVEL) return true;
    const { granted } = await requestPermissionsAsync(/* writeOnly */ true, /* granularPermissions */ []);
    return granted;
  },

  async saveImage(file) {
    const name = file.name.replace(UNSUPPORTED_NAME_CHARACTERS, '_');
    const temporaryFile = writeTemporaryFile({ ...file, name });
    try {
      await Asset.create(temporaryFile.uri);
    } finally {
      deleteTemporaryFile(temporaryFile);
    }
  },
};
