import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { COLORS, FONTS, MAX_FONT_SCALE } from '@/constants/designTokens';

/** One line that shrinks a little on a phone before it is cut. */
export const FITTED_LINE = { numberOfLines: 1, adjustsFontSizeToFit: true, minimumFontScale: 0.85 };

interface Props extends TextProps {
  variant?: keyof typeof styles;
  color?: string;
}

export function AppText({ variant = 'body', color, style, ...textProps }: Props): ReactNode {
  return (
    <Text
      maxFontSizeMultiplier={variant === 'paragraph' ? MAX_FONT_SCALE.paragraph : MAX_FONT_SCALE.control}
      {...textProps}
      style={[styles[variant], color !== undefined && { color }, style]}
    />
  );
}

const styles = StyleSheet.create({
  headline: { color: COLORS.text, fontSize: 18, lineHeight: 24, fontWeight: '700' },
  title: { color: COLORS.text, fontSize: 16, lineHeight: 21, fontWeight: '700' },
  button: { color: COLORS.text, fontSize: 15, lineHeight: 19, fontWeight: '700' },
  body: { color: COLORS.text, fontSize: 15, lineHeight: 20 },
  paragraph: { color: COLORS.textMuted, fontSize: 15, lineHeight: 22 },
  control: { color: COLORS.text, fontSize: 13, lineHeight: 17, fontWeight: '700' },
  caption: { color: COLORS.textMuted, fontSize: 13, lineHeight: 17 },
  small: { color: COLORS.textMuted, fontSize: 11, lineHeight: 14, fontWeight: '600' },
  overline: {
    color: COLORS.textMuted,
    fontSize: 11,
    lineHeight: 14,
    fontWeight: '700',
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  mono: { color: COLORS.textMuted, fontFamily: FONTS.mono, fontSize: 12, lineHeight: 17 },
  counter: {
    color: COLORS.primary,
    fontFamily: FONTS.monoBold,
    fontSize: 12,
    lineHeight: 16,
    textTransform: 'uppercase',
  },
  figure: { color: COLORS.text, fontFamily: FONTS.monoBold, fontSize: 15, lineHeight: 21 },
  statistic: { color: COLORS.text, fontFamily: FONTS.monoBold, fontSize: 24, lineHeight: 30 },
});
