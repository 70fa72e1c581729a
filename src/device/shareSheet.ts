import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import type { ShareSheet } from '@/services/types';

import { deleteTemporaryFile, writeTemporaryFile } from './temporaryFiles';

export const shareSheet: ShareSheet = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  async shareFile(file) {
    const temporaryFile = writeTemporaryFile(file);
    try {
      await shareAsync(temporaryFile.uri, { mimeType: file.mimeType });
    } finally {
      // An Android receiver may read the file after shareAsync resolves, so the next launch deletes it.
      if (Platform.OS === 'ios') deleteTemporaryFile(temporaryFile);
    }
  },
};
