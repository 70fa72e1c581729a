import { MAX_CODE_BYTES } from '@/domain/boardCode/codeFormat';
import { checkFileSize, decodeBoardFile } from '@/domain/boardCode/decodeBoardFile';
import { encodeBoardCode } from '@/domain/boardCode/encodeBoardCode';
import { embedBoardCode, MAX_IMAGE_BYTES } from '@/domain/boardCode/imageCode';
import { insertTextChunk } from '@/domain/boardCode/pngTextChunk';
import { MATCH_LOG } from '@test/fixtures/documents';
import { readFixtureBytes } from '@test/fixtures/readFixture';

const CODE = encodeBoardCode(MATCH_LOG);
const PLAIN_PNG = readFixtureBytes('one-pixel.png');
const PNG_WITH_CODE = embedBoardCode(PLAIN_PNG, CODE);

describe('checkFileSize', () => {
  describe.each([
    ['board.txt', 'text/plain', 2_097_152, 'sizeLimitExceeded'],
    ['board', null, 2_097_152, 'sizeLimitExceeded'],
    ['board', 'image/png', 20_971_520, 'imageSizeLimitExceeded'],
    ['BOARD.PNG', 'application/octet-stream', 20_971_520, 'imageSizeLimitExceeded'],
    ['photo.jpg', null, 20_971_520, 'imageSizeLimitExceeded'],
  ])('for %s of type %s', (name, mimeType, limitBytes, code) => {
    it('accepts the limit', () => {
      expect(checkFileSize({ name, mimeType, sizeBytes: limitBytes })).toBeNull();
    });

    it('rejects one byte more', () => {
      expect(checkFileSize({ name, mimeType, sizeBytes: limitBytes + 1 })).toEqual({ code });
    });
  });
});

describe('decodeBoardFile', () => {
  it.each([
    ['UTF-8 text with a BOM', Buffer.from(`\ufeff${CODE}\r\n`)],
    ['text with invalid UTF-8 around the code', Buffer.from(`Voilà\n${CODE}`, 'latin1')],
    ['a PNG', PNG_WITH_CODE],
    ['a PNG with another text chunk first', insertTextChunk(PNG_WITH_CODE, 'Software', 'Editor')],
    ['a PNG at an offset in its buffer', Uint8Array.of(0, ...PNG_WITH_CODE).subarray(1)],
  ])('reads %s', (_, bytes) => {
    expect(decodeBoardFile(bytes)).toEqual({ ok: true, document: MATCH_LOG });
  });

  it.each([
    ['an empty file', 'invalidHeader', new Uint8Array()],
    ['UTF-16 text', 'invalidHeader', Buffer.from(`\ufeff${CODE}`, 'utf16le')],
    ['text over 2 MB', 'sizeLimitExceeded', new Uint8Array(MAX_CODE_BYTES + 1)],
    ['a PNG over 20 MB', 'imageSizeLimitExceeded', Buffer.concat([PNG_WITH_CODE], MAX_IMAGE_BYTES + 1)],
    ['a PNG without the chunk', 'imageWithoutCode', PLAIN_PNG],
    ['a JPEG', 'imageWithoutCode', Buffer.from('\xff\xd8\xff\xe0\0\x10JFIF', 'latin1')],
    ['a WebP', 'imageWithoutCode', Buffer.from('RIFF\x24\0\0\0WEBPVP8L')],
    ['a HEIC', 'imageWithoutCode', Buffer.from('\0\0\0\x18ftypheic')],
    ['a PNG truncated inside the chunk', 'invalidJson', PNG_WITH_CODE.subarray(0, 200)],
    [
      'a chunk that fails its CRC',
      'invalidJson',
      Buffer.from(Buffer.from(PNG_WITH_CODE).toString('latin1').replace(' v1', ' V1'), 'latin1'),
    ],
  ])('rejects %s as %s', (_, code, bytes) => {
    expect(decodeBoardFile(bytes)).toEqual({ ok: false, error: { code } });
  });
});
