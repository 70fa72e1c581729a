import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getBaseRange } from '@/domain/board/boardArea';
import { TYPED_ANGLE_LIMIT } from '@/domain/board/measurements';
import type { Unit } from '@/domain/board/types';
import { getUnitBadge } from '@/domain/board/unitBadges';
import { moveUnit, setUnitFacing } from '@/domain/board/unitEdits';
import { joinParts } from '@/i18n/formatText';

import { InspectorHeader, type ExpansionProps } from './InspectorHeader';
import { MeasurementFields, type MeasurementField } from './MeasurementFields';
import type { DataState } from './useDataState';
import { useUnitCommands } from './useUnitCommands';

interface Props extends ExpansionProps {
  dataState: DataState;
  unit: Unit;
}

export function UnitInspector({ dataState, unit, isExpanded, onToggle }: Props): ReactNode {
  const { t } = useTranslation();
  const commands = useUnitCommands(dataState, unit);
  const { minX, minY, maxX, maxY } = getBaseRange(dataState.document.board, unit.baseRadiusIn);
  const fields: MeasurementField[] = [
    {
      label: t('editor.measurements.centerX'),
      quantity: 'length',
      value: unit.x,
      limit: { min: minX, max: maxX },
      setValue: (document, x) => moveUnit(document, unit.id, { x, y: unit.y }),
    },
    {
      label: t('editor.measurements.centerY'),
      quantity: 'length',
      value: unit.y,
      limit: { min: minY, max: maxY },
      setValue: (document, y) => moveUnit(document, unit.id, { x: unit.x, y }),
    },
    {
      label: t('editor.measurements.facing'),
      quantity: 'angle',
      value: unit.facingDeg,
      limit: TYPED_ANGLE_LIMIT,
      setValue: (document, facingDeg) => setUnitFacing(document, unit.id, facingDeg),
    },
  ];

  return (
    <>
      <InspectorHeader
        title={unit.name}
        description={joinParts(getUnitBadge(unit, dataState.document.units), t(`units.types.${unit.type}`))}
        isExpanded={isExpanded}
        onToggle={onToggle}
        onEdit={() => dataState.setSheet('unit')}
        onDuplicate={commands.duplicateUnit}
        onDelete={commands.requestDeletion}
      />
      {isExpanded && <MeasurementFields fields={fields} applyEdit={dataState.applyEdit} />}
    </>
  );
}
