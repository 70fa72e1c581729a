import type { TFunction } from 'i18next';

import type { BoardDrag } from '@/components/Board/gestures/DragContext';
import { DragLine } from '@/components/Board/gestures/DragLine';
import type { BoardInteraction } from '@/components/Board/gestures/usePressHandlers';
import { getMoveColor, MovePath } from '@/components/Board/layers/MovePath';
import type { BoardView } from '@/components/Board/useBoardView';
import { createInspectionInteraction } from '@/components/Inspection/inspectionInteraction';
import { createFacingDrag, createUnitDrag, isOnFacingHandle } from '@/components/Workspace/unitDrags';
import { COLORS } from '@/constants/designTokens';
import type { Unit } from '@/domain/board/types';
import { measurePathLength } from '@/domain/geometry/path';
import type { Point } from '@/domain/geometry/point';
import type { Preferences } from '@/domain/preferences';
import { getPinnedPath } from '@/domain/timeline/moves';
import { formatMoveProgress } from '@/i18n/formatText';

import type { PlayState } from './usePlayState';

/** Returns the drag of `unit` with its ghost, path and live distance. */
function createMoveDrag(
  unit: Unit,
  { document, inspectedBoard, applyEdit }: PlayState,
  preferences: Preferences,
): BoardDrag {
  const drag = {
    ...createUnitDrag(unit, document.board, preferences.snapStepIn, applyEdit),
    onStart: () => inspectedBoard.updateInspection({ selectedId: unit.id }),
  };
  const pinnedPath = getPinnedPath(document, unit);
  if (!pinnedPath) return drag;

  const measureMove = (point: Point): number => measurePathLength([...pinnedPath, point]);
  const getColor = (point: Point): string =>
    getMoveColor(measureMove(point), unit, preferences.checkMove, COLORS.text);
  return {
    ...drag,
    describePoint: (point) => ({
      text: formatMoveProgress(measureMove(point), unit, preferences.displayUnit),
      color: getColor(point),
    }),
    renderPreview: (point) => (
      <>
        <MovePath unit={unit} path={pinnedPath} color={getColor(point)} />
        <DragLine start={pinnedPath[pinnedPath.length - 1]} color={getColor(point)} />
      </>
    ),
  };
}

export function createPlayInteraction(
  playState: PlayState,
  view: BoardView,
  preferences: Preferences,
  t: TFunction,
): BoardInteraction {
  const { selectedUnit } = playState.inspectedBoard.scene;
  const interaction = createInspectionInteraction(playState.inspectedBoard, view, preferences, (unit) =>
    playState.isReadOnly ? null : createMoveDrag(unit, playState, preferences),
  );
  if (!selectedUnit || !playState.canHandleUnit) return interaction;

  return {
    ...interaction,
    resolveDrag: (point) =>
      isOnFacingHandle(point, selectedUnit, playState.document.units, view)
        ? createFacingDrag(selectedUnit, view, preferences.snapStepIn, playState.applyEdit)
        : interaction.resolveDrag(point),
    movePad: {
      label: t('play.moveUnit', { name: selectedUnit.name }),
      createDrag: () => createMoveDrag(selectedUnit, playState, preferences),
      onPress: () => playState.setSheet('nudge'),
    },
  };
}
