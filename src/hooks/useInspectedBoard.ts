import { useIsFocused } from 'expo-router';
import { useMemo, useState, type Dispatch, type SetStateAction } from 'react';

import { findById } from '@/domain/board/lookup';
import type { BoardPosition, Unit } from '@/domain/board/types';
import { buildBlockerIndex } from '@/domain/rules/blockerIndex';
import { getComparedPosition, type TimedPosition } from '@/domain/timeline/comparedPosition';
import type { UnitMove } from '@/domain/timeline/moves';
import type { TurnStep } from '@/domain/timeline/turnStep';
import { closeTool, INITIAL_INSPECTION, tapUnit, type Inspection } from '@/domain/view/inspection';
import { createInspectedScene, type BoardScene } from '@/domain/view/scene';
import { useServices } from '@/services/ServicesContext';
import { useLibraryStore } from '@/store/useLibraryStore';

import { useBackButton } from './useBackButton';
import { useStoredDocument } from './useStoredDocument';
import { useThreatOverlay, type ThreatAnalysis } from './useThreatOverlay';

export interface InspectedBoard {
  inspection: Inspection;
  scene: BoardScene;
  turnStep: TurnStep;
  threat: ThreatAnalysis;
  comparison: TimedPosition | null;
  setInspection: Dispatch<SetStateAction<Inspection>>;
  updateInspection: (changes: Partial<Inspection>) => void;
  pressUnit: (unit: Unit) => void;
}

/** The selection, tools and analysis that Play Mode and Playback share. `turnStep` is the moment shown. */
export function useInspectedBoard(
  position: BoardPosition,
  moves: UnitMove[],
  turnStep: TurnStep,
  comparisonTurnStep = turnStep,
): InspectedBoard {
  const { haptics } = useServices();
  const [inspection, setInspection] = useState(INITIAL_INSPECTION);
  const blockerIndex = useMemo(() => buildBlockerIndex(position.terrain), [position.terrain]);
  const inspectedScene = createInspectedScene(position, inspection, blockerIndex);
  const threat = useThreatOverlay(
    position,
    inspection.isThreatShown ? inspectedScene.selectedUnit : null,
    inspection.threatMode,
  );

  const comparedSummary = useLibraryStore((state) => findById(state.summaries, inspection.comparedBoardId));
  const comparedDocument = useStoredDocument(comparedSummary);
  const comparison = comparedDocument && getComparedPosition(comparedDocument, comparisonTurnStep);

  const hasOpenTool = inspection.tool !== 'move' || inspection.isThreatShown;
  useBackButton(useIsFocused() && hasOpenTool, () => setInspection(closeTool));

  function pressUnit(unit: Unit): void {
    haptics.playFeedback('light');
    setInspection((current) => tapUnit(current, unit, position.units));
  }

  return {
    inspection,
    scene: {
      ...inspectedScene,
      moves,
      threat: threat.overlay,
      comparedUnits: comparison?.position.units ?? [],
    },
    turnStep,
    threat,
    comparison,
    setInspection,
    updateInspection: (changes) => setInspection((current) => ({ ...current, ...changes })),
    pressUnit,
  };
}
