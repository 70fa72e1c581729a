import type { ReactNode } from 'react';

import { SIDE_COLORS } from '@/constants/designTokens';
import type { UnitMove } from '@/domain/timeline/moves';

import { getMoveColor, MovePath } from './MovePath';
import { useDraggedUnitId } from '../gestures/DragContext';

interface Props {
  moves: UnitMove[];
  checkMove: boolean;
}

/** The drag preview draws the path of the dragged unit. */
export function MoveLayer({ moves, checkMove }: Props): ReactNode {
  const draggedUnitId = useDraggedUnitId();
  return moves
    .filter(({ unit }) => unit.id !== draggedUnitId)
    .map(({ unit, path, distanceIn }) => (
      <MovePath
        key={unit.id}
        unit={unit}
        path={path}
        color={getMoveColor(distanceIn, unit, checkMove, SIDE_COLORS[unit.side])}
      />
    ));
}
