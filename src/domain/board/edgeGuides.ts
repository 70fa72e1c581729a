import { getShapes, getZoneSide } from './shapes';
import type { BoardPosition, BoardSize } from './types';
import { getBoundsCenter, getPointBounds } from '../geometry/bounds';
import { getOutline, type Outline } from '../geometry/outline';
import type { Point } from '../geometry/point';
import { listCorners } from '../geometry/polygon';
import type { Segment } from '../geometry/segment';

/** A measurement from a table edge (`start`) to a shape (`end`). */
export interface EdgeGuide extends Segment {
  distanceIn: number;
  /** Set when `end` is the centre of a circle. */
  radiusIn?: number;
}

const MIN_GUIDE_LENGTH_IN = 0.001;

function getAxisGuide(points: Point[], axis: 'x' | 'y', boardLengthIn: number): EdgeGuide {
  const values = points.map((point) => point[axis]);
  const lowGapIn = Math.min(...values);
  const highGapIn = boardLengthIn - Math.max(...values);
  const isLowEdgeNearer = lowGapIn <= highGapIn;
  const extremeValue = isLowEdgeNearer ? lowGapIn : Math.max(...values);
  const nearestPoints = points.filter((point) => Math.abs(point[axis] - extremeValue) < MIN_GUIDE_LENGTH_IN);
  const end = getBoundsCenter(getPointBounds(nearestPoints));
  return {
    start: { ...end, [axis]: isLowEdgeNearer ? 0 : boardLengthIn },
    end,
    distanceIn: Math.min(lowGapIn, highGapIn),
  };
}

/** Returns the distances from the two nearest table edges to a polygon's outline or a circle's centre. */
export function getEdgeGuides(outline: Outline, board: BoardSize): EdgeGuide[] {
  const points = outline.kind === 'circle' ? [outline.center] : outline.vertices;
  return [getAxisGuide(points, 'x', board.widthIn), getAxisGuide(points, 'y', board.heightIn)]
    .filter((guide) => guide.distanceIn >= MIN_GUIDE_LENGTH_IN)
    .map((guide) => (outline.kind === 'circle' ? { ...guide, radiusIn: outline.radiusIn } : guide));
}

/** Returns the guides of every terrain piece and marker, from which a real table can be set up. */
export function getLayoutGuides(position: BoardPosition): EdgeGuide[] {
  return getShapes(position).flatMap((shape) => {
    const outline = getOutline(shape.geometry);
    if (outline.kind === 'circle' || !getZoneSide(shape.role)) return getEdgeGuides(outline, position.board);
    // A zone is marked out on the table and not put down as a piece, so each of its corners is measured.
    return listCorners(outline.vertices).flatMap((vertex) =>
      getEdgeGuides({ kind: 'polygon', vertices: [vertex] }, position.board),
    );
  });
}
