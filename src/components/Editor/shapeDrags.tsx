import type { BoardDrag } from '@/components/Board/gestures/DragContext';
import { DraggedView } from '@/components/Board/gestures/DragFollower';
import { ShapeOutline } from '@/components/Board/layers/ShapeOutline';
import { COLORS } from '@/constants/designTokens';
import { getBoardBounds } from '@/domain/board/boardArea';
import type { BoardShape } from '@/domain/board/shapes';
import { getBoundsCenter, getBoundsSize } from '@/domain/geometry/bounds';
import { moveHandle, type ShapeHandle } from '@/domain/geometry/handles';
import { getOutline, getOutlineBounds, type Geometry } from '@/domain/geometry/outline';
import { subtractPoints, type Point } from '@/domain/geometry/point';
import { createPointConstraint, UNCONSTRAINED } from '@/domain/geometry/snapping';
import { translateGeometry } from '@/domain/geometry/transform';

import { EdgeGuides } from './EdgeGuides';
import { ShapeHandles } from './ShapeHandles';
import type { DataState } from './useDataState';
import type { ShapeCommands } from './useShapeCommands';

/** The shape stays drawn where it was, as a ghost, while its outline follows the finger. */
export function createShapeDrag(
  shape: BoardShape,
  dataState: DataState,
  commands: ShapeCommands,
  snapStepIn: number,
): BoardDrag {
  const bounds = getOutlineBounds(getOutline(shape.geometry));
  const origin = getBoundsCenter(bounds);
  const moveShape = (point: Point): Geometry =>
    translateGeometry(shape.geometry, subtractPoints(point, origin));

  return {
    origin,
    constraint: { size: getBoundsSize(bounds), range: getBoardBounds(dataState.document.board), snapStepIn },
    renderPreview: (point) => (
      <>
        <DraggedView origin={origin}>
          <ShapeOutline geometry={shape.geometry} color={COLORS.primary} />
        </DraggedView>
        <EdgeGuides outline={getOutline(moveShape(point))} position={dataState.document} />
      </>
    ),
    onStart: () => dataState.setSelection({ id: shape.id }),
    onDrop: (point) => commands.setGeometry(shape, moveShape(point)),
  };
}

export function createHandleDrag(
  shape: BoardShape,
  handle: ShapeHandle,
  dataState: DataState,
  commands: ShapeCommands,
  snapStepIn: number,
): BoardDrag {
  const getDraggedGeometry = (point: Point): Geometry =>
    moveHandle(shape.geometry, handle, point, snapStepIn);
  const isRotation = handle.kind === 'rotation';

  return {
    origin: handle.point,
    constraint: createPointConstraint(UNCONSTRAINED.range, isRotation ? 0 : snapStepIn),
    renderPreview: (point) => (
      <ShapeHandles geometry={getDraggedGeometry(point)} position={dataState.document} />
    ),
    describePoint: isRotation
      ? (point) => ({ text: `${getDraggedGeometry(point).rotationDeg}°`, color: COLORS.primary })
      : undefined,
    onStart: () => dataState.setSelection({ id: shape.id }),
    onDrop: (point) => commands.setGeometry(shape, getDraggedGeometry(point)),
  };
}
