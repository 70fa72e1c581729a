import type { ReactNode } from 'react';

import { findPilot, getCurrentDialStep } from '@/domain/board/lookup';
import type { BoardPosition } from '@/domain/board/types';
import { getUnitBadge } from '@/domain/board/unitBadges';
import type { DisplayUnit } from '@/domain/preferences';
import { isOverlapping } from '@/domain/rules/overlap';
import { formatUnitName } from '@/i18n/formatText';

import { PathAnimationView, type MoveAnimation } from './PathAnimationView';
import { UnitToken } from './UnitToken';

interface Props {
  position: BoardPosition;
  displayUnit: DisplayUnit;
  moveAnimation?: MoveAnimation;
}

export function UnitLayer({ position, displayUnit, moveAnimation }: Props): ReactNode {
  const { units } = position;
  const unitsInDrawingOrder = [
    ...units.filter((unit) => unit.destroyed),
    ...units.filter((unit) => !unit.destroyed),
  ];

  return unitsInDrawingOrder.map((unit) => {
    const { id, x, y, baseRadiusIn, type, side, facingDeg, destroyed } = unit;
    const badge = getUnitBadge(unit, units);
    const pilot = destroyed ? undefined : findPilot(position, unit);
    const dialValue = pilot && getCurrentDialStep(pilot).value;
    const token = (
      <UnitToken
        key={id}
        unitId={id}
        name={formatUnitName(unit, units)}
        isOverlapping={isOverlapping(unit, units)}
        {...{ x, y, baseRadiusIn, type, side, facingDeg, destroyed, badge, dialValue, displayUnit }}
      />
    );

    const path = moveAnimation?.pathsByUnitId.get(id);
    return moveAnimation && path ? (
      <PathAnimationView key={`${id}:${moveAnimation.key}`} path={path} durationMs={moveAnimation.durationMs}>
        {token}
      </PathAnimationView>
    ) : (
      token
    );
  });
}
