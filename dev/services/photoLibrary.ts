import type { PhotoLibrary } from '@/services/types';

import { downloadFile } from './downloadFile';

/** Set `sessionStorage.photoAccess = 'denied'` in the browser console to try a denied permission. */
export const photoLibrary: PhotoLibrary = {
  requestAddPermission: async () => sessionStorage.getItem('photoAccess') !== 'denied',
  saveImage: downloadFile,
};
