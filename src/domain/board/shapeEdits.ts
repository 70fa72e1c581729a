import { isWithinLimit } from './constraints';
import { geometrySchema } from './entitySchemas';
import { LIMITS } from './limits';
import { findById, removeById, updateById } from './lookup';
import type { BoardDocument, Marker, TerrainPiece } from './types';
import type { Geometry } from '../geometry/outline';
import { isSelfIntersecting } from '../geometry/polygon';
import { roundGeometry } from '../geometry/transform';

type GeometryError = 'vertexCount' | 'outOfRange' | 'selfIntersecting';

export function findGeometryError(geometry: Geometry): GeometryError | null {
  const rounded = roundGeometry(geometry);
  if (rounded.shape === 'polygon' && !isWithinLimit(rounded.points.length, LIMITS.vertexCount))
    return 'vertexCount';
  if (!geometrySchema.safeParse(rounded).success) return 'outOfRange';
  return rounded.shape === 'polygon' && isSelfIntersecting(rounded.points) ? 'selfIntersecting' : null;
}

export function updateTerrainPiece(
  document: BoardDocument,
  pieceId: string,
  changes: Partial<TerrainPiece>,
): BoardDocument {
  return { ...document, terrain: updateById(document.terrain, pieceId, changes) };
}

export function updateMarker(
  document: BoardDocument,
  markerId: string,
  changes: Partial<Marker>,
): BoardDocument {
  return { ...document, markers: updateById(document.markers, markerId, changes) };
}

export function setTerrainDestroyed(
  document: BoardDocument,
  pieceId: string,
  destroyed: boolean,
): BoardDocument {
  return updateTerrainPiece(document, pieceId, { destroyed: destroyed || undefined });
}

/** Returns `document` unchanged when `findGeometryError` rejects `geometry`. */
export function setShapeGeometry(
  document: BoardDocument,
  shapeId: string,
  geometry: Geometry,
): BoardDocument {
  if (findGeometryError(geometry)) return document;
  return findById(document.terrain, shapeId)
    ? updateTerrainPiece(document, shapeId, roundGeometry(geometry))
    : updateMarker(document, shapeId, { geometry: roundGeometry(geometry) });
}

export function setShapeLabel(document: BoardDocument, shapeId: string, label: string): BoardDocument {
  return findById(document.terrain, shapeId)
    ? updateTerrainPiece(document, shapeId, { label })
    : updateMarker(document, shapeId, { label });
}

export function deleteShape(document: BoardDocument, shapeId: string): BoardDocument {
  return {
    ...document,
    terrain: removeById(document.terrain, shapeId),
    markers: removeById(document.markers, shapeId),
    snapshots: document.snapshots.map((snapshot) =>
      snapshot.destroyedTerrainIds?.includes(shapeId)
        ? { ...snapshot, destroyedTerrainIds: snapshot.destroyedTerrainIds.filter((id) => id !== shapeId) }
        : snapshot,
    ),
  };
}
