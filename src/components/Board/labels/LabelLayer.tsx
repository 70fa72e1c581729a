import { useMemo, type ReactNode } from 'react';

import { getBoardBounds } from '@/domain/board/boardArea';
import type { BoardPosition, Unit } from '@/domain/board/types';
import { containsPoint, expandBounds, intersectBounds } from '@/domain/geometry/bounds';
import { getViewportBounds, toScreenBounds } from '@/domain/view/camera';
import { placeLabels } from '@/domain/view/labelPlacement';

import { listLabelCandidates, type LabelAnchor } from './labelAnchors';
import { LabelBox, measureLabel } from './LabelBox';
import { useDraggedUnitId } from '../gestures/DragContext';
import { DragFollower } from '../gestures/DragFollower';
import { useProjection } from '../ProjectionContext';
import { listLabelObstacles } from './labelObstacles';

const EDGE_TOLERANCE_PT = 4;

export interface BoardLabel {
  text: string;
  color: string;
  anchor: LabelAnchor;
  scale?: number;
  isRequired?: boolean;
  /** The label moves with this unit during a drag. */
  followedUnitId?: string;
  /** The label is out of date, and hidden, while one of these units is dragged. */
  measuredUnitIds?: (string | null)[];
}

interface Props {
  /** Most important first. */
  labels: BoardLabel[];
  position: BoardPosition;
  selectedUnit?: Unit | null;
}

function PlacedLabels({ labels, position, selectedUnit = null }: Props): ReactNode {
  const { camera, viewport } = useProjection();
  const draggedUnitId = useDraggedUnitId();
  // Edge guides pass new `labels` on every frame of a drag, while the obstacles stay the same.
  const obstacles = useMemo(
    () => listLabelObstacles(position, selectedUnit, camera),
    [position, selectedUnit, camera],
  );
  const boardArea = expandBounds(toScreenBounds(getBoardBounds(position.board), camera), EDGE_TOLERANCE_PT);
  const visibleArea = intersectBounds(boardArea, getViewportBounds(viewport));
  if (!visibleArea) return null;

  const requests = labels.map(({ text, anchor, scale, isRequired }) => {
    const size = measureLabel(text, scale);
    return {
      size,
      isRequired,
      candidates: listLabelCandidates(anchor, size, camera).filter((point) =>
        containsPoint(visibleArea, point),
      ),
    };
  });
  const centers = placeLabels(requests, obstacles, viewport);

  return labels.map(({ text, color, scale, followedUnitId, measuredUnitIds }, index) => {
    const center = centers[index];
    if (!center || (draggedUnitId !== null && measuredUnitIds?.includes(draggedUnitId))) return null;
    return (
      <DragFollower key={index} unitId={followedUnitId}>
        <LabelBox text={text} color={color} center={center} scale={scale} />
      </DragFollower>
    );
  });
}

export function LabelLayer(props: Props): ReactNode {
  return props.labels.length > 0 && <PlacedLabels {...props} />;
}
