import { File } from 'expo-file-system';
import { Asset, type PermissionResponse, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';

import { photoLibrary } from '@/device/photoLibrary';
import type { ExportFile } from '@/services/types';

import { clearCache, listCacheFileNames } from './cacheFiles';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-media-library', () => ({ Asset: { create: jest.fn() }, requestPermissionsAsync: jest.fn() }));

const IMAGE_FILE: ExportFile = { name: 'board.png', mimeType: 'image/png', bytes: Uint8Array.of(1, 2, 3) };

function mockPlatformVersion(version: number | string): void {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

function mockPermissionResponse(granted: boolean): void {
  jest.mocked(requestPermissionsAsync).mockResolvedValue({ granted } as PermissionResponse);
}

beforeEach(() => {
  jest.mocked(requestPermissionsAsync).mockReset();
  jest.mocked(Asset.create).mockReset();
  clearCache();
});

describe('requestAddPermission', () => {
  beforeEach(() => mockPlatformVersion(Platform.OS === 'android' ? 29 : '26.0'));

  it('requests write-only access and no media type', async () => {
    mockPermissionResponse(true);

    await photoLibrary.requestAddPermission();

    expect(requestPermissionsAsync).toHaveBeenCalledWith(true, []);
  });

  it.each([true, false])('resolves to the granted value %s', async (granted) => {
    mockPermissionResponse(granted);

    expect(await photoLibrary.requestAddPermission()).toBe(granted);
  });

  if (Platform.OS === 'android') {
    it.each([30, 36])('resolves to true without a request at API level %i', async (apiLevel) => {
      mockPlatformVersion(apiLevel);

      expect(await photoLibrary.requestAddPermission()).toBe(true);
      expect(requestPermissionsAsync).not.toHaveBeenCalled();
    });
  }
});

describe('saveImage', () => {
  it('creates the asset from a file with the bytes', async () => {
    let savedBytes: Uint8Array | undefined;
    jest.mocked(Asset.create).mockImplementation(async (uri) => {
      savedBytes = await new File(uri).bytes();
      return { id: 'asset-1' } as Asset;
    });

    await photoLibrary.saveImage(IMAGE_FILE);

    expect(savedBytes).toEqual(IMAGE_FILE.bytes);
  });

  it.each(["Kai's [A+B] plan!.png", '左翼 突破.png'])(
    'passes a URI that MimeTypeMap accepts for %s',
    async (name) => {
      await photoLibrary.saveImage({ ...IMAGE_FILE, name });

      expect(Asset.create).toHaveBeenCalledWith(expect.stringMatching(/\/[\w.()%-]+\.png$/));
    },
  );

  it('deletes the temporary file', async () => {
    await photoLibrary.saveImage(IMAGE_FILE);

    expect(listCacheFileNames()).toEqual([]);
  });

  it('deletes the temporary file when Asset.create rejects', async () => {
    jest.mocked(Asset.create).mockRejectedValue(new Error('Disk is full'));

    await expect(photoLibrary.saveImage(IMAGE_FILE)).rejects.toThrow('Disk is full');

    expect(listCacheFileNames()).toEqual([]);
  });
});
