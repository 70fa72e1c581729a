import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { COLORS, FONTS, getTextColor, withOpacity } from '@/constants/designTokens';
import type { Size } from '@/domain/geometry/bounds';
import type { ScreenPoint } from '@/domain/view/camera';

import { BOARD_FONT_SIZE, BOARD_LINE_HEIGHT, estimateTextWidth } from './textMetrics';
import { useProjection } from '../ProjectionContext';

const MAX_TEXT_WIDTH_PT = 230;
/** The share of a line that wrapped text fills, since it breaks between words. */
const WRAPPED_LINE_FILL = 0.85;
const PADDING_PT = { x: 7, y: 3 };

export function measureLabel(text: string, scale = 1): Size {
  const textWidth = estimateTextWidth(text);
  const lineCount =
    textWidth <= MAX_TEXT_WIDTH_PT ? 1 : Math.ceil(textWidth / (MAX_TEXT_WIDTH_PT * WRAPPED_LINE_FILL));
  return {
    width: scale * (Math.min(textWidth, MAX_TEXT_WIDTH_PT) + 2 * PADDING_PT.x),
    height: scale * (lineCount * BOARD_LINE_HEIGHT + 2 * PADDING_PT.y),
  };
}

interface Props {
  text: string;
  color: string;
  center: ScreenPoint;
  scale?: number;
}

export function LabelBox({ text, color, center, scale = 1 }: Props): ReactNode {
  const { magnification } = useProjection();
  const { width, height } = measureLabel(text, scale);
  const detailScale = scale * magnification;
  const frame = {
    left: (center.x - width / 2) * magnification,
    top: (center.y - height / 2) * magnification,
    width: width * magnification,
    minHeight: height * magnification,
    borderRadius: 5 * detailScale,
    borderWidth: detailScale,
    borderColor: color,
  };
  const font = {
    color: getTextColor(color),
    fontSize: BOARD_FONT_SIZE * detailScale,
    lineHeight: BOARD_LINE_HEIGHT * detailScale,
  };

  return (
    <View style={[styles.box, frame]}>
      <Text allowFontScaling={false} style={[styles.text, font]}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    position: 'absolute',
    justifyContent: 'center',
    backgroundColor: withOpacity(COLORS.background, 0.94),
  },
  text: { fontFamily: FONTS.monoBold, textAlign: 'center' },
});
