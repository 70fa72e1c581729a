import { Directory, File, Paths } from 'expo-file-system';

// These helpers use the in-memory file system that expo-file-system provides under jest-expo.

export function writeCacheFile(name: string, bytes: Uint8Array): File {
  const file = new File(Paths.cache, name);
  file.write(bytes);
  return file;
}

export function listCacheFileNames(directory = Paths.cache): string[] {
  return directory
    .list()
    .flatMap((entry) => (entry instanceof Directory ? listCacheFileNames(entry) : entry.name));
}

export function clearCache(): void {
  for (const entry of Paths.cache.list()) entry.delete();
}
