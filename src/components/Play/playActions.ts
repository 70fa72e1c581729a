import type { TFunction } from 'i18next';

import type { MenuItem } from '@/components/Common/MenuSheet';
import { openPlayback } from '@/navigation';

import type { PlayState } from './usePlayState';

/** The actions of the dock's first row. The menu repeats them, since a selection takes that row over. */
export function getPlayActions({ document, isReadOnly, setSheet }: PlayState, t: TFunction): MenuItem[] {
  const disabledReason = isReadOnly ? t('play.gameOver') : undefined;
  return [
    {
      label: t('playback.title'),
      icon: 'play-circle-outline',
      onPress: () => openPlayback(document.board.id),
    },
    { label: t('units.add'), icon: 'plus', disabledReason, onPress: () => setSheet('addUnit') },
    {
      label: t('notes.note'),
      icon: document.board.currentNote ? 'note-check' : 'note-edit-outline',
      description: document.board.currentNote,
      disabledReason,
      onPress: () => setSheet('note'),
    },
  ];
}
