import { clampToBoard } from './boardArea';
import { getShapes, getZoneSide, type ShapeRole } from './shapes';
import type { BoardPosition, BoardSize, Side } from './types';
import { getPivot, type Geometry } from '../geometry/outline';
import { isSamePoint, type Point } from '../geometry/point';
import { createCircle, createRect } from '../geometry/transform';

export const OBJECTIVE_RADIUS_IN = 1;

const RECT_SIZE_IN = { width: 6, depth: 4 };
const CIRCLE_RADIUS_IN = 2;
const ZONE_DEPTH_IN = 6;
const ZONE_RADIUS_IN = 6;
const CASCADE_OFFSETS_IN = [0, 2, 4, 6, -2, -4, -6];

/** Returns a strip along the table edge of `side`: the bottom for A and the top for B. */
function createEdgeZone(board: BoardSize, side: Side): Geometry {
  return createRect(0, side === 'A' ? board.heightIn - ZONE_DEPTH_IN : 0, board.widthIn, ZONE_DEPTH_IN);
}

/** Returns a whole-inch point near `target` that is not the centre of another shape. */
function findUnusedCenter(position: BoardPosition, target: Point): Point {
  const usedCenters = getShapes(position).map((shape) => getPivot(shape.geometry));
  const candidates = CASCADE_OFFSETS_IN.map((offsetIn) =>
    clampToBoard(
      { x: Math.round(target.x) + offsetIn, y: Math.round(target.y) + offsetIn },
      3,
      position.board,
    ),
  );
  return (
    candidates.find((point) => !usedCenters.some((center) => isSamePoint(center, point))) ?? candidates[0]
  );
}

/** Returns the geometry that a toolbar button adds near `target`. */
export function createDefaultGeometry(
  position: BoardPosition,
  role: ShapeRole,
  kind: 'rect' | 'circle',
  target: Point,
): Geometry {
  const { x, y } = findUnusedCenter(position, target);
  const zoneSide = getZoneSide(role);
  if (zoneSide)
    return kind === 'rect' ? createEdgeZone(position.board, zoneSide) : createCircle(x, y, ZONE_RADIUS_IN);
  if (kind === 'circle')
    return createCircle(x, y, role === 'objective' ? OBJECTIVE_RADIUS_IN : CIRCLE_RADIUS_IN);
  const { width, depth } = RECT_SIZE_IN;
  return createRect(x - width / 2, y - depth / 2, width, depth);
}
