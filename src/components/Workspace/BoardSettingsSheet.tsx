import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Common/Banner';
import { BoardFields } from '@/components/Forms/BoardFields';
import { FormSheet } from '@/components/Forms/FormSheet';
import {
  createBoardSettingsSchema,
  getMinimumBoardSize,
  updateBoardSettings,
} from '@/domain/board/boardEdits';
import { useDisplayUnit } from '@/hooks/useDisplayUnit';
import type { DocumentEditor } from '@/hooks/useDocumentEditor';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { formatBoardSize } from '@/i18n/formatText';

interface Props {
  editor: DocumentEditor;
  onClose: () => void;
}

export function BoardSettingsSheet({ editor, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const displayUnit = useDisplayUnit();
  const { name, missionName, widthIn, heightIn } = editor.document.board;
  const minimumSize = getMinimumBoardSize(editor.document);
  const form = useValidatedForm(createBoardSettingsSchema(minimumSize), {
    name,
    missionName: missionName ?? '',
    widthIn,
    heightIn,
  });

  return (
    <FormSheet
      form={form}
      title={t('boardForm.settingsTitle')}
      onSubmit={(settings) => editor.applyEdit((document) => updateBoardSettings(document, settings))}
      onClose={onClose}
    >
      <BoardFields control={form.control} />
      <Banner
        tone="info"
        message={t('boardForm.minimumSize', { size: formatBoardSize(minimumSize, displayUnit) })}
      />
    </FormSheet>
  );
}
