import type { ShareSheet } from '@/services/types';

import { downloadFile } from './downloadFile';

export const shareSheet: ShareSheet = {
  shareText: (text) =>
    downloadFile({ name: 'shared-text.txt', mimeType: 'text/plain', bytes: new TextEncoder().encode(text) }),
  shareFile: downloadFile,
};
