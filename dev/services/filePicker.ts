import type { FilePicker, PickedFile } from '@/services/types';

function toPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    mimeType: file.type || null,
    sizeBytes: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    // The browser makes no temporary copy.
    release: () => {},
  };
}

export const filePicker: FilePicker = {
  pickFile: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = 'text/plain,image/png,image/jpeg';
      input.onchange = () => resolve(input.files?.[0] ? toPickedFile(input.files[0]) : null);
      input.oncancel = () => resolve(null);
      input.click();
    }),
};
