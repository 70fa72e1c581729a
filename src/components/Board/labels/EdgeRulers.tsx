import type { ReactNode } from 'react';

import { COLORS } from '@/constants/designTokens';
import type { BoardSize } from '@/domain/board/types';
import { containsPoint } from '@/domain/geometry/bounds';
import { toStoredLength } from '@/domain/input/lengths';
import type { DisplayUnit } from '@/domain/preferences';
import { getViewportBounds, toScreenPoint } from '@/domain/view/camera';

import { BoardText } from './BoardText';
import { useProjection } from '../ProjectionContext';

/** Room that the tick labels need above and left of the board. */
export const RULER_SIZE_PT = 24;

const MIN_TICK_SPACING_PT = 40;
const TICK_STEPS: Record<DisplayUnit, number[]> = { in: [1, 3, 6, 12, 24], cm: [1, 2, 5, 10, 20, 50] };

/** Returns the smallest round number of display units that spans `MIN_TICK_SPACING_PT` at `scale`. */
export function getTickStep(scale: number, displayUnit: DisplayUnit): number {
  const steps = TICK_STEPS[displayUnit];
  return (
    steps.find((step) => toStoredLength(step, displayUnit) * scale >= MIN_TICK_SPACING_PT) ??
    steps[steps.length - 1]
  );
}

function listTicks(lengthIn: number, step: number, displayUnit: DisplayUnit): number[] {
  const ticks = [];
  for (let tick = step; toStoredLength(tick, displayUnit) < lengthIn; tick += step) ticks.push(tick);
  return ticks;
}

interface Props extends BoardSize {
  displayUnit: DisplayUnit;
}

/** Tick labels along the top and left edges. They stay at the viewport's edge when the board's is out of view. */
export function EdgeRulers({ widthIn, heightIn, displayUnit }: Props): ReactNode {
  const { camera, viewport } = useProjection();
  const step = getTickStep(camera.scale, displayUnit);
  const rulerX = Math.max(camera.offsetX, RULER_SIZE_PT) - 12;
  const rulerY = Math.max(camera.offsetY, RULER_SIZE_PT) - 10;

  function projectTick(tick: number): { x: number; y: number } {
    const offsetIn = toStoredLength(tick, displayUnit);
    return toScreenPoint({ x: offsetIn, y: offsetIn }, camera);
  }

  const tickLabels = [
    { tick: displayUnit, center: { x: camera.offsetX - 12, y: camera.offsetY - 10 } },
    ...listTicks(widthIn, step, displayUnit).map((tick) => ({
      tick,
      center: { x: projectTick(tick).x, y: rulerY },
    })),
    ...listTicks(heightIn, step, displayUnit).map((tick) => ({
      tick,
      center: { x: rulerX, y: projectTick(tick).y },
    })),
  ];
  return tickLabels
    .filter(({ center }) => containsPoint(getViewportBounds(viewport), center))
    .map(({ tick, center }, index) => (
      <BoardText key={index} text={String(tick)} center={center} color={COLORS.textMuted} />
    ));
}
