import { useEffect, useRef, type ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { COLORS } from '@/constants/designTokens';
import type { PixelSize } from '@/services/types';

import { BoardPicture } from './BoardPicture';
import { getImageSize, layOutPicture, type Picture } from './pictureLayout';

export interface MountedPicture {
  view: View;
  size: PixelSize;
}

interface Props {
  picture: Picture;
  onReady: (picture: MountedPicture) => void;
}

/** Draws `picture` outside the window at one device pixel per image pixel, so the capture is not upscaled. */
export function OffscreenPicture({ picture, onReady }: Props): ReactNode {
  const viewRef = useRef<View>(null);
  const pictureSize = layOutPicture(picture).size;
  const { widthPx, heightPx } = getImageSize(pictureSize);
  const width = widthPx / PixelRatio.get();
  const height = heightPx / PixelRatio.get();

  useEffect(() => {
    // Layout is complete when effects run. The native views exist once a whole frame has passed.
    let frame = requestAnimationFrame(() => {
      frame = requestAnimationFrame(() => {
        if (viewRef.current) onReady({ view: viewRef.current, size: { widthPx, heightPx } });
      });
    });
    return () => cancelAnimationFrame(frame);
  }, [onReady, widthPx, heightPx]);

  return (
    <View style={styles.offscreen}>
      <View
        ref={viewRef}
        testID="export-picture"
        collapsable={false}
        style={[styles.picture, { width, height }]}
      >
        <BoardPicture
          picture={picture}
          magnification={Math.max(width / pictureSize.width, height / pictureSize.height)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  offscreen: { position: 'absolute', top: 0, left: -10_000 },
  picture: { overflow: 'hidden', backgroundColor: COLORS.background },
});
