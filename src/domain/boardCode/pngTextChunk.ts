import { buf as computeCrc } from 'crc-32';

import { encodeUtf8, hasSignature } from './bytes';

const PNG_SIGNATURE = '\x89PNG\r\n\x1a\n';

// A chunk is its data length, its type, its data, and the CRC of type and data.
const LENGTH_BYTES = 4;
const TYPE_BYTES = 4;
const CRC_BYTES = 4;

/** Every PNG starts with the signature and an IHDR chunk of 13 data bytes. */
const IHDR_END_OFFSET = PNG_SIGNATURE.length + LENGTH_BYTES + TYPE_BYTES + 13 + CRC_BYTES;

type TextChunkResult = { status: 'found'; textBytes: Uint8Array } | { status: 'missing' | 'corrupt' };

/** Returns the chunk type and the data that precedes the text. */
function getChunkPrefix(keyword: string): string {
  return `tEXt${keyword}\0`;
}

export function isPng(bytes: Uint8Array): boolean {
  return hasSignature(bytes, 0, PNG_SIGNATURE);
}

/** Returns a copy of `png` with a tEXt chunk after IHDR. `keyword` and `text` must be ASCII. */
export function insertTextChunk(png: Uint8Array, keyword: string, text: string): Uint8Array {
  const typeAndData = encodeUtf8(getChunkPrefix(keyword) + text);
  const typeOffset = IHDR_END_OFFSET + LENGTH_BYTES;
  const crcOffset = typeOffset + typeAndData.length;

  const result = new Uint8Array(png.length + LENGTH_BYTES + typeAndData.length + CRC_BYTES);
  const view = new DataView(result.buffer);
  result.set(png.subarray(0, IHDR_END_OFFSET));
  view.setUint32(IHDR_END_OFFSET, typeAndData.length - TYPE_BYTES);
  result.set(typeAndData, typeOffset);
  view.setInt32(crcOffset, computeCrc(typeAndData));
  result.set(png.subarray(IHDR_END_OFFSET), crcOffset + CRC_BYTES);
  return result;
}

/** Finds the first tEXt chunk with `keyword`. It is corrupt when it is truncated or fails its CRC. */
export function findTextChunk(png: Uint8Array, keyword: string): TextChunkResult {
  const prefix = getChunkPrefix(keyword);
  const view = new DataView(png.buffer, png.byteOffset, png.byteLength);

  let chunkOffset = PNG_SIGNATURE.length;
  while (chunkOffset + LENGTH_BYTES <= png.length) {
    const typeOffset = chunkOffset + LENGTH_BYTES;
    const crcOffset = typeOffset + TYPE_BYTES + view.getUint32(chunkOffset);
    const endOffset = crcOffset + CRC_BYTES;
    if (hasSignature(png, typeOffset, prefix)) {
      const typeAndData = png.subarray(typeOffset, crcOffset);
      const isIntact = endOffset <= png.length && view.getInt32(crcOffset) === computeCrc(typeAndData);
      return isIntact
        ? { status: 'found', textBytes: typeAndData.subarray(prefix.length) }
        : { status: 'corrupt' };
    }
    chunkOffset = endOffset;
  }
  return { status: 'missing' };
}
