import type { ReactNode } from 'react';

import { NoteSheet } from '@/components/Forms/NoteSheet';
import { AddUnitSheet } from '@/components/Units/AddUnitSheet';
import { addUnitFromTemplate } from '@/domain/board/addUnits';
import { findPilot } from '@/domain/board/lookup';
import type { Side, UnitTemplate } from '@/domain/board/types';
import { setCurrentNote } from '@/domain/timeline/notes';
import { getCurrentTurnStep } from '@/domain/timeline/turnStep';

import { NudgeSheet } from './NudgeSheet';
import { TimingDialSheet } from './TimingDialSheet';
import type { PlayState } from './usePlayState';

interface Props {
  playState: PlayState;
}

export function PlaySheets({ playState }: Props): ReactNode {
  const { document, inspectedBoard, sheet, applyEdit } = playState;
  const { selectedUnit } = inspectedBoard.scene;
  const pilot = selectedUnit && findPilot(document, selectedUnit);
  const closeSheet = (): void => playState.setSheet(null);

  /** A selected unit of the same side is the carrier, and the new unit lands beside it. */
  function launchUnit(template: UnitTemplate, side: Side): void {
    const nearPoint = selectedUnit?.side === side ? selectedUnit : undefined;
    const { units } = applyEdit((current, context) =>
      addUnitFromTemplate(current, template, { side, nearPoint }, context),
    );
    inspectedBoard.updateInspection({ tool: 'move', selectedId: units[units.length - 1].id });
    closeSheet();
  }

  if (sheet === 'addUnit')
    return (
      <AddUnitSheet
        position={document}
        initialSide={selectedUnit?.side}
        onAdd={launchUnit}
        onClose={closeSheet}
      />
    );
  if (sheet === 'nudge' && selectedUnit)
    return <NudgeSheet playState={playState} unit={selectedUnit} onClose={closeSheet} />;
  if (sheet === 'dial' && pilot)
    return <TimingDialSheet playState={playState} unit={selectedUnit} pilot={pilot} onClose={closeSheet} />;
  if (sheet !== 'note') return null;
  return (
    <NoteSheet
      turnStep={getCurrentTurnStep(document.board)}
      note={document.board.currentNote ?? ''}
      onSave={(note) => applyEdit((current) => setCurrentNote(current, note))}
      onClose={closeSheet}
    />
  );
}
