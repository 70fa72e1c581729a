import type { BoardDocument } from './types';

/** Returns `document` with every id and reference replaced. `templateId` points outside it and is kept. */
export function remapDocumentIds(document: BoardDocument, createId: () => string): BoardDocument {
  const newIds = new Map<string, string>();
  function remapId(id: string): string {
    const newId = newIds.get(id) ?? createId();
    newIds.set(id, newId);
    return newId;
  }

  return {
    board: { ...document.board, id: remapId(document.board.id) },
    units: document.units.map((unit) => ({
      ...unit,
      id: remapId(unit.id),
      pilotId: unit.pilotId === null ? null : remapId(unit.pilotId),
    })),
    pilots: document.pilots.map((pilot) => ({
      ...pilot,
      id: remapId(pilot.id),
      unitId: remapId(pilot.unitId),
    })),
    terrain: document.terrain.map((piece) => ({ ...piece, id: remapId(piece.id) })),
    markers: document.markers.map((marker) => ({ ...marker, id: remapId(marker.id) })),
    snapshots: document.snapshots.map((snapshot) => ({
      ...snapshot,
      id: remapId(snapshot.id),
      destroyedTerrainIds: snapshot.destroyedTerrainIds?.map(remapId),
      units: snapshot.units.map((state) => ({ ...state, unitId: remapId(state.unitId) })),
    })),
    meta: document.meta,
  };
}
