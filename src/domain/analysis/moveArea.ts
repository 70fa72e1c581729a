import { clampToBoard } from '../board/boardArea';
import type { Base, BoardSize, RangeBand, Unit } from '../board/types';
import { measureDistanceToOutline } from '../geometry/outline';
import { clamp, measureDistance, TOLERANCE_IN, type Point } from '../geometry/point';
import { measureDistanceToBounds, type BlockerIndex } from '../rules/blockerIndex';

/** Where `unit` can end one straight move. `blockers` holds only the pieces that its base can reach. */
export interface MoveArea {
  unit: Unit;
  board: BoardSize;
  blockers: BlockerIndex;
}

export function buildMoveArea(unit: Unit, board: BoardSize, blockerIndex: BlockerIndex): MoveArea {
  const reachIn = unit.moveIn + unit.baseRadiusIn;
  const blockers = blockerIndex.filter(({ bounds }) => measureDistanceToBounds(unit, bounds) <= reachIn);
  return { unit, board, blockers };
}

/** Returns the unit's base at the position nearest to `point` where it lies wholly on the board. */
export function getBaseOnBoard({ unit, board }: MoveArea, point: Point): Base {
  const { baseRadiusIn } = unit;
  const { x, y } = clampToBoard(point, baseRadiusIn, board);
  return { x, y, baseRadiusIn };
}

/** Returns whether `base`, which is on the board, is within the move and overlaps no blocker. */
export function canEndMoveAt({ unit, blockers }: MoveArea, base: Base): boolean {
  if (measureDistance(unit, base) > unit.moveIn + TOLERANCE_IN) return false;
  const clearanceIn = base.baseRadiusIn - TOLERANCE_IN;
  return blockers.every(
    ({ bounds, outline }) =>
      measureDistanceToBounds(base, bounds) >= clearanceIn ||
      measureDistanceToOutline(base, outline) >= clearanceIn,
  );
}

/** Returns the unit's base moved along the line to `target`, as near to `band.minIn` as the move allows. */
export function getDirectMoveEnd(area: MoveArea, target: Base, band: RangeBand): Base {
  const { unit } = area;
  const gapIn = measureDistance(unit, target) - unit.baseRadiusIn - target.baseRadiusIn;
  const advanceIn = clamp(gapIn - band.minIn, -unit.moveIn, unit.moveIn);
  const angleRad = Math.atan2(target.y - unit.y, target.x - unit.x);
  return getBaseOnBoard(area, {
    x: unit.x + advanceIn * Math.cos(angleRad),
    y: unit.y + advanceIn * Math.sin(angleRad),
  });
}
