import type { ExportFile } from '@/services/types';

/** Saves `file` through the browser's download manager. */
export async function downloadFile(file: ExportFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([new Uint8Array(file.bytes)], { type: file.mimeType }));
  link.download = file.name;
  link.click();
  URL.revokeObjectURL(link.href);
}
