import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Common/Button';
import { DockPanel } from '@/components/Workspace/DockPanel';
import { SnapField } from '@/components/Workspace/SnapField';
import { ToolRow, type Tool } from '@/components/Workspace/ToolRow';
import { getShapes } from '@/domain/board/shapes';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';

import { PolygonDraftPanel } from './PolygonDraftPanel';
import { SHAPE_ICONS } from './shapeIcons';
import { ShapeInspector } from './ShapeInspector';
import { UnitInspector } from './UnitInspector';
import type { DataState } from './useDataState';
import type { ShapeCommands } from './useShapeCommands';

interface Props {
  dataState: DataState;
  commands: ShapeCommands;
}

function Inspector({ dataState, commands }: Props): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(!useIsShortScreen());
  const { polygonDraft, selectedShape, selectedUnit } = dataState;
  const expansion = { isExpanded, onToggle: () => setIsExpanded(!isExpanded) };

  if (polygonDraft)
    return (
      <PolygonDraftPanel
        draft={polygonDraft}
        onChange={dataState.setPolygonDraft}
        onFinish={commands.finishPolygon}
      />
    );
  if (selectedShape)
    return (
      <ShapeInspector
        key={selectedShape.id}
        dataState={dataState}
        commands={commands}
        shape={selectedShape}
        {...expansion}
      />
    );
  if (selectedUnit)
    return <UnitInspector key={selectedUnit.id} dataState={dataState} unit={selectedUnit} {...expansion} />;

  const hasShapes = getShapes(dataState.document).length > 0;
  return (
    <>
      <DockPanel
        title={t('editor.idleTitle')}
        description={t(hasShapes ? 'editor.idleHint' : 'editor.emptyHint')}
      >
        {hasShapes && (
          <Button
            label={t('symmetry.title')}
            icon="flip-horizontal"
            variant="secondary"
            onPress={() => dataState.setSheet('boardSymmetry')}
          />
        )}
      </DockPanel>
      <SnapField />
    </>
  );
}

export function DataDock({ dataState, commands }: Props): ReactNode {
  const { t } = useTranslation();
  const { startShape } = commands;
  const isDrafting = dataState.polygonDraft !== null;
  const tools: Tool[] = [
    { label: t('tools.rect'), icon: SHAPE_ICONS.rect, onPress: () => startShape('terrain', 'rect') },
    { label: t('shapes.circle'), icon: SHAPE_ICONS.circle, onPress: () => startShape('terrain', 'circle') },
    {
      label: t('shapes.polygon'),
      icon: SHAPE_ICONS.polygon,
      isActive: isDrafting,
      onPress: () => (isDrafting ? dataState.setPolygonDraft(null) : startShape('terrain', 'polygon')),
    },
    {
      label: t('shapes.objective'),
      icon: SHAPE_ICONS.objective,
      onPress: () => startShape('objective', 'circle'),
    },
    { label: t('tools.zone'), icon: 'selection-drag', onPress: () => dataState.setSheet('zone') },
    { label: t('tools.unit'), icon: 'robot-outline', onPress: () => dataState.setSheet('addUnit') },
  ];

  return (
    <>
      <Inspector dataState={dataState} commands={commands} />
      <ToolRow tools={tools} />
    </>
  );
}
