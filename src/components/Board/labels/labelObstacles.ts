import { getShapes, getZoneSide } from '@/domain/board/shapes';
import type { BoardPosition, Unit } from '@/domain/board/types';
import { getCircleBounds, type Bounds } from '@/domain/geometry/bounds';
import { getPivot } from '@/domain/geometry/outline';
import type { Point } from '@/domain/geometry/point';
import { toScreenPoint, type Camera, type ScreenPoint } from '@/domain/view/camera';

import { getFacingHandlePoint } from '../layers/FacingHandle';
import { getTokenRadius } from '../shapes/tokenMetrics';

const TOKEN_CLEARANCE_PT = 7;
const HANDLE_CLEARANCE_PT = 14;
/** Only the middle of a shape, where its name or flag is, needs to stay visible. */
const SHAPE_CLEARANCE_PT = 7;

/** Ring labels travel with a dragged unit, so they keep out of where its distance label appears. */
function getDragLabelArea({ x, y }: ScreenPoint): Bounds {
  return { minX: x - 56, minY: y - 76, maxX: x + 56, maxY: y - 34 };
}

/** Returns the screen areas that labels should leave uncovered. */
export function listLabelObstacles(
  position: BoardPosition,
  selectedUnit: Unit | null,
  camera: Camera,
): Bounds[] {
  const getArea = (center: Point, radiusPt: number): Bounds =>
    getCircleBounds(toScreenPoint(center, camera), radiusPt);
  return [
    ...position.units.map((unit) => getArea(unit, getTokenRadius(unit, camera) + TOKEN_CLEARANCE_PT)),
    ...(selectedUnit
      ? [
          getArea(getFacingHandlePoint(selectedUnit, camera), HANDLE_CLEARANCE_PT),
          getDragLabelArea(toScreenPoint(selectedUnit, camera)),
        ]
      : []),
    ...getShapes(position)
      .filter((shape) => !getZoneSide(shape.role))
      .map((shape) => getArea(getPivot(shape.geometry), SHAPE_CLEARANCE_PT)),
  ];
}
