import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import { COLORS, FONTS, MAX_FONT_SCALE } from '@/constants/designTokens';

const FONT_SIZES = { screen: 30, sheet: 26, section: 19, tile: 15 };
const JAPANESE_SIZE_FACTOR = 0.75;
const JAPANESE_CHARACTER = /[\u3040-\u9fff]/;

interface Props {
  level: keyof typeof FONT_SIZES;
  color?: string;
  isCentered?: boolean;
  children: string;
}

export function Heading({ level, color = COLORS.text, isCentered = false, children }: Props): ReactNode {
  const size = FONT_SIZES[level];
  const font = JAPANESE_CHARACTER.test(children)
    ? { fontFamily: FONTS.headingJapanese, fontSize: size * JAPANESE_SIZE_FACTOR }
    : { fontFamily: FONTS.heading, fontSize: size };

  return (
    <Text
      role={level === 'tile' ? undefined : 'heading'}
      maxFontSizeMultiplier={MAX_FONT_SCALE.control}
      style={[
        styles.heading,
        font,
        { color, lineHeight: Math.round(size * 1.2) },
        isCentered && styles.centered,
      ]}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  // The slant of Bangers is clipped on phones without end padding.
  heading: { flexShrink: 1, letterSpacing: 1, paddingEnd: 4 },
  centered: { textAlign: 'center' },
});
