import { encodeUtf8 } from './bytes';
import { CODE_VERSION, MAX_CODE_BYTES } from './codeFormat';
import { findCodeCandidates } from './findCodeCandidates';
import { parsePayload } from './parsePayload';
import type { Violation } from '../board/documentIntegrity';
import type { BoardDocument } from '../board/types';
import { validateDocument } from '../board/validateDocument';

export type DecodeError =
  | { code: 'invalidHeader' }
  | { code: 'unsupportedVersion' }
  | { code: 'invalidJson' }
  | { code: 'invalidValue'; violation: Violation }
  | { code: 'sizeLimitExceeded' }
  | { code: 'imageWithoutCode' }
  | { code: 'imageSizeLimitExceeded' };

export type DecodeResult = { ok: true; document: BoardDocument } | { ok: false; error: DecodeError };

/** `length` is a lower bound of the byte count, so a far longer `text` is never scanned. */
function exceedsSizeLimit(text: string): boolean {
  return text.length > MAX_CODE_BYTES || encodeUtf8(text).length > MAX_CODE_BYTES;
}

/** Reads the first undamaged code in `text`, with its ids unchanged. Never throws. */
export function decodeBoardCode(text: string): DecodeResult {
  if (exceedsSizeLimit(text)) return { ok: false, error: { code: 'sizeLimitExceeded' } };

  const candidates = findCodeCandidates(text);
  const supportedCandidates = candidates.filter(({ version }) => version === CODE_VERSION);
  for (const { base64 } of supportedCandidates) {
    const payload = parsePayload(base64);
    if (!payload) continue;
    const result = validateDocument(payload);
    return result.ok ? result : { ok: false, error: { code: 'invalidValue', violation: result.violation } };
  }

  if (candidates.some(({ version }) => version > CODE_VERSION)) {
    return { ok: false, error: { code: 'unsupportedVersion' } };
  }
  return { ok: false, error: { code: supportedCandidates.length > 0 ? 'invalidJson' : 'invalidHeader' } };
}
