import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { COLORS, SIGHT_COLORS } from '@/constants/designTokens';
import type { TerrainPiece, Unit } from '@/domain/board/types';
import { buildBlockerIndex } from '@/domain/rules/blockerIndex';
import { checkLineOfSight } from '@/domain/rules/lineOfSight';
import type { SightLine } from '@/domain/view/scene';

import { LineLayer } from './LineLayer';
import { ShapeOutline } from './ShapeOutline';
import { useDraggedUnitId, useDragState } from '../gestures/DragContext';
import { DragLine } from '../gestures/DragLine';

interface DraggedProps {
  draggedUnit: Unit;
  stationaryUnit: Unit;
  terrain: TerrainPiece[];
}

/** One line that follows the drag. It re-renders only when the verdict changes. */
function DraggedSightLine({ draggedUnit, stationaryUnit, terrain }: DraggedProps): ReactNode {
  const blockerIndex = buildBlockerIndex(terrain);
  const status = useDragState(
    ({ point }) => checkLineOfSight(stationaryUnit, { ...draggedUnit, ...point }, blockerIndex).status,
  );
  return <DragLine start={stationaryUnit} color={SIGHT_COLORS[status]} />;
}

interface Props {
  source: Unit;
  line: SightLine;
  terrain: TerrainPiece[];
}

/** Clear segments are solid in the verdict's colour; blocked ones are red and dashed. */
export function SightLayer({ source, line, terrain }: Props): ReactNode {
  const { t } = useTranslation();
  const draggedUnitId = useDraggedUnitId();
  const { target, status, segments, blockerIds } = line;
  if (draggedUnitId === source.id)
    return <DraggedSightLine draggedUnit={source} stationaryUnit={target} terrain={terrain} />;
  if (draggedUnitId === target.id)
    return <DraggedSightLine draggedUnit={target} stationaryUnit={source} terrain={terrain} />;

  const blockedSegments = segments.filter((segment) => segment.isBlocked);
  const clearSegments = segments.filter((segment) => !segment.isBlocked);
  return (
    <>
      {terrain
        .filter((piece) => blockerIds.includes(piece.id))
        .map((piece) => (
          <ShapeOutline key={piece.id} geometry={piece} color={SIGHT_COLORS[status]} />
        ))}
      <LineLayer
        segments={blockedSegments}
        label={t('sight.blockedLines', { count: blockedSegments.length })}
        stroke={COLORS.danger}
        strokeWidth={1.5}
        strokeDasharray="6 3"
      />
      <LineLayer
        segments={clearSegments}
        label={t('sight.clearLines', { count: clearSegments.length })}
        stroke={SIGHT_COLORS[status]}
        strokeWidth={1.8}
      />
    </>
  );
}
