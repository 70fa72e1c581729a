import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { IconButton } from '@/components/Common/IconButton';
import type { DocumentEditor } from '@/hooks/useDocumentEditor';
import { useServices } from '@/services/ServicesContext';

interface Props {
  editor: DocumentEditor;
}

export function HistoryButtons({ editor }: Props): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useServices();

  function changeHistory(action: () => void): void {
    // A focused inspector field would go on showing the text that was typed.
    Keyboard.dismiss();
    haptics.playFeedback('light');
    action();
  }

  return (
    <>
      <IconButton
        label={t('board.undo')}
        icon="undo"
        isDisabled={!editor.canUndo}
        onPress={() => changeHistory(editor.undoEdit)}
      />
      <IconButton
        label={t('board.redo')}
        icon="redo"
        isDisabled={!editor.canRedo}
        onPress={() => changeHistory(editor.redoEdit)}
      />
    </>
  );
}
