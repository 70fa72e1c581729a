import { domToBlob } from 'modern-screenshot';
import { PixelRatio } from 'react-native';

import type { ImageCapture } from '@/services/types';

/** `domToBlob` floors `width * scale`, so a floating-point error must not leave the product too low. */
const ROUNDING_MARGIN_PX = 0.001;

export const imageCapture: ImageCapture = {
  async capturePng(view, { widthPx, heightPx }) {
    const scale = PixelRatio.get();
    // In react-native-web, the ref of a View is its DOM element.
    const png = await domToBlob(view as unknown as HTMLElement, {
      width: (widthPx + ROUNDING_MARGIN_PX) / scale,
      height: (heightPx + ROUNDING_MARGIN_PX) / scale,
      scale,
    });
    return new Uint8Array(await png.arrayBuffer());
  },
};
