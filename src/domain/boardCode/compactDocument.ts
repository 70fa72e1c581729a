import type { BoardDocument, Snapshot, Unit, UnitState } from '../board/types';
import { hasStateChanged, type UnitStates } from '../timeline/unitStates';

function omitEmptyWaypoints<Pose extends Unit | UnitState>(pose: Pose): Pose {
  return pose.waypoints?.length === 0 ? { ...pose, waypoints: undefined } : pose;
}

function compactSnapshots(snapshots: Snapshot[]): Snapshot[] {
  const previousStates: UnitStates = new Map();
  return snapshots.map((snapshot) => {
    const changedStates = snapshot.units.filter((state) =>
      hasStateChanged(state, previousStates.get(state.unitId)),
    );
    for (const state of changedStates) previousStates.set(state.unitId, state);
    return {
      ...snapshot,
      destroyedTerrainIds: snapshot.destroyedTerrainIds?.length ? snapshot.destroyedTerrainIds : undefined,
      units: changedStates.map(omitEmptyWaypoints),
    };
  });
}

/**
 * Returns the written form of `document`: snapshots list only changed units, and optional fields that are
 * false or empty are undefined, so that `JSON.stringify` omits them.
 */
export function compactDocument(document: BoardDocument): BoardDocument {
  return {
    board: { ...document.board, currentNote: document.board.currentNote || undefined },
    terrain: document.terrain.map((piece) => ({ ...piece, destroyed: piece.destroyed || undefined })),
    markers: document.markers,
    units: document.units.map(omitEmptyWaypoints),
    pilots: document.pilots,
    snapshots: compactSnapshots(document.snapshots),
    meta: document.meta,
  };
}
