import { updateById } from '../board/lookup';
import type { BoardDocument } from '../board/types';

export function setCurrentNote(document: BoardDocument, note: string): BoardDocument {
  if (note === (document.board.currentNote ?? '')) return document;
  return { ...document, board: { ...document.board, currentNote: note || undefined } };
}

export function setSnapshotNote(document: BoardDocument, snapshotId: string, note: string): BoardDocument {
  return { ...document, snapshots: updateById(document.snapshots, snapshotId, { note }) };
}
