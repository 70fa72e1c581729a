import type { ReactNode } from 'react';

import { COLORS } from '@/constants/designTokens';
import type { Unit } from '@/domain/board/types';

import { LineLayer } from './LineLayer';
import { useDraggedUnitId } from '../gestures/DragContext';

interface Props {
  target: Unit;
  enemies: Unit[];
}

/** Joins `target` to the enemies that threaten it. Any drag makes the lines out of date. */
export function ThreatLines({ target, enemies }: Props): ReactNode {
  if (useDraggedUnitId() !== null) return null;
  const segments = enemies.map((enemy) => ({ start: enemy, end: target }));
  return <LineLayer segments={segments} stroke={COLORS.text} strokeWidth={1.2} strokeDasharray="4 3" />;
}
