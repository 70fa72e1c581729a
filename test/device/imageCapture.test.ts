import { PixelRatio, Platform, type View } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';

import { imageCapture } from '@/device/imageCapture';
import type { PixelSize } from '@/services/types';

import { clearCache, writeCacheFile } from './cacheFiles';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(), releaseCapture: jest.fn() }));

const VIEW = {} as View;
const SIZE: PixelSize = { widthPx: 2048, heightPx: 1502 };
const PNG_BYTES = Uint8Array.of(0x89, 0x50, 0x4e, 0x47);

/** Mocks and returns the result of `captureRef`: a bare path on iOS and a file URI on Android. */
function mockCaptureResult(): string {
  const { uri } = writeCacheFile('capture.png', PNG_BYTES);
  const pathOrUri = Platform.OS === 'ios' ? uri.replace('file://', '') : uri;
  jest.mocked(captureRef).mockResolvedValue(pathOrUri);
  return pathOrUri;
}

/** Returns the unrounded size of the bitmap that the native module allocates for the last capture. */
function getBitmapSize(): PixelSize {
  const { width = 0, height = 0 } = jest.mocked(captureRef).mock.lastCall?.[1] ?? {};
  const scale = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  return { widthPx: width * scale, heightPx: height * scale };
}

beforeEach(() => {
  jest.clearAllMocks();
  clearCache();
});

describe('capturePng', () => {
  it.each([2, 2.625, 3])('produces exactly the requested pixels at pixel ratio %d', async (pixelRatio) => {
    jest.spyOn(PixelRatio, 'get').mockReturnValue(pixelRatio);
    mockCaptureResult();

    await imageCapture.capturePng(VIEW, SIZE);

    expect(getBitmapSize()).toEqual(SIZE);
  });

  it('returns the bytes of the captured file', async () => {
    mockCaptureResult();

    expect(await imageCapture.capturePng(VIEW, SIZE)).toEqual(PNG_BYTES);
  });

  it('releases the unmodified result of captureRef', async () => {
    const pathOrUri = mockCaptureResult();

    await imageCapture.capturePng(VIEW, SIZE);

    expect(releaseCapture).toHaveBeenCalledWith(pathOrUri);
  });

  it('releases the capture when the file cannot be read', async () => {
    const pathOrUri = mockCaptureResult();
    clearCache();

    await expect(imageCapture.capturePng(VIEW, SIZE)).rejects.toThrow();

    expect(releaseCapture).toHaveBeenCalledWith(pathOrUri);
  });

  if (Platform.OS === 'ios') {
    it('uses renderInContext, which supports views larger than the screen', async () => {
      mockCaptureResult();

      await imageCapture.capturePng(VIEW, SIZE);

      expect(captureRef).toHaveBeenCalledWith(VIEW, expect.objectContaining({ useRenderInContext: true }));
    });
  }
});
