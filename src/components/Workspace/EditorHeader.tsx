import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BoardView } from '@/components/Board/useBoardView';
import type { MenuItem } from '@/components/Common/MenuSheet';
import { SegmentedControl, type ChoiceOption } from '@/components/Common/SegmentedControl';
import { SaveMatchLogSheet } from '@/components/MatchLog/SaveMatchLogSheet';
import type { BoardScene } from '@/domain/view/scene';
import type { DocumentEditor } from '@/hooks/useDocumentEditor';
import { switchBoardMode, type BoardMode } from '@/navigation';

import { BoardHeader } from './BoardHeader';
import { BoardSettingsSheet } from './BoardSettingsSheet';
import { SnapField } from './SnapField';

interface Props {
  mode: BoardMode;
  counters: string;
  editor: DocumentEditor;
  view: BoardView;
  scene: BoardScene;
  menuItems: MenuItem[];
}

/** The header of Data Mode and Play Mode, with the switch between them. */
export function EditorHeader({ mode, counters, editor, view, scene, menuItems }: Props): ReactNode {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<'matchLog' | 'settings' | null>(null);
  const closeSheet = (): void => setSheet(null);
  const modeOptions: ChoiceOption<BoardMode>[] = [
    { value: 'data', label: t('board.dataMode') },
    { value: 'play', label: t('board.playMode') },
  ];
  const trailingItems: MenuItem[] = [
    { label: t('matches.saveAsLog'), icon: 'sword-cross', onPress: () => setSheet('matchLog') },
    { label: t('boardForm.settingsTitle'), icon: 'tune-variant', onPress: () => setSheet('settings') },
  ];

  return (
    <BoardHeader
      title={editor.document.board.name}
      counters={counters}
      exportView={{ scene, visibleArea: view.visibleArea, snapshotIndex: null }}
      leadingItems={menuItems}
      trailingItems={trailingItems}
      menuControls={<SnapField />}
    >
      <SegmentedControl
        label={t('board.mode')}
        options={modeOptions}
        value={mode}
        isContentSized
        onChange={switchBoardMode}
      />
      {sheet === 'matchLog' && <SaveMatchLogSheet document={editor.document} onClose={closeSheet} />}
      {sheet === 'settings' && <BoardSettingsSheet editor={editor} onClose={closeSheet} />}
    </BoardHeader>
  );
}
