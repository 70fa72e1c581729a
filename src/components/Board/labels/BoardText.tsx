import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import { FONTS } from '@/constants/designTokens';
import type { ScreenPoint } from '@/domain/view/camera';

import { BOARD_FONT_SIZE, estimateTextWidth } from './textMetrics';
import { useProjection } from '../ProjectionContext';

const LINE_HEIGHT_EM = 1.4;

interface TextStyleProps {
  text: string;
  color: string;
  font?: 'system' | 'bold' | 'mono';
}

interface TextLineProps extends TextStyleProps {
  /** The left end of the text's centre line. */
  start: ScreenPoint;
  width: number;
  fontSize?: number;
  textAlign?: 'left' | 'center';
}

/** One line of text in screen coordinates, cut with an ellipsis at `width`. */
export function TextLine({
  text,
  color,
  font = 'system',
  start,
  width,
  fontSize = BOARD_FONT_SIZE,
  textAlign,
}: TextLineProps): ReactNode {
  const { magnification } = useProjection();
  const lineHeight = fontSize * LINE_HEIGHT_EM;
  const metrics = {
    left: start.x * magnification,
    top: (start.y - lineHeight / 2) * magnification,
    width: width * magnification,
    fontSize: fontSize * magnification,
    lineHeight: lineHeight * magnification,
  };

  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      numberOfLines={1}
      style={[styles.text, styles[font], metrics, { color, textAlign }]}
    >
      {text}
    </Text>
  );
}

/** Text centred on a screen point. */
export function BoardText({
  center,
  font = 'mono',
  ...textProps
}: TextStyleProps & { center: ScreenPoint }): ReactNode {
  // The box is invisible, so it is made wide enough for any font.
  const width = 1.5 * estimateTextWidth(textProps.text);
  return (
    <TextLine
      {...textProps}
      font={font}
      start={{ x: center.x - width / 2, y: center.y }}
      width={width}
      textAlign="center"
    />
  );
}

const styles = StyleSheet.create({
  text: { position: 'absolute' },
  system: { fontWeight: '500' },
  bold: { fontWeight: '700' },
  mono: { fontFamily: FONTS.mono },
});
