import { encodeBase64, encodeUtf8 } from './bytes';
import { CODE_HEADER } from './codeFormat';
import { compactDocument } from './compactDocument';
import type { BoardDocument } from '../board/types';

/** Returns the code of `document` with its ids unchanged. The result may exceed `MAX_CODE_BYTES`. */
export function encodeBoardCode(document: BoardDocument): string {
  const json = JSON.stringify(compactDocument(document));
  return `${CODE_HEADER}\n${encodeBase64(encodeUtf8(json))}`;
}
