import { remapDocumentIds } from '../board/remapDocumentIds';
import type { BoardDocument } from '../board/types';

const SHORT_ID_RADIX = 36;

/** Numbers the ids of `document`, because uuids would be a third of a code. */
export function shortenIds(document: BoardDocument): BoardDocument {
  let idCount = 0;
  return remapDocumentIds(document, () => (idCount++).toString(SHORT_ID_RADIX));
}
