import { crc32, deflateSync } from 'node:zlib';

import type { PixelSize } from '@/services/types';

const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');

/** The IHDR fields after the size: 1-bit greyscale, deflate, standard filtering, no interlacing. */
const MONOCHROME_FORMAT = Buffer.from([1, 0, 0, 0, 0]);

function encodeUint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function encodeChunk(type: string, data: Buffer): Buffer {
  const typeAndData = Buffer.concat([Buffer.from(type), data]);
  return Buffer.concat([encodeUint32(data.length), typeAndData, encodeUint32(crc32(typeAndData))]);
}

/** Returns a valid black PNG of the given size. */
export function buildBlankPng({ widthPx, heightPx }: PixelSize): Uint8Array {
  const header = Buffer.concat([encodeUint32(widthPx), encodeUint32(heightPx), MONOCHROME_FORMAT]);
  const scanlineLength = 1 + Math.ceil(widthPx / 8);
  return new Uint8Array(
    Buffer.concat([
      PNG_SIGNATURE,
      encodeChunk('IHDR', header),
      encodeChunk('IDAT', deflateSync(Buffer.alloc(scanlineLength * heightPx))),
      encodeChunk('IEND', Buffer.alloc(0)),
    ]),
  );
}
