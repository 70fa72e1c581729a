import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { shareSheet } from '@/device/shareSheet';
import type { ExportFile } from '@/services/types';

import { clearCache, listCacheFileNames } from './cacheFiles';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const TEXT_FILE: ExportFile = { name: 'board.txt', mimeType: 'text/plain', bytes: Uint8Array.of(1, 2, 3) };

beforeEach(() => {
  jest.mocked(shareAsync).mockReset();
  clearCache();
});

describe('shareText', () => {
  it('shares the text as a message', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

    await shareSheet.shareText('TACBOARD v1');

    expect(share).toHaveBeenCalledWith({ message: 'TACBOARD v1' });
  });
});

describe('shareFile', () => {
  it('shares a file URI with the name and MIME type', async () => {
    await shareSheet.shareFile(TEXT_FILE);

    expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/^file:.*\/board\.txt$/), {
      mimeType: 'text/plain',
    });
  });

  it('writes the bytes before the share sheet opens', async () => {
    let sharedBytes: Uint8Array | undefined;
    jest.mocked(shareAsync).mockImplementation(async (uri) => {
      sharedBytes = await new File(uri).bytes();
    });

    await shareSheet.shareFile(TEXT_FILE);

    expect(sharedBytes).toEqual(TEXT_FILE.bytes);
  });

  it('rejects when shareAsync rejects', async () => {
    jest.mocked(shareAsync).mockRejectedValue(new Error('Sharing is in progress'));

    await expect(shareSheet.shareFile(TEXT_FILE)).rejects.toThrow('Sharing is in progress');
  });

  if (Platform.OS === 'ios') {
    it('deletes the file when the share sheet closes', async () => {
      await shareSheet.shareFile(TEXT_FILE);

      expect(listCacheFileNames()).toEqual([]);
    });

    it('deletes the file when shareAsync rejects', async () => {
      jest.mocked(shareAsync).mockRejectedValue(new Error('No view controller'));

      await expect(shareSheet.shareFile(TEXT_FILE)).rejects.toThrow();

      expect(listCacheFileNames()).toEqual([]);
    });
  }

  if (Platform.OS === 'android') {
    it('keeps the file for the receiver after the share sheet closes', async () => {
      await shareSheet.shareFile(TEXT_FILE);

      expect(listCacheFileNames()).toEqual(['board.txt']);
    });

    it('does not overwrite an earlier file of the same name', async () => {
      await shareSheet.shareFile(TEXT_FILE);
      await shareSheet.shareFile({ ...TEXT_FILE, bytes: Uint8Array.of(9) });

      const [firstUri] = jest.mocked(shareAsync).mock.calls[0];
      expect(await new File(firstUri).bytes()).toEqual(TEXT_FILE.bytes);
    });
  }
});
