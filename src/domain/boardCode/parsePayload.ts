import { decodeBase64 } from './bytes';

const BASE64_GROUP_LENGTH = 4;

const QUOTE = 0x22;
const BACKSLASH = 0x5c;
const OPENING_BRACE = 0x7b;
const CLOSING_BRACE = 0x7d;
const OPENING_BRACKET = 0x5b;
const CLOSING_BRACKET = 0x5d;

/** Returns the offset just past the first JSON object or array in `bytes`, or null when none closes. */
function findJsonEnd(bytes: Uint8Array): number | null {
  const byteCount = bytes.length;
  let depth = 0;
  let isInString = false;
  for (let offset = 0; offset < byteCount; offset += 1) {
    const byte = bytes[offset];
    if (byte === QUOTE) {
      isInString = !isInString;
    } else if (isInString) {
      if (byte === BACKSLASH) offset += 1;
    } else if (byte === OPENING_BRACE || byte === OPENING_BRACKET) {
      depth += 1;
    } else if (byte === CLOSING_BRACE || byte === CLOSING_BRACKET) {
      depth -= 1;
      if (depth === 0) return offset + 1;
    }
  }
  return null;
}

/**
 * Returns the JSON object or array that the unpadded `base64` starts with, or null when it is damaged.
 * Words after a code are Base64 characters too, so only the JSON itself shows where the code ends.
 */
export function parsePayload(base64: string): object | null {
  // "A" is six zero bits: it completes the last group, whatever its length, after the end of the JSON.
  const groupCount = Math.ceil(base64.length / BASE64_GROUP_LENGTH);
  const bytes = decodeBase64(base64.padEnd(groupCount * BASE64_GROUP_LENGTH, 'A'));
  const jsonEnd = findJsonEnd(bytes);
  if (jsonEnd === null) return null;
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes.subarray(0, jsonEnd)));
  } catch {
    return null;
  }
}
