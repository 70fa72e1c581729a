import type { TerrainPiece } from '../board/types';
import { expandBounds, type Bounds } from '../geometry/bounds';
import { getOutline, getOutlineBounds, type Outline } from '../geometry/outline';
import { TOLERANCE_IN, type Point } from '../geometry/point';
import { doSegmentsIntersect, measureDistanceToSegment, type Segment } from '../geometry/segment';

/** A terrain piece that blocks line of sight. `bounds` includes the tolerance. */
export interface Blocker {
  id: string;
  outline: Outline;
  bounds: Bounds;
}

export type BlockerIndex = readonly Blocker[];

/** Low and destroyed pieces never block, whatever `piece.blocksLos` is. */
export function isBlockingPiece(piece: TerrainPiece): boolean {
  return piece.blocksLos && piece.heightClass !== 'low' && !piece.destroyed;
}

/** Returns the blocking pieces of `terrain`, in the same order. */
export function buildBlockerIndex(terrain: TerrainPiece[]): BlockerIndex {
  return terrain.filter(isBlockingPiece).map((piece) => {
    const outline = getOutline(piece);
    return { id: piece.id, outline, bounds: expandBounds(getOutlineBounds(outline), TOLERANCE_IN) };
  });
}

/**
 * Intersects every edge with the line through `segment`. A crossing on the segment is a hit, and an odd
 * number of crossings before its start means that it lies inside the polygon.
 */
function doesSegmentTouchPolygon(segment: Segment, vertices: Point[]): boolean {
  const { start, end } = segment;
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  // Offsets across and along the line are scaled by the segment's length, and so is the tolerance.
  const tolerance = TOLERANCE_IN * Math.sqrt(squaredLength);
  const lineOffset = start.x * deltaY - start.y * deltaX;
  const minOffset = lineOffset - tolerance;
  const maxOffset = lineOffset + tolerance;

  let isInside = false;
  let vertex = vertices[0];
  let offset = vertex.x * deltaY - vertex.y * deltaX;
  for (let index = vertices.length - 1; index >= 0; index -= 1) {
    const previous = vertex;
    const previousOffset = offset;
    vertex = vertices[index];
    offset = vertex.x * deltaY - vertex.y * deltaX;
    if (offset > maxOffset) {
      if (previousOffset > maxOffset) continue;
    } else if (offset < minOffset) {
      if (previousOffset < minOffset) continue;
    } else if (doSegmentsIntersect(segment, { start: previous, end: vertex })) {
      return true;
    }
    if (offset > lineOffset === previousOffset > lineOffset) continue;

    const edgeFraction = (lineOffset - previousOffset) / (offset - previousOffset);
    const crossingOffset =
      (previous.x + (vertex.x - previous.x) * edgeFraction - start.x) * deltaX +
      (previous.y + (vertex.y - previous.y) * edgeFraction - start.y) * deltaY;
    if (crossingOffset < -tolerance) isInside = !isInside;
    else if (crossingOffset <= squaredLength + tolerance) return true;
  }
  return isInside;
}

/** Returns whether `segment` crosses, touches or lies inside `blocker`. */
export function isSegmentBlockedBy(segment: Segment, { bounds, outline }: Blocker): boolean {
  const { start, end } = segment;
  if (
    (start.x < bounds.minX && end.x < bounds.minX) ||
    (start.x > bounds.maxX && end.x > bounds.maxX) ||
    (start.y < bounds.minY && end.y < bounds.minY) ||
    (start.y > bounds.maxY && end.y > bounds.maxY)
  ) {
    return false;
  }
  return outline.kind === 'circle'
    ? measureDistanceToSegment(outline.center, segment) <= outline.radiusIn + TOLERANCE_IN
    : doesSegmentTouchPolygon(segment, outline.vertices);
}
