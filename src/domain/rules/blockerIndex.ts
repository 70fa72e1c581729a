import type { TerrainPiece } from '../board/types';
import { expandBounds, type Bounds } from '../geometry/bounds';
import { getOutline, getOutlineBounds, type Outline } from '../geometry/outline';
import { addPoints, measureDistance, subtractPoints, TOLERANCE_IN, type Point } from '../geometry/point';
import { doSegmentsIntersect, measureDistanceToSegment, type Segment } from '../geometry/segment';

/** A terrain piece that blocks line of sight. `bounds` includes the tolerance. */
export interface Blocker {
  id: string;
  outline: Outline;
  bounds: Bounds;
}

export type BlockerIndex = readonly Blocker[];

/** Low and destroyed pieces never block, whatever `piece.blocksLos` is. */
export function isBlockingPiece(
  piece: Pick<TerrainPiece, 'blocksLos' | 'heightClass' | 'destroyed'>,
): boolean {
  return piece.blocksLos && piece.heightClass !== 'low' && !piece.destroyed;
}

/** Returns the blocking pieces of `terrain`, in the same order. */
export function buildBlockerIndex(terrain: TerrainPiece[]): BlockerIndex {
  return terrain.filter(isBlockingPiece).map((piece) => {
    const outline = getOutline(piece);
    return { id: piece.id, outline, bounds: expandBounds(getOutlineBounds(outline), TOLERANCE_IN) };
  });
}

/** Returns the distance from `point` to `bounds`, which is a cheap lower bound of that to their blocker. */
export function measureDistanceToBounds({ x, y }: Point, bounds: Bounds): number {
  const deltaX = Math.max(bounds.minX - x, 0, x - bounds.maxX);
  const deltaY = Math.max(bounds.minY - y, 0, y - bounds.maxY);
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY);
}

/**
 * Intersects every edge with the line through `segment`. A crossing on the segment is a hit, and an odd
 * number of crossings before its start means that it lies inside the polygon.
 */
function findPolygonOccluder(segment: Segment, vertices: Point[]): Segment | null {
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
      return { start: previous, end: vertex };
    }
    if (offset > lineOffset === previousOffset > lineOffset) continue;

    const edgeFraction = (lineOffset - previousOffset) / (offset - previousOffset);
    const crossingOffset =
      (previous.x + (vertex.x - previous.x) * edgeFraction - start.x) * deltaX +
      (previous.y + (vertex.y - previous.y) * edgeFraction - start.y) * deltaY;
    if (crossingOffset < -tolerance) isInside = !isInside;
    else if (crossingOffset <= squaredLength + tolerance) return { start: previous, end: vertex };
  }
  return isInside ? segment : null;
}

/** The occluder of a circle is its diameter at a right angle to `segment`. */
function findCircleOccluder(segment: Segment, center: Point, radiusIn: number): Segment | null {
  if (measureDistanceToSegment(center, segment) > radiusIn + TOLERANCE_IN) return null;
  const { start, end } = segment;
  const scale = radiusIn / measureDistance(start, end);
  const offset = { x: (end.y - start.y) * scale, y: (start.x - end.x) * scale };
  return { start: subtractPoints(center, offset), end: addPoints(center, offset) };
}

/**
 * Returns null unless `segment` crosses, touches or lies inside `blocker`. Otherwise returns an occluder: a
 * segment within the blocker that nearby sight segments are likely to cross.
 */
export function findOccluder(segment: Segment, { bounds, outline }: Blocker): Segment | null {
  const { start, end } = segment;
  if (
    (start.x < bounds.minX && end.x < bounds.minX) ||
    (start.x > bounds.maxX && end.x > bounds.maxX) ||
    (start.y < bounds.minY && end.y < bounds.minY) ||
    (start.y > bounds.maxY && end.y > bounds.maxY)
  ) {
    return null;
  }
  return outline.kind === 'circle'
    ? findCircleOccluder(segment, outline.center, outline.radiusIn)
    : findPolygonOccluder(segment, outline.vertices);
}
