import { Directory } from 'expo-file-system';

import { createDeviceServices } from '@/device/createDeviceServices';
import { writeTemporaryFile } from '@/device/temporaryFiles';
import type { ExportFile } from '@/services/types';

import { clearCache, listCacheFileNames, writeCacheFile } from './cacheFiles';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-media-library', () => ({ Asset: { create: jest.fn() }, requestPermissionsAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({}));

const TEXT_FILE: ExportFile = { name: 'board.txt', mimeType: 'text/plain', bytes: Uint8Array.of(1) };

beforeEach(clearCache);

describe('createDeviceServices', () => {
  it('deletes only the temporary files of the previous launch', () => {
    writeTemporaryFile(TEXT_FILE);
    writeCacheFile('font.ttf', Uint8Array.of(1));

    createDeviceServices();

    expect(listCacheFileNames()).toEqual(['font.ttf']);
  });

  it('does not throw when the deletion fails', () => {
    writeTemporaryFile(TEXT_FILE);
    jest.spyOn(Directory.prototype, 'delete').mockImplementationOnce(() => {
      throw new Error('Unable to delete');
    });

    expect(createDeviceServices).not.toThrow();
    expect(listCacheFileNames()).toEqual(['board.txt']);
  });
});
