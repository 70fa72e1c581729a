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

export function measureLabel(text: string): Size {
  const textWidth = estimateTextWidth(text);
  const lineCount =
    textWidth <= MAX_TEXT_WIDTH_PT ? 1 : Math.ceil(textWidth / (MAX_TEXT_WIDTH_PT * WRAPPED_LINE_FILL));
  return {
    width: Math.min(textWidth, MAX_TEXT_WIDTH_PT) + 2 * PADDING_PT.x,
    height: lineCount * BOARD_LINE_HEIGHT + 2 * PADDING_PT.y,
  };
}

interface Props {
  text: string;
  color: string;
  center: ScreenPoint;
}

export function LabelBox({ text, color, center }: Props): ReactNode {
  const { magnification } = useProjection();
  const { width, height } = measureLabel(text);
  const frame = {
    left: (center.x - width / 2) * magnification,
    top: (center.y - height / 2) * magnification,
    width: width * magnification,
    minHeight: height * magnification,
    borderRadius: 5 * magnification,
    borderWidth: magnification,
    borderColor: color,
  };
  const font = {
    color: getTextColor(color),
    fontSize: BOARD_FONT_SIZE * magnification,
    lineHeight: BOARD_LINE_HEIGHT * magnification,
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
