import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Toggle } from '@/components/Common/Toggle';
import { BoardFields } from '@/components/Forms/BoardFields';
import { FormSheet } from '@/components/Forms/FormSheet';
import {
  createBoardSettingsSchema,
  DEFAULT_BOARD_SIZE,
  MIN_BOARD_SIZE,
  type BoardSettings,
} from '@/domain/board/boardEdits';
import type { BoardPosition } from '@/domain/board/types';
import { createNewBoard } from '@/domain/content/newBoard';
import { createStarterSquad } from '@/domain/content/starterRoster';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { openBoard } from '@/navigation';
import { useLibraryStore } from '@/store/useLibraryStore';

import { LayoutChooser } from './LayoutChooser';

interface Props {
  onClose: () => void;
}

export function NewBoardSheet({ onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const saveDocument = useLibraryStore((state) => state.saveDocument);
  const [source, setSource] = useState<BoardPosition | null>(null);
  const [hasSquads, setHasSquads] = useState(true);
  const form = useValidatedForm(createBoardSettingsSchema(source?.board ?? MIN_BOARD_SIZE), {
    name: '',
    missionName: '',
    ...DEFAULT_BOARD_SIZE,
  });

  function chooseSource(newSource: BoardPosition | null): void {
    if (newSource === source) return;
    const { widthIn, heightIn } = newSource?.board ?? DEFAULT_BOARD_SIZE;
    const isMissionTyped = ![source?.board.missionName, ''].includes(form.getValues('missionName'));
    if (!isMissionTyped) form.setValue('missionName', newSource?.board.missionName ?? '');
    form.setValue('widthIn', widthIn);
    form.setValue('heightIn', heightIn);
    form.clearErrors(['widthIn', 'heightIn']);
    setSource(newSource);
  }

  function createBoard(settings: BoardSettings): void {
    const squad = source && hasSquads ? createStarterSquad((term) => t(`starterTerms.${term}`)) : [];
    openBoard(
      saveDocument((context) => createNewBoard(settings, source, squad, context)),
      'data',
    );
  }

  return (
    <FormSheet
      form={form}
      title={t('boardForm.newTitle')}
      subtitle={t('boardForm.newSubtitle')}
      submitLabel={t('boardForm.create')}
      onSubmit={createBoard}
      onClose={onClose}
    >
      <BoardFields control={form.control} />
      <LayoutChooser source={source} onChange={chooseSource} />
      {source && (
        <Toggle
          label={t('boardForm.squads')}
          description={t('boardForm.squadsHint')}
          isOn={hasSquads}
          onChange={setHasSquads}
        />
      )}
    </FormSheet>
  );
}
