import { hasSignature } from './bytes';
import { CODE_KEYWORD, MAX_CODE_BYTES } from './codeFormat';
import { decodeBoardCode, type DecodeError, type DecodeResult } from './decodeBoardCode';
import { MAX_IMAGE_BYTES } from './imageCode';
import { findTextChunk, isPng } from './pngTextChunk';

const IMAGE_EXTENSION = /\.(png|jpe?g|webp|heic|heif|avif)$/i;

/** The formats that chat apps and photo libraries convert a PNG to: JPEG, WebP, and HEIF or AVIF. */
const CONVERTED_IMAGE_SIGNATURES = [
  { offset: 0, signature: '\xff\xd8\xff' },
  { offset: 8, signature: 'WEBPVP8' },
  { offset: 4, signature: 'ftyp' },
];

interface FileInfo {
  name: string;
  mimeType: string | null;
  sizeBytes: number;
}

/** Returns the error for a file that is too large to read, or null. */
export function checkFileSize({ name, mimeType, sizeBytes }: FileInfo): DecodeError | null {
  const isImage = mimeType?.startsWith('image/') || IMAGE_EXTENSION.test(name);
  if (isImage) return sizeBytes > MAX_IMAGE_BYTES ? { code: 'imageSizeLimitExceeded' } : null;
  return sizeBytes > MAX_CODE_BYTES ? { code: 'sizeLimitExceeded' } : null;
}

function decodeText(bytes: Uint8Array): DecodeResult {
  if (bytes.length > MAX_CODE_BYTES) return { ok: false, error: { code: 'sizeLimitExceeded' } };
  return decodeBoardCode(new TextDecoder().decode(bytes));
}

function decodePng(png: Uint8Array): DecodeResult {
  if (png.length > MAX_IMAGE_BYTES) return { ok: false, error: { code: 'imageSizeLimitExceeded' } };
  const chunk = findTextChunk(png, CODE_KEYWORD);
  if (chunk.status === 'found') return decodeText(chunk.textBytes);
  return { ok: false, error: { code: chunk.status === 'missing' ? 'imageWithoutCode' : 'invalidJson' } };
}

/** Reads the board in a PNG or a UTF-8 text file, which are told apart by content. Never throws. */
export function decodeBoardFile(bytes: Uint8Array): DecodeResult {
  if (isPng(bytes)) return decodePng(bytes);
  if (CONVERTED_IMAGE_SIGNATURES.some(({ offset, signature }) => hasSignature(bytes, offset, signature))) {
    return { ok: false, error: { code: 'imageWithoutCode' } };
  }
  return decodeText(bytes);
}
