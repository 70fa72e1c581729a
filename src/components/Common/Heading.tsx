import type { ReactNode, Ref } from 'react';
import { StyleSheet, Text } from 'react-native';

import { COLORS, FONTS, MAX_FONT_SCALE } from '@/constants/designTokens';

const FONT_SIZES = { screen: 30, sheet: 26, section: 19, tile: 15 };
/** Kanji in the display font fill in at tile size, so tiles use the system font. */
const JAPANESE_FONTS = {
  screen: { fontFamily: FONTS.headingJapanese, fontSize: 22 },
  sheet: { fontFamily: FONTS.headingJapanese, fontSize: 20 },
  section: { fontFamily: FONTS.headingJapanese, fontSize: 16 },
  tile: { fontWeight: '700', fontSize: 12 },
} as const;
const JAPANESE_CHARACTER = /[\u3040-\u9fff]/;

interface Props {
  ref?: Ref<Text>;
  level: keyof typeof FONT_SIZES;
  color?: string;
  isCentered?: boolean;
  children: string;
}

export function Heading({ ref, level, color = COLORS.text, isCentered = false, children }: Props): ReactNode {
  const size = FONT_SIZES[level];
  const font = JAPANESE_CHARACTER.test(children)
    ? JAPANESE_FONTS[level]
    : { fontFamily: FONTS.heading, fontSize: size };

  return (
    <Text
      ref={ref}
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
