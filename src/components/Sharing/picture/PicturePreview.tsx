import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { COLORS, RADII, SIZES, SPACING } from '@/constants/designTokens';

import { BoardPicture } from './BoardPicture';
import { layOutPicture, type Picture } from './pictureLayout';

interface Props {
  picture: Picture;
  /** The preview's height as a fraction of the window's. It stays the same when the picture's shape changes. */
  heightFraction: number;
}

export function PicturePreview({ picture, heightFraction }: Props): ReactNode {
  const { t } = useTranslation();
  const windowSize = useWindowDimensions();
  const height = Math.round(windowSize.height * heightFraction);
  const maxWidth = Math.min(windowSize.width, SIZES.maxContentWidth) - 2 * SPACING.xxl;
  const { size } = layOutPicture(picture);

  return (
    <View accessible role="img" aria-label={t('export.preview')} style={[styles.stage, { height }]}>
      <View style={styles.picture}>
        <BoardPicture
          picture={picture}
          magnification={Math.min(maxWidth / size.width, height / size.height)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.control,
    backgroundColor: COLORS.shadow,
  },
  picture: { backgroundColor: COLORS.background },
});
