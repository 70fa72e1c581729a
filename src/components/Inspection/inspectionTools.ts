import type { TFunction } from 'i18next';

import type { IconName } from '@/components/Common/Icon';
import type { Tool } from '@/components/Workspace/ToolRow';
import { chooseTool, toggleThreatMap, type BoardTool } from '@/domain/view/inspection';
import type { InspectedBoard } from '@/hooks/useInspectedBoard';

const TOOL_ICONS: Record<BoardTool, IconName> = { move: 'cursor-move', sight: 'eye-outline', ruler: 'ruler' };

/** Returns a button for each of `tools`, then one for the threat map. */
export function getInspectionTools(inspectedBoard: InspectedBoard, tools: BoardTool[], t: TFunction): Tool[] {
  const { inspection, setInspection } = inspectedBoard;
  return [
    ...tools.map((tool) => ({
      label: t(`tools.${tool}`),
      icon: TOOL_ICONS[tool],
      isActive: inspection.tool === tool,
      onPress: () => setInspection(chooseTool(inspection, tool)),
    })),
    {
      label: t('tools.threat'),
      icon: 'radar',
      isActive: inspection.isThreatShown,
      onPress: () => setInspection(toggleThreatMap),
    },
  ];
}
