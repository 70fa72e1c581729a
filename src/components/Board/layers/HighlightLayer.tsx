import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getUnitsInEffectAreas } from '@/domain/rules/effectAreas';
import { getEnemiesInRange } from '@/domain/rules/range';
import type { BoardScene } from '@/domain/view/scene';

import { UnitMark } from './UnitMark';

interface Props {
  scene: BoardScene;
}

export function HighlightLayer({ scene }: Props): ReactNode {
  const { t } = useTranslation();
  const { position, ringUnits, selectedUnit, sight } = scene;
  const unitsInRange = new Set(ringUnits.flatMap((unit) => getEnemiesInRange(unit, position.units)));
  const unitsInArea = new Set(ringUnits.flatMap((unit) => getUnitsInEffectAreas(unit, position.units)));

  return (
    <>
      {selectedUnit && <UnitMark kind="selected" unit={selectedUnit} />}
      {sight?.line && <UnitMark kind="target" unit={sight.line.target} />}
      {[...unitsInArea].map((unit) => (
        <UnitMark key={unit.id} kind="inArea" unit={unit} label={t('board.inArea', { name: unit.name })} />
      ))}
      {[...unitsInRange].map((unit) => (
        <UnitMark key={unit.id} kind="target" unit={unit} label={t('board.inRange', { name: unit.name })} />
      ))}
    </>
  );
}
