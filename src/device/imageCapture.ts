import { File } from 'expo-file-system';
import { PixelRatio, Platform } from 'react-native';
import { type CaptureOptions, captureRef, releaseCapture } from 'react-native-view-shot';

import type { ImageCapture, PixelSize } from '@/services/types';

/** Returns options whose `width` and `height` are pixels on Android and points on iOS. */
function getCaptureOptions({ widthPx, heightPx }: PixelSize): CaptureOptions {
  if (Platform.OS === 'android') return { format: 'png', width: widthPx, height: heightPx };
  return {
    format: 'png',
    // The default is the view's bounds, whose single-precision layout can round to an extra pixel.
    width: widthPx / PixelRatio.get(),
    height: heightPx / PixelRatio.get(),
    // The default, drawViewHierarchyInRect, reports success with a blank image for a large view.
    useRenderInContext: true,
  };
}

export const imageCapture: ImageCapture = {
  async capturePng(view, size) {
    const pathOrUri = await captureRef(view, getCaptureOptions(size));
    try {
      const uri = Platform.OS === 'ios' ? `file://${pathOrUri}` : pathOrUri;
      return await new File(uri).bytes();
    } finally {
      releaseCapture(pathOrUri);
    }
  },
};
