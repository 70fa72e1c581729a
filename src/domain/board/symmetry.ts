import { describeShapeCopy, type NewShape } from './addShapes';
import { getBoardCenter } from './boardArea';
import { getShapes, getZoneSide, type BoardShape, type ShapeRole } from './shapes';
import type { BoardPosition } from './types';
import { getBoundsCenter } from '../geometry/bounds';
import {
  getOutline,
  getOutlineBounds,
  measureDepthInOutline,
  type Geometry,
  type Outline,
} from '../geometry/outline';
import { measureDistance, type Point } from '../geometry/point';

export type Symmetry = 'rotate' | 'mirrorLeftRight' | 'mirrorTopBottom';

/** Outlines closer than this are the same. It absorbs the rounding of stored coordinates. */
const MATCH_TOLERANCE_IN = 0.01;

const OPPOSITE_ROLES: Record<ShapeRole, ShapeRole> = {
  terrain: 'terrain',
  objective: 'objective',
  deployA: 'deployB',
  deployB: 'deployA',
};

function applySymmetry(geometry: Geometry, symmetry: Symmetry, center: Point): Geometry {
  const points = geometry.points.map(({ x, y }) => ({
    x: symmetry === 'mirrorTopBottom' ? x : 2 * center.x - x,
    y: symmetry === 'mirrorLeftRight' ? y : 2 * center.y - y,
  }));
  return {
    ...geometry,
    points,
    rotationDeg: symmetry === 'rotate' ? geometry.rotationDeg : -geometry.rotationDeg,
  };
}

function doPointsMatch(first: Point, second: Point): boolean {
  return measureDistance(first, second) <= MATCH_TOLERANCE_IN;
}

function doOutlinesMatch(first: Outline, second: Outline): boolean {
  if (first.kind === 'circle' && second.kind === 'circle') {
    return (
      doPointsMatch(first.center, second.center) &&
      Math.abs(first.radiusIn - second.radiusIn) <= MATCH_TOLERANCE_IN
    );
  }
  return (
    first.kind === 'polygon' &&
    second.kind === 'polygon' &&
    first.vertices.length === second.vertices.length &&
    first.vertices.every((vertex) => second.vertices.some((other) => doPointsMatch(vertex, other)))
  );
}

/** Returns whether `copy` lands on `source`, because `source` is centred on the point or axis of symmetry. */
function isCentered(source: Outline, copy: Outline): boolean {
  const center = getBoundsCenter(getOutlineBounds(source));
  return (
    doPointsMatch(center, getBoundsCenter(getOutlineBounds(copy))) &&
    measureDepthInOutline(center, source) > MATCH_TOLERANCE_IN
  );
}

/** Returns the missing symmetric counterparts of `sources`. Zones change side and lose their label. */
export function getSymmetricCopies(
  position: BoardPosition,
  sources: BoardShape[],
  symmetry: Symmetry,
): NewShape[] {
  const existingShapes = getShapes(position).map(({ role, geometry }) => ({
    role,
    outline: getOutline(geometry),
  }));

  return sources.flatMap((source) => {
    const role = OPPOSITE_ROLES[source.role];
    const geometry = applySymmetry(source.geometry, symmetry, getBoardCenter(position.board));
    const outline = getOutline(geometry);
    const isPresent = existingShapes.some(
      (shape) =>
        (shape.role === role || shape.role === source.role) && doOutlinesMatch(shape.outline, outline),
    );
    if (isPresent || isCentered(getOutline(source.geometry), outline)) return [];
    const label = getZoneSide(role) ? '' : source.label;
    return [{ ...describeShapeCopy(position, source), role, geometry, label }];
  });
}
