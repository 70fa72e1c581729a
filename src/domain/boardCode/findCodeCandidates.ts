import { CODE_KEYWORD } from './codeFormat';

/** Bounds the work on a text that consists of headers. */
const MAX_HEADER_COUNT = 100;

const BASE64_CHARACTERS = 'A-Za-z0-9+/';
/** White space, the mail quote mark, and the invisible wrapping and direction marks that apps insert. */
const SPACING_CHARACTERS = '\\s>\\u00ad\\u200b-\\u200f\\u202a-\\u202e\\u2060-\\u2069';

// No pattern has an unbounded quantifier, so none grows Hermes' backtracking stack on a long text.
const HEADER = new RegExp(`${CODE_KEYWORD}[${SPACING_CHARACTERS}]{1,32}v(\\d{1,9})`, 'i');
const BASE64_CHARACTER = new RegExp(`[${BASE64_CHARACTERS}]`);
const TERMINATOR = new RegExp(`[^${BASE64_CHARACTERS}${SPACING_CHARACTERS}]`);
const INLINE_SPACING = new RegExp(`[^${BASE64_CHARACTERS}\\r\\n]`, 'g');
const BLANK_LINE = /\n\n|\n\r|\r\r/;
const LINE_BREAK = /[\r\n]/g;

/** A header and the Base64 after it. Prose that mentions the header is a candidate too. */
interface CodeCandidate {
  version: number;
  /** Without padding. It includes any words that directly follow a code without padding. */
  base64: string;
}

function sliceBefore(text: string, pattern: RegExp): string {
  const index = text.search(pattern);
  return index === -1 ? text : text.slice(0, index);
}

function extractBase64(textAfterHeader: string): string {
  const start = textAfterHeader.search(BASE64_CHARACTER);
  if (start === -1) return '';
  const lines = sliceBefore(textAfterHeader.slice(start), TERMINATOR).replace(INLINE_SPACING, '');
  return sliceBefore(lines, BLANK_LINE).replace(LINE_BREAK, '');
}

export function findCodeCandidates(text: string): CodeCandidate[] {
  // After the text before the first header, the segments alternate: captured version, following text.
  const segments = text.split(HEADER, 1 + 2 * MAX_HEADER_COUNT);
  const candidates: CodeCandidate[] = [];
  for (let index = 1; index < segments.length; index += 2) {
    candidates.push({ version: Number(segments[index]), base64: extractBase64(segments[index + 1]) });
  }
  return candidates;
}
