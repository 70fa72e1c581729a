import { type DocumentPickerAsset, getDocumentAsync } from 'expo-document-picker';

import { filePicker } from '@/device/filePicker';

import { clearCache, listCacheFileNames, writeCacheFile } from './cacheFiles';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const FILE_BYTES = Uint8Array.of(0xef, 0xbb, 0xbf, 0xff);

function mockPickedAsset(overrides: Partial<DocumentPickerAsset> = {}): void {
  const { uri } = writeCacheFile('copy.txt', FILE_BYTES);
  const asset = { uri, name: 'board.txt', mimeType: 'text/plain', lastModified: 0, ...overrides };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
}

beforeEach(clearCache);

describe('pickFile', () => {
  it('requests a cached copy of a text, PNG, untyped or JPEG file', async () => {
    mockPickedAsset();

    await filePicker.pickFile();

    expect(getDocumentAsync).toHaveBeenLastCalledWith({
      type: ['text/plain', 'image/png', 'application/octet-stream', 'image/jpeg'],
      copyToCacheDirectory: true,
    });
  });

  it('resolves to null when the user cancels', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await filePicker.pickFile()).toBeNull();
  });

  it('reports the name and MIME type of the original', async () => {
    mockPickedAsset({ name: 'plan.png', mimeType: 'image/png' });

    expect(await filePicker.pickFile()).toMatchObject({ name: 'plan.png', mimeType: 'image/png' });
  });

  it.each([undefined, 0])('measures the copy when the provider reports size %s', async (size) => {
    mockPickedAsset({ size });

    expect(await filePicker.pickFile()).toMatchObject({ sizeBytes: FILE_BYTES.length });
  });

  it('reads the bytes without decoding them', async () => {
    mockPickedAsset();

    const file = await filePicker.pickFile();

    expect(await file?.readBytes()).toEqual(FILE_BYTES);
  });

  it('deletes the copy on release', async () => {
    mockPickedAsset();
    const file = await filePicker.pickFile();

    file?.release();

    expect(listCacheFileNames()).toEqual([]);
  });
});
