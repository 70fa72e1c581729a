import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/Common/IconButton';
import { SegmentedControl } from '@/components/Common/SegmentedControl';
import { getSideOptions } from '@/components/Units/sideOptions';
import { COLORS } from '@/constants/designTokens';
import { findById } from '@/domain/board/lookup';
import {
  getMeasurement,
  getMeasurementLimit,
  getMeasurementNames,
  setShapeMeasurement,
} from '@/domain/board/measurements';
import { deleteShape, updateMarker } from '@/domain/board/shapeEdits';
import { getZoneSide, ZONE_ROLES, type BoardShape } from '@/domain/board/shapes';
import { getShapeName } from '@/i18n/formatText';

import { InspectorHeader, type ExpansionProps } from './InspectorHeader';
import { MeasurementFields, type MeasurementField } from './MeasurementFields';
import { TerrainControls } from './TerrainControls';
import type { DataState } from './useDataState';
import type { ShapeCommands } from './useShapeCommands';

interface Props extends ExpansionProps {
  dataState: DataState;
  commands: ShapeCommands;
  shape: BoardShape;
}

export function ShapeInspector({ dataState, commands, shape, isExpanded, onToggle }: Props): ReactNode {
  const { t } = useTranslation();
  const { applyEdit, setSheet } = dataState;
  const { id, role, geometry } = shape;
  const piece = findById(dataState.document.terrain, id);
  const zoneSide = getZoneSide(role);
  const fields = getMeasurementNames(geometry).map((name): MeasurementField => ({
    label: t(`editor.measurements.${name}`),
    quantity: name === 'angle' ? 'angle' : 'length',
    value: getMeasurement(geometry, name),
    limit: getMeasurementLimit(geometry, name, dataState.document.board),
    setValue: (document, value) => setShapeMeasurement(document, id, name, value),
  }));

  return (
    <>
      <InspectorHeader
        title={getShapeName(shape, t)}
        description={t(role === 'objective' ? 'shapes.objective' : `shapes.${geometry.shape}`)}
        isExpanded={isExpanded}
        onToggle={onToggle}
        onEdit={() => setSheet('label')}
        onDuplicate={() => commands.duplicateShape(shape)}
        onDelete={() => applyEdit((document) => deleteShape(document, id))}
      >
        <IconButton
          label={t('symmetry.title')}
          icon="flip-horizontal"
          color={COLORS.textMuted}
          onPress={() => setSheet('shapeSymmetry')}
        />
      </InspectorHeader>
      {isExpanded && <MeasurementFields fields={fields} applyEdit={applyEdit} />}
      {isExpanded && piece && <TerrainControls piece={piece} applyEdit={applyEdit} />}
      {isExpanded && zoneSide && (
        <SegmentedControl
          label={t('units.sideLabel')}
          options={getSideOptions(t)}
          value={zoneSide}
          onChange={(side) => applyEdit((document) => updateMarker(document, id, { type: ZONE_ROLES[side] }))}
        />
      )}
    </>
  );
}
