export const BOARD_FONT_SIZE = 11;
export const BOARD_LINE_HEIGHT = 15;

const MONO_ADVANCE_EM = 0.62;
const FIRST_WIDE_CODE_POINT = 0x2100;

/** Returns the width of `text` in Space Mono, which is also a fair upper estimate for the system font. */
export function estimateTextWidth(text: string): number {
  let widthEm = 0;
  for (const character of text)
    widthEm += character.charCodeAt(0) < FIRST_WIDE_CODE_POINT ? MONO_ADVANCE_EM : 1.05;
  return Math.ceil(widthEm * BOARD_FONT_SIZE);
}
