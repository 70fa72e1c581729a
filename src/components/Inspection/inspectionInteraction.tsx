import type { BoardDrag } from '@/components/Board/gestures/DragContext';
import { DragLine } from '@/components/Board/gestures/DragLine';
import type { BoardInteraction } from '@/components/Board/gestures/usePressHandlers';
import type { BoardView } from '@/components/Board/useBoardView';
import { COLORS } from '@/constants/designTokens';
import { getBoardBounds } from '@/domain/board/boardArea';
import { findNextShapeAt, findUnitAt } from '@/domain/board/hitTest';
import { getShapes } from '@/domain/board/shapes';
import type { Unit } from '@/domain/board/types';
import { measureDistance, type Point } from '@/domain/geometry/point';
import { constrainPoint, createPointConstraint } from '@/domain/geometry/snapping';
import type { Preferences } from '@/domain/preferences';
import { tapBackground, type RulerEnd } from '@/domain/view/inspection';
import type { InspectedBoard } from '@/hooks/useInspectedBoard';
import { formatDistanceWithUnit } from '@/i18n/formatText';

/** Returns how Play Mode and Playback respond to touches. They differ in `createUnitDrag`. */
export function createInspectionInteraction(
  inspectedBoard: InspectedBoard,
  view: BoardView,
  preferences: Preferences,
  createUnitDrag: (unit: Unit) => BoardDrag | null,
): BoardInteraction {
  const { inspection } = inspectedBoard;
  const { units, terrain } = inspectedBoard.scene.position;
  const boardBounds = getBoardBounds(view.boardSize);
  const findUnit = (point: Point): Unit | undefined =>
    findUnitAt(units, point, view.touchRadiusIn, inspection.selectedId);
  const snapPoint = (point: Point): Point =>
    constrainPoint(point, createPointConstraint(boardBounds, preferences.snapStepIn));

  function toRulerEnd(point: Point): RulerEnd {
    const unit = findUnit(point);
    return unit ? { point: unit, unitId: unit.id } : { point: snapPoint(point), unitId: null };
  }

  function createRulerDrag(origin: Point): BoardDrag {
    const start = toRulerEnd(origin);
    return {
      origin,
      constraint: createPointConstraint(boardBounds, 0),
      renderPreview: () => <DragLine start={start.point} color={COLORS.objective} />,
      describePoint: (point) => ({
        text: formatDistanceWithUnit(
          measureDistance(start.point, toRulerEnd(point).point),
          preferences.displayUnit,
        ),
        color: COLORS.objective,
      }),
      onStart: () => inspectedBoard.updateInspection({ rulerEnds: [start] }),
      onDrop: (point) => inspectedBoard.updateInspection({ rulerEnds: [start, toRulerEnd(point)] }),
    };
  }

  return {
    resolveDrag: (point) => {
      if (inspection.tool === 'ruler') return createRulerDrag(point);
      const unit = findUnit(point);
      return unit ? createUnitDrag(unit) : null;
    },
    onTap: (point) => {
      const unit = findUnit(point);
      if (unit) {
        inspectedBoard.pressUnit(unit);
        return;
      }
      const piece = findNextShapeAt(
        getShapes({ terrain, markers: [] }),
        point,
        view.touchRadiusIn,
        inspection.selectedId,
      );
      inspectedBoard.setInspection(tapBackground(inspection, snapPoint(point), piece?.id ?? null));
    },
  };
}
