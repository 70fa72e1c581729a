import { getBoardCenter } from './boardArea';
import { findById, getById } from './lookup';
import { findGeometryError } from './shapeEdits';
import { findExceededShapeLimit, getShapes, type BoardShape, type Layout } from './shapes';
import { createUniqueName } from './text';
import type { BoardDocument, EditContext, TerrainPiece } from './types';
import { getPivot } from '../geometry/outline';
import { roundGeometry, translateGeometry } from '../geometry/transform';

/** `heightClass` and `blocksLos` apply to terrain only, which is tall and blocking by default. */
export type NewShape = Omit<BoardShape, 'id'> & Partial<Pick<TerrainPiece, 'heightClass' | 'blocksLos'>>;

const DUPLICATE_OFFSET_IN = 3;

/** Numbers a label that is already in use. Returns `document` unchanged at a limit or for invalid geometry. */
export function addShape(document: BoardDocument, newShape: NewShape, context: EditContext): BoardDocument {
  const { role, heightClass = 'tall', blocksLos = true } = newShape;
  if (findExceededShapeLimit(document, [role]) || findGeometryError(newShape.geometry)) return document;

  const id = context.createId();
  const geometry = roundGeometry(newShape.geometry);
  const existingLabels = getShapes(document).map((shape) => shape.label);
  const label = newShape.label && createUniqueName(newShape.label, existingLabels);
  return role === 'terrain'
    ? { ...document, terrain: [...document.terrain, { id, ...geometry, heightClass, blocksLos, label }] }
    : { ...document, markers: [...document.markers, { id, type: role, geometry, label }] };
}

/** Adds all of `newShapes`, or none when they would exceed a limit. */
export function addShapes(
  document: BoardDocument,
  newShapes: NewShape[],
  context: EditContext,
): BoardDocument {
  const roles = newShapes.map((shape) => shape.role);
  if (findExceededShapeLimit(document, roles)) return document;
  return newShapes.reduce((result, newShape) => addShape(result, newShape, context), document);
}

/** Returns the values from which `addShape` creates a copy of `shape`. */
export function describeShapeCopy(layout: Layout, { id, role, geometry, label }: BoardShape): NewShape {
  const piece = findById(layout.terrain, id);
  return { role, geometry, label, heightClass: piece?.heightClass, blocksLos: piece?.blocksLos };
}

/** Adds a copy of the shape, offset toward the centre of the board. */
export function duplicateShape(
  document: BoardDocument,
  shapeId: string,
  context: EditContext,
): BoardDocument {
  const copy = describeShapeCopy(document, getById(getShapes(document), shapeId));
  const pivot = getPivot(copy.geometry);
  const center = getBoardCenter(document.board);
  const offset = {
    x: pivot.x > center.x ? -DUPLICATE_OFFSET_IN : DUPLICATE_OFFSET_IN,
    y: pivot.y > center.y ? -DUPLICATE_OFFSET_IN : DUPLICATE_OFFSET_IN,
  };
  return addShape(document, { ...copy, geometry: translateGeometry(copy.geometry, offset) }, context);
}

/** Replaces the shapes of an empty `document` with undamaged copies of those in `layout`. */
export function copyLayout(document: BoardDocument, layout: Layout, context: EditContext): BoardDocument {
  return {
    ...document,
    terrain: layout.terrain.map((piece) => ({ ...piece, id: context.createId(), destroyed: undefined })),
    markers: layout.markers.map((marker) => ({ ...marker, id: context.createId() })),
  };
}
