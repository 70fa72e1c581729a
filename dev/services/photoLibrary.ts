import type { PhotoLibrary } from '@/services/types';

import { downloadFile } from './downloadFile';

export const photoLibrary: PhotoLibrary = {
  requestAddPermission: async () => true,
  saveImage: downloadFile,
};
