import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BoardView } from '@/components/Board/useBoardView';
import { NameSheet } from '@/components/Forms/NameSheet';
import { AddUnitSheet } from '@/components/Units/AddUnitSheet';
import { addUnitFromTemplate } from '@/domain/board/addUnits';
import { LIMITS } from '@/domain/board/limits';
import { setShapeLabel } from '@/domain/board/shapeEdits';
import { getShapes, type BoardShape } from '@/domain/board/shapes';
import type { Side, UnitTemplate } from '@/domain/board/types';
import { getPivot } from '@/domain/geometry/outline';

import { CopySideSheet } from './CopySideSheet';
import { ShapeListSheet } from './ShapeListSheet';
import { SymmetrySheet } from './SymmetrySheet';
import { UnitSheet } from './UnitSheet';
import type { DataState } from './useDataState';
import type { ShapeCommands } from './useShapeCommands';
import { ZoneSheet } from './ZoneSheet';

interface Props {
  dataState: DataState;
  commands: ShapeCommands;
  view: BoardView;
}

export function DataSheets({ dataState, commands, view }: Props): ReactNode {
  const { t } = useTranslation();
  const { document, selectedShape, selectedUnit, applyEdit, setSheet } = dataState;
  const onClose = (): void => setSheet(null);

  function addUnit(template: UnitTemplate, side: Side): void {
    applyEdit((current, context) => addUnitFromTemplate(current, template, { side }, context));
    dataState.setSelection(null);
  }

  function selectShape(shape: BoardShape): void {
    dataState.setSelection({ id: shape.id });
    view.revealPoint(getPivot(shape.geometry));
  }

  switch (dataState.sheet) {
    case 'addUnit':
      return (
        <AddUnitSheet
          position={document}
          onAdd={addUnit}
          onCopySide={() => setSheet('copySide')}
          onClose={onClose}
        />
      );
    case 'copySide':
      return <CopySideSheet dataState={dataState} onClose={onClose} />;
    case 'zone':
      return <ZoneSheet markers={document.markers} onStart={commands.startShape} onClose={onClose} />;
    case 'unit':
      return selectedUnit && <UnitSheet dataState={dataState} unit={selectedUnit} onClose={onClose} />;
    case 'shapeList':
      return <ShapeListSheet shapes={getShapes(document)} onSelect={selectShape} onClose={onClose} />;
    case 'boardSymmetry':
      return (
        <SymmetrySheet shapes={getShapes(document)} onCopy={commands.copySymmetrically} onClose={onClose} />
      );
    case 'shapeSymmetry':
      return (
        <SymmetrySheet
          shapes={getShapes(document)}
          selectedShape={selectedShape}
          onCopy={commands.copySymmetrically}
          onClose={onClose}
        />
      );
    case 'label':
      return (
        selectedShape && (
          <NameSheet
            title={t('common.rename')}
            fieldLabel={t('common.label')}
            name={selectedShape.label}
            lengthLimit={LIMITS.labelLength}
            onSave={(label) => applyEdit((current) => setShapeLabel(current, selectedShape.id, label))}
            onClose={onClose}
          />
        )
      );
    default:
      return null;
  }
}
