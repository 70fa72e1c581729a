import { getUnitStatesAt } from './unitStates';
import { findPilot } from '../board/lookup';
import type { BoardDocument, BoardPosition, Pilot, TerrainPiece, Unit } from '../board/types';

/** Returns `terrain` itself when no piece changes, so that memoized layers keep their drawing. */
function applyDestroyedIds(terrain: TerrainPiece[], destroyedIds: string[]): TerrainPiece[] {
  const pieces = terrain.map((piece) => {
    const isDestroyed = destroyedIds.includes(piece.id);
    return Boolean(piece.destroyed) === isDestroyed
      ? piece
      : { ...piece, destroyed: isDestroyed || undefined };
  });
  return pieces.every((piece, index) => piece === terrain[index]) ? terrain : pieces;
}

/**
 * Returns the table as the snapshot at `snapshotIndex` recorded it. A mech whose recorded `dialIndex` is
 * null has no pilot in the result. `board` is the document's own, with its current counters.
 */
export function getPositionAt(document: BoardDocument, snapshotIndex: number): BoardPosition {
  const states = getUnitStatesAt(document.snapshots, snapshotIndex);
  const units: Unit[] = [];
  const pilots: Pilot[] = [];

  for (const unit of document.units) {
    const state = states.get(unit.id);
    if (!state) continue;
    const { x, y, facingDeg, destroyed, waypoints, dialIndex } = state;
    const pilot = findPilot(document, unit);
    const hasPilot = pilot !== undefined && dialIndex !== null;
    if (hasPilot) pilots.push({ ...pilot, currentDialIndex: dialIndex });
    units.push({ ...unit, x, y, facingDeg, destroyed, waypoints, pilotId: hasPilot ? pilot.id : null });
  }

  const destroyedIds = document.snapshots[snapshotIndex].destroyedTerrainIds ?? [];
  const terrain = applyDestroyedIds(document.terrain, destroyedIds);
  return { board: document.board, terrain, markers: document.markers, units, pilots };
}
