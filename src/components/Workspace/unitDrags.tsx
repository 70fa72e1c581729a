import type { BoardDrag } from '@/components/Board/gestures/DragContext';
import { FacingHandle, getFacingHandlePoint } from '@/components/Board/layers/FacingHandle';
import type { BoardView } from '@/components/Board/useBoardView';
import { COLORS } from '@/constants/designTokens';
import { getBaseRange } from '@/domain/board/boardArea';
import type { BoardSize, Unit } from '@/domain/board/types';
import { moveUnit, setUnitFacing } from '@/domain/board/unitEdits';
import { measureBearing, measureDistance, type Point } from '@/domain/geometry/point';
import { snapAngle, UNCONSTRAINED } from '@/domain/geometry/snapping';
import type { ApplyEdit } from '@/hooks/useDocumentEditor';

/** Returns the drag that moves `unit` and keeps its base on `board`. */
export function createUnitDrag(
  unit: Unit,
  board: BoardSize,
  snapStepIn: number,
  applyEdit: ApplyEdit,
): BoardDrag {
  const diameterIn = 2 * unit.baseRadiusIn;
  return {
    origin: unit,
    unitId: unit.id,
    constraint: {
      size: { width: diameterIn, height: diameterIn },
      range: getBaseRange(board, unit.baseRadiusIn),
      snapStepIn,
    },
    onDrop: (point) => applyEdit((document) => moveUnit(document, unit.id, point)),
  };
}

/** Returns whether `point` is on the facing handle of `unit` and nearer to it than to any of `units`. */
export function isOnFacingHandle(point: Point, unit: Unit, units: Unit[], view: BoardView): boolean {
  const distanceIn = measureDistance(point, getFacingHandlePoint(unit, view.camera));
  return (
    !unit.destroyed &&
    distanceIn <= view.touchRadiusIn &&
    units.every((other) => distanceIn < measureDistance(point, other))
  );
}

export function createFacingDrag(
  unit: Unit,
  view: BoardView,
  snapStepIn: number,
  applyEdit: ApplyEdit,
): BoardDrag {
  const getFacing = (point: Point): number => snapAngle(measureBearing(unit, point), snapStepIn);
  return {
    origin: getFacingHandlePoint(unit, view.camera),
    constraint: UNCONSTRAINED,
    renderPreview: (point) => <FacingHandle unit={{ ...unit, facingDeg: getFacing(point) }} />,
    describePoint: (point) => ({ text: `${getFacing(point)}°`, color: COLORS.text }),
    onDrop: (point) => applyEdit((document) => setUnitFacing(document, unit.id, getFacing(point))),
  };
}
