import { CODE_KEYWORD } from './codeFormat';
import { encodeBoardCode } from './encodeBoardCode';
import { insertTextChunk } from './pngTextChunk';
import { shortenIds } from './shortenIds';
import type { BoardDocument } from '../board/types';
import { getPositionAt } from '../timeline/positionAt';

export const MAX_IMAGE_BYTES = 20 * 1024 * 1024;

/**
 * Returns the code of the position at `snapshotIndex`, or of the current one for null, as a new board at
 * turn 1. Images get posted in public, so it holds no history, notes, pilots or match metadata.
 */
export function createImageCode(document: BoardDocument, snapshotIndex: number | null): string {
  const { board, terrain, markers, units } =
    snapshotIndex === null ? document : getPositionAt(document, snapshotIndex);
  const picturedDocument: BoardDocument = {
    board: { ...board, kind: 'board', currentTurn: 1, currentStep: 1, currentNote: undefined },
    terrain,
    markers,
    units: units.map((unit) => ({ ...unit, pilotId: null, waypoints: undefined })),
    pilots: [],
    snapshots: [],
    meta: null,
  };
  return encodeBoardCode(shortenIds(picturedDocument));
}

/** Returns a copy of `png` that carries `code`. The pixels are unchanged. */
export function embedBoardCode(png: Uint8Array, code: string): Uint8Array {
  return insertTextChunk(png, CODE_KEYWORD, code);
}
