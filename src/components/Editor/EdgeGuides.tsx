import type { ReactNode } from 'react';

import { LabelLayer } from '@/components/Board/labels/LabelLayer';
import { getGuideLabel } from '@/components/Board/labels/sceneLabels';
import { GuideLines } from '@/components/Board/layers/GuideLines';
import { getEdgeGuides } from '@/domain/board/edgeGuides';
import type { Base, BoardPosition } from '@/domain/board/types';
import type { Outline } from '@/domain/geometry/outline';
import { toPoint } from '@/domain/geometry/point';
import { useDisplayUnit } from '@/hooks/useDisplayUnit';

export function toBaseOutline(base: Base): Outline {
  return { kind: 'circle', center: toPoint(base), radiusIn: base.baseRadiusIn };
}

interface Props {
  outline: Outline;
  position: BoardPosition;
}

export function EdgeGuides({ outline, position }: Props): ReactNode {
  const displayUnit = useDisplayUnit();
  const guides = getEdgeGuides(outline, position.board);
  return (
    <>
      <GuideLines guides={guides} />
      <LabelLayer labels={guides.map((guide) => getGuideLabel(guide, displayUnit))} position={position} />
    </>
  );
}
