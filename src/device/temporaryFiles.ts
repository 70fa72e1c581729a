import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { ExportFile } from '@/services/types';

const ROOT_DIRECTORY_NAME = 'exports';

/** Writes `bytes` to the cache. Each file has its own directory, so equal names do not collide. */
export function writeTemporaryFile({ name, bytes }: ExportFile): File {
  const file = new File(Paths.cache, ROOT_DIRECTORY_NAME, randomUUID(), name);
  file.create({ intermediates: true });
  file.write(bytes);
  return file;
}

/** Deletes a `file` returned by `writeTemporaryFile`, with its directory. */
export function deleteTemporaryFile(file: File): void {
  file.parentDirectory.delete();
}

export function deleteAllTemporaryFiles(): void {
  const rootDirectory = new Directory(Paths.cache, ROOT_DIRECTORY_NAME);
  try {
    if (rootDirectory.exists) rootDirectory.delete();
  } catch {
    // A failed cleanup must not prevent the launch. The next launch retries it.
  }
}
