import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { FilePicker } from '@/services/types';

const PICKABLE_MIME_TYPES = [
  'text/plain',
  'image/png',
  // Chat apps may save a .txt attachment with this type.
  'application/octet-stream',
  // Chat apps convert a PNG to JPEG. It holds no board code, and Import explains why.
  'image/jpeg',
];

export const filePicker: FilePicker = {
  async pickFile() {
    const result = await getDocumentAsync({ type: PICKABLE_MIME_TYPES, copyToCacheDirectory: true });
    if (result.canceled) return null;

    const [asset] = result.assets;
    const cachedCopy = new File(asset.uri);
    return {
      name: asset.name,
      mimeType: asset.mimeType ?? null,
      // asset.size comes from the document provider and can be missing or 0.
      sizeBytes: cachedCopy.size,
      readBytes: () => cachedCopy.bytes(),
      release: () => cachedCopy.delete(),
    };
  },
};
