import { encodeUtf8 } from './bytes';
import { MAX_CODE_BYTES } from './codeFormat';
import { compactDocument } from './compactDocument';
import { encodeBoardCode } from './encodeBoardCode';
import { shortenIds } from './shortenIds';
import type { BoardDocument, Snapshot } from '../board/types';
import { truncateHistory } from '../timeline/truncateHistory';
import { getUnitStatesAt } from '../timeline/unitStates';

/** Both turns are included. */
export interface TurnRange {
  firstTurn: number;
  lastTurn: number;
}

/** A null `snapshotIndex` is the current position. */
export type ExportScope =
  { kind: 'game' } | ({ kind: 'turns' } & TurnRange) | { kind: 'position'; snapshotIndex: number | null };

/** Covers the header, and the values in which a range's end position is longer than the current one. */
const RESERVED_BYTES = 8 * 1024;
/** Base64 writes 4 characters for 3 bytes. */
const MAX_RANGE_JSON_BYTES = (MAX_CODE_BYTES * 3) / 4 - RESERVED_BYTES;

/** Returns the snapshot at `snapshotIndex` listing every unit present, so that it can be a document's first. */
function expandSnapshot(snapshots: Snapshot[], snapshotIndex: number): Snapshot {
  return { ...snapshots[snapshotIndex], units: [...getUnitStatesAt(snapshots, snapshotIndex).values()] };
}

/** The last snapshot stays: open moves start from it, and without one the position would count as a deployment. */
function extractCurrentPosition(document: BoardDocument): BoardDocument {
  const { snapshots } = document;
  return {
    ...document,
    board: { ...document.board, kind: 'board' },
    snapshots:
      snapshots.length === 0 ? [] : [{ ...expandSnapshot(snapshots, snapshots.length - 1), note: '' }],
    meta: null,
  };
}

function extractSnapshots(document: BoardDocument, firstIndex: number, lastIndex: number): BoardDocument {
  const truncated = truncateHistory(document, lastIndex);
  const laterSnapshots = truncated.snapshots.slice(firstIndex + 1);
  return { ...truncated, snapshots: [expandSnapshot(document.snapshots, firstIndex), ...laterSnapshots] };
}

/** A range without a snapshot yields the one before it, else the first one, else the current position. */
function extractTurns(document: BoardDocument, { firstTurn, lastTurn }: TurnRange): BoardDocument {
  const { snapshots } = document;
  if (snapshots.length === 0) return extractCurrentPosition(document);
  const firstIndex = snapshots.findLastIndex(({ turn }) => turn < firstTurn) + 1;
  const lastIndex = Math.max(
    0,
    snapshots.findLastIndex(({ turn }) => turn <= lastTurn),
  );
  return extractSnapshots(document, Math.min(firstIndex, lastIndex), lastIndex);
}

function extractScope(document: BoardDocument, scope: ExportScope): BoardDocument {
  switch (scope.kind) {
    case 'game':
      return document;
    case 'turns':
      return extractTurns(document, scope);
    case 'position':
      return scope.snapshotIndex === null
        ? extractCurrentPosition(document)
        : extractSnapshots(document, scope.snapshotIndex, scope.snapshotIndex);
  }
}

/** Returns the code of `scope` with short ids. The caller compares its length with `MAX_CODE_BYTES`. */
export function createExportCode(document: BoardDocument, scope: ExportScope): string {
  return encodeBoardCode(shortenIds(extractScope(document, scope)));
}

function measureJsonBytes(value: object): number {
  return encodeUtf8(JSON.stringify(value)).length;
}

/** Returns as many turns from the first recorded one as fit `MAX_CODE_BYTES`, and at least one. */
export function findFittingTurnRange(document: BoardDocument): TurnRange {
  const { snapshots, ...position } = compactDocument(shortenIds(document));
  const firstTurn = snapshots.at(0)?.turn ?? document.board.currentTurn;

  let byteCount = measureJsonBytes(position);
  for (const snapshot of snapshots) {
    byteCount += measureJsonBytes(snapshot) + ','.length;
    if (byteCount > MAX_RANGE_JSON_BYTES)
      return { firstTurn, lastTurn: Math.max(firstTurn, snapshot.turn - 1) };
  }
  return { firstTurn, lastTurn: snapshots.at(-1)?.turn ?? firstTurn };
}
