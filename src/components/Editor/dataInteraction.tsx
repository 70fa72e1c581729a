import type { BoardDrag } from '@/components/Board/gestures/DragContext';
import type { BoardInteraction } from '@/components/Board/gestures/usePressHandlers';
import type { BoardView } from '@/components/Board/useBoardView';
import { createFacingDrag, createUnitDrag, isOnFacingHandle } from '@/components/Workspace/unitDrags';
import { getBoardBounds } from '@/domain/board/boardArea';
import { findDraggableShapeAt, findNextShapeAt, findUnitAt } from '@/domain/board/hitTest';
import { LIMITS } from '@/domain/board/limits';
import { getShapes, type BoardShape } from '@/domain/board/shapes';
import type { Unit } from '@/domain/board/types';
import { findHandleAt, moveHandle, type ShapeHandle } from '@/domain/geometry/handles';
import { isSamePoint, measureDistance, type Point } from '@/domain/geometry/point';
import { constrainPoint, createPointConstraint } from '@/domain/geometry/snapping';

import { EdgeGuides, toBaseOutline } from './EdgeGuides';
import { createHandleDrag, createShapeDrag } from './shapeDrags';
import { getVisibleHandles } from './ShapeHandles';
import type { DataState, PolygonDraft } from './useDataState';
import type { ShapeCommands } from './useShapeCommands';

/** Each tap adds a vertex, and a tap on the first vertex closes the polygon. */
function createDraftInteraction(
  draft: PolygonDraft,
  commands: ShapeCommands,
  view: BoardView,
  snapStepIn: number,
): BoardInteraction {
  const { points } = draft;
  return {
    resolveDrag: () => null,
    onTap: (point) => {
      const vertex = constrainPoint(point, createPointConstraint(getBoardBounds(view.boardSize), snapStepIn));
      const isClosing =
        points.length >= LIMITS.vertexCount.min &&
        measureDistance(vertex, points[0]) <= view.touchRadiusIn / 2;
      if (isClosing) commands.finishPolygon(draft);
      else if (!points.some((existing) => isSamePoint(existing, vertex)))
        commands.extendPolygon(draft, vertex);
    },
  };
}

/** A touch reaches the selection's handles first, then units, then shapes. */
export function createDataInteraction(
  dataState: DataState,
  commands: ShapeCommands,
  view: BoardView,
  snapStepIn: number,
): BoardInteraction {
  const { document, selectedUnit, selectedShape, polygonDraft, setSelection, applyEdit } = dataState;
  if (polygonDraft) return createDraftInteraction(polygonDraft, commands, view, snapStepIn);

  const { touchRadiusIn } = view;
  const selectedId = (selectedUnit ?? selectedShape)?.id ?? null;
  const findHandle = ({ geometry }: BoardShape, point: Point, radiusIn: number): ShapeHandle | undefined =>
    findHandleAt(geometry, getVisibleHandles(geometry, view.camera), point, radiusIn);

  function createPlacementDrag(unit: Unit): BoardDrag {
    return {
      ...createUnitDrag(unit, document.board, snapStepIn, applyEdit),
      onStart: () => setSelection({ id: unit.id }),
      renderPreview: (point) => (
        <EdgeGuides outline={toBaseOutline({ ...unit, ...point })} position={document} />
      ),
    };
  }

  function tapPolygonHandle(shape: BoardShape, handle: ShapeHandle): void {
    if (handle.kind === 'midpoint')
      commands.setGeometry(shape, moveHandle(shape.geometry, handle, handle.point, snapStepIn));
    setSelection({ id: shape.id, vertexIndex: handle.kind === 'midpoint' ? handle.index + 1 : handle.index });
  }

  return {
    resolveDrag: (point) => {
      const handle = selectedShape && findHandle(selectedShape, point, touchRadiusIn);
      if (handle) return createHandleDrag(selectedShape, handle, dataState, commands, snapStepIn);
      if (selectedUnit && isOnFacingHandle(point, selectedUnit, document.units, view)) {
        return createFacingDrag(selectedUnit, view, snapStepIn, applyEdit);
      }
      const unit = findUnitAt(document.units, point, touchRadiusIn, selectedId);
      const shape = findDraggableShapeAt(getShapes(document), point, touchRadiusIn, selectedId);
      const prefersShape = shape?.id === selectedId && !findUnitAt(document.units, point, 0, selectedId);
      if (unit && !prefersShape) return createPlacementDrag(unit);
      return shape ? createShapeDrag(shape, dataState, commands, snapStepIn) : null;
    },

    onTap: (point) => {
      const handle = selectedShape && findHandle(selectedShape, point, touchRadiusIn / 2);
      const unit = findUnitAt(document.units, point, touchRadiusIn, selectedId);
      const shape = findNextShapeAt(getShapes(document), point, touchRadiusIn, selectedId);
      if (selectedShape && (handle?.kind === 'vertex' || handle?.kind === 'midpoint'))
        tapPolygonHandle(selectedShape, handle);
      else if (unit) dataState.openUnitSheet(unit);
      else setSelection(shape ? { id: shape.id } : null);
    },
  };
}
