import { useState } from 'react';

import type { AnalysisSheetName } from '@/components/Inspection/AnalysisSheets';
import { findById } from '@/domain/board/lookup';
import type { BoardDocument, TerrainPiece } from '@/domain/board/types';
import { getComparisonTurnStep } from '@/domain/timeline/comparedPosition';
import { toPlayModeEdit } from '@/domain/timeline/editModes';
import { getOpenMoves, type UnitMove } from '@/domain/timeline/moves';
import { getShownTurnStep } from '@/domain/timeline/recordStep';
import { isGameOver } from '@/domain/timeline/turnStep';
import type { ApplyEdit, DocumentEditor } from '@/hooks/useDocumentEditor';
import { useInspectedBoard, type InspectedBoard } from '@/hooks/useInspectedBoard';

type PlaySheetName = AnalysisSheetName | 'addUnit' | 'note' | 'dial' | 'nudge';

export interface PlayState {
  document: BoardDocument;
  inspectedBoard: InspectedBoard;
  selectedPiece: TerrainPiece | undefined;
  selectedMove: UnitMove | undefined;
  /** True once the last turn is closed. */
  isReadOnly: boolean;
  /** Whether a selected unit gets the move pad and the facing handle. */
  canHandleUnit: boolean;
  sheet: PlaySheetName | null;
  setSheet: (sheet: PlaySheetName | null) => void;
  applyEdit: ApplyEdit;
}

export function usePlayState(editor: DocumentEditor): PlayState {
  const { document } = editor;
  const moves = getOpenMoves(document);
  const inspectedBoard = useInspectedBoard(
    document,
    moves,
    getShownTurnStep(document),
    getComparisonTurnStep(document),
  );
  const [sheet, setSheet] = useState<PlaySheetName | null>(null);
  const { selectedId, tool } = inspectedBoard.inspection;
  const isReadOnly = isGameOver(document);

  return {
    document,
    inspectedBoard,
    selectedPiece: findById(document.terrain, selectedId),
    selectedMove: moves.find((move) => move.unit.id === selectedId),
    isReadOnly,
    canHandleUnit: !isReadOnly && tool === 'move',
    sheet,
    setSheet,
    applyEdit: (edit, mergeKey) => editor.applyEdit(toPlayModeEdit(edit), mergeKey),
  };
}
